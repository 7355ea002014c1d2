import { eq } from "drizzle-orm";
import path from "node:path";

import { deleteUnreferencedFiles, storeLessonFile } from "./lessonFiles";
import { isHttpUrl, type ManifestLesson, readManifest } from "./lessonManifest";
import { loadLessonCues } from "./loadLessonCues";
import type { Database } from "../database/connection";
import { lessons, lessonTracks } from "../database/schema";

export type ImportSummary = { collection: string; lessonCount: number };

type LessonSource = {
  collection: string;
  manifestDirectory: string;
  manifestIndex: number;
};

const insertLesson = async (
  database: Database,
  { id, media, thumbnail, subtitles, ...metadata }: ManifestLesson,
  { collection, manifestDirectory, manifestIndex }: LessonSource,
): Promise<void> => {
  const importFile = async (location: string): Promise<string> =>
    isHttpUrl(location)
      ? location
      : storeLessonFile(database, path.resolve(manifestDirectory, location));

  // A slug has no underscore, so the ids of two collections cannot collide.
  const lessonId = `${collection}_${id}`;
  await database.insert(lessons).values({
    ...metadata,
    id: lessonId,
    collection,
    manifestIndex,
    mediaRef: await importFile(media),
    thumbnailRef: thumbnail ? await importFile(thumbnail) : null,
  });
  for (const [language, location] of Object.entries(subtitles)) {
    await database.insert(lessonTracks).values({
      lessonId,
      language,
      isOriginal: language === metadata.language,
      cues: await loadLessonCues(
        location,
        manifestDirectory,
        metadata.durationMs,
      ),
    });
  }
};

/** Replaces the lessons of the manifest's collection in one transaction. Other collections are unaffected. */
export const importManifest = async (
  database: Database,
  manifestPath: string,
): Promise<ImportSummary> => {
  const manifest = await readManifest(manifestPath);
  const { collection } = manifest;
  const manifestDirectory = path.dirname(manifestPath);

  await database.transaction(async (transaction) => {
    await transaction.delete(lessons).where(eq(lessons.collection, collection));
    for (const [manifestIndex, lesson] of manifest.lessons.entries()) {
      const source = { collection, manifestDirectory, manifestIndex };
      try {
        await insertLesson(transaction, lesson, source);
      } catch (cause) {
        throw new Error(`Cannot import lesson "${lesson.id}"`, { cause });
      }
    }
    await deleteUnreferencedFiles(transaction);
  });
  return { collection, lessonCount: manifest.lessons.length };
};
