import { type TaskOptions, throwIfCancelled } from "@/src/domain/cancellation";
import { createAppUri, isAppUri, parseAppUri } from "@/src/domain/files/appUri";
import type { FileStore } from "@/src/services/fileStore";

import {
  getDirectoryHandle,
  getFile,
  getFileHandle,
  isNotFoundError,
  rethrowWriteError,
} from "./originFileSystem";

/** `move` is implemented by all current browsers but missing from TypeScript's DOM library. */
type MovableFileHandle = FileSystemFileHandle & {
  move(directory: FileSystemDirectoryHandle, fileName: string): Promise<void>;
};

/** Stores app files in the origin private file system, which survives a reload. */
export const createBrowserFileStore = (): FileStore => {
  const objectUrls = new Map<string, string>();

  const revokeObjectUrl = (appUri: string): void => {
    const objectUrl = objectUrls.get(appUri);
    if (objectUrl) URL.revokeObjectURL(objectUrl);
    objectUrls.delete(appUri);
  };

  const openWritable = async (
    appUri: string,
    keepExistingData: boolean,
  ): Promise<FileSystemWritableFileStream> => {
    revokeObjectUrl(appUri);
    return (await getFileHandle(appUri, { create: true })).createWritable({
      keepExistingData,
    });
  };

  const deleteFile = async (appUri: string): Promise<void> => {
    const { directory, fileName } = parseAppUri(appUri);
    revokeObjectUrl(appUri);
    try {
      await (await getDirectoryHandle(directory)).removeEntry(fileName);
    } catch (error) {
      if (!isNotFoundError(error)) throw error;
    }
  };

  const writeBlob = async (
    appUri: string,
    blob: Blob,
    { signal, onProgress }: TaskOptions = {},
  ): Promise<void> => {
    let writtenBytes = 0;
    const progressStream = new TransformStream<Uint8Array, Uint8Array>({
      transform(chunk, controller) {
        writtenBytes += chunk.length;
        onProgress?.(writtenBytes / blob.size);
        controller.enqueue(chunk);
      },
    });
    try {
      await blob
        .stream()
        .pipeThrough(progressStream)
        .pipeTo(await openWritable(appUri, false), { signal });
    } catch (error) {
      await deleteFile(appUri);
      throwIfCancelled(signal);
      rethrowWriteError(error);
    }
  };

  return {
    deleteFile,
    readFile: async (uri) =>
      new Uint8Array(await (await getFile(uri)).arrayBuffer()),
    writeFile: (appUri, bytes) =>
      writeBlob(appUri, new Blob([bytes as Uint8Array<ArrayBuffer>])),
    copyFile: async (sourceUri, destinationAppUri, options) =>
      writeBlob(destinationAppUri, await getFile(sourceUri), options),

    async getFileSize(uri) {
      try {
        return (await getFile(uri)).size;
      } catch (error) {
        if (isNotFoundError(error)) return null;
        throw error;
      }
    },

    async openReader(uri) {
      const file = await getFile(uri);
      return {
        sizeBytes: file.size,
        readBytes: async (offset, length) =>
          new Uint8Array(
            await file.slice(offset, offset + length).arrayBuffer(),
          ),
        close: () => undefined,
      };
    },

    async openWriter(appUri, { append = false } = {}) {
      const writable = await openWritable(appUri, append).catch(
        rethrowWriteError,
      );
      if (append) await writable.seek((await getFile(appUri)).size);
      return {
        writeBytes: (bytes) =>
          writable
            .write(bytes as Uint8Array<ArrayBuffer>)
            .catch(rethrowWriteError),
        close: () => writable.close().catch(rethrowWriteError),
      };
    },

    async moveFile(sourceAppUri, destinationAppUri) {
      const { directory, fileName } = parseAppUri(destinationAppUri);
      const handle = (await getFileHandle(sourceAppUri)) as MovableFileHandle;
      await handle.move(await getDirectoryHandle(directory), fileName);
      revokeObjectUrl(sourceAppUri);
      revokeObjectUrl(destinationAppUri);
    },

    async listFiles(directory) {
      const uris: string[] = [];
      for await (const fileName of (await getDirectoryHandle(directory)).keys())
        uris.push(createAppUri(directory, fileName));
      return uris;
    },

    async getFreeBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },

    async resolveUri(uri) {
      if (!isAppUri(uri)) return uri;
      const objectUrl =
        objectUrls.get(uri) ?? URL.createObjectURL(await getFile(uri));
      objectUrls.set(uri, objectUrl);
      return objectUrl;
    },
  };
};
