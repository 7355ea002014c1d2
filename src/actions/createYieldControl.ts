import { throwIfCancelled } from "@/src/domain/cancellation";

const YIELD_INTERVAL_MS = 50;

/**
 * Returns a function for long computations to await often. It yields to the event loop at most once
 * every YIELD_INTERVAL_MS, and rejects once `signal` is aborted.
 */
export const createYieldControl = (
  signal: AbortSignal | undefined,
): (() => Promise<void>) => {
  let nextYieldMs = Date.now() + YIELD_INTERVAL_MS;
  return async () => {
    if (Date.now() >= nextYieldMs) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      nextYieldMs = Date.now() + YIELD_INTERVAL_MS;
    }
    throwIfCancelled(signal);
  };
};
