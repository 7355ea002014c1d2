import fc from "fast-check";

import { getBatchLength } from "@/src/data/apiContract";

import { assembleLine, createBatches, splitIntoSegments } from "./segments";

const lineArbitrary = fc.string({
  unit: fc.constantFrom(
    "a",
    "word",
    " ",
    ". ",
    "\n",
    "語",
    "。",
    "😀",
    "x".repeat(200),
  ),
  maxLength: 60,
  size: "max",
});

const removeWhitespace = (text) => text.replace(/\s/g, "");

test("a blank line has no segment", () => {
  expect(splitIntoSegments(" \n ")).toEqual([]);
});

test("a line of 500 characters is one segment", () => {
  const line = `Yes. ${"a".repeat(495)}`;
  expect(splitIntoSegments(line)).toEqual([line]);
});

test("a long line is split after a sentence", () => {
  const sentence = `${"word ".repeat(60)}end.`;
  expect(splitIntoSegments(`${sentence} ${sentence}`)).toEqual([
    sentence,
    sentence,
  ]);
});

test("a long sentence is split between words", () => {
  const word = "a".repeat(300);
  expect(splitIntoSegments(`${word} ${word}`)).toEqual([word, word]);
});

test("a surrogate pair is not split", () => {
  const prefix = "a".repeat(499);
  expect(splitIntoSegments(`${prefix}😀`)).toEqual([prefix, "😀"]);
});

test("segments keep all text in order", () => {
  fc.assert(
    fc.property(lineArbitrary, (line) => {
      expect(removeWhitespace(splitIntoSegments(line).join(""))).toBe(
        removeWhitespace(line),
      );
    }),
  );
});

test("batches hold every segment in order within 500 characters", () => {
  fc.assert(
    fc.property(fc.array(lineArbitrary), (lines) => {
      const segments = lines.flatMap(splitIntoSegments);
      const batches = createBatches(segments);
      expect(batches.flat()).toEqual(segments);
      expect(batches.filter((batch) => getBatchLength(batch) > 500)).toEqual(
        [],
      );
    }),
  );
});

test("a batch is filled to exactly 500 characters", () => {
  const segment = "a".repeat(250);
  expect(createBatches([segment, segment, "b"])).toEqual([
    [segment, segment],
    ["b"],
  ]);
});

describe("assembleLine", () => {
  const [first, second] = ["a".repeat(300), "b".repeat(300)];
  const line = `${first} ${second}`;

  test.each([
    ["es", "1 2"],
    ["zh-Hans", "12"],
  ])("joins segments as %s is written", (language, expected) => {
    const translations = new Map([
      [first, "1"],
      [second, "2"],
    ]);
    expect(assembleLine(line, translations, language)).toBe(expected);
  });

  test("returns null while a segment is missing", () => {
    expect(assembleLine(line, new Map([[first, "1"]]), "es")).toBeNull();
  });
});
