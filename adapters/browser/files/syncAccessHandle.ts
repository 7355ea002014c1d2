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

/** Chromium never settles `createSyncAccessHandle` if its file handle is garbage collected first. */
const retainedFileHandles = new Set<FileSystemFileHandle>();

export const openSyncAccessHandle = async (
  appUri: string,
  options?: FileSystemGetFileOptions,
): Promise<SyncAccessHandle> => {
  const file = (await getFileHandle(appUri, options)) as WorkerFileHandle;
  retainedFileHandles.add(file);
  return file
    .createSyncAccessHandle()
    .finally(() => retainedFileHandles.delete(file));
};
