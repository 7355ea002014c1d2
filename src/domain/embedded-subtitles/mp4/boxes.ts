import type { ByteReader } from "../../files/byteReader";
import { readUnsigned } from "../bytes";
import { MAX_METADATA_BYTES } from "../embeddedTrack";

const HEADER_BYTES = 8;
const LARGE_HEADER_BYTES = 16;
const MAX_SIBLING_COUNT = 100_000;

export type BoxHeader = {
  type: string;
  start: number;
  dataStart: number;
  end: number;
};

export const readFourCc = (bytes: Uint8Array, offset: number): string =>
  String.fromCharCode(...bytes.subarray(offset, offset + 4));

export const readUint32 = (bytes: Uint8Array, offset: number): number =>
  readUnsigned(bytes, offset, 4);

/** Times are 32 bits wide in version 0 of a box, and 64 bits in version 1. */
export const getTimeFieldBytes = (fullBox: Uint8Array): number =>
  fullBox[0] === 1 ? 8 : 4;

/** A size of 1 announces a 64-bit size, and a size of 0 extends the box to `parentEnd`. */
const parseBoxHeader = (
  headerBytes: Uint8Array,
  start: number,
  parentEnd: number,
): BoxHeader | null => {
  const compactSize = readUint32(headerBytes, 0);
  const size =
    compactSize === 1
      ? readUnsigned(headerBytes, HEADER_BYTES, 8)
      : compactSize;
  const dataStart =
    start + (compactSize === 1 ? LARGE_HEADER_BYTES : HEADER_BYTES);
  const end = size === 0 ? parentEnd : Math.min(start + size, parentEnd);
  return end < dataStart
    ? null
    : { type: readFourCc(headerBytes, 4), start, dataStart, end };
};

/** Reads only the headers of the boxes between two file positions. */
export const readBoxHeaders = async (
  reader: ByteReader,
  { dataStart, end }: Pick<BoxHeader, "dataStart" | "end">,
): Promise<BoxHeader[]> => {
  const headers: BoxHeader[] = [];
  let position = dataStart;
  while (position < end && headers.length < MAX_SIBLING_COUNT) {
    const header = parseBoxHeader(
      await reader.readBytes(position, LARGE_HEADER_BYTES),
      position,
      end,
    );
    if (!header) break;
    headers.push(header);
    position = header.end;
  }
  return headers;
};

export const findChildHeader = async (
  reader: ByteReader,
  parent: BoxHeader | undefined,
  type: string,
): Promise<BoxHeader | undefined> =>
  parent &&
  (await readBoxHeaders(reader, parent)).find((header) => header.type === type);

/** Returns no bytes when the box is absent or larger than MAX_METADATA_BYTES. */
export const readBoxData = async (
  reader: ByteReader,
  header: BoxHeader | undefined,
): Promise<Uint8Array> =>
  header && header.end - header.dataStart <= MAX_METADATA_BYTES
    ? reader.readBytes(header.dataStart, header.end - header.dataStart)
    : new Uint8Array(0);

/** Returns the data of each child of `parent` that has `type`. */
export const listBoxes = (parent: Uint8Array, type: string): Uint8Array[] => {
  const boxes: Uint8Array[] = [];
  let header = parseBoxHeader(parent, 0, parent.length);
  while (header && boxes.length < MAX_SIBLING_COUNT) {
    if (header.type === type)
      boxes.push(parent.subarray(header.dataStart, header.end));
    header = parseBoxHeader(
      parent.subarray(header.end),
      header.end,
      parent.length,
    );
  }
  return boxes;
};

/** Follows a path of box types such as `mdia/minf`. Returns no bytes when a box is absent. */
export const getBox = (parent: Uint8Array, path: string): Uint8Array =>
  path
    .split("/")
    .reduce(
      (box, type) => listBoxes(box, type)[0] ?? new Uint8Array(0),
      parent,
    );
