import mean from "lodash/mean";
import range from "lodash/range";

import { FRAME_LENGTH } from "./audioLevels";

/** The RMS level of the loudest nearby frame after normalization. It leaves 14 dB for peaks. */
const TARGET_LEVEL = 0.2;
/** 40 dB. */
const MAX_GAIN = 100;
const INT16_MAX = 32_767;

/** The gain is computed every 100 ms and interpolated in between. */
const STEP_FRAMES = 10;
const RADIUS_STEPS = 8;

const mapNeighborhoods = (
  values: number[],
  aggregate: (neighborhood: number[]) => number,
): number[] =>
  values.map((_, index) =>
    aggregate(
      values.slice(Math.max(0, index - RADIUS_STEPS), index + RADIUS_STEPS + 1),
    ),
  );

/** A moving minimum followed by a moving average is smooth and never exceeds a step's own limit. */
const computeGains = (levels: Float32Array): number[] => {
  const gainLimits = range(0, levels.length, STEP_FRAMES).map((frame) => {
    const maxLevel = Math.max(...levels.subarray(frame, frame + STEP_FRAMES));
    return Math.min(MAX_GAIN, TARGET_LEVEL / maxLevel);
  });
  const minimums = mapNeighborhoods(gainLimits, (gains) => Math.min(...gains));
  return mapNeighborhoods(minimums, mean);
};

/** Brings quiet and loud passages to one level and converts the frames of `levels` to 16-bit PCM. */
export const normalizeLevel = (
  samples: Float32Array,
  levels: Float32Array,
): Int16Array<ArrayBuffer> => {
  const gains = computeGains(levels);
  const stepLength = STEP_FRAMES * FRAME_LENGTH;
  const output = new Int16Array(levels.length * FRAME_LENGTH);

  gains.forEach((gain, step) => {
    const nextGain = gains[step + 1] ?? gain;
    const scaleIncrement = ((nextGain - gain) * INT16_MAX) / stepLength;
    const endIndex = Math.min((step + 1) * stepLength, output.length);
    let scale = gain * INT16_MAX;
    for (let index = step * stepLength; index < endIndex; index++) {
      // Comparisons, because calls to Math.min and Math.max are slow in Hermes's interpreter.
      let value = samples[index] * scale;
      if (value > INT16_MAX) value = INT16_MAX;
      else if (value < -INT16_MAX) value = -INT16_MAX;
      output[index] = value;
      scale += scaleIncrement;
    }
  });
  return output;
};
