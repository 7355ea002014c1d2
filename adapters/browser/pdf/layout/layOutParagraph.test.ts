import fc from "fast-check";

import { splitCueParagraphs } from "@/src/domain/subtitle-layout/cueParagraphs";
import { styledTextArbitrary } from "@/test/support/cueArbitraries";

import { layOutParagraph } from "./layOutParagraph";
import { joinClusters, UNITS_PER_EM } from "../fonts/shapedText";

const STYLE = { fontSize: 1, lineHeight: 1.5 };

/** Every code point is one point wide. */
const shapeText = ({ text, isRtl }) => {
  const clusters = [...text].map((character) => ({
    text: character,
    advance: UNITS_PER_EM,
    outline: { top: 800, bottom: 0 },
  }));
  return joinClusters(isRtl ? clusters.reverse() : clusters);
};

const layOutCue = (cue, width, alignment = "left") =>
  splitCueParagraphs(cue).flatMap((paragraph) =>
    layOutParagraph(
      paragraph,
      { left: 0, width, style: STYLE, shapeText },
      alignment,
    ),
  );

/** Returns the characters on the baseline from left to right. */
const getVisualText = ({ texts }) =>
  texts
    .filter(({ rise }) => rise === 0)
    .flatMap(({ text }) => text.shapedText.clusters)
    .map((cluster) => cluster.text)
    .join("");

test.each([
  ["between words", "one two three", 8, ["one two", "three"]],
  ["at line feeds", "a\n\nb", 8, ["a", "", "b"]],
  [
    "inside a word that is wider than the column",
    "abcdefg",
    3,
    ["abc", "def", "g"],
  ],
  [
    "before the word that French punctuation follows",
    "ah oui !",
    7,
    ["ah", "oui !"],
  ],
  [
    "before the character that Japanese punctuation follows",
    "あいう。",
    3,
    ["あい", "う。"],
  ],
  ["between Korean words", "아홉 시에", 4, ["아홉", "시에"]],
  ["between Thai words", "ทำไมเธอถึง", 6, ["ทำไม", "เธอถึง"]],
  ["right-to-left words in reading order", "אב גד הו", 5, ["דג בא", "וה"]],
  ["a wide right-to-left word in reading order", "אבגד", 3, ["גבא", "ד"]],
])("wraps %s", (_description, text, width, expectedLines) => {
  expect(layOutCue({ text }, width).map(getVisualText)).toEqual(expectedLines);
});

test.each([
  ["אב cd 12 גד!", "!דג cd 12 בא"],
  ["ab אב גד, cd", "ab דג בא, cd"],
  ["א 😀 😎 ב", "ב 😎 😀 א"],
])("orders the mixed directions of %s", (text, expectedLine) => {
  expect(layOutCue({ text }, 20).map(getVisualText)).toEqual([expectedLine]);
});

test("aligns a wrapped line with the right edge without its trailing space", () => {
  const [line] = layOutCue({ text: "abc def" }, 5, "right");

  expect(line.texts[0].left).toBe(2);
});

describe("a ruby reading", () => {
  const cue = {
    text: "承る",
    rubies: [{ start: 0, end: 1, reading: "うけたま" }],
  };

  test("that is wider than its base moves the next character", () => {
    const [line] = layOutCue(cue, 10);

    expect(line.texts.map(({ left }) => left)).toEqual([0.5, 2, 0]);
  });

  test("makes its line taller", () => {
    expect(layOutCue(cue, 10)[0].height).toBeGreaterThan(STYLE.lineHeight);
  });
});

describe("for any cue and column width", () => {
  const widthArbitrary = fc.integer({ min: 1, max: 20 });
  const sortCharacters = (text) => [...text.replace(/\s/g, "")].sort();

  test("no character is lost", () => {
    fc.assert(
      fc.property(styledTextArbitrary, widthArbitrary, (cue, width) => {
        const printedText = layOutCue(cue, width).map(getVisualText).join("");
        expect(sortCharacters(printedText)).toEqual(sortCharacters(cue.text));
      }),
    );
  });

  test("no text leaves the column", () => {
    fc.assert(
      fc.property(styledTextArbitrary, widthArbitrary, (cue, width) => {
        const texts = layOutCue(cue, width).flatMap((line) => line.texts);
        expect(
          texts.filter(({ left, text }) => left + text.width > width),
        ).toEqual([]);
      }),
    );
  });
});
