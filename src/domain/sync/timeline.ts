import type { TimeRange } from "../speech/speechEngine";
import { sortByStart } from "../subtitles/cueList";

/** Disjoint intervals as two parallel ascending arrays. */
export type Timeline = { startsMs: number[]; endsMs: number[] };

/** A passage is a run of lines without a pause. Passages agree even where line breaks do not. */
export type Granularity = "lines" | "passages";

const MIN_PASSAGE_PAUSE_MS = 900;
/** Bounds the offset histogram. Later intervals are retimed but not compared. */
export const MAX_TIMELINE_MS = 24 * 3_600_000;
/** Intervals that start closer together than this are layers of one line. */
const MIN_START_GAP_MS = 100;

/** A line that overlaps the next one is ended at the next one's start. */
export const createTimeline = (
  intervals: readonly TimeRange[],
  granularity: Granularity,
): Timeline => {
  const startsMs: number[] = [];
  const endsMs: number[] = [];
  const sortedIntervals = sortByStart(
    intervals.filter(({ endMs }) => endMs <= MAX_TIMELINE_MS),
  );
  for (const { startMs, endMs } of sortedIntervals) {
    const lastIndex = startsMs.length - 1;
    if (lastIndex >= 0) {
      const pauseMs = startMs - endsMs[lastIndex];
      if (granularity === "passages" && pauseMs < MIN_PASSAGE_PAUSE_MS) {
        endsMs[lastIndex] = Math.max(endsMs[lastIndex], endMs);
        continue;
      }
      if (startMs - startsMs[lastIndex] < MIN_START_GAP_MS) continue;
      endsMs[lastIndex] = Math.min(endsMs[lastIndex], startMs);
    }
    startsMs.push(startMs);
    endsMs.push(endMs);
  }
  return { startsMs, endsMs };
};

export const scaleTimeline = (timeline: Timeline, scale: number): Timeline => ({
  startsMs: timeline.startsMs.map((timeMs) => timeMs * scale),
  endsMs: timeline.endsMs.map((timeMs) => timeMs * scale),
});

/** `countLeading` for ascending times. It is the innermost loop, where Hermes would not inline a predicate. */
export const countTimesBefore = (
  timesMs: readonly number[],
  limitMs: number,
): number => {
  let lowIndex = 0;
  let highIndex = timesMs.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >> 1;
    if (timesMs[middleIndex] < limitMs) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
};

/** Returns the signed distance from `timeMs` to the nearest of `timesMs`, which must not be empty. */
export const getResidualMs = (
  timesMs: readonly number[],
  timeMs: number,
): number => {
  const nextIndex = countTimesBefore(timesMs, timeMs);
  if (nextIndex === 0) return timesMs[0] - timeMs;
  const backwardMs = timesMs[nextIndex - 1] - timeMs;
  if (nextIndex === timesMs.length) return backwardMs;
  const forwardMs = timesMs[nextIndex] - timeMs;
  return forwardMs < -backwardMs ? forwardMs : backwardMs;
};
