import { createStore, type StoreApi } from "zustand/vanilla";

import type { Chapter } from "@/src/data/chapter";
import { findChapterEndMs } from "@/src/domain/media/chapters";
import {
  advanceSleepTimer,
  type SleepTimer,
} from "@/src/domain/playback/sleepTimer";
import type { PlaybackStore } from "@/src/storage/playbackStore";

import { SYSTEM_CLOCK } from "./systemClock";

export type SleepTimerController = {
  store: StoreApi<{ timer: SleepTimer | null }>;
  startCountdown(durationMs: number): void;
  startChapterTimer(): void;
  cancelTimer(): void;
  /** Call before a manual seek, so that a chapter timer moves to the chapter at `positionMs`. */
  handleSeek(positionMs: number): void;
};

type Dependencies = {
  playbackStore: PlaybackStore;
  getChapters(): readonly Chapter[];
  pause(): void;
};

/** Position events drive the timer, because Android suspends JavaScript timers while the screen is off. */
export const createSleepTimerController = ({
  playbackStore,
  getChapters,
  pause,
}: Dependencies): SleepTimerController => {
  const store = createStore<{ timer: SleepTimer | null }>(() => ({
    timer: null,
  }));
  let updatedAtMs = 0;

  const setTimer = (timer: SleepTimer | null): void => {
    updatedAtMs = SYSTEM_CLOCK.getTimeMs();
    store.setState({ timer });
  };

  const setChapterTimer = (positionMs: number): void =>
    setTimer({
      kind: "chapterEnd",
      endMs: findChapterEndMs(getChapters(), positionMs),
    });

  playbackStore.subscribe((view, previousView) => {
    const { timer } = store.getState();
    if (!timer) return;
    const elapsedMs = SYSTEM_CLOCK.getTimeMs() - updatedAtMs;
    const nextTimer = advanceSleepTimer(timer, {
      view,
      previousView,
      elapsedMs,
    });
    setTimer(nextTimer);
    if (!nextTimer) pause();
  });

  return {
    store,
    startCountdown: (durationMs) =>
      setTimer({ kind: "countdown", durationMs, remainingMs: durationMs }),
    startChapterTimer: () =>
      setChapterTimer(playbackStore.getState().positionMs),
    cancelTimer: () => setTimer(null),
    handleSeek(positionMs) {
      if (store.getState().timer?.kind === "chapterEnd")
        setChapterTimer(positionMs);
    },
  };
};
