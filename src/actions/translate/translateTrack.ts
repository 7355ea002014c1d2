import type { SubtitleTrack } from "@/src/data/subtitleTrack";
import { describeLanguage } from "@/src/domain/text/languages";
import type { Translations } from "@/src/domain/translate/segments";
import {
  buildTranslatedCues,
  orderLinesFromPlayhead,
} from "@/src/domain/translate/trackTranslation";

import type { AppContext } from "../appContext";
import { runTask, type TaskControls } from "../runTask";
import { createTranslatedTrackWriter } from "./translatedTrackWriter";
import { translateLines } from "./translateLines";

/** A save rewrites the whole track, so batches that arrive faster than this share one save. */
const SAVE_INTERVAL_MS = 2000;

export const getTranslationTaskKey = (mediaId: string): string =>
  `translate/${mediaId}`;

const runTranslation = async (
  context: AppContext,
  sourceTrack: SubtitleTrack,
  target: string,
  { signal, onProgress }: TaskControls,
): Promise<void> => {
  const { database } = context;
  const sourceCues = await database.loadCues(sourceTrack.id);
  const positionMs =
    database.getRecord("mediaItems", sourceTrack.mediaId)?.lastPositionMs ?? 0;
  const lines = orderLinesFromPlayhead(
    sourceCues,
    positionMs - sourceTrack.offsetMs,
  );
  const writer = createTranslatedTrackWriter(context, sourceTrack, target);
  let unsavedTranslations: Translations | null = null;
  let lastSaveMs = 0;

  const saveTrack = (translations: Translations): Promise<void> => {
    unsavedTranslations = null;
    lastSaveMs = Date.now();
    return writer.saveCues(
      buildTranslatedCues(sourceCues, translations, target),
    );
  };

  const handleBatch = async (
    translations: Translations,
    fraction: number,
  ): Promise<void> => {
    onProgress(fraction);
    unsavedTranslations = translations;
    if (Date.now() - lastSaveMs >= SAVE_INTERVAL_MS)
      await saveTrack(translations);
  };

  try {
    const languages = { source: sourceTrack.language, target };
    const options = { signal, onBatchTranslated: handleBatch };
    await saveTrack(await translateLines(context, lines, languages, options));
  } catch (error) {
    if (signal.aborted) await writer.discardTrack();
    else if (unsavedTranslations) await saveTrack(unsavedTranslations);
    throw error;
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
