import { type Remote, wrap } from "comlink";

import { CancellationError, throwIfCancelled } from "@/src/domain/cancellation";

import { restoreErrorClass, WorkerLoadError } from "./workerErrors";

export type WorkerHandle<Api> = {
  /** Rejects with CancellationError once the worker is terminated, where a bare Comlink call would never settle. */
  callWorker<Result>(
    call: (api: Remote<Api>) => Promise<Result>,
  ): Promise<Result>;
  terminateWorker(): void;
};

/** Starts a worker for one operation. Terminating it cancels the work and frees its codecs and WebAssembly memory. */
export const startWorker = <Api>(
  name: string,
  signal?: AbortSignal,
): WorkerHandle<Api> => {
  throwIfCancelled(signal);
  const worker = new Worker(`/workers/${name}.worker.js`, { type: "module" });
  const api = wrap<Api>(worker);
  const pendingRejections = new Set<(error: Error) => void>();
  let terminationError: Error | undefined;

  const terminateWithError = (error: Error): void => {
    terminationError ??= error;
    signal?.removeEventListener("abort", terminateWorker);
    worker.terminate();
    pendingRejections.forEach((reject) => reject(error));
  };
  const terminateWorker = (): void =>
    terminateWithError(new CancellationError());

  signal?.addEventListener("abort", terminateWorker);
  worker.addEventListener("error", (event) => {
    event.preventDefault();
    // A failed script download dispatches a plain Event, which has no message.
    terminateWithError(
      event.message
        ? new Error(`Worker "${name}" failed: ${event.message}`)
        : new WorkerLoadError(),
    );
  });

  return {
    terminateWorker,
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

/** Makes one call in a new worker. */
export const runInWorker = async <Api, Result>(
  name: string,
  signal: AbortSignal | undefined,
  call: (api: Remote<Api>) => Promise<Result>,
): Promise<Result> => {
  const worker = startWorker<Api>(name, signal);
  return worker.callWorker(call).finally(worker.terminateWorker);
};
