import { desc, eq } from "drizzle-orm";
import groupBy from "lodash/groupBy";

import type { PracticeTrack, PracticeVideo } from "@/src/data/apiContract";

import { isHttpUrl } from "./lessonManifest";
import type { Database } from "../database/connection";
import { lessons, lessonTracks } from "../database/schema";

export const LESSON_FILES_PATH = "/practice/files";

export type CatalogueLesson = typeof lessons.$inferSelect & {
  translationLangs: string[];
};

export const selectLessons = async (
  database: Database,
): Promise<CatalogueLesson[]> => {
  const lessonRows = await database
    .select()
    .from(lessons)
    .orderBy(lessons.level, lessons.collection, lessons.manifestIndex);
  const translationRows = await database
    .select({
      lessonId: lessonTracks.lessonId,
      language: lessonTracks.language,
    })
    .from(lessonTracks)
    .where(eq(lessonTracks.isOriginal, false))
    .orderBy(lessonTracks.language);
  const translationsByLesson = groupBy(translationRows, "lessonId");

  return lessonRows.map((lesson) => ({
    ...lesson,
    translationLangs: (translationsByLesson[lesson.id] ?? []).map(
      (track) => track.language,
    ),
  }));
};

export const selectTracks = (
  database: Database,
  lessonId: string,
): Promise<PracticeTrack[]> =>
  database
    .select({
      language: lessonTracks.language,
      isOriginal: lessonTracks.isOriginal,
      cues: lessonTracks.cues,
    })
    .from(lessonTracks)
    .where(eq(lessonTracks.lessonId, lessonId))
    .orderBy(desc(lessonTracks.isOriginal), lessonTracks.language);

const resolveFileUrl = (fileRef: string, origin: string): string =>
  isHttpUrl(fileRef) ? fileRef : `${origin}${LESSON_FILES_PATH}/${fileRef}`;

/** `origin` is the server's origin as the client addressed it. */
export const formatLesson = (
  lesson: CatalogueLesson,
  origin: string,
): PracticeVideo => ({
  id: lesson.id,
  videoRef: resolveFileUrl(lesson.mediaRef, origin),
  title: lesson.title,
  level: lesson.level,
  topic: lesson.topic,
  sourceLang: lesson.language,
  translationLangs: lesson.translationLangs,
  thumbnailRef:
    lesson.thumbnailRef && resolveFileUrl(lesson.thumbnailRef, origin),
  durationMs: lesson.durationMs,
  licence: lesson.licence,
  credit: lesson.credit,
});
