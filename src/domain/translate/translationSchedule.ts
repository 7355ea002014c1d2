import groupBy from "lodash/groupBy";
import partition from "lodash/partition";
import uniq from "lodash/uniq";

import { createBatches, type Translations } from "./segments";
import type { TimedSegment } from "./trackTranslation";

/** Covers the age of the stored position and the wait for the next batch, at the highest speed. */
const LOOKAHEAD_MS = 120_000;
/** A save rewrites the whole track, so a fixed number of them keeps the work linear. */
const PROGRESS_PER_SAVE = 0.2;

type TranslationSchedule = {
  /** Each missing text once. A batch starts at the playhead of the moment when it is read. */
  batches: Iterable<string[]>;
  markTranslated(texts: readonly string[]): void;
  markSaved(): void;
  /** The fraction of distinct texts that are translated, including cached ones. */
  getProgress(): number;
  hasUnsavedSegments(): boolean;
  /** True for the first batch, when the playhead nears an unsaved line, and every PROGRESS_PER_SAVE. */
  isSaveDue(): boolean;
};

/** Batches from the playhead to the end, then the earlier segments. */
function* batchFromPlayhead(
  segments: readonly TimedSegment[],
  getCueTimeMs: () => number,
): Generator<string[]> {
  const remainingTexts = new Set(segments.map(({ text }) => text));
  while (remainingTexts.size > 0) {
    const cueTimeMs = getCueTimeMs();
    const orderedTexts = partition(segments, ({ endMs }) => endMs > cueTimeMs)
      .flat()
      .map(({ text }) => text)
      .filter((text) => remainingTexts.has(text));
    for (const batch of createBatches(uniq(orderedTexts))) {
      for (const text of batch) remainingTexts.delete(text);
      yield batch;
      if (getCueTimeMs() !== cueTimeMs) break;
    }
  }
}

/** Decides what to send next and when to save. `getCueTimeMs` returns the playhead less the track's offset. */
export const createTranslationSchedule = (
  segments: readonly TimedSegment[],
  cachedTranslations: Translations,
  getCueTimeMs: () => number,
): TranslationSchedule => {
  const segmentsByText = groupBy(segments, "text");
  const textCount = Object.keys(segmentsByText).length;
  let translatedCount = cachedTranslations.size;
  let savedCount: number | null = null;
  let unsavedSegments: TimedSegment[] = [];

  return {
    batches: batchFromPlayhead(
      segments.filter(({ text }) => !cachedTranslations.has(text)),
      getCueTimeMs,
    ),
    markTranslated(texts) {
      translatedCount += texts.length;
      for (const segment of texts.flatMap((text) => segmentsByText[text]))
        unsavedSegments.push(segment);
    },
    markSaved() {
      savedCount = translatedCount;
      unsavedSegments = [];
    },
    getProgress: () => translatedCount / textCount,
    hasUnsavedSegments: () => unsavedSegments.length > 0,
    isSaveDue() {
      const cueTimeMs = getCueTimeMs();
      return (
        savedCount === null ||
        translatedCount - savedCount >= textCount * PROGRESS_PER_SAVE ||
        unsavedSegments.some(
          ({ startMs, endMs }) =>
            endMs > cueTimeMs && startMs < cueTimeMs + LOOKAHEAD_MS,
        )
      );
    },
  };
};
