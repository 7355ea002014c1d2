import type { FileStore } from "@/src/services/fileStore";

/** What the platform's service factory passes to adapters that build on other adapters. */
export type AdapterDependencies = {
  /** The backend's origin and optional path prefix, without a trailing slash. */
  backendUrl: string;
  files: FileStore;
  /** Returns the anonymous id that is sent as `x-install-id`. */
  getInstallId(): Promise<string>;
};
