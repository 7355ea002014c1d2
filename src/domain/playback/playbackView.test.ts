import { createPlaybackSimulation } from "@/test/support/playbackSimulation";
import { buildLoadedTrack } from "@/test/support/records";

const TRACKS = {
  a: buildLoadedTrack([
    [1000, 2000, "uno"],
    [2000, 3000, "dos"],
  ]),
  b: buildLoadedTrack(
    [
      [0, 1100, "zero"],
      [1100, 1900, "one"],
      [1900, 3000, "two"],
    ],
    { id: "track-2" },
  ),
};

const getDisplayedTexts = ({ getView }) =>
  [...getView().cuesA, ...getView().cuesB].map((cue) => cue.text);

const getTextsAt = (rows, positionMs) => {
  const simulation = createPlaybackSimulation({
    tracks: { a: buildLoadedTrack(rows), b: null },
  });
  simulation.driver.seekTo(positionMs);
  return getDisplayedTexts(simulation);
};

test.each([
  ["an auto pause", { autoPause: true }],
  ["a repeat delay", { autoRepeat: true, repeatDelayMs: 1000 }],
])("a line and its translation stay displayed during %s", (_name, options) => {
  const simulation = createPlaybackSimulation({ tracks: TRACKS, ...options });
  simulation.driver.play();
  simulation.advanceTime(2500);
  expect(getDisplayedTexts(simulation)).toEqual(["uno", "one"]);
});

test("a held line stays displayed when cues are appended", () => {
  const tracks = { ...TRACKS, a: buildLoadedTrack([[1000, 2000, "uno"]]) };
  const simulation = createPlaybackSimulation({ tracks, autoPause: true });
  simulation.playUntilStopped();
  simulation.driver.updateOptions({ tracks: TRACKS });
  expect(getDisplayedTexts(simulation)).toEqual(["uno", "one"]);
});

test("a line stays displayed in the padding before its stop", () => {
  const simulation = createPlaybackSimulation({
    tracks: TRACKS,
    autoPause: true,
    linePaddingMs: 500,
  });
  simulation.driver.seekTo(3200);
  expect(getDisplayedTexts(simulation)).toEqual(["dos", "two"]);
});

test("a cue appears at its start, between position events", () => {
  const simulation = createPlaybackSimulation(
    { tracks: TRACKS },
    { tickIntervalsMs: [5000] },
  );
  simulation.driver.play();
  simulation.advanceTime(1099);
  expect(getDisplayedTexts(simulation)).toEqual(["uno", "zero"]);
  simulation.advanceTime(1);
  expect(getDisplayedTexts(simulation)).toEqual(["uno", "one"]);
});

test("the cue array keeps its identity while the cue is displayed", () => {
  const simulation = createPlaybackSimulation({ tracks: TRACKS });
  simulation.driver.play();
  simulation.advanceTime(1100);
  const { cuesA } = simulation.getView();
  simulation.advanceTime(800);
  expect(simulation.getView().cuesA).toBe(cuesA);
});

test("the current cue in a gap is the one heard last", () => {
  const simulation = createPlaybackSimulation({ tracks: TRACKS });
  simulation.driver.seekTo(9000);
  expect(simulation.getView().currentCue.text).toBe("dos");
});

test("simultaneous cues and signs are displayed in track order", () => {
  const rows = [
    [0, 5000, "EXIT", { isSign: true }],
    [1000, 3000, "first"],
    [2000, 4000, "second"],
  ];
  expect(getTextsAt(rows, 2500)).toEqual(["EXIT", "first", "second"]);
});

test("many simultaneous signs are limited and do not displace speech", () => {
  const signs = Array.from({ length: 200 }, () => [
    0,
    5000,
    "sign",
    { isSign: true },
  ]);
  expect(getTextsAt([...signs, [1000, 3000, "speech"]], 2000)).toEqual([
    "sign",
    "sign",
    "sign",
    "speech",
  ]);
});

test("a sign stays displayed beside a held line", () => {
  const a = buildLoadedTrack([
    [0, 5000, "EXIT", { isSign: true }],
    [1000, 3000, "speech"],
  ]);
  const simulation = createPlaybackSimulation({
    tracks: { a, b: null },
    autoPause: true,
  });
  simulation.playUntilStopped();
  expect(getDisplayedTexts(simulation)).toEqual(["EXIT", "speech"]);
});

test("a sign of track B stays displayed during an auto pause", () => {
  const tracks = {
    ...TRACKS,
    b: buildLoadedTrack([[0, 5000, "Exit", { isSign: true }]]),
  };
  const simulation = createPlaybackSimulation({ tracks, autoPause: true });
  simulation.playUntilStopped();
  expect(getDisplayedTexts(simulation)).toEqual(["uno", "Exit"]);
});
