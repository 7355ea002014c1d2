import range from "lodash/range";

const NTSC_FILM_RATE = 24_000 / 1001;
const NTSC_VIDEO_RATE = 30_000 / 1001;

const FRAME_RATE_PAIRS = [
  [NTSC_FILM_RATE, 24],
  [NTSC_FILM_RATE, 25],
  [24, 25],
  [NTSC_FILM_RATE, NTSC_VIDEO_RATE],
  [25, NTSC_VIDEO_RATE],
  [25, 30],
];

/** 1, and the time scales of the usual frame-rate conversions in both directions. */
export const STANDARD_SCALES = [
  1,
  ...FRAME_RATE_PAIRS.flatMap(([lower, higher]) => [
    lower / higher,
    higher / lower,
  ]),
];

/** A window of lines still matches when its scale is wrong by half of this. */
export const COARSE_SCALE_STEP = 0.01;

/** Covers any drift up to 10%, and the standard conversions to within 0.1%. */
export const COARSE_SCALES = [
  ...range(-10, 11).map((step) => 1 + step * COARSE_SCALE_STEP),
  24 / 25,
  25 / 24,
  24 / 30,
  25 / 30,
  30 / 25,
  30 / 24,
];

const STANDARD_SCALE_PENALTY = 2;
const ARBITRARY_SCALE_PENALTY = 8;

/** Returns the negative log prior of `scale`: what it must add to a score to be preferred to 1. */
export const getScalePenalty = (scale: number): number => {
  if (scale === 1) return 0;
  return STANDARD_SCALES.includes(scale)
    ? STANDARD_SCALE_PENALTY
    : ARBITRARY_SCALE_PENALTY;
};
