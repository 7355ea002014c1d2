import { buf as updateCrc32 } from "crc-32";
import { Inflate } from "fflate";

import type { ZipEntry } from "./zipDirectory";
import type { ByteReader } from "../../files/byteReader";
import { CorruptDictionaryError } from "../errors";
import { readExactBytes, readExactView } from "../readExactBytes";

const LOCAL_HEADER_BYTES = 30;
const STORED_METHOD = 0;
/** Inflates to about 32 MB at most. */
const INPUT_CHUNK_BYTES = 32 * 1024;
const OUTPUT_CHUNK_BYTES = 256 * 1024;

type ChunkDecoder = (chunk: Uint8Array, isFinal: boolean) => Uint8Array;

const createChunkDecoder = (method: number): ChunkDecoder => {
  if (method === STORED_METHOD) return (chunk) => chunk;
  let output: Uint8Array = new Uint8Array();
  // Inflate calls its handler once, synchronously, for each push.
  const inflater = new Inflate((bytes) => {
    output = bytes;
  });
  return (chunk, isFinal) => {
    try {
      inflater.push(chunk, isFinal);
    } catch (cause) {
      throw new CorruptDictionaryError({ cause });
    }
    return output;
  };
};

const findDataOffset = async (
  reader: ByteReader,
  { headerOffset }: ZipEntry,
): Promise<number> => {
  const header = await readExactView(reader, headerOffset, LOCAL_HEADER_BYTES);
  const pathBytes = header.getUint16(26, true);
  const extraBytes = header.getUint16(28, true);
  return headerOffset + LOCAL_HEADER_BYTES + pathBytes + extraBytes;
};

/** Yields the content of `entry`. Throws when it contradicts the entry's size or checksum. */
export async function* streamZipEntry(
  reader: ByteReader,
  entry: ZipEntry,
): AsyncGenerator<Uint8Array> {
  const decodeChunk = createChunkDecoder(entry.method);
  const startOffset = await findDataOffset(reader, entry);
  const endOffset = startOffset + entry.compressedBytes;
  let unpackedBytes = 0;
  let crc32 = 0;

  for (
    let offset = startOffset;
    offset < endOffset;
    offset += INPUT_CHUNK_BYTES
  ) {
    const length = Math.min(INPUT_CHUNK_BYTES, endOffset - offset);
    const input = await readExactBytes(reader, offset, length);
    const output = decodeChunk(input, offset + length === endOffset);
    unpackedBytes += output.length;
    if (unpackedBytes > entry.unpackedBytes) throw new CorruptDictionaryError();
    crc32 = updateCrc32(output, crc32);
    for (let start = 0; start < output.length; start += OUTPUT_CHUNK_BYTES)
      yield output.subarray(start, start + OUTPUT_CHUNK_BYTES);
  }
  if (crc32 !== entry.crc32) throw new CorruptDictionaryError();
}
