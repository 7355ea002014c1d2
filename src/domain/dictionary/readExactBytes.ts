import { CorruptDictionaryError } from "./errors";
import type { ByteReader } from "../files/byteReader";

/** Throws CorruptDictionaryError when the range extends past the end of the file. */
export const readExactBytes = async (
  reader: ByteReader,
  offset: number,
  length: number,
): Promise<Uint8Array> => {
  if (offset + length > reader.sizeBytes) throw new CorruptDictionaryError();
  return reader.readBytes(offset, length);
};

export const readExactView = async (
  reader: ByteReader,
  offset: number,
  length: number,
): Promise<DataView> => {
  const bytes = await readExactBytes(reader, offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
};
