import maxBy from "lodash/maxBy";
import range from "lodash/range";

import { getDurationMs, type TimeRange } from "../speechEngine";
import type { BreakType, TimedWord } from "./words";
import { wrapLines } from "./wrapLines";

/** A cue never spans a pause of this length. */
const LONG_PAUSE_MS = 700;

const BREAK_SCORES: Record<BreakType, number> = {
  sentence: 4,
  clause: 2.5,
  word: 0,
  character: -1,
};
/** Any pause scores this much, and a pause near LONG_PAUSE_MS twice as much. */
const PAUSE_SCORE = 3;
/** The penalty for a split at the very edge of a group. */
const IMBALANCE_PENALTY = 7;

export const getWordsRange = (words: TimedWord[]): TimeRange => ({
  startMs: words[0].startMs,
  endMs: words[words.length - 1].endMs,
});

/** A sentence's end with neither a pause nor a timestamp is not a boundary: a guessed time could cut a word. */
const isCueBoundary = (word: TimedWord, nextWord: TimedWord): boolean => {
  const pauseMs = nextWord.startMs - word.endMs;
  const hasKnownTime = pauseMs > 0 || word.isSegmentEnd;
  return (
    pauseMs >= LONG_PAUSE_MS || (word.breakAfter === "sentence" && hasKnownTime)
  );
};

const scoreSplit = (words: TimedWord[], index: number): number => {
  const word = words[index - 1];
  const pauseMs = words[index].startMs - word.endMs;
  const pauseScore =
    pauseMs > 0 ? PAUSE_SCORE * (1 + pauseMs / LONG_PAUSE_MS) : 0;
  const imbalance = (2 * index) / words.length - 1;
  return (
    BREAK_SCORES[word.breakAfter] +
    pauseScore -
    IMBALANCE_PENALTY * imbalance ** 2
  );
};

const splitToFit = (
  words: TimedWord[],
  maxDurationMs: number,
): TimedWord[][] => {
  const fitsOneCue =
    getDurationMs(getWordsRange(words)) <= maxDurationMs &&
    wrapLines(words) !== undefined;
  const splitIndex = fitsOneCue
    ? undefined
    : maxBy(range(1, words.length), (index) => scoreSplit(words, index));
  if (splitIndex === undefined) return [words];
  return [
    ...splitToFit(words.slice(0, splitIndex), maxDurationMs),
    ...splitToFit(words.slice(splitIndex), maxDurationMs),
  ];
};

/** Groups `words` into sentences, and splits those that exceed two lines or `maxDurationMs` into clauses. */
export const groupWords = (
  words: TimedWord[],
  maxDurationMs: number,
): TimedWord[][] => {
  const sentences: TimedWord[][] = [];
  words.forEach((word, index) => {
    if (index === 0 || isCueBoundary(words[index - 1], word))
      sentences.push([]);
    sentences[sentences.length - 1].push(word);
  });
  return sentences.flatMap((sentence) => splitToFit(sentence, maxDurationMs));
};
