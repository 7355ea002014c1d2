import sortBy from "lodash/sortBy";

import type { ByteReader } from "../../files/byteReader";
import type { ProgressListener } from "../embeddedTrack";
import { mapConcurrently } from "../mapConcurrently";
import {
  type Block,
  type BlockScanner,
  type ClusterContext,
  createBlockScanner,
  type ScanRange,
} from "./blockScanner";
import { getUnsignedChild, listChildren, parseElementHeader } from "./ebml";
import { ELEMENT_ID } from "./elementIds";
import { createScanRange } from "./scanClusters";
import { readTopLevelElement, type Segment } from "./segment";

/** Covers a cluster's header, its optional CRC-32 and its timestamp. */
const CLUSTER_HEAD_BYTES = 64;
const BLOCK_READ_BYTES = 2048;
/** Reading through a gap of this size costs less than a second read. */
const MAX_MERGED_SPAN_BYTES = 32 * 1024;

export type IndexedCluster = {
  start: number;
  /** The start of the next indexed cluster, or the end of the file. */
  end: number;
  /** Of subtitle blocks, relative to the cluster's data. Null when the index omits the position. */
  blockOffsets: (number | null)[];
};

/** Lists the clusters that the Cues element refers to, for any track, in file order. */
export const readCueIndex = async (
  segment: Segment,
  trackNumbers: ReadonlySet<number>,
): Promise<IndexedCluster[]> => {
  const offsetsByCluster = new Map<number, (number | null)[]>();
  for (const cuePoint of listChildren(
    await readTopLevelElement(segment, ELEMENT_ID.cues),
    ELEMENT_ID.cuePoint,
  )) {
    for (const entry of listChildren(cuePoint, ELEMENT_ID.cueTrackPositions)) {
      const start =
        segment.dataStart +
        (getUnsignedChild(entry, ELEMENT_ID.cueClusterPosition) ?? Infinity);
      if (start >= segment.reader.sizeBytes) continue;
      const blockOffsets = offsetsByCluster.get(start) ?? [];
      offsetsByCluster.set(start, blockOffsets);
      if (
        trackNumbers.has(getUnsignedChild(entry, ELEMENT_ID.cueTrack) ?? NaN)
      ) {
        blockOffsets.push(
          getUnsignedChild(entry, ELEMENT_ID.cueRelativePosition),
        );
      }
    }
  }
  return sortBy([...offsetsByCluster], ([start]) => start).map(
    ([start, blockOffsets], index, clusters) => ({
      start,
      end: clusters[index + 1]?.[0] ?? segment.reader.sizeBytes,
      blockOffsets,
    }),
  );
};

/**
 * Each range continues through the subtitle blocks that directly follow an indexed one, because
 * FFmpeg indexes only the first of a track's blocks that share a timestamp.
 */
const planBlockRanges = (
  sortedPositions: number[],
  end: number,
  cluster: ClusterContext,
): ScanRange[] => {
  const ranges: ScanRange[] = [];
  for (const position of sortedPositions) {
    const previous: ScanRange | undefined = ranges[ranges.length - 1];
    if (previous && position - previous.start <= MAX_MERGED_SPAN_BYTES) {
      previous.lastIndexedPosition = position;
      previous.readSizeBytes = position - previous.start + BLOCK_READ_BYTES;
      continue;
    }
    if (previous) previous.end = position;
    ranges.push({
      start: position,
      end,
      cluster,
      lastIndexedPosition: position,
      readSizeBytes: BLOCK_READ_BYTES,
    });
  }
  return ranges;
};

const readClusterBlocks = async (
  reader: ByteReader,
  scanRange: BlockScanner,
  { start, end, blockOffsets }: IndexedCluster,
): Promise<Block[] | null> => {
  const head = await reader.readBytes(start, CLUSTER_HEAD_BYTES);
  const header = parseElementHeader(head, start, start);
  if (header?.id !== ELEMENT_ID.cluster) return null;

  const timestamp = getUnsignedChild(
    head.subarray(header.dataStart - start),
    ELEMENT_ID.timestamp,
  );
  const positions = sortBy(
    blockOffsets.map((offset) => header.dataStart + (offset ?? Infinity)),
  );
  if (timestamp === null || positions.some((position) => position >= end))
    return scanRange(createScanRange(start, end));

  const ranges = planBlockRanges(positions, end, {
    timestamp,
    dataEnd: header.dataEnd,
  });
  const blocks = (await mapConcurrently(ranges, scanRange)).flat();
  const foundPositions = new Set(blocks.map(({ position }) => position));
  return positions.every((position) => foundPositions.has(position))
    ? blocks
    : null;
};

/** Returns null when an index entry does not lead to a subtitle block. */
export const readIndexedBlocks = async (
  reader: ByteReader,
  clusters: readonly IndexedCluster[],
  trackNumbers: ReadonlySet<number>,
  onProgress?: ProgressListener,
): Promise<Block[] | null> => {
  const scanRange = createBlockScanner(reader, trackNumbers);
  const blocksByCluster = await mapConcurrently(
    clusters.filter(({ blockOffsets }) => blockOffsets.length > 0),
    (cluster) => readClusterBlocks(reader, scanRange, cluster),
    onProgress,
  );
  return blocksByCluster.every((blocks) => blocks !== null)
    ? blocksByCluster.flat()
    : null;
};
