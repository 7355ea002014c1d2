import { throwIfCancelled } from "@/src/domain/cancellation";
import { createAppUri, isAppUri, parseAppUri } from "@/src/domain/files/appUri";
import type { FileStore } from "@/src/services/fileStore";
import { mkdirSync } from "node:fs";
import fs from "node:fs/promises";
import path from "node:path";

/** A FileStore for command-line tools and tests. Any URI other than an app URI is a file path. */
export const createNodeFileStore = (rootDirectory: string): FileStore => {
  const getDirectoryPath = (directory: string): string => {
    const directoryPath = path.join(rootDirectory, directory);
    mkdirSync(directoryPath, { recursive: true });
    return directoryPath;
  };
  const getAppPath = (appUri: string): string => {
    const { directory, fileName } = parseAppUri(appUri);
    return path.join(getDirectoryPath(directory), fileName);
  };
  const getPath = (uri: string): string =>
    isAppUri(uri) ? getAppPath(uri) : uri;

  const copyFile: FileStore["copyFile"] = async (
    sourceUri,
    destinationAppUri,
    { signal, onProgress } = {},
  ) => {
    throwIfCancelled(signal);
    await fs.copyFile(getPath(sourceUri), getAppPath(destinationAppUri));
    onProgress?.(1);
  };

  return {
    getFileSize: (uri) =>
      fs.stat(getPath(uri)).then(
        (stats) => stats.size,
        () => null,
      ),
    readFile: async (uri) => new Uint8Array(await fs.readFile(getPath(uri))),
    writeFile: async (appUri, bytes) => fs.writeFile(getAppPath(appUri), bytes),
    moveFile: async (sourceAppUri, destinationAppUri) =>
      fs.rename(getAppPath(sourceAppUri), getAppPath(destinationAppUri)),
    deleteFile: async (appUri) => fs.rm(getAppPath(appUri), { force: true }),
    listFiles: async (directory) =>
      (await fs.readdir(getDirectoryPath(directory))).map((name) =>
        createAppUri(directory, name),
      ),
    getFreeBytes: () =>
      fs.statfs(rootDirectory).then((stats) => stats.bavail * stats.bsize),
    resolveUri: async (uri) => getPath(uri),

    copyFile,
    importFile: copyFile,

    async openReader(uri) {
      const handle = await fs.open(getPath(uri));
      return {
        sizeBytes: (await handle.stat()).size,
        async readBytes(offset, length) {
          const { buffer, bytesRead } = await handle.read(
            new Uint8Array(length),
            0,
            length,
            offset,
          );
          return buffer.subarray(0, bytesRead);
        },
        close: () => void handle.close(),
      };
    },

    async openWriter(appUri, { append = false } = {}) {
      const handle = await fs.open(getAppPath(appUri), append ? "a" : "w");
      return {
        writeBytes: (bytes) => handle.appendFile(bytes),
        close: () => handle.close(),
      };
    },
  };
};
