import { FileMode, Paths } from "expo-file-system";
import { Platform } from "react-native";

import { type TaskOptions, throwIfCancelled } from "@/src/domain/cancellation";
import { StorageFullError } from "@/src/domain/errors";
import { createAppUri, isAppUri } from "@/src/domain/files/appUri";
import type { ByteReader } from "@/src/domain/files/byteReader";
import type { FileStore } from "@/src/services/fileStore";

import { isContentUri, openContentReader } from "./contentUris";
import { getAppDirectory, getAppFile, getNativeFile } from "./nativeFiles";

const COPY_CHUNK_BYTES = 2 * 1024 * 1024;

const assertFreeBytes = (requiredBytes: number): void => {
  if (Paths.availableDiskSpace < requiredBytes) throw new StorageFullError();
};

const deleteFile = async (appUri: string): Promise<void> => {
  const file = getAppFile(appUri);
  if (file.exists) file.delete();
};

const openReader: FileStore["openReader"] = async (uri) => {
  const file = getNativeFile(uri);
  if (isContentUri(uri)) return openContentReader(uri, file.size);
  const handle = file.open(FileMode.ReadOnly);
  return {
    sizeBytes: file.size,
    async readBytes(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close: () => handle.close(),
  };
};

const openWriter: FileStore["openWriter"] = async (
  appUri,
  { append = false } = {},
) => {
  const file = getAppFile(appUri);
  // iOS does not create a file when it opens one for writing.
  if (!file.exists) file.create();
  const handle = file.open(append ? FileMode.Append : FileMode.Truncate);
  return {
    async writeBytes(bytes) {
      assertFreeBytes(bytes.length);
      handle.writeBytes(bytes);
    },
    close: async () => handle.close(),
  };
};

/** Copies in chunks because expo-file-system's `copy` has neither progress nor cancellation. */
const copyChunks = async (
  reader: ByteReader,
  destinationAppUri: string,
  { signal, onProgress }: TaskOptions,
): Promise<void> => {
  assertFreeBytes(reader.sizeBytes);
  const writer = await openWriter(destinationAppUri);
  try {
    for (
      let offset = 0;
      offset < reader.sizeBytes;
      offset += COPY_CHUNK_BYTES
    ) {
      throwIfCancelled(signal);
      const chunk = await reader.readBytes(offset, COPY_CHUNK_BYTES);
      await writer.writeBytes(chunk);
      onProgress?.((offset + chunk.length) / reader.sizeBytes);
    }
  } finally {
    await writer.close();
  }
};

const copyFile: FileStore["copyFile"] = async (
  sourceUri,
  destinationAppUri,
  options = {},
) => {
  const reader = await openReader(sourceUri);
  try {
    await copyChunks(reader, destinationAppUri, options);
  } catch (error) {
    await deleteFile(destinationAppUri);
    throw error;
  } finally {
    reader.close();
  }
};

export const createPhoneFileStore = (): FileStore => ({
  openReader,
  openWriter,
  copyFile,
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

  async writeFile(appUri, bytes) {
    assertFreeBytes(bytes.length);
    getAppFile(appUri).write(bytes);
  },

  async importFile(pickedUri, destinationAppUri, options) {
    // Android picks the learner's own file; only iOS hands over a copy.
    if (Platform.OS === "android")
      return copyFile(pickedUri, destinationAppUri, options);
    throwIfCancelled(options?.signal);
    await getNativeFile(pickedUri).move(getAppFile(destinationAppUri), {
      overwrite: true,
    });
  },
});
