import { createPlaybackSimulation } from "@/test/support/playbackSimulation";
import { buildLoadedTrack } from "@/test/support/records";

const AUTO_PAUSE = { autoPause: true };
const AUTO_REPEAT = { autoRepeat: true, repeatCount: 2, repeatDelayMs: 1000 };
const AUTO_SKIP = { autoSkip: true };
const ONE_CUE = [[1000, 3000, "one"]];
const ADJACENT_CUES = [
  [1000, 2000, "one"],
  [2000, 3000, "two"],
];

const simulateTrack = (rows, options, behavior = {}) =>
  createPlaybackSimulation(
    {
      tracks: { a: buildLoadedTrack(rows), b: null },
      durationMs: 10_000,
      ...options,
    },
    behavior,
  );

/** Plays to the end, resuming after each auto pause, and lists the played ranges in seconds to two decimals. */
const playToEnd = (simulation) => {
  while (!simulation.getView().hasEnded) simulation.playUntilStopped();
  return simulation.playedRanges
    .map((range) =>
      range.map((timeMs) => Math.round(timeMs / 10) / 100).join("-"),
    )
    .join(" ");
};

const playFor = (simulation, elapsedMs) => {
  simulation.driver.play();
  simulation.advanceTime(elapsedMs);
  return simulation;
};

describe("auto pause", () => {
  test.each([
    ["at the end of a cue", ONE_CUE, "0-3 3-10"],
    ["once between adjacent cues", ADJACENT_CUES, "0-2 2-3 3-10"],
    [
      "once, at the later end of simultaneous cues",
      [
        [1000, 3000],
        [2000, 4000],
      ],
      "0-4 4-10",
    ],
    [
      "between cues that overlap only slightly",
      [
        [1000, 2050],
        [2000, 3000],
      ],
      "0-2 2-3 3-10",
    ],
    [
      "neither for a sign nor for a blank cue",
      [
        [1000, 2000, "EXIT", { isSign: true }],
        [3000, 4000, " "],
      ],
      "0-10",
    ],
  ])("stops %s", (_name, rows, expected) => {
    expect(playToEnd(simulateTrack(rows, AUTO_PAUSE))).toBe(expected);
  });

  test.each([0.25, 1, 2, 3])(
    "plays none of an adjacent cue at speed %d",
    (speed) => {
      const simulation = simulateTrack(ADJACENT_CUES, { ...AUTO_PAUSE, speed });
      simulation.playUntilStopped();
      expect(simulation.media.positionMs).toBeLessThanOrEqual(2000);
      expect(simulation.media.positionMs).toBeGreaterThanOrEqual(
        2000 - 4 * speed,
      );
    },
  );

  test("follows track A and its offset only", () => {
    const tracks = {
      a: buildLoadedTrack(ONE_CUE, { offsetMs: 2000 }),
      b: buildLoadedTrack([[1100, 3300]]),
    };
    expect(playToEnd(simulateTrack([], { ...AUTO_PAUSE, tracks }))).toBe(
      "0-5 5-10",
    );
  });

  test("adds line padding up to the start of the next cue", () => {
    const simulation = simulateTrack(
      [
        [1000, 2000],
        [2200, 3000],
      ],
      { ...AUTO_PAUSE, linePaddingMs: 500 },
    );
    expect(playToEnd(simulation)).toBe("0-2.2 2.2-3.5 3.5-10");
  });

  test("returns to the stop after a late position event", () => {
    const simulation = simulateTrack(ADJACENT_CUES, AUTO_PAUSE, {
      hasTimers: false,
      tickIntervalsMs: [3500],
    });
    simulation.playUntilStopped();
    expect(simulation.media.positionMs).toBe(2000);
  });

  test("applies to cues that are appended during playback", () => {
    const simulation = playFor(simulateTrack([], AUTO_PAUSE), 1500);
    simulation.driver.updateOptions({
      tracks: { a: buildLoadedTrack(ONE_CUE), b: null },
    });
    expect(playToEnd(simulation)).toBe("0-3 3-10");
  });

  test("does not treat a seek across the end of a cue as a crossing", () => {
    const simulation = playFor(
      simulateTrack(ONE_CUE, AUTO_PAUSE, { hasStaleEvents: true }),
      2900,
    );
    simulation.driver.seekTo(3100);
    expect(playToEnd(simulation)).toBe("0-2.9 3.1-10");
  });

  test("ignores a position event from before a backward seek", () => {
    const simulation = simulateTrack(ONE_CUE, AUTO_PAUSE, {
      hasStaleEvents: true,
    });
    simulation.driver.seekTo(3100);
    playFor(simulation, 100).driver.seekTo(2800);
    expect(playToEnd(simulation)).toBe("3.1-3.2 2.8-3 3-10");
  });

  test("does not treat an unreported seek by the system's controls as a crossing", () => {
    const simulation = playFor(simulateTrack(ONE_CUE, AUTO_PAUSE), 2000);
    simulation.transport.seekTo(8000);
    expect(playToEnd(simulation)).toBe("0-2 8-10");
  });
});

