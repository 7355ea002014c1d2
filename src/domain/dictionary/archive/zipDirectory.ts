import { utf8toStringLoose } from "@exodus/bytes/utf8.js";

import type { ByteReader } from "../../files/byteReader";
import { CorruptDictionaryError, NotADictionaryError } from "../errors";
import { readExactBytes, readExactView } from "../readExactBytes";

const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_BYTES = 22;
const MAX_COMMENT_BYTES = 0xffff;
const FILE_HEADER_SIGNATURE = 0x02014b50;
const FILE_HEADER_BYTES = 46;
const MAX_DIRECTORY_BYTES = 16_000_000;

export type ZipEntry = {
  path: string;
  method: number;
  crc32: number;
  compressedBytes: number;
  unpackedBytes: number;
  headerOffset: number;
};

const findDirectoryRange = async (
  reader: ByteReader,
): Promise<{ offset: number; length: number }> => {
  const tailBytes = Math.min(
    reader.sizeBytes,
    END_RECORD_BYTES + MAX_COMMENT_BYTES,
  );
  const tail = await readExactView(
    reader,
    reader.sizeBytes - tailBytes,
    tailBytes,
  );
  for (let offset = tailBytes - END_RECORD_BYTES; offset >= 0; offset--) {
    if (tail.getUint32(offset, true) === END_RECORD_SIGNATURE) {
      return {
        length: tail.getUint32(offset + 12, true),
        offset: tail.getUint32(offset + 16, true),
      };
    }
  }
  throw new NotADictionaryError();
};

/**
 * Reads a zip's central directory, which states every size before anything is inflated. fflate
 * reads it only from an archive that is entirely in memory.
 */
export const readZipDirectory = async (
  reader: ByteReader,
): Promise<ZipEntry[]> => {
  const range = await findDirectoryRange(reader);
  if (range.length > MAX_DIRECTORY_BYTES) throw new CorruptDictionaryError();
  const bytes = await readExactBytes(reader, range.offset, range.length);
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

  const entries: ZipEntry[] = [];
  let offset = 0;
  while (offset < bytes.length) {
    const pathOffset = offset + FILE_HEADER_BYTES;
    if (
      pathOffset > bytes.length ||
      view.getUint32(offset, true) !== FILE_HEADER_SIGNATURE
    )
      throw new CorruptDictionaryError();
    const pathBytes = view.getUint16(offset + 28, true);
    const extraBytes = view.getUint16(offset + 30, true);
    const commentBytes = view.getUint16(offset + 32, true);
    entries.push({
      path: utf8toStringLoose(
        bytes.subarray(pathOffset, pathOffset + pathBytes),
      ),
      method: view.getUint16(offset + 10, true),
      crc32: view.getInt32(offset + 16, true),
      compressedBytes: view.getUint32(offset + 20, true),
      unpackedBytes: view.getUint32(offset + 24, true),
      headerOffset: view.getUint32(offset + 42, true),
    });
    offset = pathOffset + pathBytes + extraBytes + commentBytes;
  }
  return entries;
};
