import range from "lodash/range";
import sortBy from "lodash/sortBy";

import { COARSE_SCALES } from "./scales";
import type { IndexRange, YieldControl } from "./segment";
import { scaleTimeline, type Timeline } from "./timeline";
import { voteForOffsets } from "./voteForOffsets";

/** A hypothesis that the window of source intervals centred on `sourceMs` belongs at `referenceMs`. */
export type Anchor = IndexRange & { sourceMs: number; referenceMs: number };

const PROBE_WINDOW_SIZE = 16;
const MAX_PROBE_COUNT = 12;

/** Small windows find short segments; large ones find a match through noise. */
type SearchDepth = {
  scaleCount: number;
  windowSizes: number[];
  peakCount: number;
};

/** A short track has less evidence and costs little, so more hypotheses are kept for it. */
const MAX_SHORT_TRACK_LENGTH = 200;
const SHORT_TRACK_DEPTH = {
  scaleCount: 4,
  windowSizes: [4, 12, 36],
  peakCount: 3,
};
const LONG_TRACK_DEPTH = { scaleCount: 1, windowSizes: [16], peakCount: 2 };

const getSearchDepth = (intervalCount: number): SearchDepth =>
  intervalCount <= MAX_SHORT_TRACK_LENGTH
    ? SHORT_TRACK_DEPTH
    : LONG_TRACK_DEPTH;

/** The last window overlaps its predecessor so that it is full. */
const listWindows = (intervalCount: number, windowSize: number): IndexRange[] =>
  range(0, intervalCount, windowSize).map((index) => {
    const endIndex = Math.min(index + windowSize, intervalCount);
    return { startIndex: Math.max(0, endIndex - windowSize), endIndex };
  });

/** Sorts COARSE_SCALES by the votes of the briefest windows, which a scale error distorts least. */
const rankCoarseScales = async (
  source: Timeline,
  reference: Timeline,
  yieldControl: YieldControl,
): Promise<number[]> => {
  const probes = sortBy(
    listWindows(source.startsMs.length, PROBE_WINDOW_SIZE),
    ({ startIndex, endIndex }) =>
      source.endsMs[endIndex - 1] - source.startsMs[startIndex],
  ).slice(0, MAX_PROBE_COUNT);
  const results = [];
  for (const scale of COARSE_SCALES) {
    const scaledSource = scaleTimeline(source, scale);
    let voteCount = 0;
    for (const probe of probes) {
      await yieldControl();
      voteCount += voteForOffsets(scaledSource, reference, probe, 1)[0]
        .voteCount;
    }
    results.push({ scale, voteCount });
  }
  return sortBy(results, ({ voteCount }) => -voteCount).map(
    ({ scale }) => scale,
  );
};

/** Estimates the scale roughly, and lists where each window of `source` might belong. */
export const findAnchors = async (
  source: Timeline,
  reference: Timeline,
  yieldControl: YieldControl,
): Promise<{ coarseScales: number[]; anchors: Anchor[] }> => {
  const intervalCount = source.startsMs.length;
  const { scaleCount, windowSizes, peakCount } = getSearchDepth(intervalCount);
  const rankedScales = await rankCoarseScales(source, reference, yieldControl);
  const coarseScales = rankedScales.slice(0, scaleCount);
  const windows = windowSizes.flatMap((size) =>
    listWindows(intervalCount, size),
  );

  const anchors: Anchor[] = [];
  for (const scale of coarseScales) {
    const scaledSource = scaleTimeline(source, scale);
    for (const window of windows) {
      await yieldControl();
      const sourceMs =
        source.startsMs[Math.floor((window.startIndex + window.endIndex) / 2)];
      const peaks = voteForOffsets(scaledSource, reference, window, peakCount);
      for (const { offsetMs } of peaks)
        anchors.push({
          ...window,
          sourceMs,
          referenceMs: sourceMs * scale + offsetMs,
        });
    }
  }
  return { coarseScales, anchors };
};
