import { buildLoadedTrack } from "@/test/support/records";

import { buildLines } from "./lines";

const getLineRanges = (rows, offsetMs = 0) =>
  buildLines(buildLoadedTrack(rows, { offsetMs }), 0).map(
    (line) => `${line.startMs}-${line.endMs}`,
  );

test("a cue that spans the film does not merge the others into one line", () => {
  expect(
    getLineRanges([
      [0, 7_200_000],
      [5000, 6000],
      [8000, 9000],
    ]),
  ).toEqual(["0-5000", "5000-6000", "8000-9000"]);
});

test("a negative offset drops the cues before the start and shortens the one across it", () => {
  expect(
    getLineRanges(
      [
        [0, 1000],
        [1500, 3000],
      ],
      -2000,
    ),
  ).toEqual(["0-1000"]);
});
