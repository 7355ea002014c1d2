import type { PracticeTrack, PracticeVideo } from "@/src/data/apiContract";
import { languageTagSchema } from "@/src/data/primitives";
import {
  chooseTranslationLanguage,
  getLessonMediaId,
} from "@/src/domain/practice/lessons";
import {
  getPlayerPrefs,
  getSettings,
  putPlayerPrefs,
} from "@/src/storage/preferences";
import type { Transaction } from "@/src/storage/transaction";

import type { AppContext } from "../appContext";
import { insertTrack } from "../tracks/insertTrack";

const getOriginalTrackId = (mediaId: string): string => `${mediaId}.original`;

const getTranslationTrackId = (mediaId: string, language: string): string =>
  `${mediaId}.${language}`;

const putMediaItem = (
  transaction: Transaction,
  mediaId: string,
  lesson: PracticeVideo,
): void =>
  transaction.putRecord("mediaItems", mediaId, {
    id: mediaId,
    source: "practice",
    lastPositionMs: 0,
    folderId: null,
    addedAt: new Date().toISOString(),
    lastPlayedAt: null,
    convertedUri: null,
    hasVideo: true,
    ...transaction.getRecord("mediaItems", mediaId),
    uri: lesson.videoRef,
    title: lesson.title,
    durationMs: lesson.durationMs,
    thumbnailUri: lesson.thumbnailRef,
    audioTracks: [{ language: lesson.sourceLang, label: null }],
  });

/** Track ids are deterministic, so reopening a lesson replaces its cues instead of adding tracks. */
const putTrack = (
  transaction: Transaction,
  mediaId: string,
  { language, isOriginal, cues }: PracticeTrack,
): void => {
  const id = isOriginal
    ? getOriginalTrackId(mediaId)
    : getTranslationTrackId(mediaId, language);
  const storedTrack = transaction.getRecord("tracks", id);
  transaction.deleteCues(id);
  insertTrack(transaction, {
    id,
    mediaId,
    origin: isOriginal ? "file" : "translated",
    language,
    label: isOriginal ? "Lesson transcript" : "Lesson",
    offsetMs: storedTrack?.offsetMs,
    cues,
    slot: isOriginal && !storedTrack ? "firstEmpty" : "none",
  });
};

const selectTranslation = (
  transaction: Transaction,
  mediaId: string,
  language: string,
): void => {
  const trackBId = getTranslationTrackId(mediaId, language);
  if (getPlayerPrefs(transaction, mediaId).trackAId === trackBId) return;
  putPlayerPrefs(transaction, mediaId, { trackBId });
};

/** Stores `lesson` with all its tracks and resolves to its media id. Position and offsets are kept. */
export const openLesson = async (
  { services, database }: AppContext,
  lesson: PracticeVideo,
): Promise<string> => {
  const mediaId = getLessonMediaId(lesson.id);
  const tracks = await services.api.listPracticeTracks(lesson.id);
  const language = chooseTranslationLanguage(
    tracks.filter((track) => !track.isOriginal).map((track) => track.language),
    getSettings(database).translationLanguage,
    services.system.getDeviceLanguage(),
  );
  // Track B follows a change of the learner's language and otherwise stays as chosen in the Player.
  const documentName = `lesson-language/${mediaId}`;
  const previousLanguage = await database.loadDocument(
    documentName,
    languageTagSchema,
  );

  await database.runTransaction((transaction) => {
    const isNewItem = !transaction.getRecord("mediaItems", mediaId);
    putMediaItem(transaction, mediaId, lesson);
    for (const track of tracks) putTrack(transaction, mediaId, track);
    if (language && (isNewItem || language !== previousLanguage)) {
      selectTranslation(transaction, mediaId, language);
      transaction.putDocument(documentName, language);
    }
  });
  return mediaId;
};
