import type { SubtitleTrack } from "@/src/data/subtitleTrack";
import { throwIfCancelled } from "@/src/domain/cancellation";
import { describeLanguage } from "@/src/domain/text/languages";
import {
  buildTranslatedCues,
  splitIntoTimedSegments,
} from "@/src/domain/translate/trackTranslation";
import { createTranslationSchedule } from "@/src/domain/translate/translationSchedule";
import {
  appendToJournal,
  loadCachedTranslations,
  mergeJournal,
} from "@/src/storage/translate/translationCache";

import type { AppContext } from "../appContext";
import { runTask, type TaskControls } from "../runTask";
import { requestTranslations } from "./requestTranslations";
import { sendBatches } from "./sendBatches";
import { createTranslatedTrackWriter } from "./translatedTrackWriter";

export const getTranslationTaskKey = (mediaId: string): string =>
  `translate/${mediaId}`;

const getCueTimeMs = (
  { database }: AppContext,
  { mediaId, offsetMs }: SubtitleTrack,
): number =>
  (database.getRecord("mediaItems", mediaId)?.lastPositionMs ?? 0) - offsetMs;

const runTranslation = async (
  context: AppContext,
  sourceTrack: SubtitleTrack,
  target: string,
  { signal, onProgress }: TaskControls,
): Promise<void> => {
  const { database } = context;
  const languages = { source: sourceTrack.language, target };
  const sourceCues = await database.loadCues(sourceTrack.id);
  const segments = splitIntoTimedSegments(sourceCues);
  // Recovers the batches of a run that was killed.
  await mergeJournal(database);
  const translations = await loadCachedTranslations(
    database,
    languages,
    segments.map(({ text }) => text),
  );
  const schedule = createTranslationSchedule(segments, translations, () =>
    getCueTimeMs(context, sourceTrack),
  );
  const writer = createTranslatedTrackWriter(context, sourceTrack, target);

  const saveTrack = (): Promise<void> => {
    schedule.markSaved();
    return writer.saveCues(
      buildTranslatedCues(sourceCues, translations, target),
    );
  };

  const translateBatch = async (texts: string[]): Promise<void> => {
    const batch = await requestTranslations(context, texts, languages, signal);
    await appendToJournal(database, languages, batch);
    writer.throwIfDeleted();
    for (const [text, result] of batch) translations.set(text, result);
    schedule.markTranslated(texts);
    onProgress(schedule.getProgress());
    if (schedule.isSaveDue()) await saveTrack();
  };

  try {
    await sendBatches(schedule.batches, translateBatch);
    throwIfCancelled(signal);
    await saveTrack();
  } catch (error) {
    if (signal.aborted) await writer.discardTrack();
    else if (schedule.hasUnsavedSegments()) await saveTrack();
    throw error;
  } finally {
    await mergeJournal(database);
  }
};

/**
 * Translates `sourceTrack` from the playhead on. The new track is B from its first batch, so it can be
 * watched while it grows. A failure keeps the finished lines, and a later call completes the same track.
 */
export const translateTrack = (
  context: AppContext,
  sourceTrack: SubtitleTrack,
  target: string,
): Promise<void> =>
  runTask(
    context,
    {
      key: getTranslationTaskKey(sourceTrack.mediaId),
      label: `Translating into ${describeLanguage(target).name}`,
      mediaId: sourceTrack.mediaId,
    },
    (controls) => runTranslation(context, sourceTrack, target, controls),
  );
