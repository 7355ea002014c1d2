import type { ProgressListener } from "../embeddedTrack";
import { mapConcurrently } from "../mapConcurrently";
import { type Block, createBlockScanner, type ScanRange } from "./blockScanner";
import { readElementHeader } from "./ebml";
import { ELEMENT_ID } from "./elementIds";
import type { Segment } from "./segment";

const SCAN_READ_BYTES = 256 * 1024;
/** Bounds the memory of a full scan, which reads SCAN_READ_BYTES of each cluster at a time. */
const CONCURRENT_CLUSTER_COUNT = 32;

export const createScanRange = (start: number, end: number): ScanRange => ({
  start,
  end,
  readSizeBytes: SCAN_READ_BYTES,
});

/** Follows the cluster sizes. The last range runs to the end of the file, whatever lies there. */
const listClusterRanges = async ({
  reader,
  positionsById,
  dataStart,
}: Segment): Promise<ScanRange[]> => {
  const ranges: ScanRange[] = [];
  let start = positionsById.get(ELEMENT_ID.cluster) ?? dataStart;
  let header = await readElementHeader(reader, start);
  while (header) {
    const nextHeader = await readElementHeader(reader, header.dataEnd);
    if (nextHeader?.id !== ELEMENT_ID.cluster) break;
    ranges.push(createScanRange(start, header.dataEnd));
    start = header.dataEnd;
    header = nextHeader;
  }
  return [...ranges, createScanRange(start, reader.sizeBytes)];
};

/** Visits every block header in the file. It is the slow path for a file without a complete index. */
export const scanAllClusters = async (
  segment: Segment,
  trackNumbers: ReadonlySet<number>,
  onProgress?: ProgressListener,
): Promise<Block[]> => {
  const scanRange = createBlockScanner(segment.reader, trackNumbers);
  return (
    await mapConcurrently(
      await listClusterRanges(segment),
      scanRange,
      onProgress,
      CONCURRENT_CLUSTER_COUNT,
    )
  ).flat();
};
