import { createHash } from "node:crypto";
import { createReadStream } from "node:fs";

import type { ReadyModelFile } from "@/src/data/speechModel";

/** The unit in which the app downloads, verifies and resumes. */
const CHUNK_SIZE_BYTES = 2 * 1024 * 1024;

type Checksums = Omit<ReadyModelFile, "id" | "status" | "sizeBytes">;

export const computeChecksums = async (
  filePath: string,
): Promise<Checksums> => {
  const fileHash = createHash("sha256");
  const chunkChecksums: string[] = [];
  const chunks = createReadStream(filePath, {
    highWaterMark: CHUNK_SIZE_BYTES,
  });
  for await (const chunk of chunks) {
    fileHash.update(chunk);
    chunkChecksums.push(createHash("sha256").update(chunk).digest("hex"));
  }
  return {
    sha256: fileHash.digest("hex"),
    chunkSizeBytes: CHUNK_SIZE_BYTES,
    chunkChecksums,
  };
};
