import type { CastStatus } from "./castStatus";

export const STALL_TIMEOUT_MS = 15_000;

/** Returns a function that takes each status in turn and reports whether the TV has stalled. */
export const createStallDetector = (): ((
  status: CastStatus,
  nowMs: number,
) => boolean) => {
  let lastAdvance: { positionMs: number; timeMs: number } | null = null;

  return ({ isPlaying, isRepeatPending, positionMs }, nowMs) => {
    if (!isPlaying || isRepeatPending) {
      lastAdvance = null;
      return false;
    }
    if (positionMs !== lastAdvance?.positionMs)
      lastAdvance = { positionMs, timeMs: nowMs };
    return nowMs - lastAdvance.timeMs >= STALL_TIMEOUT_MS;
  };
};
