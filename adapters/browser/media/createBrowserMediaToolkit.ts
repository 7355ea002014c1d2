import type { AdapterDependencies } from "@/adapters/common/adapterDependencies";
import type { MediaToolkit } from "@/src/services/mediaToolkit";

export const createBrowserMediaToolkit = (
  _dependencies: AdapterDependencies,
): MediaToolkit => ({}) as MediaToolkit;
