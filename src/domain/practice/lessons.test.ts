import {
  chooseTranslationLanguage,
  EMPTY_LESSON_FILTER,
  filterLessons,
} from "./lessons";

const LESSONS = [
  { id: "1", level: "A1", topic: "Food", sourceLang: "es" },
  { id: "2", level: "A1", topic: "Travel", sourceLang: "en" },
  { id: "3", level: "B2", topic: "Food", sourceLang: "en" },
];

test.each([
  [{}, ["1", "2", "3"]],
  [{ level: "A1" }, ["1", "2"]],
  [{ topic: "Food", sourceLang: "en" }, ["3"]],
  [{ level: "C2" }, []],
])("the filter %j matches the lessons %j", (filter, expectedIds) => {
  const lessons = filterLessons(LESSONS, { ...EMPTY_LESSON_FILTER, ...filter });
  expect(lessons.map((lesson) => lesson.id)).toEqual(expectedIds);
});

test.each([
  ["the language in Settings", ["en", "de", "pt-BR"], "pt-BR"],
  ["another variant of that language", ["en", "de", "pt"], "pt"],
  ["the device's language", ["en", "de"], "de"],
  ["English", ["ja", "en"], "en"],
  ["the first translation", ["ja", "fr"], "ja"],
  ["none", [], undefined],
])("the best available translation is %s", (_name, availableTags, expected) => {
  expect(chooseTranslationLanguage(availableTags, "pt-BR", "de-AT")).toBe(
    expected,
  );
});
