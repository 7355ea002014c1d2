import type { ByteReader } from "@/src/domain/files/byteReader";

export const createBlobReader = (blob: Blob): ByteReader => ({
  sizeBytes: blob.size,
  readBytes: async (offset, length) =>
    new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
});
