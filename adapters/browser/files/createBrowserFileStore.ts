import { createAppUri, isAppUri, parseAppUri } from "@/src/domain/files/appUri";
import type { FileStore } from "@/src/services/fileStore";

import type { FileCopyApi } from "./fileCopy.worker";
import { openBrowserReader } from "./openBrowserReader";
import {
  getDirectoryHandle,
  getFile,
  getFileHandle,
  isNotFoundError,
  rethrowWriteError,
} from "./originFileSystem";
import { writeFromWorker } from "./writeFromWorker";
import { runInWorker } from "../workers/startWorker";

/** `move` is implemented by all current browsers but missing from TypeScript's DOM library. */
type MovableFileHandle = FileSystemFileHandle & {
  move(directory: FileSystemDirectoryHandle, fileName: string): Promise<void>;
};

const getFreeBytes = async (): Promise<number> => {
  const { quota = 0, usage = 0 } = await navigator.storage.estimate();
  return quota - usage;
};

/** Stores app files in the origin private file system, which survives a reload. */
export const createBrowserFileStore = (): FileStore => {
  const objectUrls = new Map<string, { url: string; lastModified: number }>();

  const revokeObjectUrl = (appUri: string): void => {
    const cached = objectUrls.get(appUri);
    if (cached) URL.revokeObjectURL(cached.url);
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

  const writeFile: FileStore["writeFile"] = async (appUri, bytes) => {
    try {
      await new Blob([bytes as Uint8Array<ArrayBuffer>])
        .stream()
        .pipeTo(await openWritable(appUri, false));
    } catch (error) {
      await deleteFile(appUri);
      rethrowWriteError(error);
    }
  };

  const copyFile: FileStore["copyFile"] = async (
    sourceUri,
    destinationAppUri,
    options = {},
  ) => {
    const source = await getFile(sourceUri);
    await writeFromWorker(
      { deleteFile },
      destinationAppUri,
      options,
      (reportProgress) =>
        runInWorker<FileCopyApi, void>("fileCopy", options.signal, (api) =>
          api.copyBlob(source, destinationAppUri, reportProgress),
        ),
    );
  };

  return {
    deleteFile,
    openReader: openBrowserReader,
    readFile: async (uri) =>
      new Uint8Array(await (await getFile(uri)).arrayBuffer()),
    writeFile,
    copyFile,
    importFile: copyFile,
    getFreeBytes,

    async getFileSize(uri) {
      try {
        return (await getFile(uri)).size;
      } catch (error) {
        if (isNotFoundError(error)) return null;
        throw error;
      }
    },

    async openWriter(appUri, { append = false } = {}) {
      const writable = await openWritable(appUri, append).catch(
        rethrowWriteError,
      );
      if (append) await writable.seek((await getFile(appUri)).size);
      let lastWrite = Promise.resolve();
      return {
        writeBytes(bytes) {
          lastWrite = writable.write(bytes as Uint8Array<ArrayBuffer>);
          return lastWrite.catch(rethrowWriteError);
        },
        // Closing a stream whose write failed throws a TypeError, which would hide the cause.
        close: () =>
          lastWrite.then(() => writable.close()).catch(rethrowWriteError),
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

    async resolveUri(uri) {
      if (!isAppUri(uri)) return uri;
      const file = await getFile(uri);
      const cached = objectUrls.get(uri);
      // An object URL stops loading once a worker or another tab rewrites its file.
      if (cached?.lastModified === file.lastModified) return cached.url;
      revokeObjectUrl(uri);
      const url = URL.createObjectURL(file);
      objectUrls.set(uri, { url, lastModified: file.lastModified });
      return url;
    },
  };
};
