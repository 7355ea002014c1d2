import clamp from "lodash/clamp";

const MAX_THREAD_COUNT = 6;

/**
 * Leaves one core to playback, decoding and speech detection. whisper.cpp's threads busy-wait for
 * each other, so one descheduled thread stalls them all.
 */
export const chooseThreadCount = (coreCount: number): number =>
  clamp(coreCount - 1, 1, MAX_THREAD_COUNT);
