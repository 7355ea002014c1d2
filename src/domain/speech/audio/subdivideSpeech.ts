import { getDurationMs, type TimeRange } from "../speechEngine";
import {
  findQuietestMs,
  FRAME_MS,
  getQuietThreshold,
  sliceLevels,
} from "./audioLevels";

/**
 * whisper.cpp's detector bridges short pauses. A dip shorter than the minimum is usually the closure
 * of a stop consonant; one longer than the maximum that the detector called speech is a quiet voice.
 */
const SHORT_PAUSE_RANGE_MS = { minimum: 150, maximum: 500 };

/** The part of a pause that stays with the speech on each side. */
const PAUSE_MARGIN_MS = 40;
const MIN_PART_MS = 300;
const MAX_PART_MS = 12_000;

/** Returns the runs of quiet frames that are followed by a louder frame within `speech`. */
const findQuietRanges = (
  speech: TimeRange,
  levels: Float32Array,
): TimeRange[] => {
  const speechLevels = sliceLevels(levels, speech.startMs, speech.endMs);
  const threshold = getQuietThreshold(levels, speech);
  const quietRanges: TimeRange[] = [];
  let quietStartMs = speech.startMs;
  speechLevels.forEach((level, frame) => {
    if (level < threshold) return;
    const frameStartMs = speech.startMs + frame * FRAME_MS;
    if (frameStartMs > quietStartMs)
      quietRanges.push({ startMs: quietStartMs, endMs: frameStartMs });
    quietStartMs = frameStartMs + FRAME_MS;
  });
  return quietRanges;
};

const isShortPause = (quietRange: TimeRange): boolean =>
  getDurationMs(quietRange) >= SHORT_PAUSE_RANGE_MS.minimum &&
  getDurationMs(quietRange) <= SHORT_PAUSE_RANGE_MS.maximum;

const splitAtShortPauses = (
  speech: TimeRange,
  levels: Float32Array,
): TimeRange[] => {
  const parts: TimeRange[] = [];
  let startMs = speech.startMs;
  for (const pause of findQuietRanges(speech, levels).filter(isShortPause)) {
    const shorterPartMs = Math.min(
      pause.startMs - startMs,
      speech.endMs - pause.endMs,
    );
    if (shorterPartMs < MIN_PART_MS) continue;
    parts.push({ startMs, endMs: pause.startMs + PAUSE_MARGIN_MS });
    startMs = pause.endMs - PAUSE_MARGIN_MS;
  }
  return [...parts, { startMs, endMs: speech.endMs }];
};

const splitToMaxDuration = (
  speech: TimeRange,
  levels: Float32Array,
): TimeRange[] => {
  if (getDurationMs(speech) <= MAX_PART_MS) return [speech];
  const quarterMs = getDurationMs(speech) / 4;
  const splitMs = findQuietestMs(levels, {
    startMs: speech.startMs + quarterMs,
    endMs: speech.endMs - quarterMs,
  });
  return [
    ...splitToMaxDuration({ ...speech, endMs: splitMs }, levels),
    ...splitToMaxDuration({ ...speech, startMs: splitMs }, levels),
  ];
};

/** Splits a detected range at its short pauses, then at its quietest points until no part is too long to pack. */
export const subdivideSpeech = (
  speech: TimeRange,
  levels: Float32Array,
): TimeRange[] =>
  splitAtShortPauses(speech, levels).flatMap((part) =>
    splitToMaxDuration(part, levels),
  );
