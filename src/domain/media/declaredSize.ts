import type { ByteReader } from "../files/byteReader";

const HEADER_BYTES = 16;
/** Bounds the reads in a fragmented MP4, which has two boxes for each fragment. */
const MAXIMUM_ELEMENT_COUNT = 64;
const EBML_HEADER_ID = 0x1a45dfa3;
const EBML_SEGMENT_ID = 0x18538067;
const MP4_BOX_TYPES = /^(ftyp|moov|mdat|moof|free|skip|wide|uuid|sidx)$/;

const readFourCc = (header: DataView, offset: number): string =>
  String.fromCharCode(...new Uint8Array(header.buffer, offset, 4));

const parseMp4BoxSize = (header: DataView): number | null => {
  if (!MP4_BOX_TYPES.test(readFourCc(header, 4))) return null;
  const size = header.getUint32(0);
  // A size of 1 means that a 64-bit size follows the type.
  return size === 1
    ? header.getUint32(8) * 2 ** 32 + header.getUint32(12)
    : size;
};

const parseAviChunkSize = (header: DataView): number | null => {
  const isAviChunk =
    readFourCc(header, 0) === "RIFF" && readFourCc(header, 8).startsWith("AVI");
  const size = header.getUint32(4, true);
  // A muxer that cannot seek leaves the size at its maximum.
  return isAviChunk && size !== 0xffffffff ? 8 + size : null;
};

const parseEbmlElementSize = (header: DataView): number | null => {
  if (![EBML_HEADER_ID, EBML_SEGMENT_ID].includes(header.getUint32(0)))
    return null;
  // The number of leading zero bits in the size field's first byte gives the field's length.
  const fieldLength = Math.clz32(header.getUint8(4)) - 23;
  const valueMask = 0xff >> fieldLength;
  const [firstByte, ...otherBytes] = new Uint8Array(
    header.buffer,
    4,
    fieldLength,
  );
  // A live recording sets every value bit to mean "unknown".
  const isUnknown =
    (firstByte & valueMask) === valueMask &&
    otherBytes.every((byte) => byte === 0xff);
  if (isUnknown) return null;
  const contentSize = otherBytes.reduce(
    (size, byte) => size * 256 + byte,
    firstByte & valueMask,
  );
  return 4 + fieldLength + contentSize;
};

/**
 * Returns the byte count that the top-level elements of an MP4, Matroska or AVI file declare, or 0 for
 * other formats. It exceeds `reader.sizeBytes` when the file is truncated, which demuxers do not report.
 */
export const readDeclaredSize = async (reader: ByteReader): Promise<number> => {
  let offset = 0;
  for (let count = 0; count < MAXIMUM_ELEMENT_COUNT; count++) {
    if (offset + HEADER_BYTES > reader.sizeBytes) break;
    const bytes = await reader.readBytes(offset, HEADER_BYTES);
    const header = new DataView(Uint8Array.from(bytes).buffer);
    const elementSize =
      parseMp4BoxSize(header) ??
      parseEbmlElementSize(header) ??
      parseAviChunkSize(header);
    if (!elementSize) break;
    offset += elementSize;
  }
  return offset;
};
