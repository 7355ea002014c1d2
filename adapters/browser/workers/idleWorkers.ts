import { type Remote, wrap } from "comlink";

/** Comlink stops a worker's API once its proxy is collected, so the two are kept together. */
type WorkerConnection<Api> = { worker: Worker; api: Remote<Api> };

/** Spans the steps of one task, such as an import, and frees the worker's memory soon after. */
const IDLE_TIMEOUT_MS = 3000;

const idleWorkers = new Map<
  string,
  {
    connection: WorkerConnection<unknown>;
    timer: ReturnType<typeof setTimeout>;
  }
>();

const takeIdleWorker = (
  name: string,
): WorkerConnection<unknown> | undefined => {
  const entry = idleWorkers.get(name);
  idleWorkers.delete(name);
  clearTimeout(entry?.timer);
  return entry?.connection;
};

/** Returns the idle worker for the script `name`, or starts one. */
export const acquireWorker = <Api>(name: string): WorkerConnection<Api> => {
  const idleConnection = takeIdleWorker(name);
  if (idleConnection) return idleConnection as WorkerConnection<Api>;
  const worker = new Worker(`/workers/${name}.worker.js`, { type: "module" });
  return { worker, api: wrap<Api>(worker) };
};

/** Keeps at most one worker for each script, because starting it takes longer than most of its calls. */
export const keepIdleWorker = <Api>(
  name: string,
  connection: WorkerConnection<Api>,
): void => {
  const terminateIdleWorker = (): void =>
    takeIdleWorker(name)?.worker.terminate();
  terminateIdleWorker();
  connection.worker.onerror = terminateIdleWorker;
  idleWorkers.set(name, {
    connection,
    timer: setTimeout(terminateIdleWorker, IDLE_TIMEOUT_MS),
  });
};
