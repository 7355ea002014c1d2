import { selectDictionaries } from "./selectDictionaries";

test.each([
  ["pt", "pt-BR", ["pt"]],
  ["es", "de", []],
  ["es", "und", ["es"]],
  ["und", "de", ["de"]],
])(
  "a %s dictionary and a %s track give the languages %j",
  (language, trackLanguage, expected) => {
    expect(
      selectDictionaries([{ language }], trackLanguage).map(
        (dictionary) => dictionary.language,
      ),
    ).toEqual(expected);
  },
);
