import { createPlaybackSimulation } from "@/test/support/playbackSimulation";
import { buildLoadedTrack } from "@/test/support/records";

/** Cues 1-2 s, 3-4 s, 5-6 s and so on. */
const ROWS = Array.from({ length: 8 }, (_, index) => [
  index * 2000 + 1000,
  index * 2000 + 2000,
]);

const simulateSteps = ({ offsetMs = 0, ...options } = {}, behavior = {}) =>
  createPlaybackSimulation(
    {
      tracks: { a: buildLoadedTrack(ROWS, { offsetMs }), b: null },
      ...options,
    },
    behavior,
  );

test.each([
  ["next", 0, 1000],
  ["next", 3000, 5000],
  ["next", 4500, 5000],
  ["next", 15_500, 15_500],
  ["previous", 3500, 1000],
  ["previous", 4500, 3000],
  ["previous", 1500, 1000],
  ["previous", 500, 500],
  ["repeat", 3500, 3000],
  ["repeat", 4500, 3000],
])("step %s from %d ms lands on %d ms", (step, positionMs, expectedMs) => {
  const { driver, media } = simulateSteps();
  driver.seekTo(positionMs);
  driver.stepLine(step);
  expect(media.positionMs).toBe(expectedMs);
});

test("a step applies the track's offset", () => {
  const { driver, media } = simulateSteps({ offsetMs: 2000 });
  driver.stepLine("next");
  expect(media.positionMs).toBe(3000);
});

test.each([0, 300])(
  "five steps %d ms apart move five lines when each seek lands 1 ms early",
  (intervalMs) => {
    const simulation = simulateSteps(
      {},
      { seekErrorMs: 1, hasStaleEvents: true },
    );
    for (let count = 0; count < 5; count++) {
      simulation.driver.stepLine("next");
      simulation.advanceTime(intervalMs);
    }
    expect(simulation.getView().cuesA).toMatchObject([{ index: 4 }]);
  },
);

test.each([
  ["previous", 0],
  ["repeat", 1000],
  ["next", 2000],
])(
  "step %s from an auto pause between adjacent cues plays from %d ms",
  (step, positionMs) => {
    const a = buildLoadedTrack([
      [0, 1000],
      [1000, 2000],
      [2000, 3000],
    ]);
    const simulation = simulateSteps({
      tracks: { a, b: null },
      autoPause: true,
    });
    simulation.driver.seekTo(1500);
    simulation.playUntilStopped();
    simulation.driver.stepLine(step);
    expect(simulation.media).toEqual({ positionMs, isPlaying: true });
  },
);

test.each([
  ["previous", false],
  ["repeat", true],
  ["next", false],
])("step %s from a manual pause leaves isPlaying %s", (step, isPlaying) => {
  const { driver, media } = simulateSteps();
  driver.seekTo(3500);
  driver.stepLine(step);
  expect(media.isPlaying).toBe(isPlaying);
});
