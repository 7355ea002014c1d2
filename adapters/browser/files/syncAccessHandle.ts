import { getFileHandle } from "./originFileSystem";

/** This worker-only API is missing from TypeScript's DOM library. */
type SyncAccessHandle = {
  read(bytes: Uint8Array, options: { at: number }): number;
  write(bytes: Uint8Array, options: { at: number }): number;
  truncate(sizeBytes: number): void;
  flush(): void;
  close(): void;
};

type WorkerFileHandle = FileSystemFileHandle & {
  createSyncAccessHandle(): Promise<SyncAccessHandle>;
};

export const openSyncAccessHandle = async (
  appUri: string,
  options?: FileSystemGetFileOptions,
): Promise<SyncAccessHandle> => {
  const file = (await getFileHandle(appUri, options)) as WorkerFileHandle;
  return file.createSyncAccessHandle();
};
