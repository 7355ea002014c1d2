import { parseCueRows } from "@/test/support/subtitleSamples";

const FIRST_TIMING = "00:00:01,000 --> 00:00:02,000";
const SECOND_TIMING = "00:00:03,000 --> 00:00:04,000";

const parseTexts = (text) => parseCueRows(text).map((row) => row[2]);

test.each([
  "00:00:01.500 --> 00:00:02.000",
  "0:0:1,5-->0:0:2",
  "00:00:01:500 --> 00:00:02:000",
  "00: 00: 01,500 -> 00: 00: 02,000",
  "00:00:01,500 —> 00:00:02,000",
  "00:00:01,500\u00a0-->\u00a000:00:02,000",
  "00:01,500\u00a0-->\u00a000:02,000",
  "  00:00:01,500 --> 00:00:02,000 X1:40 X2:600",
])("reads the timing line %j", (timingLine) => {
  expect(parseCueRows(`1\n${timingLine}\ntext`)).toEqual([
    [1500, 2000, "text"],
  ]);
});

test("clamps a negative start to 0", () => {
  expect(parseCueRows("-00:00:01,000 --> 00:00:02,000\ntext")).toEqual([
    [0, 2000, "text"],
  ]);
});

test("separates cues that have no blank line between them", () => {
  expect(parseTexts(`1\n${FIRST_TIMING}\na\n2\n${SECOND_TIMING}\nb`)).toEqual([
    "a",
    "b",
  ]);
});

test("keeps numeric text when the next sequence number is missing", () => {
  expect(
    parseTexts(`1\n${FIRST_TIMING}\n1989\n\n${SECOND_TIMING}\n42`),
  ).toEqual(["1989", "42"]);
});

test("keeps an arrow in text", () => {
  expect(parseTexts(`${FIRST_TIMING}\n1 --> 2\n10:30 -> 11:00`)).toEqual([
    "1 --> 2\n10:30 -> 11:00",
  ]);
});

test("keeps an empty cue for auto skip", () => {
  expect(parseTexts(`1\n${FIRST_TIMING}\n\n2\n${SECOND_TIMING}\nb`)).toEqual([
    "",
    "b",
  ]);
});

test("a damaged timing line loses only its own cue", () => {
  expect(
    parseTexts(`1\n${FIRST_TIMING}\na\n\n2\n00:0?:03,000 --> 00:00:04,000\nb`),
  ).toEqual(["a"]);
});

test.each([
  "2",
  "2\n00:00:0",
  "2\n00:00:03,000 --",
  "2\n00:00:03,000 --> 00:0",
])("ignores the truncated cue %j", (tail) => {
  expect(parseTexts(`1\n${FIRST_TIMING}\na\n\n${tail}`)).toEqual(["a"]);
});

test("reads concatenated files", () => {
  expect(
    parseTexts(`1\n${FIRST_TIMING}\na\n\ufeff1\n${SECOND_TIMING}\nb`),
  ).toEqual(["a", "b"]);
});

test("NUL padding after a line is not text", () => {
  expect(parseTexts(`${FIRST_TIMING}\na\0\n\n${SECOND_TIMING}\nb\0`)).toEqual([
    "a",
    "b",
  ]);
});
