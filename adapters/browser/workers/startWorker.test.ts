import { runInWorker } from "./startWorker";

jest.mock("comlink", () => ({ wrap: (worker) => worker }));

/** The mocked API is the worker itself, so this resolves with the worker that ran the call. */
const runCall = (signal?) =>
  runInWorker("test", signal, async (worker) => worker);

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.Worker = jest.fn(() => ({ terminate: jest.fn() }));
});

afterEach(() => jest.runAllTimers());

test("consecutive calls share a worker", async () => {
  expect(await runCall()).toBe(await runCall());
});

test("concurrent calls have a worker each", async () => {
  const [first, second] = await Promise.all([runCall(), runCall()]);
  expect(first).not.toBe(second);
});

test("every idle worker is terminated after the timeout", async () => {
  const workers = await Promise.all([runCall(), runCall()]);
  jest.runAllTimers();
  for (const worker of workers) expect(worker.terminate).toHaveBeenCalled();
});

test("a worker whose call failed is not used again", async () => {
  const worker = await runCall();
  await expect(
    runInWorker("test", undefined, () => Promise.reject(new Error("Failed"))),
  ).rejects.toThrow("Failed");
  expect(await runCall()).not.toBe(worker);
});

test("the signal of a finished call does not terminate its worker", async () => {
  const controller = new AbortController();
  const worker = await runCall(controller.signal);
  controller.abort();
  expect(worker.terminate).not.toHaveBeenCalled();
});
