import { TRANSLATION_LANGUAGE_TAGS } from "@/src/data/translationLanguages";

import { isSameLanguage, resolveTargetLanguage } from "./languageMatching";

test.each([
  ["es-MX", "es"],
  ["pt-BR", "pt-BR"],
  ["pt-PT", "pt"],
  ["zh-CN", "zh-Hans"],
  ["zh-Hans-HK", "zh-Hans"],
  ["zh-TW", "zh-Hant"],
  ["zh-Hant-US", "zh-Hant"],
  ["nb-NO", "no"],
  ["chr-US", "en"],
])("a device set to %s translates into %s", (deviceTag, expected) => {
  expect(resolveTargetLanguage(deviceTag)).toBe(expected);
});

test("every supported language resolves to itself", () => {
  expect(TRANSLATION_LANGUAGE_TAGS.map(resolveTargetLanguage)).toEqual(
    TRANSLATION_LANGUAGE_TAGS,
  );
});

test.each([
  ["en-GB", "en", true],
  ["und", "en", false],
  ["zh-Hans", "zh-Hant", false],
])("isSameLanguage(%s, %s) is %s", (source, target, expected) => {
  expect(isSameLanguage({ source, target })).toBe(expected);
});
