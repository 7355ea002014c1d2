import type { AdapterDependencies } from "@/adapters/common/adapterDependencies";
import type { Services } from "@/src/services/services";
import type { Transcriber } from "@/src/services/transcriber";

export const createPhoneTranscriber = (
  _dependencies: AdapterDependencies & Pick<Services, "media" | "speechModels">,
): Transcriber => ({}) as Transcriber;
