import { buildLoadedTrack } from "@/test/support/records";

import { buildCaptions } from "./captionTimeline";

const RANGE = { startMs: 10_000, endMs: 13_000 };

const describeCaptions = (rowsA, rowsB = []) =>
  buildCaptions(
    { a: buildLoadedTrack(rowsA), b: buildLoadedTrack(rowsB) },
    RANGE,
  ).map(({ startMs, endMs, cues }) => [
    startMs,
    endMs,
    [...cues.a, ...cues.b].map((cue) => cue.text).join(""),
  ]);

test("a caption starts wherever either track changes", () => {
  expect(
    describeCaptions([[10_000, 12_000, "A"]], [[10_100, 12_500, "B"]]),
  ).toEqual([
    [0, 100, "A"],
    [100, 2000, "AB"],
    [2000, 2500, "B"],
    [2500, 3000, ""],
  ]);
});

test("a neighbouring cue that would only flash is omitted", () => {
  expect(describeCaptions([[8000, 10_100, "A"]])).toEqual([[0, 3000, ""]]);
});

test("a brief cue inside the range is kept", () => {
  expect(describeCaptions([[11_000, 11_100, "A"]])).toContainEqual([
    1000,
    1100,
    "A",
  ]);
});

test("simultaneous cues are shown in file order", () => {
  expect(
    describeCaptions([
      [9000, 14_000, "1"],
      [10_000, 13_000, "2"],
    ]),
  ).toEqual([[0, 3000, "12"]]);
});
