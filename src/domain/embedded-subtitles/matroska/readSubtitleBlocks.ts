import countBy from "lodash/countBy";

import type { ByteReader } from "../../files/byteReader";
import type { ProgressListener } from "../embeddedTrack";
import { mapConcurrently } from "../mapConcurrently";
import { type Block, createBlockScanner } from "./blockScanner";
import { type IndexedCluster, readCueIndex } from "./cueIndex";
import { getChild, getStringChild, getUidChild, listChildren } from "./ebml";
import { ELEMENT_ID } from "./elementIds";
import { readIndexedBlocks } from "./readIndexedBlocks";
import { createScanRange, scanAllClusters } from "./scanClusters";
import { readTopLevelElement, type Segment } from "./segment";
import type { TrackEntry } from "./trackEntries";

/** FFmpeg and mkvmerge index either every subtitle timestamp of a track or none. */
const FULLY_INDEXING_MUXER = /^(?:Lavf|libebml)/;
const SAMPLED_CLUSTER_COUNT = 8;

/** Reads the statistics tags that mkvmerge and MakeMKV write. */
const readBlockCountsByUid = async (
  segment: Segment,
): Promise<Map<string, number>> => {
  const blockCounts = new Map<string, number>();
  for (const tag of listChildren(
    await readTopLevelElement(segment, ELEMENT_ID.tags),
    ELEMENT_ID.tag,
  )) {
    const countTag = listChildren(tag, ELEMENT_ID.simpleTag).find(
      (simpleTag) =>
        getStringChild(simpleTag, ELEMENT_ID.tagName) === "NUMBER_OF_FRAMES",
    );
    if (!countTag) continue;
    const uid = getUidChild(
      getChild(tag, ELEMENT_ID.targets),
      ELEMENT_ID.tagTrackUid,
    );
    blockCounts.set(
      uid,
      Number(getStringChild(countTag, ELEMENT_ID.tagString)),
    );
  }
  return blockCounts;
};

const hasExpectedBlockCounts = async (
  segment: Segment,
  entries: readonly TrackEntry[],
  blocks: readonly Block[],
  muxingApp: string,
): Promise<boolean> => {
  const expectedCounts = await readBlockCountsByUid(segment);
  const actualCounts = countBy(blocks, "trackNumber");
  return entries.every(({ uid, trackNumber }) => {
    const expectedCount = expectedCounts.get(uid);
    const actualCount = actualCounts[trackNumber] ?? 0;
    if (expectedCount !== undefined) return actualCount === expectedCount;
    return actualCount > 0 && FULLY_INDEXING_MUXER.test(muxingApp);
  });
};

/** Scans evenly spaced clusters and all that follow the last indexed one for blocks not in `blocks`. */
const hasUnindexedBlocks = async (
  reader: ByteReader,
  clusters: readonly IndexedCluster[],
  trackNumbers: ReadonlySet<number>,
  blocks: readonly Block[],
): Promise<boolean> => {
  const step = Math.ceil(clusters.length / SAMPLED_CLUSTER_COUNT);
  const sampledRanges = clusters
    .filter(
      (_cluster, index) => index % step === 0 || index === clusters.length - 1,
    )
    .map(({ start, end }) => createScanRange(start, end));
  const sampledBlocks = await mapConcurrently(
    sampledRanges,
    createBlockScanner(reader, trackNumbers),
  );
  const knownPositions = new Set(blocks.map(({ position }) => position));
  return sampledBlocks
    .flat()
    .some(({ position }) => !knownPositions.has(position));
};

/** Matroska does not require a complete index, so the file is scanned unless the index is verified. */
export const readSubtitleBlocks = async (
  segment: Segment,
  entries: readonly TrackEntry[],
  muxingApp: string,
  onProgress?: ProgressListener,
): Promise<Block[]> => {
  if (entries.length === 0) return [];
  const trackNumbers = new Set(entries.map(({ trackNumber }) => trackNumber));
  const clusters = await readCueIndex(segment, trackNumbers);
  const blocks = await readIndexedBlocks(
    segment.reader,
    clusters,
    trackNumbers,
    onProgress,
  );
  const isIndexComplete =
    blocks !== null &&
    (await hasExpectedBlockCounts(segment, entries, blocks, muxingApp)) &&
    !(await hasUnindexedBlocks(segment.reader, clusters, trackNumbers, blocks));
  return isIndexComplete
    ? blocks
    : scanAllClusters(segment, trackNumbers, onProgress);
};
