import type { ByteReader } from "@/src/domain/files/byteReader";

import { createYieldControl } from "./createYieldControl";

/** Reads on a phone complete synchronously, so without yielding a long scan would block Cancel. */
export const createCancellableReader = (
  reader: ByteReader,
  signal: AbortSignal | undefined,
): ByteReader => {
  const yieldControl = createYieldControl(signal);
  return {
    sizeBytes: reader.sizeBytes,
    async readBytes(offset, length) {
      await yieldControl();
      return reader.readBytes(offset, length);
    },
  };
};
