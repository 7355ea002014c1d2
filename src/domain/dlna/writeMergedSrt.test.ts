import { buildLoadedTrack } from "@/test/support/records";

import { writeMergedSrt } from "./writeMergedSrt";

/** Returns each cue as "start-end text", with times in seconds. */
const mergeTracks = (a, b) =>
  [
    ...writeMergedSrt({ a, b }).matchAll(
      /00:00:0(\S+) --> 00:00:0(\S+)\n(.+?)\n\n/gs,
    ),
  ].map(([, start, end, text]) => `${start}-${end} ${text}`);

test("nearly simultaneous cues become one, with the times of track A", () => {
  const cues = mergeTracks(
    buildLoadedTrack([[1000, 3000, "Hola"]]),
    buildLoadedTrack([[1100, 3300, "Hello"]]),
  );
  expect(cues).toEqual(["1,000-3,000 Hola\nHello"]);
});

test("a translation of two lines is shown under each", () => {
  const cues = mergeTracks(
    buildLoadedTrack([
      [1000, 2000, "Uno"],
      [2000, 4000, "Dos"],
    ]),
    buildLoadedTrack([[1000, 4000, "One, two"]]),
  );
  expect(cues).toEqual([
    "1,000-2,000 Uno\nOne, two",
    "2,000-4,000 Dos\nOne, two",
  ]);
});

test("each track has its own offset", () => {
  const cues = mergeTracks(
    buildLoadedTrack([[1000, 3000, "Hola"]], { offsetMs: 2000 }),
    buildLoadedTrack([[1000, 3000, "Hello"]], { offsetMs: -1500 }),
  );
  expect(cues).toEqual(["0,000-1,500 Hello", "3,000-5,000 Hola"]);
});

test("a short translation near a boundary is kept", () => {
  const cues = mergeTracks(
    buildLoadedTrack([[1000, 3000, "Hola"]]),
    buildLoadedTrack([[3100, 3300, "Oh"]]),
  );
  expect(cues).toEqual(["1,000-3,000 Hola", "3,100-3,300 Oh"]);
});

test("italics stay on their words", () => {
  const cues = mergeTracks(
    buildLoadedTrack([[1000, 3000, "Hola"]]),
    buildLoadedTrack([
      [1000, 3000, "Oh, hello", { italics: [{ start: 4, end: 9 }] }],
    ]),
  );
  expect(cues).toEqual(["1,000-3,000 Hola\nOh, <i>hello</i>"]);
});

test("track B is written without track A", () => {
  expect(mergeTracks(null, buildLoadedTrack([[1000, 3000, "Hello"]]))).toEqual([
    "1,000-3,000 Hello",
  ]);
});

test("no tracks give an empty file", () => {
  expect(writeMergedSrt({ a: null, b: null })).toBe("");
});
