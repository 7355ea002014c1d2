import type { Remote } from "comlink";

import { CancellationError, throwIfCancelled } from "@/src/domain/cancellation";

import { acquireWorker, keepIdleWorker } from "./idleWorkers";
import { restoreErrorClass, WorkerLoadError } from "./workerErrors";

export type WorkerHandle<Api> = {
  /** Rejects with CancellationError once the worker is terminated, where a bare Comlink call would never settle. */
  callWorker<Result>(
    call: (api: Remote<Api>) => Promise<Result>,
  ): Promise<Result>;
  terminateWorker(): void;
  /** Ends this handle as `terminateWorker` does, but offers the worker to the next operation. */
  releaseWorker(): void;
};

/** Reserves a worker for one operation. Terminating it cancels the work and frees its codecs and WebAssembly memory. */
export const startWorker = <Api>(
  name: string,
  signal?: AbortSignal,
): WorkerHandle<Api> => {
  throwIfCancelled(signal);
  const { worker, api } = acquireWorker<Api>(name);
  const pendingRejections = new Set<(error: Error) => void>();
  let terminationError: Error | undefined;

  const endHandle = (error: Error): void => {
    terminationError = error;
    signal?.removeEventListener("abort", terminateWorker);
    pendingRejections.forEach((reject) => reject(error));
  };
  const terminateWithError = (error: Error): void => {
    if (terminationError) return;
    endHandle(error);
    worker.terminate();
  };
  const terminateWorker = (): void =>
    terminateWithError(new CancellationError());

  signal?.addEventListener("abort", terminateWorker);
  worker.onerror = (event) => {
    event.preventDefault();
    // A failed script download dispatches a plain Event, which has no message.
    terminateWithError(
      event.message
        ? new Error(`Worker "${name}" failed: ${event.message}`)
        : new WorkerLoadError(),
    );
  };

  return {
    terminateWorker,
    releaseWorker() {
      if (terminationError) return;
      endHandle(new CancellationError());
      keepIdleWorker(name, { worker, api });
    },
    // Promise.race with a long-lived promise would retain every result until termination.
    callWorker: (call) =>
      new Promise((resolve, reject) => {
        if (terminationError) throw terminationError;
        pendingRejections.add(reject);
        void call(api)
          .then(resolve, (error) => reject(restoreErrorClass(error)))
          .finally(() => pendingRejections.delete(reject));
      }),
  };
};

/** Makes one call. A worker whose call failed is not used again. */
export const runInWorker = async <Api, Result>(
  name: string,
  signal: AbortSignal | undefined,
  call: (api: Remote<Api>) => Promise<Result>,
): Promise<Result> => {
  const worker = startWorker<Api>(name, signal);
  const result = worker.callWorker(call);
  await result.then(worker.releaseWorker, worker.terminateWorker);
  return result;
};
