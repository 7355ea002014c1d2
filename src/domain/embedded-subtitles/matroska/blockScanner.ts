import type { ByteReader } from "../../files/byteReader";
import { assertWithinLimit } from "../../subtitles/limits";
import { readUnsigned } from "../bytes";
import { MAX_PACKET_BYTES } from "../embeddedTrack";
import {
  type ElementHeader,
  getChild,
  getUnsignedChild,
  getVintLength,
  parseElementHeader,
  readVint,
} from "./ebml";
import { ELEMENT_ID } from "./elementIds";

/** Covers an element header and, within a BlockGroup, the header and track number of its Block. */
const LOOKAHEAD_BYTES = 96;
const CLUSTER_ID_FIRST_BYTE = 0x1f;
const CLUSTER_ID_BYTES = 4;
/** Limits for the subtitle blocks of all tracks together. */
const MAX_TOTAL_BYTES = 64 * 1024 * 1024;
const MAX_TOTAL_BLOCK_COUNT = 500_000;

/** Times are in units of the segment's TimestampScale. */
export type Block = {
  trackNumber: number;
  position: number;
  timestamp: number;
  duration: number | null;
  data: Uint8Array;
};

export type ClusterContext = { timestamp: number; dataEnd: number };

export type ScanRange = {
  start: number;
  end: number;
  readSizeBytes: number;
  /** Required when `start` is inside a cluster. */
  cluster?: ClusterContext;
  /** After this position, the first block of another track ends the scan. */
  lastIndexedPosition?: number;
  /** The absolute timestamp of the block at `start`, from which that of its cluster is derived. */
  firstBlockTimestamp?: number;
};

export type BlockScanner = (range: ScanRange) => Promise<Block[]>;

type Window = { start: number; bytes: Uint8Array };

const peekTrackNumber = (
  { start, bytes }: Window,
  header: ElementHeader,
): number => {
  if (header.id === ELEMENT_ID.simpleBlock)
    return readVint(bytes, header.dataStart - start);
  let child = parseElementHeader(bytes, header.dataStart, start);
  while (child && child.dataEnd <= header.dataEnd) {
    if (child.id === ELEMENT_ID.block)
      return readVint(bytes, child.dataStart - start);
    child = parseElementHeader(bytes, child.dataEnd, start);
  }
  return NaN;
};

/** The timestamp of the result is relative to its cluster. */
const parseBlock = (
  id: number,
  elementData: Uint8Array,
  position: number,
): Block => {
  const isGroup = id === ELEMENT_ID.blockGroup;
  const block = isGroup ? getChild(elementData, ELEMENT_ID.block) : elementData;
  // A block is a track number, a signed 16-bit relative timestamp, a flags byte and the data.
  const timestampOffset = getVintLength(block[0]);
  const relativeTimestamp =
    (readUnsigned(block, timestampOffset, 2) << 16) >> 16;
  return {
    trackNumber: readVint(block, 0),
    position,
    timestamp: relativeTimestamp,
    duration: isGroup
      ? getUnsignedChild(elementData, ELEMENT_ID.blockDuration)
      : null,
    // The copy allows the window to be garbage collected.
    data: new Uint8Array(block.subarray(timestampOffset + 3)),
  };
};

/** Returns the next Cluster ID after damage at `position`, or the position to resume the search at. */
const findResyncPosition = (
  { start, bytes }: Window,
  position: number,
): number => {
  let offset = bytes.indexOf(CLUSTER_ID_FIRST_BYTE, position - start + 1);
  while (
    offset !== -1 &&
    readUnsigned(bytes, offset, CLUSTER_ID_BYTES) !== ELEMENT_ID.cluster
  ) {
    offset = bytes.indexOf(CLUSTER_ID_FIRST_BYTE, offset + 1);
  }
  return offset === -1
    ? Math.max(position + 1, start + bytes.length - CLUSTER_ID_BYTES)
    : start + offset;
};

/** The scanner enters a cluster without using its size, so it also reads clusters of unknown size. */
export const createBlockScanner = (
  reader: ByteReader,
  trackNumbers: ReadonlySet<number>,
): BlockScanner => {
  let totalBytes = 0;
  let totalBlockCount = 0;

  const readElementData = async (
    { start, bytes }: Window,
    { dataStart, dataEnd }: ElementHeader,
  ): Promise<Uint8Array> => {
    totalBytes += dataEnd - dataStart;
    totalBlockCount++;
    assertWithinLimit(totalBytes, MAX_TOTAL_BYTES);
    assertWithinLimit(totalBlockCount, MAX_TOTAL_BLOCK_COUNT);
    const isBuffered = dataEnd <= start + bytes.length;
    return isBuffered
      ? bytes.subarray(dataStart - start, dataEnd - start)
      : reader.readBytes(dataStart, dataEnd - dataStart);
  };

  return async ({
    start,
    end,
    readSizeBytes,
    cluster: initialCluster,
    lastIndexedPosition = Infinity,
    firstBlockTimestamp,
  }) => {
    const blocks: Block[] = [];
    let window: Window = { start, bytes: new Uint8Array(0) };
    let cluster = initialCluster ? { ...initialCluster } : null;
    let position = start;

    while (position < Math.min(end, reader.sizeBytes)) {
      if (
        Math.min(position + LOOKAHEAD_BYTES, reader.sizeBytes) >
        window.start + window.bytes.length
      ) {
        const length =
          Math.min(readSizeBytes, end - position) + LOOKAHEAD_BYTES;
        window = {
          start: position,
          bytes: await reader.readBytes(position, length),
        };
        if (window.bytes.length === 0) break;
      }
      const header = parseElementHeader(window.bytes, position, window.start);
      if (header?.id === ELEMENT_ID.cluster) {
        cluster = { timestamp: 0, dataEnd: header.dataEnd };
        position = header.dataStart;
        continue;
      }
      if (
        !header ||
        !cluster ||
        header.dataEnd > Math.min(cluster.dataEnd, reader.sizeBytes)
      ) {
        if (position >= lastIndexedPosition) break;
        cluster = null;
        position = findResyncPosition(window, position);
        continue;
      }

      const dataLength = header.dataEnd - header.dataStart;
      if (header.id === ELEMENT_ID.timestamp && dataLength <= 8) {
        cluster.timestamp = readUnsigned(
          window.bytes,
          header.dataStart - window.start,
          dataLength,
        );
      } else if (
        header.id === ELEMENT_ID.simpleBlock ||
        header.id === ELEMENT_ID.blockGroup
      ) {
        const isSubtitle = trackNumbers.has(peekTrackNumber(window, header));
        if (!isSubtitle && position >= lastIndexedPosition) break;
        if (isSubtitle && dataLength <= MAX_PACKET_BYTES) {
          const block = parseBlock(
            header.id,
            await readElementData(window, header),
            position,
          );
          if (position === start && firstBlockTimestamp !== undefined)
            cluster.timestamp = firstBlockTimestamp - block.timestamp;
          block.timestamp += cluster.timestamp;
          blocks.push(block);
        }
      }
      position = header.dataEnd;
    }
    return blocks;
  };
};
