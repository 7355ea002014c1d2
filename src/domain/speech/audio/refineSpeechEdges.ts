import range from "lodash/range";

import type { TimeRange } from "../speechEngine";
import { FRAME_MS, getQuietThreshold, sliceLevels } from "./audioLevels";

// Silero is late in both directions: it can miss the first word after a change of background, and
// it keeps reporting speech when noise follows. The level shows both, because speech modulates it.

/** The levels of a tone, hiss or silence stay within 4 dB of each other. */
const MAX_STEADY_RATIO = 1.6;
/** A steady sound counts as background when it continues this far outside the detected range. */
const BACKGROUND_MS = 100;
const MIN_STEADY_PAUSE_MS = 300;
const MIN_QUIET_PAUSE_MS = 150;
const MAX_TRIM_MS = 2500;
const MAX_MISSED_ONSET_MS = 1200;
/** Kept on each side of a corrected edge. */
const MARGIN_MS = 30;
const MIN_SPEECH_MS = 150;

/** Returns how long `levels` stay steady from their first frame. */
const measureSteadyMs = (levels: Float32Array): number => {
  let minimum = Infinity;
  let maximum = 0;
  const unsteadyFrame = levels.findIndex((level) => {
    minimum = Math.min(minimum, level);
    maximum = Math.max(maximum, level);
    return maximum > minimum * MAX_STEADY_RATIO;
  });
  return (unsteadyFrame === -1 ? levels.length : unsteadyFrame) * FRAME_MS;
};

const trimSteadyEdges = (
  { startMs, endMs }: TimeRange,
  levels: Float32Array,
): TimeRange => {
  const beforeMs = Math.max(0, startMs - BACKGROUND_MS);
  const afterMs = Math.min(levels.length * FRAME_MS, endMs + BACKGROUND_MS);
  const leadingLevels = sliceLevels(levels, beforeMs, startMs + MAX_TRIM_MS);
  const trailingLevels = sliceLevels(
    levels,
    endMs - MAX_TRIM_MS,
    afterMs,
  ).reverse();
  return {
    startMs: Math.max(
      startMs,
      beforeMs + measureSteadyMs(leadingLevels) - MARGIN_MS,
    ),
    endMs: Math.min(
      endMs,
      afterMs - measureSteadyMs(trailingLevels) + MARGIN_MS,
    ),
  };
};

/** Returns the end of the nearest pause before `speech`, or its detected start when there is none. */
const findOnsetMs = (
  speech: TimeRange,
  levels: Float32Array,
  previousEndMs: number,
): number => {
  const quietThreshold = getQuietThreshold(levels, speech);
  const isPauseEnd = (timeMs: number): boolean =>
    sliceLevels(levels, timeMs - MIN_QUIET_PAUSE_MS, timeMs).every(
      (level) => level < quietThreshold,
    ) ||
    measureSteadyMs(
      sliceLevels(levels, timeMs - MIN_STEADY_PAUSE_MS, timeMs),
    ) === MIN_STEADY_PAUSE_MS;

  const earliestMs = Math.max(
    previousEndMs,
    speech.startMs - MAX_MISSED_ONSET_MS,
  );
  const pauseEndMs = range(
    speech.startMs + MARGIN_MS,
    earliestMs - 1,
    -FRAME_MS,
  ).find(isPauseEnd);
  return pauseEndMs === undefined
    ? speech.startMs
    : Math.max(earliestMs, pauseEndMs - MARGIN_MS);
};

/** Corrects the edges of detected `ranges` with the audio's `levels`, and drops ranges of steady sound. */
export const refineSpeechEdges = (
  ranges: TimeRange[],
  levels: Float32Array,
): TimeRange[] =>
  ranges
    .map((speech) => trimSteadyEdges(speech, levels))
    .filter(({ startMs, endMs }) => endMs - startMs >= MIN_SPEECH_MS)
    .map((speech, index, trimmedRanges) => ({
      startMs: findOnsetMs(
        speech,
        levels,
        trimmedRanges[index - 1]?.endMs ?? 0,
      ),
      endMs: speech.endMs,
    }));
