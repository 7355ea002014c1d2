import {
  ADTS,
  CustomSource,
  FLAC,
  Input,
  MATROSKA,
  MP3,
  MP4,
  OGG,
  QTFF,
  WEBM,
} from "mediabunny";

import type { ByteReader } from "@/src/domain/files/byteReader";

const CACHE_BYTES = 16 * 1024 * 1024;

/** `file.readBytes` may return fewer bytes than requested. */
const streamRange = (
  file: ByteReader,
  start: number,
  end: number,
): ReadableStream<Uint8Array> => {
  let offset = start;
  return new ReadableStream({
    async pull(controller) {
      const bytes = await file.readBytes(offset, end - offset);
      if (bytes.length === 0)
        throw new RangeError(`Read at offset ${offset} returned no bytes`);
      offset += bytes.length;
      controller.enqueue(bytes);
      if (offset >= end) controller.close();
    },
  });
};

export const openRemoteInput = (
  file: ByteReader,
  onError: (error: unknown) => void,
): Input =>
  new Input({
    formats: [MP4, QTFF, MATROSKA, WEBM, OGG, FLAC, MP3, ADTS],
    source: new CustomSource({
      getSize: () => file.sizeBytes,
      read: (start, end) => streamRange(file, start, end),
      maxCacheSize: CACHE_BYTES,
      prefetchProfile: "network",
      handleUnhandledError: onError,
    }),
  });
