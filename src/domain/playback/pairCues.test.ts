import { buildLoadedTrack } from "@/test/support/records";

import { pairCues } from "./pairCues";

const getPairedTexts = (track, otherTrack) =>
  pairCues(track, otherTrack).map((cues) => cues.map((cue) => cue.text));

test("ignores an overlap below half of the shorter cue", () => {
  const trackA = buildLoadedTrack([[10_000, 12_000, "a"]]);
  const trackB = buildLoadedTrack([
    [8000, 10_100, "first"],
    [10_100, 12_000, "second"],
  ]);
  expect(getPairedTexts(trackA, trackB)).toEqual([["second"]]);
});

test("pairs one cue with several", () => {
  const trackA = buildLoadedTrack([[0, 4000, "a"]]);
  const trackB = buildLoadedTrack([
    [0, 2000, "first"],
    [2000, 4000, "second"],
  ]);
  expect(getPairedTexts(trackA, trackB)).toEqual([["first", "second"]]);
});

test("pairs a long cue with every cue that it covers", () => {
  const trackA = buildLoadedTrack([
    [0, 2000, "first"],
    [2000, 4000, "second"],
  ]);
  expect(getPairedTexts(trackA, buildLoadedTrack([[0, 4000, "b"]]))).toEqual([
    ["b"],
    ["b"],
  ]);
});

test("applies each track's offset", () => {
  const trackA = buildLoadedTrack([[1000, 3000, "a"]], { offsetMs: 2000 });
  const trackB = buildLoadedTrack(
    [
      [1000, 3000, "early"],
      [4000, 6000, "aligned"],
    ],
    { offsetMs: -1000 },
  );
  expect(getPairedTexts(trackA, trackB)).toEqual([["aligned"]]);
});

test("pairs speech with speech and a simultaneous sign with a sign", () => {
  const trackA = buildLoadedTrack([
    [0, 4000, "職員室", { isSign: true }],
    [0, 4000, "おはよう"],
  ]);
  const trackB = buildLoadedTrack([
    [0, 4000, "Staff room", { isSign: true }],
    [0, 4000, "Good morning"],
  ]);
  expect(getPairedTexts(trackA, trackB)).toEqual([
    ["Staff room"],
    ["Good morning"],
  ]);
});
