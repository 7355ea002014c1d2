import { applyMissedStart, applyReport } from "./rendererPlayback";

const PLAYBACK = {
  phase: "playing",
  isBuffering: false,
  positionMs: 20_000,
  durationMs: 60_000,
  trackUri: "ours",
  updatedAtMs: 0,
  lastSeek: null,
};
const AFTER_SEEK = {
  ...PLAYBACK,
  positionMs: 10_600,
  lastSeek: { targetMs: 10_600, acknowledgedAtMs: 0 },
};
const REPORT = {
  state: "playing",
  positionMs: 21_000,
  durationMs: 60_000,
  trackUri: "ours",
};

test.each([
  ["ignores the position from before it", 21_000, 500, 10_600],
  ["takes the rounded target as the target", 10_000, 5000, 10_600],
  ["accepts a position that playback can have reached", 11_000, 900, 11_000],
  ["accepts any position once the timeout has passed", 24_000, 3000, 24_000],
])("after a seek, %s", (_name, positionMs, nowMs, expectedMs) => {
  expect(
    applyReport(AFTER_SEEK, { ...REPORT, positionMs }, nowMs).positionMs,
  ).toBe(expectedMs);
});

test("keeps the target of a seek for as long as the TV is paused", () => {
  expect(
    applyReport(AFTER_SEEK, { ...REPORT, state: "paused" }, 60_000).positionMs,
  ).toBe(10_600);
});

test("advances by the clock when the TV reports no position", () => {
  expect(
    applyReport(PLAYBACK, { ...REPORT, positionMs: null }, 500).positionMs,
  ).toBe(20_500);
});

test("keeps the position while the TV is buffering", () => {
  const playback = applyReport(
    PLAYBACK,
    { ...REPORT, state: "transitioning", positionMs: 0 },
    500,
  );
  expect(playback).toMatchObject({ isBuffering: true, positionMs: 20_000 });
});

test("follows a pause from the TV's remote", () => {
  expect(applyReport(PLAYBACK, { ...REPORT, state: "paused" }, 500).phase).toBe(
    "paused",
  );
});

test.each([
  [20_000, "stopped"],
  [58_000, "ended"],
])("a stop at %d ms means %s", (positionMs, expectedPhase) => {
  expect(
    applyReport(
      { ...PLAYBACK, positionMs },
      { ...REPORT, state: "stopped", positionMs: 0 },
      500,
    ).phase,
  ).toBe(expectedPhase);
});

test("does not take the position of another controller's media", () => {
  expect(
    applyReport(PLAYBACK, { ...REPORT, trackUri: "other" }, 500),
  ).toMatchObject({ phase: "stopped", positionMs: 20_000 });
});

test("a second missed start keeps the later position", () => {
  const playback = { ...PLAYBACK, missedStartMs: 41_000 };
  expect(applyMissedStart(playback).missedStartMs).toBe(41_000);
});
