import chunk from "lodash/chunk";

import type { ProgressListener } from "./embeddedTrack";

const DEFAULT_BATCH_SIZE = 256;

/** Overlaps reads, whose cost is mostly latency. The results are in the order of `items`. */
export const mapConcurrently = async <Item, Result>(
  items: readonly Item[],
  readItem: (item: Item) => Promise<Result>,
  onProgress?: ProgressListener,
  batchSize = DEFAULT_BATCH_SIZE,
): Promise<Result[]> => {
  const results: Result[] = [];
  for (const batch of chunk(items, batchSize)) {
    results.push(...(await Promise.all(batch.map(readItem))));
    onProgress?.(results.length / items.length);
  }
  return results;
};
