import { concatBytes } from "@noble/hashes/utils.js";
import { Zip, type ZipInputFile } from "fflate";

import type { ComputeCrc32 } from "@/src/services/checksum";
import type { FileWriteHandle } from "@/src/services/fileStore";

type ZipEntry = { name: string; bytes: Uint8Array };

export type ZipWriter = {
  writeEntries(entries: readonly ZipEntry[]): Promise<void>;
  /** Writes the central directory. The caller closes the file. */
  finishArchive(): Promise<void>;
};

/** Streams uncompressed entries to `file`, with one write for each call. */
export const createZipWriter = (
  file: FileWriteHandle,
  computeCrc32: ComputeCrc32,
): ZipWriter => {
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
        // The checksum dominates the CPU time, and fflate's ZipPassThrough would compute it in JavaScript.
        const input: ZipInputFile = {
          filename: name,
          size: bytes.length,
          crc: computeCrc32(bytes),
          compression: 0,
        };
        zip.add(input);
        input.ondata?.(null, bytes as Uint8Array<ArrayBuffer>, true);
      }
      return flushChunks();
    },
    finishArchive() {
      zip.end();
      return flushChunks();
    },
  };
};
