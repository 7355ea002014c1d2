import fc from "fast-check";

import { createPlaybackSimulation } from "@/test/support/playbackSimulation";
import { buildLoadedTrack } from "@/test/support/records";

const trackArbitrary = fc
  .record({
    offsetMs: fc.integer({ min: -30_000, max: 3000 }),
    timings: fc.array(
      fc.record({
        gapMs: fc.oneof(fc.constant(0), fc.integer({ min: 0, max: 2500 })),
        durationMs: fc.integer({ min: 100, max: 1500 }),
      }),
      { minLength: 1, maxLength: 6 },
    ),
  })
  .map(({ offsetMs, timings }) => {
    let endMs = Math.max(0, -offsetMs);
    const rows = timings.map(({ gapMs, durationMs }) => {
      const startMs = endMs + gapMs;
      endMs = startMs + durationMs;
      return [startMs, endMs];
    });
    return buildLoadedTrack(rows, { offsetMs });
  });

const scenarioArbitrary = fc.record({
  track: trackArbitrary,
  options: fc.record({
    speed: fc.constantFrom(0.25, 0.75, 1, 1.5, 2, 3),
    linePaddingMs: fc.constantFrom(0, 150, 500),
    autoPause: fc.boolean(),
    autoRepeat: fc.boolean(),
    autoSkip: fc.boolean(),
    repeatCount: fc.integer({ min: 1, max: 10 }),
    repeatDelayMs: fc.constantFrom(0, 250, 1000),
  }),
  behavior: fc.record({
    hasTimers: fc.boolean(),
    hasStaleEvents: fc.boolean(),
    seekErrorMs: fc.constantFrom(0, 1),
    tickIntervalsMs: fc.array(fc.integer({ min: 20, max: 1500 }), {
      minLength: 1,
    }),
  }),
  /** Each seek follows `playMs` of playback and goes to a fraction of the last cue's end. */
  seeks: fc.array(
    fc.record({
      playMs: fc.nat(4000),
      fraction: fc.nat(100).map((percent) => percent / 100),
    }),
    { maxLength: 4 },
  ),
});

/** Performs the seeks, then plays to the end. The result describes what followed the last seek. */
const runScenario = ({ track, options, behavior, seeks }, optionOverrides) => {
  const lastEndMs = track.cues.at(-1).endMs + track.offsetMs;
  const simulation = createPlaybackSimulation(
    {
      ...options,
      ...optionOverrides,
      tracks: { a: track, b: null },
      durationMs: lastEndMs + 6000,
    },
    behavior,
  );
  let originMs = 0;
  for (const { playMs, fraction } of seeks) {
    simulation.driver.play();
    simulation.advanceTime(playMs);
    originMs = Math.round(lastEndMs * fraction);
    simulation.driver.seekTo(originMs);
  }

  const earlierRangeCount = simulation.playedRanges.length;
  const pausedCueIndexes = [];
  simulation.playUntilStopped();
  while (!simulation.getView().hasEnded) {
    pausedCueIndexes.push(simulation.getView().cuesA[0].index);
    simulation.playUntilStopped();
  }

  return {
    pausedCueIndexes,
    playedRanges: simulation.playedRanges.slice(earlierRangeCount),
    remainingCues: track.cues
      .map(({ index, startMs, endMs }) => ({
        index,
        startMs: startMs + track.offsetMs,
        endMs: endMs + track.offsetMs,
      }))
      .filter((cue) => cue.startMs >= originMs),
  };
};

/** A stop is at most 4 ms of wall-clock time early, which is 12 ms at speed 3. */
const EARLY_STOP_MS = 12;

/** The transport is not moved back after a smaller overshoot. */
const UNCORRECTED_OVERSHOOT_MS = 40;

const findPlays = (playedRanges, cue) =>
  playedRanges.filter(
    ([fromMs, toMs]) =>
      fromMs <= cue.startMs + UNCORRECTED_OVERSHOOT_MS &&
      toMs >= cue.endMs - EARLY_STOP_MS,
  );

test("no line is skipped", () => {
  fc.assert(
    fc.property(scenarioArbitrary, (scenario) => {
      const { playedRanges, remainingCues } = runScenario(scenario, {});
      expect(
        remainingCues.filter(
          (cue) => findPlays(playedRanges, cue).length === 0,
        ),
      ).toEqual([]);
    }),
  );
});

test("auto pause stops exactly once at each line, in order", () => {
  fc.assert(
    fc.property(scenarioArbitrary, (scenario) => {
      const { pausedCueIndexes, remainingCues } = runScenario(scenario, {
        autoPause: true,
      });
      const expectedIndexes = remainingCues.map((cue) => cue.index);
      // The last seek may have landed inside the preceding line.
      const precedingIndex =
        scenario.track.cues.length - remainingCues.length - 1;
      expect([
        expectedIndexes,
        [precedingIndex, ...expectedIndexes],
      ]).toContainEqual(pausedCueIndexes);
    }),
  );
});

test("auto repeat plays each line exactly count + 1 times", () => {
  fc.assert(
    fc.property(scenarioArbitrary, (scenario) => {
      // Without timers, an event later than a whole line lets that line be heard before the machine can act.
      const { hasTimers, tickIntervalsMs } = scenario.behavior;
      const behavior = {
        ...scenario.behavior,
        tickIntervalsMs: hasTimers ? tickIntervalsMs : [20, 25],
      };
      const { playedRanges, remainingCues } = runScenario(
        { ...scenario, behavior },
        { autoRepeat: true },
      );
      for (const cue of remainingCues)
        expect(findPlays(playedRanges, cue)).toHaveLength(
          scenario.options.repeatCount + 1,
        );
    }),
  );
});

test("auto repeat drops no repeat, however late the position events are", () => {
  fc.assert(
    fc.property(scenarioArbitrary, (scenario) => {
      const { playedRanges, remainingCues } = runScenario(scenario, {
        autoRepeat: true,
      });
      for (const cue of remainingCues)
        expect(findPlays(playedRanges, cue).length).toBeGreaterThan(
          scenario.options.repeatCount,
        );
    }),
  );
});
