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
import type { IndexedCluster } from "./cueIndex";
import { getUnsignedChild, parseElementHeader } from "./ebml";
import { ELEMENT_ID } from "./elementIds";
import { createScanRange } from "./scanClusters";

/** Covers a cluster's header, its optional CRC-32 and its timestamp. */
const CLUSTER_HEAD_BYTES = 64;
const BLOCK_READ_BYTES = 2048;
/** Reading through a gap of this size costs less than a second read. */
const MAX_MERGED_SPAN_BYTES = 32 * 1024;

/**
 * Each range continues through the subtitle blocks that directly follow an indexed one, because
 * FFmpeg indexes only the first of a track's blocks that share a timestamp.
 */
const planBlockRanges = (
  { end, subtitleBlocks }: IndexedCluster,
  dataStart: number,
  cluster: ClusterContext | null,
): ScanRange[] => {
  const ranges: ScanRange[] = [];
  for (const { offset, timestamp } of subtitleBlocks) {
    const position = dataStart + offset;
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
      lastIndexedPosition: position,
      readSizeBytes: BLOCK_READ_BYTES,
      cluster: cluster ?? { timestamp: 0, dataEnd: end },
      firstBlockTimestamp: cluster ? undefined : (timestamp ?? undefined),
    });
  }
  return ranges;
};

/** `cluster` is null when its header was not read. Returns null unless every indexed block is found. */
const scanIndexedPositions = async (
  scanRange: BlockScanner,
  indexedCluster: IndexedCluster,
  dataStart: number,
  cluster: ClusterContext | null,
): Promise<Block[] | null> => {
  const blocks = (
    await mapConcurrently(
      planBlockRanges(indexedCluster, dataStart, cluster),
      scanRange,
    )
  ).flat();
  const foundPositions = new Set(blocks.map(({ position }) => position));
  return indexedCluster.subtitleBlocks.every(({ offset }) =>
    foundPositions.has(dataStart + offset),
  )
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
  let lastHeaderLength: number | null = null;

  const readClusterBlocks = async (
    indexedCluster: IndexedCluster,
  ): Promise<Block[] | null> => {
    const { start, end, subtitleBlocks } = indexedCluster;
    if (subtitleBlocks.some(({ offset }) => start + offset >= end))
      return scanRange(createScanRange(start, end));

    // Most cluster headers in a file have the same length. Assuming it halves the number of reads.
    if (
      lastHeaderLength !== null &&
      subtitleBlocks.every(({ timestamp }) => timestamp !== null)
    ) {
      const blocks = await scanIndexedPositions(
        scanRange,
        indexedCluster,
        start + lastHeaderLength,
        null,
      );
      if (blocks) return blocks;
    }

    const head = await reader.readBytes(start, CLUSTER_HEAD_BYTES);
    const header = parseElementHeader(head, start, start);
    if (header?.id !== ELEMENT_ID.cluster) return null;
    lastHeaderLength = header.dataStart - start;
    const timestamp = getUnsignedChild(
      head.subarray(lastHeaderLength),
      ELEMENT_ID.timestamp,
    );
    if (timestamp === null) return scanRange(createScanRange(start, end));
    return scanIndexedPositions(scanRange, indexedCluster, header.dataStart, {
      timestamp,
      dataEnd: header.dataEnd,
    });
  };

  const blocksByCluster = await mapConcurrently(
    clusters.filter(({ subtitleBlocks }) => subtitleBlocks.length > 0),
    readClusterBlocks,
    onProgress,
  );
  return blocksByCluster.every((blocks) => blocks !== null)
    ? blocksByCluster.flat()
    : null;
};
