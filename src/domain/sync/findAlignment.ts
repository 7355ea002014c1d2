import sumBy from "lodash/sumBy";

import { type Alignment, createAlignment } from "./alignment";
import { findBestFit } from "./findBestFit";
import { measureEvidence, type SegmentEvidence } from "./measureEvidence";
import type { ReferenceTimeline } from "./reference";
import { refineSegments } from "./refineSegments";
import { getScalePenalty } from "./scales";
import type { Segment, YieldControl } from "./segment";
import { scaleTimeline, type Timeline } from "./timeline";

/** Log likelihood ratios. */
const MIN_EVIDENCE = 11;
const MIN_SEGMENT_EVIDENCE = 5;
/** Allows for credits and song lyrics, which have no speech. */
const MAX_SPEECH_MISMATCH_SHARE = 0.05;

type MeasuredSegment = Segment & SegmentEvidence;

const measureSegments = async (
  source: Timeline,
  reference: ReferenceTimeline,
  segments: Segment[],
  yieldControl: YieldControl,
): Promise<MeasuredSegment[]> => {
  const measuredSegments: MeasuredSegment[] = [];
  for (const segment of segments) {
    const evidence = await measureEvidence(
      source,
      reference,
      segment,
      yieldControl,
    );
    measuredSegments.push({ ...segment, ...evidence });
  }
  return measuredSegments;
};

/** Gives the intervals of each segment with too little evidence to its neighbours. */
const removeWeakSegments = async (
  source: Timeline,
  reference: ReferenceTimeline,
  segments: MeasuredSegment[],
  yieldControl: YieldControl,
): Promise<MeasuredSegment[]> => {
  const strongSegments = segments.filter(
    ({ evidence }) => evidence >= MIN_SEGMENT_EVIDENCE,
  );
  if (strongSegments.length === 0 || strongSegments.length === segments.length)
    return strongSegments;
  const refined = await refineSegments(
    source,
    reference,
    strongSegments,
    yieldControl,
  );
  return measureSegments(source, reference, refined.segments, yieldControl);
};

/** Every free parameter improves a chance match, and more so the more reference intervals it can choose from. */
const getRequiredEvidence = (
  reference: ReferenceTimeline,
  segmentCount: number,
  scale: number,
): number =>
  MIN_EVIDENCE +
  segmentCount * (MIN_SEGMENT_EVIDENCE + Math.log(reference.startsMs.length)) +
  getScalePenalty(scale);

/** Speech gives too little evidence to find a short section, whose lines then take a neighbour's offset. */
const hasUndetectedCut = (
  source: Timeline,
  reference: ReferenceTimeline,
  segments: MeasuredSegment[],
): boolean =>
  reference.kind === "speech" &&
  sumBy(segments, "mismatchCount") >
    MAX_SPEECH_MISMATCH_SHARE * source.startsMs.length;

/** Finds the scale, offset and cuts that map `unscaledSource` onto `reference`. */
export const findAlignment = async (
  unscaledSource: Timeline,
  reference: ReferenceTimeline,
  yieldControl: YieldControl,
): Promise<Alignment | "noMatch" | "partialMatch"> => {
  if (unscaledSource.startsMs.length === 0 || reference.startsMs.length === 0)
    return "noMatch";

  const fit = await findBestFit(unscaledSource, reference, yieldControl);
  const source = scaleTimeline(unscaledSource, fit.scale);
  const segments = await removeWeakSegments(
    source,
    reference,
    await measureSegments(source, reference, fit.segments, yieldControl),
    yieldControl,
  );
  const isConfident =
    sumBy(segments, "evidence") >=
    getRequiredEvidence(reference, segments.length, fit.scale);
  if (!isConfident) return "noMatch";
  if (hasUndetectedCut(source, reference, segments)) return "partialMatch";
  return createAlignment(unscaledSource, fit.scale, segments);
};
