import { type TaskOptions, throwIfCancelled } from "@/src/domain/cancellation";
import {
  type EmbeddedSubtitles,
  extractEmbeddedSubtitles,
} from "@/src/domain/embedded-subtitles/extractEmbeddedSubtitles";
import type { ByteReader } from "@/src/domain/files/byteReader";

import type { AppContext } from "../appContext";

const YIELD_INTERVAL_MS = 100;

/** Reads on a phone complete synchronously, so without yielding a long scan would block Cancel. */
const createCancellableReader = (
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

/** Reads the subtitle tracks inside the media file at `uri`. Other containers have no tracks. */
export const readEmbeddedSubtitles = async (
  { services }: AppContext,
  uri: string,
  { signal, onProgress }: TaskOptions = {},
): Promise<EmbeddedSubtitles> => {
  const reader = await services.files.openReader(uri);
  try {
    return await extractEmbeddedSubtitles(
      createCancellableReader(reader, signal),
      onProgress,
    );
  } finally {
    reader.close();
  }
};
