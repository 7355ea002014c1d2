import { throwIfCancelled } from "@/src/domain/cancellation";
import type { ByteReader } from "@/src/domain/files/byteReader";

const YIELD_INTERVAL_MS = 100;

/** Reads on a phone complete synchronously, so without yielding a long scan would block Cancel. */
export const createCancellableReader = (
  reader: ByteReader,
  signal: AbortSignal | undefined,
): ByteReader => {
  let nextYieldMs = Date.now() + YIELD_INTERVAL_MS;
  return {
    sizeBytes: reader.sizeBytes,
    async readBytes(offset, length) {
      if (Date.now() >= nextYieldMs) {
        await new Promise((resolve) => setTimeout(resolve, 0));
        nextYieldMs = Date.now() + YIELD_INTERVAL_MS;
      }
      throwIfCancelled(signal);
      return reader.readBytes(offset, length);
    },
  };
};
