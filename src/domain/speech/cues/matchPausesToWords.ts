import clamp from "lodash/clamp";
import minBy from "lodash/minBy";
import range from "lodash/range";
import sortBy from "lodash/sortBy";

import { getDurationMs, type TimeRange } from "../speechEngine";
import type { BreakType, TimedWord } from "./words";

// Costs are squared standard scores, so 4 is as unlikely as an error of two standard deviations.

/** Whisper often rounds its timestamps to whole seconds. */
const TIME_ERROR_DEVIATION_MS = 1000;
/** Speaking rate and timestamp errors change the error by about 800 ms over 2 s of speech. */
const DRIFT_VARIANCE_PER_MS = 320;
const MIN_DRIFT_DURATION_MS = 700;
/** The cost of a pause of REFERENCE_PAUSE_MS at each type of break. */
const BREAK_COSTS: Record<BreakType, number> = {
  sentence: 0,
  clause: 0.7,
  word: 3,
  character: 4,
};
const REFERENCE_PAUSE_MS = 300;
const PAUSE_WEIGHT_RANGE = { minimum: 0.3, maximum: 2.5 };
const SEGMENT_END_COST_FACTOR = 0.4;
/** A region without words is a laugh, a breath or other sound that the detector took for speech. */
const EMPTY_REGION_COST = 4;
const CANDIDATE_COUNT = 24;

/** A pause before the word at `wordIndex`, whose estimated time is `errorMs` later than the pause. */
type Candidate = { wordIndex: number; errorMs: number };
/** The cheapest assignment of all pauses so far that ends with this candidate. */
type Path = Candidate & { cost: number; wordIndexes: number[] };

const listCandidates = (
  words: TimedWord[],
  pauseTimeMs: number,
): Candidate[] => {
  const candidates = range(words.length + 1).map((wordIndex) => {
    const gapStartMs = words[wordIndex - 1]?.endMs ?? 0;
    const gapEndMs = words[wordIndex]?.startMs ?? Infinity;
    const errorMs = clamp(pauseTimeMs, gapStartMs, gapEndMs) - pauseTimeMs;
    return { wordIndex, errorMs };
  });
  return sortBy(candidates, ({ errorMs }) => Math.abs(errorMs)).slice(
    0,
    CANDIDATE_COUNT,
  );
};

const getBreakCost = (
  precedingWord: TimedWord | undefined,
  pauseMs: number,
): number => {
  if (!precedingWord) return 0;
  const { minimum, maximum } = PAUSE_WEIGHT_RANGE;
  return (
    BREAK_COSTS[precedingWord.breakAfter] *
    clamp(pauseMs / REFERENCE_PAUSE_MS, minimum, maximum) *
    (precedingWord.isSegmentEnd ? SEGMENT_END_COST_FACTOR : 1)
  );
};

const getRegionCost = (
  region: TimeRange,
  start: Candidate,
  end: Candidate,
): number => {
  if (end.wordIndex < start.wordIndex) return Infinity;
  const driftVariance =
    DRIFT_VARIANCE_PER_MS *
    Math.max(getDurationMs(region), MIN_DRIFT_DURATION_MS);
  return (
    (end.errorMs / TIME_ERROR_DEVIATION_MS) ** 2 +
    (end.errorMs - start.errorMs) ** 2 / driftVariance +
    (end.wordIndex === start.wordIndex ? EMPTY_REGION_COST : 0)
  );
};

/**
 * Returns the index of each region's first word. Pause times are precise and word times are not, so
 * a Viterbi search assigns each pause to the break between words that best fits its time and the
 * punctuation. `words` are in speech time.
 */
export const matchPausesToWords = (
  words: TimedWord[],
  regions: TimeRange[],
): number[] => {
  let paths: Path[] = [{ wordIndex: 0, errorMs: 0, cost: 0, wordIndexes: [0] }];
  let pauseTimeMs = 0;

  const extendBestPath = (
    region: TimeRange,
    end: Candidate,
    breakCost: number,
  ): Path => {
    const getCost = (path: Path): number =>
      path.cost + getRegionCost(region, path, end) + breakCost;
    const bestPath = minBy(paths, getCost) ?? paths[0];
    const wordIndexes = [...bestPath.wordIndexes, end.wordIndex];
    return { ...end, cost: getCost(bestPath), wordIndexes };
  };

  for (const [index, region] of regions.slice(0, -1).entries()) {
    const pauseMs = regions[index + 1].startMs - region.endMs;
    pauseTimeMs += getDurationMs(region);
    paths = listCandidates(words, pauseTimeMs).map((end) =>
      extendBestPath(
        region,
        end,
        getBreakCost(words[end.wordIndex - 1], pauseMs),
      ),
    );
  }
  const windowEnd = { wordIndex: words.length, errorMs: 0 };
  return extendBestPath(
    regions[regions.length - 1],
    windowEnd,
    0,
  ).wordIndexes.slice(0, -1);
};
