import { concatBytes } from "@noble/hashes/utils.js";
import { Zip, ZipPassThrough } from "fflate";

import type { FileWriteHandle } from "@/src/services/fileStore";

export type ZipEntry = { name: string; bytes: Uint8Array };

export type ZipWriter = {
  writeEntries(entries: readonly ZipEntry[]): Promise<void>;
  /** Writes the central directory. The caller closes the file. */
  finishArchive(): Promise<void>;
};

/** Streams uncompressed entries to `file`, with one write for each call. */
export const createZipWriter = (file: FileWriteHandle): ZipWriter => {
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });
  const flushChunks = (): Promise<void> =>
    file.writeBytes(concatBytes(...pendingChunks.splice(0)));

  return {
    writeEntries(entries) {
      for (const { name, bytes } of entries) {
        const stream = new ZipPassThrough(name);
        zip.add(stream);
        stream.push(bytes, true);
      }
      return flushChunks();
    },
    finishArchive() {
      zip.end();
      return flushChunks();
    },
  };
};
