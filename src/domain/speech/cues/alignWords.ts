import { getDurationMs, type TimeRange } from "../speechEngine";
import { matchPausesToWords } from "./matchPausesToWords";
import type { TimedWord } from "./words";

/** A longer part of a region that has no words is a sound that Whisper did not transcribe. */
const MAX_TIMESTAMP_ERROR_MS = 2000;

/** Scales `words` from speech time onto `region`, which starts at `speechOffsetMs` in speech time. */
const fitWordsToRegion = (
  words: TimedWord[],
  region: TimeRange,
  speechOffsetMs: number,
): TimedWord[] => {
  if (words.length === 0) return [];
  const regionMs = getDurationMs(region);
  const estimate = {
    startMs: words[0].startMs,
    endMs: words[words.length - 1].endMs,
  };
  const getUntranscribedMs = (gapMs: number): number =>
    gapMs > MAX_TIMESTAMP_ERROR_MS && gapMs < regionMs ? gapMs : 0;
  const leadingMs = getUntranscribedMs(estimate.startMs - speechOffsetMs);
  const trailingMs = getUntranscribedMs(
    speechOffsetMs + regionMs - estimate.endMs,
  );

  const scale = (regionMs - leadingMs - trailingMs) / getDurationMs(estimate);
  const convertToMediaTime = (speechMs: number): number =>
    Math.round(
      region.startMs + leadingMs + (speechMs - estimate.startMs) * scale,
    );
  return words.map((word) => ({
    ...word,
    startMs: convertToMediaTime(word.startMs),
    endMs: convertToMediaTime(word.endMs),
  }));
};

/** Converts `words` from speech time to media time, so that each lies within one of `regions`. */
export const alignWords = (
  words: TimedWord[],
  regions: TimeRange[],
): TimedWord[] => {
  const firstWordIndexes = matchPausesToWords(words, regions);
  const alignedWords: TimedWord[] = [];
  let speechOffsetMs = 0;
  for (const [index, region] of regions.entries()) {
    const regionWords = words.slice(
      firstWordIndexes[index],
      firstWordIndexes[index + 1],
    );
    alignedWords.push(...fitWordsToRegion(regionWords, region, speechOffsetMs));
    speechOffsetMs += getDurationMs(region);
  }
  return alignedWords;
};
