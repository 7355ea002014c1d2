import type { PlaybackStore } from "@/src/storage/playbackStore";

import type { AppContext } from "../appContext";

/** Keeps the screen on whenever `store` reports playback, until the returned function is called. */
export const keepAwakeWhilePlaying = (
  { services }: AppContext,
  store: PlaybackStore,
): (() => void) => {
  let allowSleep: (() => void) | undefined;

  const unsubscribe = store.subscribe(({ isPlaying }, previous) => {
    if (isPlaying === previous.isPlaying) return;
    allowSleep?.();
    allowSleep = isPlaying ? services.display.keepScreenAwake() : undefined;
  });

  return () => {
    unsubscribe();
    allowSleep?.();
  };
};
