/** Accepted by every long-running operation. */
export type TaskOptions = {
  signal?: AbortSignal;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
};

/** Rejects an operation whose `signal` was aborted. It is not reported to the learner. */
export class CancellationError extends Error {
  override name = "CancellationError";

  constructor() {
    super("Operation cancelled through its AbortSignal");
  }
}

// React Native's AbortSignal does not implement throwIfAborted.
export const throwIfCancelled = (signal: AbortSignal | undefined): void => {
  if (signal?.aborted) throw new CancellationError();
};
