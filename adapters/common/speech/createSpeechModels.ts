import type { AdapterDependencies } from "@/adapters/common/adapterDependencies";
import type { SpeechModels } from "@/src/services/speechModels";

export const createSpeechModels = (
  _dependencies: AdapterDependencies,
): SpeechModels => ({}) as SpeechModels;
