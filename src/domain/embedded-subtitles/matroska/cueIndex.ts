import sortBy from "lodash/sortBy";

import { getUnsignedChild, listChildren } from "./ebml";
import { ELEMENT_ID } from "./elementIds";
import { readTopLevelElement, type Segment } from "./segment";

type IndexedBlock = {
  timestamp: number | null;
  /** Relative to the cluster's data. Infinity when the index omits it. */
  offset: number;
};

export type IndexedCluster = {
  start: number;
  /** The start of the next indexed cluster, or the end of the file. */
  end: number;
  /** Sorted by `offset`. */
  subtitleBlocks: IndexedBlock[];
};

/** Lists the clusters that the Cues element refers to, for any track, in file order. */
export const readCueIndex = async (
  segment: Segment,
  trackNumbers: ReadonlySet<number>,
): Promise<IndexedCluster[]> => {
  const cuesElement = await readTopLevelElement(segment, ELEMENT_ID.cues);
  const blocksByClusterStart = new Map<number, IndexedBlock[]>();
  for (const cuePoint of listChildren(cuesElement, ELEMENT_ID.cuePoint)) {
    const timestamp = getUnsignedChild(cuePoint, ELEMENT_ID.cueTime);
    for (const entry of listChildren(cuePoint, ELEMENT_ID.cueTrackPositions)) {
      const start =
        segment.dataStart +
        (getUnsignedChild(entry, ELEMENT_ID.cueClusterPosition) ?? Infinity);
      if (start >= segment.reader.sizeBytes) continue;
      const blocks = blocksByClusterStart.get(start) ?? [];
      blocksByClusterStart.set(start, blocks);
      if (
        trackNumbers.has(getUnsignedChild(entry, ELEMENT_ID.cueTrack) ?? NaN)
      ) {
        blocks.push({
          timestamp,
          offset:
            getUnsignedChild(entry, ELEMENT_ID.cueRelativePosition) ?? Infinity,
        });
      }
    }
  }
  return sortBy([...blocksByClusterStart], ([start]) => start).map(
    ([start, blocks], index, clusters) => ({
      start,
      end: clusters[index + 1]?.[0] ?? segment.reader.sizeBytes,
      subtitleBlocks: sortBy(blocks, "offset"),
    }),
  );
};
