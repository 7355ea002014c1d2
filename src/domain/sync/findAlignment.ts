import { type Alignment, createAlignment } from "./alignment";
import { findBestFit } from "./findBestFit";
import { measureEvidence } from "./measureEvidence";
import type { ReferenceTimeline } from "./reference";
import { refineSegments } from "./refineSegments";
import { getScalePenalty } from "./scales";
import type { Segment, YieldControl } from "./segment";
import { scaleTimeline, type Timeline } from "./timeline";

/** Log likelihood ratios. */
const MIN_EVIDENCE = 11;
const MIN_SEGMENT_EVIDENCE = 5;

const listSupportedSegments = async (
  source: Timeline,
  reference: ReferenceTimeline,
  segments: Segment[],
  yieldControl: YieldControl,
): Promise<Segment[]> => {
  const supportedSegments: Segment[] = [];
  for (const segment of segments) {
    const evidence = await measureEvidence(
      source,
      reference,
      segment,
      yieldControl,
    );
    if (evidence >= MIN_SEGMENT_EVIDENCE) supportedSegments.push(segment);
  }
  return supportedSegments;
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

/** Finds the scale, offset and cuts that map `unscaledSource` onto `reference`. Returns null without a confident match. */
export const findAlignment = async (
  unscaledSource: Timeline,
  reference: ReferenceTimeline,
  yieldControl: YieldControl,
): Promise<Alignment | null> => {
  if (unscaledSource.startsMs.length === 0 || reference.startsMs.length === 0)
    return null;

  const fit = await findBestFit(unscaledSource, reference, yieldControl);
  const source = scaleTimeline(unscaledSource, fit.scale);
  const supportedSegments = await listSupportedSegments(
    source,
    reference,
    fit.segments,
    yieldControl,
  );
  if (supportedSegments.length === 0) return null;

  // This gives the intervals of unsupported segments to their neighbours.
  const { segments } = await refineSegments(
    source,
    reference,
    supportedSegments,
    yieldControl,
  );
  let evidence = 0;
  for (const segment of segments)
    evidence += await measureEvidence(source, reference, segment, yieldControl);
  const requiredEvidence = getRequiredEvidence(
    reference,
    segments.length,
    fit.scale,
  );
  if (evidence < requiredEvidence) return null;

  return createAlignment(unscaledSource, fit.scale, segments);
};
