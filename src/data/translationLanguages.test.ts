import { describeLanguage } from "@/src/domain/text/languages";

import { TRANSLATION_LANGUAGE_TAGS } from "./translationLanguages";

const languages = TRANSLATION_LANGUAGE_TAGS.map(describeLanguage);

test("lists at least 130 distinctly named languages", () => {
  const names = new Set(languages.map((language) => language.name));

  expect(names.size).toBeGreaterThanOrEqual(130);
});

test("every tag has an English name and a native name", () => {
  const unnamedLanguages = languages.filter(
    ({ tag, name, nativeName }) => name === tag || nativeName === tag,
  );

  expect(unnamedLanguages).toEqual([]);
});
