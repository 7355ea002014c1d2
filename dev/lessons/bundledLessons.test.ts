import {
  BUNDLED_MANIFEST_PATH,
  type ManifestLesson,
  readManifest,
} from "@/server/lessons/lessonManifest";
import { PRACTICE_LEVELS } from "@/src/data/apiContract";
import meanBy from "lodash/meanBy";
import sumBy from "lodash/sumBy";
import uniqBy from "lodash/uniqBy";
import { readdirSync, statSync } from "node:fs";
import path from "node:path";

import { LESSON_LANGUAGES, readLessonScripts } from "./lessonScripts";
import { readCuesFromFile } from "../cli/readCuesFromFile";

const CONTENT_DIRECTORY = path.dirname(BUNDLED_MANIFEST_PATH);
const scripts = readLessonScripts();

let lessons: ManifestLesson[];

beforeAll(async () => {
  ({ lessons } = await readManifest(BUNDLED_MANIFEST_PATH));
});

const findLesson = (id: string) => lessons.find((lesson) => lesson.id === id)!;

const readTrack = (id: string, language: string) =>
  readCuesFromFile(
    path.join(CONTENT_DIRECTORY, findLesson(id).subtitles[language]),
  );

const readCueTimes = (id: string, language: string) =>
  readTrack(id, language).map((cue) => [cue.startMs, cue.endMs]);

test.each(PRACTICE_LEVELS)("level %s has at least 3 lessons", (level) => {
  const levelLessons = lessons.filter((lesson) => lesson.level === level);
  expect(levelLessons.length).toBeGreaterThanOrEqual(3);
});

test("the catalogue has at least 5 topics", () => {
  expect(uniqBy(lessons, "topic").length).toBeGreaterThanOrEqual(5);
});

test("the content directory is under 15 MB", () => {
  const relativePaths = readdirSync(CONTENT_DIRECTORY, {
    recursive: true,
    encoding: "utf8",
  });
  const totalBytes = sumBy(
    relativePaths,
    (relativePath) => statSync(path.join(CONTENT_DIRECTORY, relativePath)).size,
  );
  expect(totalBytes).toBeLessThan(15_000_000);
});

test("the manifest has the metadata of every script", () => {
  expect(lessons).toMatchObject(
    scripts.map(({ id, title, level, topic, language }) => ({
      id,
      title,
      level,
      topic,
      language,
    })),
  );
});

test("the mean line length increases with the level", () => {
  const meanLengths = PRACTICE_LEVELS.map((level) =>
    meanBy(
      lessons
        .filter((lesson) => lesson.level === level)
        .flatMap((lesson) => readTrack(lesson.id, lesson.language)),
      (cue) => cue.text.length,
    ),
  );
  expect(meanLengths).toEqual(meanLengths.toSorted((a, b) => a - b));
});

describe.each(scripts)("$id", ({ id, language: spokenLanguage, lines }) => {
  test("has at least 4 translations", () => {
    const translationLanguages = Object.keys(findLesson(id).subtitles).filter(
      (language) => language !== spokenLanguage,
    );
    expect(translationLanguages.length).toBeGreaterThanOrEqual(4);
  });

  test("every track has the text of the script", () => {
    for (const language of LESSON_LANGUAGES) {
      expect(readTrack(id, language).map((cue) => cue.text)).toEqual(
        lines.map((line) => line[language]),
      );
    }
  });

  test("every track has the cue times of the original", () => {
    for (const language of LESSON_LANGUAGES) {
      expect(readCueTimes(id, language)).toEqual(
        readCueTimes(id, spokenLanguage),
      );
    }
  });
});
