import mean from "lodash/mean";
import minBy from "lodash/minBy";
import range from "lodash/range";

import { DECODED_SAMPLE_RATE } from "../../media/decodedAudio";
import type { TimeRange } from "../speechEngine";

export const SAMPLES_PER_MS = DECODED_SAMPLE_RATE / 1000;

/** The resolution of levels and of detected speech. */
export const FRAME_MS = 10;
export const FRAME_LENGTH = FRAME_MS * SAMPLES_PER_MS;

/** Levels are averaged over this time on each side, so that a single quiet frame is not selected. */
const SMOOTHING_RADIUS_MS = 30;
/** 20 dB. */
const QUIET_LEVEL_RATIO = 0.1;

/** Returns the RMS level of each whole frame of `samples`. */
export const measureLevels = (samples: Float32Array): Float32Array => {
  const levels = new Float32Array(Math.floor(samples.length / FRAME_LENGTH));
  for (let frame = 0; frame < levels.length; frame++) {
    const endIndex = (frame + 1) * FRAME_LENGTH;
    let sumOfSquares = 0;
    for (let index = frame * FRAME_LENGTH; index < endIndex; index++) {
      const sample = samples[index];
      sumOfSquares += sample * sample;
    }
    levels[frame] = Math.sqrt(sumOfSquares / FRAME_LENGTH);
  }
  return levels;
};

/** Copies the levels between two frame boundaries, which may lie outside `levels`. */
export const sliceLevels = (
  levels: Float32Array,
  startMs: number,
  endMs: number,
): Float32Array =>
  levels.slice(Math.max(0, startMs / FRAME_MS), endMs / FRAME_MS);

/** Returns the level below which a frame in or near `speech` belongs to a pause. */
export const getQuietThreshold = (
  levels: Float32Array,
  speech: TimeRange,
): number =>
  mean(sliceLevels(levels, speech.startMs, speech.endMs)) * QUIET_LEVEL_RATIO;

/** Returns the quietest frame boundary inside `searchRange`, which is relative to the start of `levels`. */
export const findQuietestMs = (
  levels: Float32Array,
  searchRange: TimeRange,
): number => {
  const firstBoundaryMs = Math.ceil(searchRange.startMs / FRAME_MS) * FRAME_MS;
  const quietestMs = minBy(
    range(firstBoundaryMs, searchRange.endMs, FRAME_MS),
    (timeMs) =>
      mean(
        sliceLevels(
          levels,
          timeMs - SMOOTHING_RADIUS_MS,
          timeMs + SMOOTHING_RADIUS_MS,
        ),
      ),
  );
  return quietestMs ?? searchRange.startMs;
};