describe("auto repeat", () => {
  test.each([0, 1000])(
    "plays a cue three times for count 2 and delay %d",
    (repeatDelayMs) => {
      expect(
        playToEnd(simulateTrack(ONE_CUE, { ...AUTO_REPEAT, repeatDelayMs })),
      ).toBe("0-3 1-3 1-10");
    },
  );

  test("keeps the transport paused for the delay", () => {
    const simulation = playFor(simulateTrack(ONE_CUE, AUTO_REPEAT), 3990);
    expect(simulation.media.isPlaying).toBe(false);
    simulation.advanceTime(10);
    expect(simulation.media.isPlaying).toBe(true);
  });

  test("precedes auto pause", () => {
    expect(
      playToEnd(simulateTrack(ONE_CUE, { ...AUTO_REPEAT, ...AUTO_PAUSE })),
    ).toBe("0-3 1-3 1-3 3-10");
  });

  test("runs on position events alone", () => {
    const simulation = simulateTrack(ONE_CUE, AUTO_REPEAT, {
      hasTimers: false,
      tickIntervalsMs: [200],
    });
    expect(playToEnd(simulation)).toBe("0-3 1-3 1-10");
  });

  test("requests a native position event for the end of the delay", () => {
    const simulation = simulateTrack(ONE_CUE, AUTO_REPEAT, {
      hasTimers: false,
    });
    simulation.transport.requestPositionEvent = jest.fn();
    playFor(simulation, 3000);
    const [delayMs] = simulation.transport.requestPositionEvent.mock.lastCall;
    expect(delayMs).toBeCloseTo(1000, -2);
  });

  test("is cancelled by a pause during the delay", () => {
    const simulation = playFor(simulateTrack(ONE_CUE, AUTO_REPEAT), 3500);
    simulation.driver.pause();
    simulation.advanceTime(5000);
    expect(playToEnd(simulation)).toBe("0-3 3-10");
  });

  test("is cancelled by a seek during the delay, and playback continues", () => {
    const simulation = playFor(simulateTrack(ONE_CUE, AUTO_REPEAT), 3500);
    simulation.driver.seekTo(5000);
    simulation.advanceTime(2000);
    expect(simulation.media).toEqual({ positionMs: 7000, isPlaying: true });
  });

  test("is cancelled by switching it off during the delay", () => {
    const simulation = playFor(simulateTrack(ONE_CUE, AUTO_REPEAT), 3500);
    simulation.driver.updateOptions({ autoRepeat: false });
    expect(simulation.media.isPlaying).toBe(true);
    expect(playToEnd(simulation)).toBe("0-3 3-10");
  });

  test.each([
    [10_000, 0],
    [10_000, 1000],
    [12_000, 0],
    [12_000, 1000],
  ])(
    "repeats a last cue that ends at %d ms of 10000 with delay %d",
    (endMs, repeatDelayMs) => {
      expect(
        playToEnd(
          simulateTrack([[8000, endMs]], { ...AUTO_REPEAT, repeatDelayMs }),
        ),
      ).toBe("0-10 8-10 8-10");
    },
  );

  test("is off for media that cannot seek", () => {
    expect(
      playToEnd(simulateTrack(ONE_CUE, { ...AUTO_REPEAT, isSeekable: false })),
    ).toBe("0-10");
  });
});

describe("auto skip", () => {
  test.each([
    [
      "jumps to the first cue and plays out after the last",
      [[4000, 5000]],
      "4-10",
    ],
    [
      "plays a gap of exactly 1.5 s",
      [
        [0, 1000],
        [2500, 3000],
      ],
      "0-10",
    ],
    [
      "jumps over a gap of 1.501 s",
      [
        [0, 1000],
        [2501, 3000],
      ],
      "0-1 2.5-10",
    ],
    [
      "jumps over a blank cue in a short gap",
      [
        [0, 1000],
        [1200, 1800, " "],
        [2000, 3000],
      ],
      "0-1.2 2-10",
    ],
    [
      "does not jump to a cue after the end of the media",
      [
        [0, 1000],
        [20_000, 21_000],
      ],
      "0-10",
    ],
  ])("%s", (_name, rows, expected) => {
    expect(playToEnd(simulateTrack(rows, AUTO_SKIP))).toBe(expected);
  });

  test("does nothing while paused", () => {
    const simulation = simulateTrack([[8000, 9000]], AUTO_SKIP);
    simulation.driver.seekTo(2000);
    simulation.advanceTime(5000);
    expect(simulation.media.positionMs).toBe(2000);
  });
});
