import { StorageFullError } from "@/src/domain/errors";
import { isAppUri, parseAppUri } from "@/src/domain/files/appUri";
import { StoragePermissionError } from "@/src/domain/files/storagePermissionError";

/** Picked files by object URL. Fetching the URL instead would copy the whole file. */
const pickedFiles = new Map<string, File>();

export const registerPickedFile = (objectUrl: string, file: File): void => {
  pickedFiles.set(objectUrl, file);
};

export const unregisterPickedFile = (objectUrl: string): void => {
  pickedFiles.delete(objectUrl);
  URL.revokeObjectURL(objectUrl);
};

const getRootDirectoryHandle = async (): Promise<FileSystemDirectoryHandle> => {
  try {
    return await navigator.storage.getDirectory();
  } catch (error) {
    const isDenied =
      error instanceof DOMException && error.name === "SecurityError";
    throw isDenied ? new StoragePermissionError({ cause: error }) : error;
  }
};

const pendingDirectoryHandles = new Map<
  string,
  Promise<FileSystemDirectoryHandle>
>();

/** A lookup is two round trips to the browser process, so concurrent calls share one. */
export const getDirectoryHandle = (
  directory: string,
): Promise<FileSystemDirectoryHandle> => {
  const pendingHandle =
    pendingDirectoryHandles.get(directory) ??
    getRootDirectoryHandle()
      .then((root) => root.getDirectoryHandle(directory, { create: true }))
      .finally(() => pendingDirectoryHandles.delete(directory));
  pendingDirectoryHandles.set(directory, pendingHandle);
  return pendingHandle;
};

export const getFileHandle = async (
  appUri: string,
  options?: FileSystemGetFileOptions,
): Promise<FileSystemFileHandle> => {
  const { directory, fileName } = parseAppUri(appUri);
  return (await getDirectoryHandle(directory)).getFileHandle(fileName, options);
};

/** Returns a disk-backed File for an app URI or a picked file's URI, without reading it. */
export const getFile = async (uri: string): Promise<File> => {
  if (isAppUri(uri)) return (await getFileHandle(uri)).getFile();
  const file = pickedFiles.get(uri);
  if (!file)
    throw new DOMException(
      `No picked file has the URI "${uri}"`,
      "NotFoundError",
    );
  return file;
};

export const isNotFoundError = (error: unknown): boolean =>
  error instanceof DOMException && error.name === "NotFoundError";

/** Rethrows `error`, as StorageFullError when the origin's quota is exhausted. */
export const rethrowWriteError = (error: unknown): never => {
  const isQuotaError =
    error instanceof DOMException && error.name === "QuotaExceededError";
  throw isQuotaError ? new StorageFullError({ cause: error }) : error;
};
