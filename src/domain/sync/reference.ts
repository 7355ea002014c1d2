import range from "lodash/range";
import sumBy from "lodash/sumBy";

import {
  countTimesBefore,
  createTimeline,
  getResidualMs,
  type Granularity,
  type Timeline,
} from "./timeline";
import type { TimeRange } from "../speech/speechEngine";

export type ReferenceKind = "track" | "speech";

/** The timing that is taken as correct, in media time. */
export type Reference = {
  kind: ReferenceKind;
  intervals: readonly TimeRange[];
};

/** A reference prepared for scoring. */
export type ReferenceTimeline = Timeline & {
  kind: ReferenceKind;
  /** The total duration of the intervals before each index. */
  cumulativeDurationsMs: number[];
  /** Scores by absolute residual, in steps of SCORE_STEP_MS. */
  startScores: number[];
  endScores: number[];
};

/** One Laplace component of the timing error. `odds` is its peak density relative to an unmatched edge. */
type ErrorComponent = { spreadMs: number; odds: number };

/** Translations either copy the original's times or are timed independently. */
const TRACK_EDGE_ERROR = [
  { spreadMs: 15, odds: 150 },
  { spreadMs: 300, odds: 20 },
];
const SPEECH_START_ERROR = [{ spreadMs: 200, odds: 20 }];
/** A subtitle stays on screen for a variable time after its speech. */
const SPEECH_END_ERROR = [{ spreadMs: 500, odds: 5 }];

const SCORE_STEP_MS = 10;
const MAX_SCORED_RESIDUAL_MS = 2000;
const OVERLAP_WEIGHTS: Record<ReferenceKind, number> = { track: 1, speech: 2 };

const tabulateScores = (components: ErrorComponent[]): number[] =>
  range(0, MAX_SCORED_RESIDUAL_MS, SCORE_STEP_MS).map((residualMs) =>
    Math.log1p(
      sumBy(
        components,
        ({ spreadMs, odds }) => odds * Math.exp(-residualMs / spreadMs),
      ),
    ),
  );

export const createReferenceTimeline = (
  { kind, intervals }: Reference,
  granularity: Granularity,
): ReferenceTimeline => {
  const { startsMs, endsMs } = createTimeline(intervals, granularity);
  const cumulativeDurationsMs = [0];
  startsMs.forEach((startMs, index) =>
    cumulativeDurationsMs.push(
      cumulativeDurationsMs[index] + endsMs[index] - startMs,
    ),
  );
  const isTrack = kind === "track";
  return {
    kind,
    startsMs,
    endsMs,
    cumulativeDurationsMs,
    startScores: tabulateScores(
      isTrack ? TRACK_EDGE_ERROR : SPEECH_START_ERROR,
    ),
    endScores: tabulateScores(isTrack ? TRACK_EDGE_ERROR : SPEECH_END_ERROR),
  };
};

const getDurationBeforeMs = (
  reference: ReferenceTimeline,
  timeMs: number,
): number => {
  const count = countTimesBefore(reference.startsMs, timeMs);
  if (count === 0) return 0;
  const remainingMs = Math.max(0, reference.endsMs[count - 1] - timeMs);
  return reference.cumulativeDurationsMs[count] - remainingMs;
};

const lookUpScore = (scores: number[], residualMs: number): number =>
  scores[Math.round(Math.abs(residualMs) / SCORE_STEP_MS)] ?? 0;

/** Returns the log odds that an interval belongs at these times: 0 far from any reference interval. */
export const scoreInterval = (
  reference: ReferenceTimeline,
  startMs: number,
  endMs: number,
): number => {
  const overlapMs =
    getDurationBeforeMs(reference, endMs) -
    getDurationBeforeMs(reference, startMs);
  return (
    lookUpScore(
      reference.startScores,
      getResidualMs(reference.startsMs, startMs),
    ) +
    lookUpScore(reference.endScores, getResidualMs(reference.endsMs, endMs)) +
    (OVERLAP_WEIGHTS[reference.kind] * overlapMs) / (endMs - startMs)
  );
};
