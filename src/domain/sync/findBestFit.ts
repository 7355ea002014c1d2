import union from "lodash/union";

import { chooseSegments } from "./chooseSegments";
import { type Anchor, findAnchors } from "./findAnchors";
import type { ReferenceTimeline } from "./reference";
import { refineSegments } from "./refineSegments";
import { measureDrift, refineOffset } from "./residuals";
import { COARSE_SCALE_STEP, getScalePenalty, STANDARD_SCALES } from "./scales";
import type { Segment, YieldControl } from "./segment";
import { scaleTimeline, type Timeline } from "./timeline";

type Fit = { scale: number; segments: Segment[]; score: number };

const MAX_DRIFT_CORRECTIONS = 3;
/** 36 ms an hour. */
const NEGLIGIBLE_DRIFT = 1e-5;

/** Offers the anchor's offset to the windows on both sides too, since a cut can lie inside either. */
const createCandidate = (
  scaledSource: Timeline,
  reference: ReferenceTimeline,
  { startIndex, endIndex, sourceMs, referenceMs }: Anchor,
  scale: number,
): Segment => {
  const windowSize = endIndex - startIndex;
  const { offsetMs } = refineOffset(scaledSource, reference, {
    startIndex,
    endIndex,
    offsetMs: referenceMs - sourceMs * scale,
  });
  return {
    startIndex: Math.max(0, startIndex - windowSize),
    endIndex: endIndex + windowSize,
    offsetMs,
  };
};

const listNearbyStandardScales = (coarseScales: number[]): number[] =>
  STANDARD_SCALES.filter((scale) =>
    coarseScales.some(
      (coarseScale) => Math.abs(scale - coarseScale) < 2.5 * COARSE_SCALE_STEP,
    ),
  );

/** Returns the scale and segments that score best, whether or not the timelines are related. */
export const findBestFit = async (
  source: Timeline,
  reference: ReferenceTimeline,
  yieldControl: YieldControl,
): Promise<Fit> => {
  const { coarseScales, anchors } = await findAnchors(
    source,
    reference,
    yieldControl,
  );

  const fitAtScale = async (scale: number): Promise<Fit> => {
    const scaledSource = scaleTimeline(source, scale);
    const candidates: Segment[] = [];
    for (const anchor of anchors) {
      await yieldControl();
      candidates.push(createCandidate(scaledSource, reference, anchor, scale));
    }
    const draft = await chooseSegments(
      scaledSource,
      reference,
      candidates,
      yieldControl,
    );
    const { segments, score } = await refineSegments(
      scaledSource,
      reference,
      draft.segments,
      yieldControl,
    );
    return { scale, segments, score: score - getScalePenalty(scale) };
  };

  const [firstScale, ...otherScales] = union(
    coarseScales,
    listNearbyStandardScales(coarseScales),
  );
  let bestFit = await fitAtScale(firstScale);
  for (const scale of otherScales) {
    const fit = await fitAtScale(scale);
    if (fit.score > bestFit.score) bestFit = fit;
  }

  // A scale that is not standard leaves a slope in the residuals of the nearest one.
  let correctedFit = bestFit;
  for (let count = 0; count < MAX_DRIFT_CORRECTIONS; count++) {
    const { scale, segments } = correctedFit;
    const drift = measureDrift(
      scaleTimeline(source, scale),
      reference,
      segments,
    );
    if (
      Math.abs(drift) < NEGLIGIBLE_DRIFT ||
      Math.abs(drift) > COARSE_SCALE_STEP
    )
      break;
    correctedFit = await fitAtScale(scale * (1 + drift));
    if (correctedFit.score > bestFit.score) bestFit = correctedFit;
  }
  return bestFit;
};
