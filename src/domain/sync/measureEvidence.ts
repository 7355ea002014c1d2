import { type ReferenceTimeline, scoreInterval } from "./reference";
import type { Segment, YieldControl } from "./segment";
import type { Timeline } from "./timeline";

/** Whole seconds, so that two unrelated tracks gain nothing from both being timed to whole seconds. */
const DECOY_STEP_MS = 1000;
const DECOYS_PER_SIDE = 24;
/** Full weight suits timelines that agree closely; the lower one tolerates many unmatched intervals. */
const SCORE_WEIGHTS = [1, 0.4];
/** Evenly spaced intervals score within this of a decoy, however many there are. */
const MIN_TOTAL_SCORE_MARGIN = 1;
const INTERVALS_PER_YIELD = 16;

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

/**
 * Returns the log likelihood ratio of `segment`'s offset against nearby decoy offsets. Dense dialogue
 * scores well at any offset, so only the margin over the decoys counts.
 */
export const measureEvidence = async (
  source: Timeline,
  reference: ReferenceTimeline,
  { startIndex, endIndex, offsetMs }: Segment,
  yieldControl: YieldControl,
): Promise<number> => {
  const totalScores = Array<number>(2 * DECOYS_PER_SIDE + 1).fill(0);
  const evidenceByWeight = SCORE_WEIGHTS.map(() => 0);
  for (let index = startIndex; index < endIndex; index++) {
    if (index % INTERVALS_PER_YIELD === 0) await yieldControl();
    const scores = scoreWithDecoys(
      reference,
      source.startsMs[index] + offsetMs,
      source.endsMs[index] + offsetMs,
    );
    for (let step = 0; step < scores.length; step++)
      totalScores[step] += scores[step];
    SCORE_WEIGHTS.forEach((weight, weightIndex) => {
      evidenceByWeight[weightIndex] += compareWithDecoys(scores, weight);
    });
  }
  return isAmbiguous(totalScores) ? 0 : Math.max(...evidenceByWeight);
};
