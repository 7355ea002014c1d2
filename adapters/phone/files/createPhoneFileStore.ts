import { FileMode, Paths } from "expo-file-system";

import { throwIfCancelled } from "@/src/domain/cancellation";
import { StorageFullError } from "@/src/domain/errors";
import { createAppUri, isAppUri } from "@/src/domain/files/appUri";
import type { FileStore } from "@/src/services/fileStore";

import { getAppDirectory, getAppFile, getNativeFile } from "./nativeFiles";

const assertFreeBytes = (requiredBytes: number): void => {
  if (Paths.availableDiskSpace < requiredBytes) throw new StorageFullError();
};

const deleteFile = async (appUri: string): Promise<void> => {
  const file = getAppFile(appUri);
  if (file.exists) file.delete();
};

export const createPhoneFileStore = (): FileStore => ({
  deleteFile,
  readFile: (uri) => getNativeFile(uri).bytes(),
  moveFile: (sourceAppUri, destinationAppUri) =>
    getAppFile(sourceAppUri).move(getAppFile(destinationAppUri), {
      overwrite: true,
    }),
  listFiles: async (directory) =>
    getAppDirectory(directory)
      .list()
      .map((entry) => createAppUri(directory, entry.name)),
  getFreeBytes: async () => Paths.availableDiskSpace,
  resolveUri: async (uri) => (isAppUri(uri) ? getAppFile(uri).uri : uri),

  async getFileSize(uri) {
    const file = getNativeFile(uri);
    return file.exists ? file.size : null;
  },

  async openReader(uri) {
    const file = getNativeFile(uri);
    const handle = file.open(FileMode.ReadOnly);
    return {
      sizeBytes: file.size,
      async readBytes(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close: () => handle.close(),
    };
  },

  async writeFile(appUri, bytes) {
    assertFreeBytes(bytes.length);
    getAppFile(appUri).write(bytes);
  },

  async openWriter(appUri, { append = false } = {}) {
    const file = getAppFile(appUri);
    if (!file.exists) file.create();
    const handle = file.open(append ? FileMode.Append : FileMode.Truncate);
    return {
      async writeBytes(bytes) {
        assertFreeBytes(bytes.length);
        handle.writeBytes(bytes);
      },
      close: async () => handle.close(),
    };
  },

  async copyFile(sourceUri, destinationAppUri, { signal } = {}) {
    const source = getNativeFile(sourceUri);
    assertFreeBytes(source.size);
    try {
      await source.copy(getAppFile(destinationAppUri), { overwrite: true });
      throwIfCancelled(signal);
    } catch (error) {
      await deleteFile(destinationAppUri);
      throw error;
    }
  },
});
