import { StorageFullError } from "@/src/domain/errors";

/** `entries` is the key-value storage, and `files` holds bytes by URI. */
export const createDisk = ({ entries = [], files = [] } = {}) => ({
  entries: new Map(entries),
  files: new Map(files),
});

/**
 * Numbers the writes that follow `injectFault`. With a "kill" fault, the write at `writeIndex` and all
 * later ones never settle, so no `catch` or `finally` block runs. With a "diskFull" fault, those of
 * them that need space reject.
 */
const createFaultInjector = () => {
  let fault = null;
  let writeCount = 0;
  let reportKill;
  return {
    killed: new Promise((resolve) => (reportKill = resolve)),
    getWriteCount: () => writeCount,
    injectFault(newFault) {
      fault = newFault;
      writeCount = 0;
    },
    async runWrite(applyWrite, { needsSpace = true } = {}) {
      const writeIndex = writeCount++;
      const faultType =
        fault && writeIndex >= fault.writeIndex ? fault.type : null;
      if (faultType === "kill") {
        reportKill();
        await new Promise(() => {});
      }
      if (faultType === "diskFull" && needsSpace) throw new StorageFullError();
      applyWrite();
    },
  };
};

const createKeyValueStore = (entries, runWrite) => ({
  getAllKeys: async () => [...entries.keys()],
  getMany: async (keys) =>
    Object.fromEntries(keys.map((key) => [key, entries.get(key) ?? null])),
  setMany: (values) =>
    runWrite(() =>
      Object.keys(values).forEach((key) => entries.set(key, values[key])),
    ),
  removeMany: (keys) =>
    runWrite(() => keys.forEach((key) => entries.delete(key)), {
      needsSpace: false,
    }),
});

const createFileStore = (files, runWrite, chunkCount) => {
  const deleteFile = (uri) =>
    runWrite(() => files.delete(uri), { needsSpace: false });

  const openWriter = async (uri) => {
    await runWrite(() => files.set(uri, Buffer.alloc(0)));
    return {
      async writeBytes(bytes) {
        const chunkSize = Math.ceil(bytes.length / chunkCount);
        for (let offset = 0; offset < bytes.length; offset += chunkSize) {
          const chunk = bytes.subarray(offset, offset + chunkSize);
          await runWrite(() =>
            files.set(uri, Buffer.concat([files.get(uri), chunk])),
          );
        }
      },
      close: async () => {},
    };
  };

  // The FileStore and MediaToolkit contracts leave no output after a failure.
  const writeFile = async (uri, bytes) => {
    try {
      await (await openWriter(uri)).writeBytes(bytes);
    } catch (error) {
      await deleteFile(uri);
      throw error;
    }
  };

  return {
    deleteFile,
    openWriter,
    writeFile,
    importFile: (sourceUri, uri) => writeFile(uri, files.get(sourceUri)),
    readFile: async (uri) => Uint8Array.from(files.get(uri)),
    getFileSize: async (uri) => files.get(uri)?.length ?? null,
    listFiles: async (directory) =>
      [...files.keys()].filter((uri) => uri.startsWith(`app://${directory}/`)),
    // The disk fills after an action's own check of the free space.
    getFreeBytes: async () => Number.MAX_SAFE_INTEGER,
    openReader: async (uri) => ({
      sizeBytes: files.get(uri).length,
      readBytes: async (offset, length) =>
        Uint8Array.from(files.get(uri).subarray(offset, offset + length)),
      close: () => {},
    }),
  };
};

/** Storage services on `disk`. Bytes reach a file in `chunkCount` writes, so a fault can leave a partial file. */
export const createFaultyStorage = (disk, chunkCount) => {
  const { runWrite, ...faults } = createFaultInjector();
  return {
    faults,
    keyValueStore: createKeyValueStore(disk.entries, runWrite),
    files: createFileStore(disk.files, runWrite, chunkCount),
  };
};
