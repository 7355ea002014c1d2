import groupBy from "lodash/groupBy";
import maxBy from "lodash/maxBy";

import { type ReferenceTimeline, scoreInterval } from "./reference";
import type { Segment, YieldControl } from "./segment";
import type { Timeline } from "./timeline";
import { countLeading } from "../playback/countLeading";

/** The best assignment of the intervals before `endIndex` whose last segment is this one. */
type Path = Segment & { score: number; endMs: number; previous: Path | null };

/** An offset under consideration until `endIndex`. */
type State = { offsetMs: number; endIndex: number; path: Path | null };

/** The negative log prior of a cut in a pause of up to one second. Longer pauses are likelier to hold one. */
const CUT_PENALTY = 12;
const MAX_PAUSE_BONUS = 3;
/** Independently timed lines may overlap by this much across a cut. */
const OVERLAP_TOLERANCE_MS = 700;
/** Makes keeping an unmatched interval better than omitting it. */
const KEPT_INTERVAL_SCORE = 0.01;
const DUPLICATE_OFFSET_MS = 10;
const INTERVALS_PER_YIELD = 64;

const getCutPenalty = (source: Timeline, index: number): number => {
  const pauseMs = source.startsMs[index] - (source.endsMs[index - 1] ?? 0);
  return CUT_PENALTY - Math.min(Math.log1p(pauseMs / 1000), MAX_PAUSE_BONUS);
};

/** `frontier` is ascending in both `endMs` and `score`, so the last counted path is the best. */
const countPathsEndingBy = (frontier: Path[], timeMs: number): number =>
  countLeading(frontier, ({ endMs }) => endMs <= timeMs);

const addToFrontier = (frontier: Path[], path: Path): void => {
  const startIndex = countPathsEndingBy(frontier, path.endMs);
  if (startIndex > 0 && frontier[startIndex - 1].score >= path.score) return;
  let endIndex = startIndex;
  while (endIndex < frontier.length && frontier[endIndex].score <= path.score)
    endIndex++;
  frontier.splice(startIndex, endIndex - startIndex, path);
};

/** Assigns interval `index` to `state`, by continuing its segment or by a cut from a path that ends earlier. */
const extendPath = (
  source: Timeline,
  reference: ReferenceTimeline,
  frontier: Path[],
  { offsetMs, path }: State,
  index: number,
): Path => {
  const startMs = source.startsMs[index] + offsetMs;
  const endMs = source.endsMs[index] + offsetMs;
  const beforeCut: Path | undefined =
    frontier[countPathsEndingBy(frontier, startMs + OVERLAP_TOLERANCE_MS) - 1];
  const cutScore = (beforeCut?.score ?? 0) - getCutPenalty(source, index);
  const continuedScore = path?.score ?? 0;
  const isCut = cutScore > continuedScore;
  return {
    offsetMs,
    startIndex: isCut ? index : (path?.startIndex ?? 0),
    endIndex: index + 1,
    endMs,
    previous: isCut ? beforeCut : (path?.previous ?? null),
    score:
      Math.max(cutScore, continuedScore) +
      scoreInterval(reference, startMs, endMs) +
      KEPT_INTERVAL_SCORE,
  };
};

const activateCandidate = (states: State[], candidate: Segment): void => {
  const { offsetMs, endIndex } = candidate;
  const duplicate = states.find(
    (state) => Math.abs(state.offsetMs - offsetMs) < DUPLICATE_OFFSET_MS,
  );
  if (duplicate) duplicate.endIndex = Math.max(duplicate.endIndex, endIndex);
  else states.push({ offsetMs, endIndex, path: null });
};

const listSegments = (lastPath: Path): Segment[] => {
  const segments: Segment[] = [];
  for (let path: Path | null = lastPath; path; path = path.previous) {
    const { startIndex, endIndex, offsetMs } = path;
    segments.unshift({ startIndex, endIndex, offsetMs });
  }
  return segments;
};

/**
 * Divides `source` into the segments with the highest total score less cut penalties, by dynamic
 * programming. Each of `candidates`, of which there must be at least one, offers its offset to its
 * index range. Intervals keep their order: those for which a cut leaves no time are in no segment.
 */
export const chooseSegments = async (
  source: Timeline,
  reference: ReferenceTimeline,
  candidates: readonly Segment[],
  yieldControl: YieldControl,
): Promise<{ segments: Segment[]; score: number }> => {
  const candidatesByStartIndex = groupBy(candidates, "startIndex");
  const frontier: Path[] = [];
  let states: State[] = [];

  const assignInterval = (index: number): void => {
    // The leading state outlives its range, which bridges passages that produced no correct candidate.
    const leader = maxBy(states, ({ path }) => path?.score);
    states = states.filter(
      (state) => state === leader || index < state.endIndex,
    );
    for (const candidate of candidatesByStartIndex[index] ?? [])
      activateCandidate(states, candidate);
    const paths = states.map((state) =>
      extendPath(source, reference, frontier, state, index),
    );
    paths.forEach((path, stateIndex) => {
      states[stateIndex].path = path;
      addToFrontier(frontier, path);
    });
  };

  for (let index = 0; index < source.startsMs.length; index++) {
    if (index % INTERVALS_PER_YIELD === 0) await yieldControl();
    assignInterval(index);
  }
  const bestPath = frontier[frontier.length - 1];
  return {
    segments: listSegments({ ...bestPath, endIndex: source.startsMs.length }),
    score: bestPath.score,
  };
};
