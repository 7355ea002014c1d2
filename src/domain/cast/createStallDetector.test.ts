import { createStallDetector, STALL_TIMEOUT_MS } from "./createStallDetector";

const PLAYING = { isPlaying: true, isRepeatPending: false, positionMs: 5000 };

test("reports a position that stays frozen for the timeout", () => {
  const isStalled = createStallDetector();
  const results = [0, STALL_TIMEOUT_MS - 1, STALL_TIMEOUT_MS].map((nowMs) =>
    isStalled(PLAYING, nowMs),
  );
  expect(results).toEqual([false, false, true]);
});

test.each([
  ["a pause", { isPlaying: false }],
  ["a repeat delay", { isRepeatPending: true }],
  ["another position", { positionMs: 4000 }],
])("restarts the timeout after %s", (_description, changes) => {
  const isStalled = createStallDetector();
  isStalled(PLAYING, 0);
  isStalled({ ...PLAYING, ...changes }, 1000);
  expect(isStalled(PLAYING, STALL_TIMEOUT_MS * 2)).toBe(false);
});
