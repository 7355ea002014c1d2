import { buildCues } from "@/test/support/records";

import { collapseRollingCaptions } from "./rollingCaptions";

const collapseTexts = (rows) =>
  collapseRollingCaptions(buildCues(rows)).map(({ text }) => text);

test("YouTube captions yield each line once", () => {
  expect(
    collapseTexts([
      [0, 990, "one"],
      [990, 1000, "one"],
      [1000, 2000, "one\ntwo"],
    ]),
  ).toEqual(["one", "two"]);
});

test("a line that the speaker repeats is kept", () => {
  expect(
    collapseTexts([
      [0, 990, "no"],
      [990, 1000, "no"],
      [1000, 1990, "no\nno"],
      [1990, 2000, "no"],
      [2000, 3000, "no\nyes"],
    ]),
  ).toEqual(["no", "no", "yes"]);
});

test("three-row roll-up captions yield each line once", () => {
  expect(
    collapseTexts([
      [0, 1000, "a"],
      [1000, 2000, "a\nb"],
      [2000, 3000, "a\nb\nc"],
      [3000, 4000, "b\nc\nd"],
    ]),
  ).toEqual(["a", "b", "c", "d"]);
});

test("a repetition in a track that does not scroll is kept", () => {
  expect(
    collapseTexts([
      [0, 1000, "Run!"],
      [1000, 2000, "Run!\nNow!"],
      [2000, 3000, "Why?"],
    ]),
  ).toEqual(["Run!", "Run!\nNow!", "Why?"]);
});

test("italic ranges follow the shortened text", () => {
  const cues = buildCues([
    [0, 990, "one"],
    [990, 1000, "one"],
    [1000, 2000, "one\ntwo", { italics: [{ start: 0, end: 7 }] }],
  ]);
  expect(collapseRollingCaptions(cues)[1].italics).toEqual([
    { start: 0, end: 3 },
  ]);
});
