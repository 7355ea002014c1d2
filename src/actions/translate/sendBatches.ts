import clamp from "lodash/clamp";

/** Leaves two of a browser's six connections to the backend for a lesson's video and the line sheet. */
const MAX_CONCURRENCY = 4;
/** Well under the backend's default timeout of 13 s. */
const TARGET_DURATION_MS = 8000;

/**
 * Calls `sendBatch` for each of `batches`, which it reads lazily. The first runs alone. An engine with
 * few slots queues the others, so only as many run at once as it completes in TARGET_DURATION_MS.
 * After a failure, it starts no more and waits for those in progress.
 */
export const sendBatches = async <Batch>(
  batches: Iterable<Batch>,
  sendBatch: (batch: Batch) => Promise<void>,
): Promise<void> => {
  const activeRequests = new Set<Promise<void>>();
  let concurrency = 1;

  const startRequest = (batch: Batch): void => {
    const startMs = performance.now();
    const activeCount = activeRequests.size + 1;
    // A rejected request stays in `activeRequests`, so the next wait throws its error.
    const request = sendBatch(batch).then(() => {
      activeRequests.delete(request);
      const batchesPerMs = activeCount / (performance.now() - startMs);
      concurrency = clamp(
        Math.floor(batchesPerMs * TARGET_DURATION_MS),
        1,
        MAX_CONCURRENCY,
      );
    });
    activeRequests.add(request);
  };

  try {
    for (const batch of batches) {
      startRequest(batch);
      while (activeRequests.size >= concurrency)
        await Promise.race(activeRequests);
    }
    await Promise.all(activeRequests);
  } finally {
    await Promise.allSettled(activeRequests);
  }
};
