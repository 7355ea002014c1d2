import type { Clock } from "@/src/domain/playback/transport";

export const SYSTEM_CLOCK: Clock = {
  getTimeMs: () => performance.now(),
  startTimer(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};
