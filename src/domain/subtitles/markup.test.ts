import { parseSrtMarkup, parseVttMarkup } from "./markup";

test.each([
  ['<font color="#fff"><B>Hola</B></font>', "Hola"],
  ["{\\an8}Hola", "Hola"],
  ["uno <br/> dos", "uno\ndos"],
  ["Tom &amp; Ana &#233;", "Tom & Ana é"],
  ["&lt;i&gt;text&lt;/i&gt; &amp;lt;", "<i>text</i> &lt;"],
  ["<i>\nuno\n</i>", "uno"],
])("SRT markup %j becomes %j", (markup, expectedText) => {
  expect(parseSrtMarkup(markup).text).toBe(expectedText);
});

test.each(["<I am here>", "<suspira>", "a <b y c> d", "R&D &copy", "{risas}"])(
  "%j is text in SRT",
  (text) => {
    expect(parseSrtMarkup(text)).toEqual({ text });
  },
);

test.each([
  ["a <i> b </i> c", [{ start: 3, end: 4 }]],
  ["<i>uno</i>", [{ start: 0, end: 3 }]],
  ["<i>uno</i>\n<i>dos</i>", [{ start: 0, end: 7 }]],
  ["&amp; <i>unclosed", [{ start: 2, end: 10 }]],
  ["{\\i1}uno{\\i0} dos", [{ start: 0, end: 3 }]],
])("the italic ranges of %j index the plain text", (markup, expectedRanges) => {
  expect(parseSrtMarkup(markup).italics).toEqual(expectedRanges);
});

test("each ruby reading annotates its own base", () => {
  expect(
    parseVttMarkup(
      "は<ruby>漢<rp>(</rp><rt>かん</rt><rp>)</rp>字<rt>じ</ruby>",
    ),
  ).toEqual({
    text: "は漢字",
    rubies: [
      { start: 1, end: 2, reading: "かん" },
      { start: 2, end: 3, reading: "じ" },
    ],
  });
});

test("WebVTT removes unknown tags but keeps comparisons", () => {
  expect(parseVttMarkup("<custom>2 < 3 y 5 > 4</custom>").text).toBe(
    "2 < 3 y 5 > 4",
  );
});
