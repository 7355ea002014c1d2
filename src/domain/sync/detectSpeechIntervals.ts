import chunk from "lodash/chunk";

import { FRAME_MS, measureTransientLevels } from "./measureTransientLevels";
import type { TimeRange } from "../speech/speechEngine";

/** In frames on each side. The average spans the dips between syllables. */
const SMOOTHING_RADIUS = 7;
/** The frames of a block share one threshold. */
const BLOCK_FRAME_COUNT = 16;
/** In blocks on each side. */
const BACKGROUND_RADIUS = 8;
const PEAK_RADIUS = 4;
const MIN_RISE_ABOVE_BACKGROUND_DB = 12;
/** The threshold's position between the background, at 0, and the peak, at 1. */
const THRESHOLD_FRACTION = 0.4;
const MIN_PAUSE_MS = 250;
const MIN_SPEECH_MS = 300;
/** The level of a held note changes by less than this between most frames. */
const STEADY_CHANGE_DB = 1;

const computeMovingAverage = (values: number[]): number[] =>
  values.map((_value, centreIndex) => {
    const startIndex = Math.max(0, centreIndex - SMOOTHING_RADIUS);
    const endIndex = Math.min(
      values.length,
      centreIndex + SMOOTHING_RADIUS + 1,
    );
    let sum = 0;
    for (let index = startIndex; index < endIndex; index++)
      sum += values[index];
    return sum / (endIndex - startIndex);
  });

/** `firstIndex` and `lastIndex` are inclusive and may lie outside `values`. */
const sliceRange = (
  values: number[],
  firstIndex: number,
  lastIndex: number,
): number[] => values.slice(Math.max(0, firstIndex), lastIndex + 1);

/** Returns, for each block, the level above which its frames are speech. */
const computeThresholdsDb = (levelsDb: number[]): number[] => {
  const blocks = chunk(levelsDb, BLOCK_FRAME_COUNT);
  const minimaDb = blocks.map((block) => Math.min(...block));
  const maximaDb = blocks.map((block) => Math.max(...block));
  return blocks.map((_block, index) => {
    // The higher of the two sides' minima follows a step in the background without lag.
    const backgroundDb = Math.max(
      Math.min(...sliceRange(minimaDb, index - BACKGROUND_RADIUS, index)),
      Math.min(...sliceRange(minimaDb, index, index + BACKGROUND_RADIUS)),
    );
    const peakDb = Math.max(
      ...sliceRange(maximaDb, index - PEAK_RADIUS, index + PEAK_RADIUS),
    );
    const riseDb = peakDb - backgroundDb;
    return riseDb < MIN_RISE_ABOVE_BACKGROUND_DB
      ? Infinity
      : backgroundDb + THRESHOLD_FRACTION * riseDb;
  });
};

const isSteadySound = (levelsDb: number[]): boolean => {
  const steadyFrameCount = levelsDb
    .slice(1)
    .filter(
      (levelDb, index) =>
        Math.abs(levelDb - levelsDb[index]) < STEADY_CHANGE_DB,
    ).length;
  return steadyFrameCount > levelsDb.length / 2;
};

/** Finds speech in the output of `decodeAudio`. It holds one chunk of audio at a time. */
export const detectSpeechIntervals = async (
  chunks: AsyncIterable<Float32Array>,
): Promise<TimeRange[]> => {
  const rawLevelsDb = await measureTransientLevels(chunks);
  const levelsDb = computeMovingAverage(rawLevelsDb);
  const thresholdsDb = computeThresholdsDb(levelsDb);
  const intervals: TimeRange[] = [];
  levelsDb.forEach((levelDb, frameIndex) => {
    if (levelDb < thresholdsDb[Math.floor(frameIndex / BLOCK_FRAME_COUNT)])
      return;
    const startMs = frameIndex * FRAME_MS;
    const endMs = startMs + FRAME_MS;
    const lastInterval: TimeRange | undefined = intervals[intervals.length - 1];
    if (lastInterval && startMs - lastInterval.endMs < MIN_PAUSE_MS)
      lastInterval.endMs = endMs;
    else intervals.push({ startMs, endMs });
  });
  return intervals.filter(
    ({ startMs, endMs }) =>
      endMs - startMs >= MIN_SPEECH_MS &&
      !isSteadySound(rawLevelsDb.slice(startMs / FRAME_MS, endMs / FRAME_MS)),
  );
};
