import sum from "lodash/sum";

import { type ReferenceTimeline, scoreInterval } from "./reference";
import type { Segment, YieldControl } from "./segment";
import type { Timeline } from "./timeline";

/** Whole seconds, so that two unrelated tracks gain nothing from both being timed to whole seconds. */
const DECOY_STEP_MS = 1000;
const DECOYS_PER_SIDE = 24;
/** Full weight suits timelines that agree closely; this one tolerates many unmatched intervals. */
const TOLERANT_SCORE_WEIGHT = 0.4;
/** A run of intervals with less evidence than this fits the decoys better than its own offset. */
const MISMATCH_EVIDENCE = -1;
/** Evenly spaced intervals score within this of a decoy, however many there are. */
const MIN_TOTAL_SCORE_MARGIN = 1;
const INTERVALS_PER_YIELD = 16;

export type SegmentEvidence = {
  /** The log likelihood ratio of the segment's offset against nearby decoy offsets. */
  evidence: number;
  /** The number of intervals at the segment's two ends that contradict its offset. */
  mismatchCount: number;
};

/** The score of the unshifted interval is at index DECOYS_PER_SIDE. */
const scoreWithDecoys = (
  reference: ReferenceTimeline,
  startMs: number,
  endMs: number,
): number[] => {
  const scores: number[] = [];
  for (let step = -DECOYS_PER_SIDE; step <= DECOYS_PER_SIDE; step++) {
    const shiftMs = step * DECOY_STEP_MS;
    scores.push(scoreInterval(reference, startMs + shiftMs, endMs + shiftMs));
  }
  return scores;
};

const compareWithDecoys = (scores: number[], weight: number): number => {
  let oddsSum = 0;
  for (const score of scores) oddsSum += Math.exp(weight * score);
  return weight * scores[DECOYS_PER_SIDE] - Math.log(oddsSum / scores.length);
};

const isAmbiguous = (totalScores: number[]): boolean =>
  totalScores.filter(
    (score) => score > totalScores[DECOYS_PER_SIDE] - MIN_TOTAL_SCORE_MARGIN,
  ).length > 1;

/** Returns the length of the leading run with the least evidence, or 0 when no run is a mismatch. */
const countLeadingMismatches = (intervalEvidence: number[]): number => {
  let runEvidence = 0;
  let leastEvidence = MISMATCH_EVIDENCE;
  let mismatchCount = 0;
  intervalEvidence.forEach((evidence, index) => {
    runEvidence += evidence;
    if (runEvidence >= leastEvidence) return;
    leastEvidence = runEvidence;
    mismatchCount = index + 1;
  });
  return mismatchCount;
};

/** Dense dialogue scores well at any offset, so only the margin over the decoys counts. */
export const measureEvidence = async (
  source: Timeline,
  reference: ReferenceTimeline,
  { startIndex, endIndex, offsetMs }: Segment,
  yieldControl: YieldControl,
): Promise<SegmentEvidence> => {
  const totalScores = Array<number>(2 * DECOYS_PER_SIDE + 1).fill(0);
  const strictEvidence: number[] = [];
  const tolerantEvidence: number[] = [];
  for (let index = startIndex; index < endIndex; index++) {
    if (index % INTERVALS_PER_YIELD === 0) await yieldControl();
    const scores = scoreWithDecoys(
      reference,
      source.startsMs[index] + offsetMs,
      source.endsMs[index] + offsetMs,
    );
    for (let step = 0; step < scores.length; step++)
      totalScores[step] += scores[step];
    strictEvidence.push(compareWithDecoys(scores, 1));
    tolerantEvidence.push(compareWithDecoys(scores, TOLERANT_SCORE_WEIGHT));
  }
  return {
    evidence: isAmbiguous(totalScores)
      ? 0
      : Math.max(sum(strictEvidence), sum(tolerantEvidence)),
    mismatchCount:
      countLeadingMismatches(tolerantEvidence) +
      countLeadingMismatches([...tolerantEvidence].reverse()),
  };
};
