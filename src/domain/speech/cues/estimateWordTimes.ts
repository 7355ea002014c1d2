import clamp from "lodash/clamp";
import sumBy from "lodash/sumBy";

import type { SpeechRegion } from "../audio/speechRegion";
import { getDurationMs, type RecognizedSegment } from "../speechEngine";
import { removeNonSpeechText } from "./hallucinations";
import { measureWidth, splitWords, type TimedWord, type Word } from "./words";

/** A spoken digit takes about as long as four letters. */
const EXTRA_DIGIT_WEIGHT = 3;
/** Gives a segment with equal or reversed timestamps a duration. */
const MIN_WORD_MS = 20;

const getSpokenWeight = ({ text }: Word): number =>
  measureWidth(text) + EXTRA_DIGIT_WEIGHT * (text.match(/\d/g)?.length ?? 0);

/** Converts a position in the packed window to speech time: the duration of speech before it. */
const convertToSpeechTime = (
  regions: SpeechRegion[],
  windowMs: number,
): number => {
  let speechMs = 0;
  let audioOffsetMs = 0;
  for (const region of regions) {
    const regionOffsetMs =
      audioOffsetMs + region.startMs - region.audio.startMs;
    speechMs += clamp(windowMs - regionOffsetMs, 0, getDurationMs(region));
    audioOffsetMs += getDurationMs(region.audio);
  }
  return speechMs;
};

/** Spreads each segment's words over the segment by their length. The results are in speech time. */
export const estimateWordTimes = (
  segments: RecognizedSegment[],
  regions: SpeechRegion[],
): TimedWord[] => {
  const windowDurationMs = sumBy(regions, ({ audio }) => getDurationMs(audio));
  const timedWords: TimedWord[] = [];
  let positionMs = 0;

  // Whisper pads the window to 30 s with silence; text that starts there was not spoken.
  for (const segment of segments.filter(
    ({ startMs }) => startMs < windowDurationMs,
  )) {
    const words = splitWords(removeNonSpeechText(segment.text));
    const totalWeight = sumBy(words, getSpokenWeight);
    positionMs = Math.max(
      positionMs,
      convertToSpeechTime(regions, segment.startMs),
    );
    const durationMs = Math.max(
      convertToSpeechTime(regions, segment.endMs) - positionMs,
      words.length * MIN_WORD_MS,
    );
    for (const [index, word] of words.entries()) {
      const startMs = positionMs;
      positionMs += (durationMs * getSpokenWeight(word)) / totalWeight;
      const isSegmentEnd = index === words.length - 1;
      timedWords.push({ ...word, startMs, endMs: positionMs, isSegmentEnd });
    }
  }
  return timedWords;
};
