import type { AdapterDependencies } from "@/adapters/common/adapterDependencies";
import type { MediaToolkit } from "@/src/services/mediaToolkit";

export const createPhoneMediaToolkit = (
  _dependencies: AdapterDependencies,
): MediaToolkit => ({}) as MediaToolkit;
