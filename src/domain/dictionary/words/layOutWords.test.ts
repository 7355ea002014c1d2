import fc from "fast-check";

import { layOutWords } from "./layOutWords";
import { splitWords } from "./splitWords";

const layOutTiles = (text: string, rubies = []) =>
  layOutWords(
    { text, rubies },
    splitWords(text, (word) => word === "日本"),
  ).map(({ runs }) => runs.flatMap(({ tiles }) => tiles));

const layOutLabels = (text: string) =>
  layOutTiles(text).map((tiles) =>
    tiles.map((tile) => tile.prefix + tile.text + tile.suffix),
  );

test.each([
  ["Hola, ¿qué tal?", [["Hola,", "¿qué", "tal?"]]],
  ["- Sí.\n- No.", [["- Sí."], ["- No."]]],
  ['He said "don\'t".', [["He", "said", '"don\'t".']]],
  ["は「日本」。", [["は", "「日本」。"]]],
])("punctuation in %j stays with its word", (text, expected) => {
  expect(layOutLabels(text)).toEqual(expected);
});

test("a word carries the readings of its characters", () => {
  const rubies = [
    { start: 0, end: 1, reading: "に" },
    { start: 1, end: 2, reading: "ほん" },
  ];
  expect(layOutTiles("日本", rubies)).toMatchObject([[{ reading: "にほん" }]]);
});

test("the tiles hold every visible character once, in order", () => {
  const character = fc.constantFrom(..."a1'-¿.「 \n日本𠮷はャーเก้าم\u0301😀");
  fc.assert(
    fc.property(fc.string({ unit: character }), (prefix) => {
      const text = `${prefix}a`;
      expect(layOutLabels(text).flat().join("").replace(/\s/g, "")).toBe(
        text.replace(/\s/g, ""),
      );
    }),
  );
});
