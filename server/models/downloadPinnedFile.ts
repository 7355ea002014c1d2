import { createHash } from "node:crypto";
import { createWriteStream } from "node:fs";
import { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import type { ReadableStream } from "node:stream/web";

import type { PinnedFile } from "./modelSources";

/** The largest pinned file, `small.pt`, has about 484 MB. */
const MAX_FILE_SIZE_BYTES = 1_000_000_000;

/** Rejects unless the content matches `sha256`. The caller deletes `outputPath` on failure. */
export const downloadPinnedFile = async (
  { url, sha256 }: PinnedFile,
  outputPath: string,
  onProgress?: (fraction: number) => void,
): Promise<void> => {
  const response = await fetch(url);
  if (!response.ok || !response.body)
    throw new Error(`GET ${url} returned status ${response.status}`);

  const contentLength = Number(response.headers.get("content-length"));
  const hash = createHash("sha256");
  let receivedBytes = 0;
  await pipeline(
    Readable.fromWeb(response.body as ReadableStream),
    async function* (chunks: AsyncIterable<Buffer>) {
      for await (const chunk of chunks) {
        receivedBytes += chunk.length;
        if (receivedBytes > MAX_FILE_SIZE_BYTES)
          throw new Error(`${url} exceeds ${MAX_FILE_SIZE_BYTES} bytes`);
        hash.update(chunk);
        if (contentLength > 0)
          onProgress?.(Math.min(1, receivedBytes / contentLength));
        yield chunk;
      }
    },
    createWriteStream(outputPath),
  );

  const actualSha256 = hash.digest("hex");
  if (actualSha256 !== sha256)
    throw new Error(`${url} has SHA-256 ${actualSha256}, expected ${sha256}`);
};
