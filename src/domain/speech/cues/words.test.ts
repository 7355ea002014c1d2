import { measureWidth, splitWords } from "./words";

test.each([
  [
    "French spaced punctuation",
    " Il dit : « Quoi ? »",
    [" Il", " dit :", " « Quoi ? »"],
  ],
  ["a dialogue dash", " - Hola. - ¿Qué?", [" - Hola.", " - ¿Qué?"]],
  ["Chinese brackets", "他说。「好」", ["他", "说。", "「好」"]],
  [
    "small kana and length marks",
    "ちょっとコーヒー",
    ["ちょっ", "と", "コー", "ヒー"],
  ],
  ["a Latin word in Japanese", "新iPhoneだ", ["新", "iPhone", "だ"]],
  ["Thai vowels and tone marks", "ไม่มา", ["ไม่", "มา"]],
  ["a character outside the basic plane", "𠮷野", ["𠮷", "野"]],
])("%s stays in one word", (_name, text, expectedTexts) => {
  expect(splitWords(text).map((word) => word.text)).toEqual(expectedTexts);
});

test.each([
  ["Ja. Gut", "sentence"],
  ["ca. zehn", "word"],
  ["لماذا؟ لأن", "sentence"],
  ["है। वह", "sentence"],
  ["好，走", "clause"],
  ["は学", "word"],
  ["学校", "character"],
])("the first break of %s is a %s break", (text, expectedType) => {
  expect(splitWords(text)[0].breakAfter).toBe(expectedType);
});

test("a full-width character is as wide as two letters", () => {
  expect(measureWidth("日本語 ok")).toBe(9);
});
