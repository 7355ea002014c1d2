import type { ByteReader } from "../../files/byteReader";
import { MAX_METADATA_BYTES } from "../embeddedTrack";
import { getUnsignedChild, listChildren, readElementHeader } from "./ebml";
import { ELEMENT_ID } from "./elementIds";

const MAX_LEADING_ELEMENT_COUNT = 1000;

export type Segment = {
  reader: ByteReader;
  /** Positions in SeekHead and Cues are relative to this file position. */
  dataStart: number;
  /** The file position of the first top-level element with each ID. */
  positionsById: Map<number, number>;
};

const readElementData = async (
  reader: ByteReader,
  id: number,
  position = Infinity,
): Promise<Uint8Array> => {
  const header = await readElementHeader(reader, position);
  const isReadable =
    header?.id === id &&
    header.dataEnd <= reader.sizeBytes &&
    header.dataEnd - header.dataStart <= MAX_METADATA_BYTES;
  return isReadable
    ? reader.readBytes(header.dataStart, header.dataEnd - header.dataStart)
    : new Uint8Array(0);
};

/** Returns no bytes when the element is absent, truncated or larger than MAX_METADATA_BYTES. */
export const readTopLevelElement = (
  { reader, positionsById }: Segment,
  id: number,
): Promise<Uint8Array> => readElementData(reader, id, positionsById.get(id));

const readSeekHead = async (
  reader: ByteReader,
  dataStart: number,
  position: number | undefined,
): Promise<Map<number, number>> => {
  const positionsById = new Map<number, number>();
  for (const seek of listChildren(
    await readElementData(reader, ELEMENT_ID.seekHead, position),
    ELEMENT_ID.seek,
  )) {
    const id = getUnsignedChild(seek, ELEMENT_ID.seekId);
    const relativePosition = getUnsignedChild(seek, ELEMENT_ID.seekPosition);
    if (id !== null && relativePosition !== null)
      positionsById.set(id, dataStart + relativePosition);
  }
  return positionsById;
};

/** The entry for Cluster is the position at which the leading elements end. */
const locateLeadingElements = async (
  reader: ByteReader,
  dataStart: number,
): Promise<Map<number, number>> => {
  const positionsById = new Map<number, number>();
  let position = dataStart;
  for (let count = 0; count < MAX_LEADING_ELEMENT_COUNT; count++) {
    const header = await readElementHeader(reader, position);
    if (
      !header ||
      header.id === ELEMENT_ID.cluster ||
      header.dataEnd > reader.sizeBytes
    )
      break;
    if (!positionsById.has(header.id)) positionsById.set(header.id, position);
    position = header.dataEnd;
  }
  return positionsById.set(ELEMENT_ID.cluster, position);
};

export const openSegment = async (
  reader: ByteReader,
): Promise<Segment | null> => {
  const ebmlHeader = await readElementHeader(reader, 0);
  const header =
    ebmlHeader && (await readElementHeader(reader, ebmlHeader.dataEnd));
  if (header?.id !== ELEMENT_ID.segment) return null;

  const { dataStart } = header;
  const leadingPositions = await locateLeadingElements(reader, dataStart);
  const firstSeekHead = await readSeekHead(
    reader,
    dataStart,
    leadingPositions.get(ELEMENT_ID.seekHead),
  );
  const secondSeekHead = await readSeekHead(
    reader,
    dataStart,
    firstSeekHead.get(ELEMENT_ID.seekHead),
  );
  return {
    reader,
    dataStart,
    positionsById: new Map([
      ...secondSeekHead,
      ...firstSeekHead,
      ...leadingPositions,
    ]),
  };
};
