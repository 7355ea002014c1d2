import meanBy from "lodash/meanBy";

import type { ReferenceTimeline } from "./reference";
import type { Segment } from "./segment";
import { getResidualMs, type Timeline } from "./timeline";

type Residual = { sourceMs: number; residualMs: number };

/** An edge further than this from every reference edge has no counterpart. */
const MAX_MATCHED_RESIDUAL_MS = 700;

/** Against speech only starts are measured, because subtitles outlast their speech. */
const listResiduals = (
  source: Timeline,
  reference: ReferenceTimeline,
  { startIndex, endIndex, offsetMs }: Segment,
): Residual[] => {
  const residuals: Residual[] = [];
  const addResidual = (sourceMs: number, referenceEdgesMs: number[]): void => {
    const residualMs = getResidualMs(referenceEdgesMs, sourceMs + offsetMs);
    if (Math.abs(residualMs) <= MAX_MATCHED_RESIDUAL_MS)
      residuals.push({ sourceMs, residualMs });
  };
  for (let index = startIndex; index < endIndex; index++) {
    addResidual(source.startsMs[index], reference.startsMs);
    if (reference.kind === "track")
      addResidual(source.endsMs[index], reference.endsMs);
  }
  return residuals;
};

/** Moves `segment` by the median residual of its matched edges. */
export const refineOffset = (
  source: Timeline,
  reference: ReferenceTimeline,
  segment: Segment,
): Segment => {
  const residualsMs = listResiduals(source, reference, segment)
    .map(({ residualMs }) => residualMs)
    .sort((first, second) => first - second);
  const medianMs = residualsMs[Math.floor(residualsMs.length / 2)] ?? 0;
  return { ...segment, offsetMs: segment.offsetMs + medianMs };
};

/** Returns the least-squares slope of residual over time, with a separate intercept for each segment. */
export const measureDrift = (
  source: Timeline,
  reference: ReferenceTimeline,
  segments: readonly Segment[],
): number => {
  let covariance = 0;
  let variance = 0;
  for (const segment of segments) {
    const residuals = listResiduals(source, reference, segment);
    const centreMs = meanBy(residuals, "sourceMs");
    for (const { sourceMs, residualMs } of residuals) {
      covariance += (sourceMs - centreMs) * residualMs;
      variance += (sourceMs - centreMs) ** 2;
    }
  }
  return variance === 0 ? 0 : covariance / variance;
};
