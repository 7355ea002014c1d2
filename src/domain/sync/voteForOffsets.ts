import type { IndexRange } from "./segment";
import { countTimesBefore, type Timeline } from "./timeline";

type OffsetPeak = { offsetMs: number; voteCount: number };
type Histogram = { minimumOffsetMs: number; votes: Uint16Array };

const BIN_MS = 250;
/** How far cuts can take an offset beyond those that align the timelines' first or last intervals. */
const SEARCH_MARGIN_MS = 15 * 60_000;
/** Bins this close to a peak belong to it. */
const PEAK_RADIUS_BINS = 3;

const createHistogram = (
  source: Timeline,
  reference: Timeline,
  window: IndexRange,
): Histogram => {
  const referenceStartMs = reference.startsMs[0];
  const referenceEndMs = reference.endsMs[reference.endsMs.length - 1];
  const firstOffsetMs = referenceStartMs - source.startsMs[0];
  const lastOffsetMs = referenceEndMs - source.endsMs[source.endsMs.length - 1];
  const minimumOffsetMs = Math.max(
    Math.min(firstOffsetMs, lastOffsetMs) - SEARCH_MARGIN_MS,
    referenceStartMs - source.endsMs[window.endIndex - 1],
  );
  const maximumOffsetMs = Math.min(
    Math.max(firstOffsetMs, lastOffsetMs) + SEARCH_MARGIN_MS,
    referenceEndMs - source.startsMs[window.startIndex],
  );
  const binCount = Math.ceil((maximumOffsetMs - minimumOffsetMs) / BIN_MS);
  return { minimumOffsetMs, votes: new Uint16Array(binCount) };
};

const addVotes = (
  { minimumOffsetMs, votes }: Histogram,
  sourceEdgeMs: number,
  referenceEdgesMs: number[],
): void => {
  const originMs = sourceEdgeMs + minimumOffsetMs;
  const startIndex = countTimesBefore(referenceEdgesMs, originMs);
  const endIndex = countTimesBefore(
    referenceEdgesMs,
    originMs + votes.length * BIN_MS,
  );
  // `| 0` truncates without the function call that Math.floor costs on Hermes.
  for (let index = startIndex; index < endIndex; index++)
    votes[((referenceEdgesMs[index] - originMs) / BIN_MS) | 0]++;
};

/** Finds the two adjacent bins with the most votes and clears their neighbourhood. */
const extractPeak = ({ minimumOffsetMs, votes }: Histogram): OffsetPeak => {
  const binCount = votes.length;
  let peakIndex = 0;
  let voteCount = 0;
  let previousVotes = 0;
  for (let index = 0; index < binCount; index++) {
    const currentVotes = votes[index];
    if (previousVotes + currentVotes > voteCount) {
      voteCount = previousVotes + currentVotes;
      peakIndex = index;
    }
    previousVotes = currentVotes;
  }
  votes.fill(
    0,
    Math.max(0, peakIndex - PEAK_RADIUS_BINS),
    peakIndex + PEAK_RADIUS_BINS,
  );
  return { offsetMs: minimumOffsetMs + peakIndex * BIN_MS, voteCount };
};

/**
 * Returns the `peakCount` offsets that put the most edges of `window` on reference edges, best first.
 * Each pair of a source edge and a reference edge votes for its difference (a Hough transform).
 */
export const voteForOffsets = (
  source: Timeline,
  reference: Timeline,
  window: IndexRange,
  peakCount: number,
): OffsetPeak[] => {
  const histogram = createHistogram(source, reference, window);
  for (let index = window.startIndex; index < window.endIndex; index++) {
    addVotes(histogram, source.startsMs[index], reference.startsMs);
    addVotes(histogram, source.endsMs[index], reference.endsMs);
  }
  return Array.from({ length: peakCount }, () => extractPeak(histogram));
};
