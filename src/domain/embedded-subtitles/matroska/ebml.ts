import type { ByteReader } from "../../files/byteReader";
import { decodeName, readUnsigned } from "../bytes";

const MAX_ID_BYTES = 4;
const MAX_INTEGER_BYTES = 8;
const MAX_HEADER_BYTES = MAX_ID_BYTES + MAX_INTEGER_BYTES;

const NO_BYTES = new Uint8Array(0);

/** `dataEnd` is Infinity for an element of unknown size. */
export type ElementHeader = { id: number; dataStart: number; dataEnd: number };

/** The count of leading zero bits encodes the length of a variable-size integer. */
export const getVintLength = (firstByte: number): number =>
  Math.clz32(firstByte) - 23;

/** Returns Infinity when all value bits are set, which EBML reserves for "unknown". */
export const readVint = (bytes: Uint8Array, offset: number): number => {
  const length = getVintLength(bytes[offset]);
  const firstByteMask = 0xff >> length;
  let value = bytes[offset] & firstByteMask;
  let isUnknown = value === firstByteMask;
  for (let index = offset + 1; index < offset + length; index++) {
    value = value * 256 + bytes[index];
    isUnknown &&= bytes[index] === 0xff;
  }
  return isUnknown ? Infinity : value;
};

/**
 * Parses the header at `position`, where `bytes[0]` is at `basePosition`. Returns null when the
 * header is invalid or incomplete.
 */
export const parseElementHeader = (
  bytes: Uint8Array,
  position: number,
  basePosition = 0,
): ElementHeader | null => {
  const offset = position - basePosition;
  const idLength = getVintLength(bytes[offset]);
  const sizeLength = getVintLength(bytes[offset + idLength]);
  const headerLength = idLength + sizeLength;
  if (
    idLength > MAX_ID_BYTES ||
    sizeLength > MAX_INTEGER_BYTES ||
    offset + headerLength > bytes.length
  )
    return null;
  const dataStart = position + headerLength;
  return {
    id: readUnsigned(bytes, offset, idLength),
    dataStart,
    dataEnd: dataStart + readVint(bytes, offset + idLength),
  };
};

export const readElementHeader = async (
  reader: ByteReader,
  position: number,
): Promise<ElementHeader | null> =>
  position < reader.sizeBytes
    ? parseElementHeader(
        await reader.readBytes(position, MAX_HEADER_BYTES),
        position,
        position,
      )
    : null;

/** Returns the data of the first `maxCount` children of `parent` that have `id`. */
export const listChildren = (
  parent: Uint8Array,
  id: number,
  maxCount = Infinity,
): Uint8Array[] => {
  const children: Uint8Array[] = [];
  let header = parseElementHeader(parent, 0);
  while (header && children.length < maxCount) {
    // An empty element has its default value, the same as an absent one.
    if (header.id === id && header.dataEnd > header.dataStart)
      children.push(parent.subarray(header.dataStart, header.dataEnd));
    header = parseElementHeader(parent, header.dataEnd);
  }
  return children;
};

/** Returns no bytes when the child is absent. */
export const getChild = (parent: Uint8Array, id: number): Uint8Array =>
  listChildren(parent, id, 1)[0] ?? NO_BYTES;

export const getUnsignedChild = (
  parent: Uint8Array,
  id: number,
): number | null => {
  const data = getChild(parent, id);
  return data.length > 0 && data.length <= MAX_INTEGER_BYTES
    ? readUnsigned(data, 0, data.length)
    : null;
};

export const getStringChild = (parent: Uint8Array, id: number): string =>
  decodeName(getChild(parent, id));

/** A 64-bit UID exceeds the precision of a number, so it is compared as a string. */
export const getUidChild = (parent: Uint8Array, id: number): string =>
  getChild(parent, id).subarray(0, MAX_INTEGER_BYTES).join();
