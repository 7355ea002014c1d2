import fc from "fast-check";

import { styledTextArbitrary } from "@/test/support/cueArbitraries";

import { replaceText, trimStyledText } from "./styledTextEdits";
import { parseVttMarkup } from "../subtitles/markup";

const RUBY = "<ruby>漢字<rt>かんじ</rt></ruby>";

test.each([
  ["shifts later italics", "a <i>b</i>", "xa <i>b</i>"],
  ["extends italics typed inside", "<i>ab</i> c", "<i>axb</i> c"],
  ["continues italics at their end", "a <i>b</i>", "a <i>bx</i>"],
  ["continues italics at the text's start", "<i>a</i>", "<i>xa</i>"],
  ["keeps the style of a replaced word", "a <i>b</i> c", "a <i>xy</i> c"],
  ["removes deleted italics", "a <i>b</i>", "a"],
  ["replaces a whole surrogate pair", "a<i>😀</i>", "a<i>😁</i>"],
  ["shifts a later ruby", `${RUBY}を`, `この${RUBY}を`],
  ["keeps a ruby when text follows it", RUBY, `${RUBY}を`],
  ["removes the reading of a changed base", `${RUBY}を`, "漢方を"],
])("replaceText %s", (_description, markup, expectedMarkup) => {
  const expected = parseVttMarkup(expectedMarkup);
  expect(replaceText(parseVttMarkup(markup), expected.text)).toEqual(expected);
});

test("replaceText never moves a reading to different text", () => {
  const listRubies = ({ text, rubies = [] }) =>
    rubies.map(({ start, end, reading }) => [text.slice(start, end), reading]);
  fc.assert(
    fc.property(
      styledTextArbitrary,
      fc.nat(30),
      fc.nat(5),
      fc.string(),
      (original, index, deleteCount, typedText) => {
        const { text } = original;
        const newText =
          text.slice(0, index) + typedText + text.slice(index + deleteCount);
        const edited = replaceText(original, newText);
        expect(edited.text).toBe(newText);
        expect(listRubies(original)).toEqual(
          expect.arrayContaining(listRubies(edited)),
        );
      },
    ),
    { numRuns: 1000 },
  );
});

test("trimStyledText removes blank lines and keeps italics on their text", () => {
  expect(
    trimStyledText({ text: " a \n\n b\n", italics: [{ start: 5, end: 8 }] }),
  ).toEqual(parseVttMarkup("a\n<i>b</i>"));
});
