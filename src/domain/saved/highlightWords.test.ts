import { buildWord } from "@/test/support/savedLines";

import { highlightWords } from "./highlightWords";

test.each([
  [
    "skips a match inside a longer word",
    "Tres es poco",
    ["es"],
    "Tres [es] poco",
  ],
  [
    "finds a word in text without spaces",
    "私は食べたよ",
    ["食べた"],
    "私は[食べた]よ",
  ],
  ["ignores an overlapping word", "食べ物", ["食べ物", "物"], "[食べ物]"],
  ["treats a word as literal text", "abc a.c", ["a.c"], "abc [a.c]"],
  ["ignores a missing word", "Hola", ["adiós", ""], "Hola"],
])("%s", (_name, text, surfaceForms, expected) => {
  const words = surfaceForms.map((surfaceForm) => buildWord({ surfaceForm }));
  const segments = highlightWords(text, words).map((segment) =>
    segment.isHighlighted ? `[${segment.text}]` : segment.text,
  );
  expect(segments.join("")).toBe(expected);
});
