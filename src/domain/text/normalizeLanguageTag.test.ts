import { normalizeLanguageTag } from "./normalizeLanguageTag";

test.each([
  ["ger", "de"],
  ["deu", "de"],
  ["EN", "en"],
  ["pt_br", "pt-BR"],
  ["chi-hant", "zh-Hant"],
  ["es-419", "es-419"],
  ["fil", "fil"],
  ["yue", "yue"],
  ["mul", "und"],
  ["xx", "und"],
  ["not a tag", "und"],
  [null, "und"],
])("%s becomes %s", (code, expectedTag) => {
  expect(normalizeLanguageTag(code)).toBe(expectedTag);
});
