import fc from "fast-check";

import { splitCueParagraphs, splitWrapUnits } from "./cueParagraphs";

const getUnitTexts = (cue) =>
  splitWrapUnits(splitCueParagraphs(cue)[0].runs).map((line) =>
    line.map((unit) => unit.text),
  );

test("lines with the same direction form one paragraph", () => {
  expect(splitCueParagraphs({ text: "One\nTwo" })).toEqual([
    { direction: "ltr", runs: [{ text: "One\nTwo", isItalic: false }] },
  ]);
});

test("a change of direction starts a paragraph", () => {
  const paragraphs = splitCueParagraphs({ text: "- مرحبا!\n- Hello!" });
  expect(paragraphs.map(({ direction }) => direction)).toEqual(["rtl", "ltr"]);
});

test("an italic range becomes its own run", () => {
  const cue = { text: "I do care", italics: [{ start: 2, end: 4 }] };
  expect(splitCueParagraphs(cue)[0].runs).toEqual([
    { text: "I ", isItalic: false },
    { text: "do", isItalic: true },
    { text: " care", isItalic: false },
  ]);
});

test("an italic boundary does not split a ruby base", () => {
  const cue = {
    text: "漢字",
    italics: [{ start: 1, end: 2 }],
    rubies: [{ start: 0, end: 2, reading: "かんじ" }],
  };
  expect(splitCueParagraphs(cue)[0].runs).toEqual([
    { text: "漢字", isItalic: false, reading: "かんじ" },
  ]);
});

test("runs preserve the text for any ranges", () => {
  const range = fc.record({
    start: fc.nat(20),
    end: fc.nat(20),
    reading: fc.constant("r"),
  });
  const cue = fc.record({
    text: fc.string({ unit: fc.constantFrom("a", " ", "\n", "ש", "字") }),
    italics: fc.array(range),
    rubies: fc.array(range),
  });
  fc.assert(
    fc.property(cue, (styledText) => {
      const paragraphTexts = splitCueParagraphs(styledText).map(({ runs }) =>
        runs.map((run) => run.text).join(""),
      );
      expect(paragraphTexts.join("\n")).toBe(styledText.text);
    }),
  );
});

test("Japanese wraps between characters but not before punctuation", () => {
  const cue = {
    text: "東京です。",
    rubies: [{ start: 0, end: 2, reading: "とうきょう" }],
  };
  expect(getUnitTexts(cue)).toEqual([["東京", "で", "す。"]]);
});

test("spaced text wraps between words and keeps its line breaks", () => {
  expect(getUnitTexts({ text: "good day\nsir" })).toEqual([
    ["good ", "day"],
    ["sir"],
  ]);
});
