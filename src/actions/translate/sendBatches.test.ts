import max from "lodash/max";
import range from "lodash/range";
import PQueue from "p-queue";

import { sendBatches } from "./sendBatches";

const BACKEND_TIMEOUT_MS = 13_000;

// p-queue starts its next task in a microtask.
jest.useFakeTimers({ doNotFake: ["queueMicrotask"] });

const waitForDelay = (delayMs) =>
  new Promise((resolve) => setTimeout(resolve, delayMs));

/** Sends 20 batches to a simulated engine. Returns each one's duration and the requests active at its start. */
const simulateEngine = async ({ slotCount, latencyMs }) => {
  const slots = new PQueue({ concurrency: slotCount });
  const durationsMs = [];
  const activeCounts = [];
  const completion = sendBatches(range(20), async () => {
    const startMs = performance.now();
    activeCounts.push(activeCounts.length - durationsMs.length + 1);
    await slots.add(() => waitForDelay(latencyMs));
    durationsMs.push(performance.now() - startMs);
  });
  await Promise.all([completion, jest.runAllTimersAsync()]);
  return { durationsMs, activeCounts };
};

/** Fails batch 1 before the others finish. Returns the batches that had completed at the rejection. */
const failSecondBatch = async () => {
  const completedBatches = [];
  const outcome = sendBatches(range(20), async (batch) => {
    await waitForDelay(batch === 1 ? 10 : 100);
    if (batch === 1) throw new Error("Engine failure");
    completedBatches.push(batch);
  }).catch((error) => ({ error, completedBatches: [...completedBatches] }));
  await jest.runAllTimersAsync();
  return outcome;
};

test("the first batch is sent alone", async () => {
  const { activeCounts } = await simulateEngine({
    slotCount: 8,
    latencyMs: 100,
  });
  expect(activeCounts.slice(0, 2)).toEqual([1, 1]);
});

test.each([100, 3500])(
  "an engine with free slots and a latency of %i ms gets four requests at once",
  async (latencyMs) => {
    const { activeCounts } = await simulateEngine({ slotCount: 8, latencyMs });
    expect(max(activeCounts)).toBe(4);
  },
);

test.each([2000, 3500, 5000, 7000, 12_000])(
  "no request times out on an engine with one slot and a latency of %i ms",
  async (latencyMs) => {
    const { durationsMs } = await simulateEngine({ slotCount: 1, latencyMs });
    expect(max(durationsMs)).toBeLessThan(BACKEND_TIMEOUT_MS);
  },
);

test("a failure is reported after the active requests, and no others, have completed", async () => {
  expect(await failSecondBatch()).toEqual({
    error: new Error("Engine failure"),
    completedBatches: [0, 2, 3, 4],
  });
});
