import range from "lodash/range";

import {
  findChapterEndMs,
  findChapterIndex,
  normalizeChapters,
} from "./chapters";

const DURATION_MS = 60_000;

const normalizeStarts = (startsMs) =>
  normalizeChapters(
    startsMs.map((startMs) => ({ startMs })),
    DURATION_MS,
  ).map(({ startMs }) => startMs);

const normalizeSecondTitle = (title) =>
  normalizeChapters([{ startMs: 0 }, { startMs: 1, title }], DURATION_MS)[1]
    .title;

describe("normalizeChapters", () => {
  test.each([
    ["sorts by start", [2000, 0, 1000], [0, 1000, 2000]],
    ["rounds to milliseconds", [0.4, 999.6], [0, 1000]],
    ["keeps one chapter for each start", [0, 0, 1000], [0, 1000]],
    ["drops starts outside the media", [-1, 0, 1, DURATION_MS, NaN], [0, 1]],
    ["drops a single chapter", [0], []],
    ["keeps the first 2,000 chapters", range(2001), range(2000)],
  ])("%s", (_name, startsMs, expectedStartsMs) => {
    expect(normalizeStarts(startsMs)).toEqual(expectedStartsMs);
  });

  test.each([
    ["numbers a chapter without a title", undefined, "Chapter 2"],
    ["numbers a chapter with a blank title", " \0", "Chapter 2"],
    ["joins the lines of a title", "Teil 1\r\nAnkunft ", "Teil 1 Ankunft"],
    ["truncates a long title", "a".repeat(101), `${"a".repeat(99)}…`],
  ])("%s", (_name, title, expectedTitle) => {
    expect(normalizeSecondTitle(title)).toBe(expectedTitle);
  });
});

describe("in chapters that start at 1 s and 5 s", () => {
  const chapters = [{ startMs: 1000 }, { startMs: 5000 }];

  test.each([
    [0, 0],
    [4999, 0],
    [5000, 1],
  ])("position %d ms has chapter index %d", (positionMs, expectedIndex) => {
    expect(findChapterIndex(chapters, positionMs)).toBe(expectedIndex);
  });

  test.each([
    [0, 5000],
    [5000, Infinity],
  ])("the chapter at %d ms ends at %d ms", (positionMs, expectedEndMs) => {
    expect(findChapterEndMs(chapters, positionMs)).toBe(expectedEndMs);
  });
});
