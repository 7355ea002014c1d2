import { CancellationError } from "./cancellation";

/** Settles like `promise`, or rejects with CancellationError as soon as `signal` is aborted. */
export const rejectOnAbort = <Result>(
  promise: Promise<Result>,
  signal: AbortSignal | undefined,
): Promise<Result> =>
  new Promise((resolve, reject) => {
    const handleAbort = (): void => reject(new CancellationError());
    if (signal?.aborted) handleAbort();
    signal?.addEventListener("abort", handleAbort);
    promise
      .then(resolve, reject)
      .finally(() => signal?.removeEventListener("abort", handleAbort));
  });
