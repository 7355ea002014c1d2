import type { PracticeVideo } from "@/src/data/apiContract";

import {
  FALLBACK_LANGUAGE,
  findClosestLanguage,
} from "../translate/languageMatching";

/** An empty field matches every lesson. */
export type LessonFilter = Pick<
  PracticeVideo,
  "level" | "topic" | "sourceLang"
>;

export const EMPTY_LESSON_FILTER: LessonFilter = {
  level: "",
  topic: "",
  sourceLang: "",
};

export const filterLessons = (
  lessons: readonly PracticeVideo[],
  { level, topic, sourceLang }: LessonFilter,
): PracticeVideo[] =>
  lessons.filter(
    (lesson) =>
      (level === "" || lesson.level === level) &&
      (topic === "" || lesson.topic === topic) &&
      (sourceLang === "" || lesson.sourceLang === sourceLang),
  );

/** Returns the id of the MediaItem that holds the position and tracks of a lesson. */
export const getLessonMediaId = (lessonId: string): string =>
  `practice-${lessonId}`;

/**
 * Chooses the language of track B among `availableTags`: the one in Settings, else the device's, else
 * English, else the first. Returns undefined when the lesson has no translation.
 */
export const chooseTranslationLanguage = (
  availableTags: readonly string[],
  settingsTag: string | null,
  deviceTag: string,
): string | undefined =>
  [settingsTag ?? deviceTag, deviceTag, FALLBACK_LANGUAGE]
    .map((tag) => findClosestLanguage(tag, availableTags))
    .find((tag) => tag !== undefined) ?? availableTags[0];
