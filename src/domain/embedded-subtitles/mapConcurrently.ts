import chunk from "lodash/chunk";

import type { ProgressListener } from "./embeddedTrack";

const CONCURRENT_READ_COUNT = 32;

/** Overlaps reads, whose cost is mostly latency. The results are in the order of `items`. */
export const mapConcurrently = async <Item, Result>(
  items: readonly Item[],
  readItem: (item: Item) => Promise<Result>,
  onProgress?: ProgressListener,
): Promise<Result[]> => {
  const results: Result[] = [];
  for (const batch of chunk(items, CONCURRENT_READ_COUNT)) {
    results.push(...(await Promise.all(batch.map(readItem))));
    onProgress?.(results.length / items.length);
  }
  return results;
};
