import { createBrowserPlayer } from "@/adapters/browser/player/createBrowserPlayer";
import {
  createPlaybackDriver,
  type PlaybackDriver,
} from "@/src/domain/playback/playbackDriver";
import type { Clock } from "@/src/domain/playback/transport";
import type { MediaInfo, PlayerEvent } from "@/src/services/player";

import { isDecodingVideoOnly } from "./isDecodingVideoOnly";
import type { TvStore } from "./tvStore";
import type { MediaLoader } from "../media/mediaLoader";
import { setChildren } from "../view/elements";

const BROWSER_CLOCK: Clock = {
  getTimeMs: () => performance.now(),
  startTimer(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};

type TvPlayerRequest = {
  store: TvStore;
  loadMedia: MediaLoader;
  startMs: number;
  onFailure(): void;
};

export type TvPlayer = {
  driver: PlaybackDriver;
  applyPresentation(): void;
  close(): void;
};

/** Runs the Player's driver over a video element and publishes to `store`. */
export const openTvPlayer = ({
  store,
  loadMedia,
  startMs,
  onFailure,
}: TvPlayerRequest): TvPlayer => {
  const player = createBrowserPlayer();
  const element = player.surface as HTMLVideoElement;
  const controller = new AbortController();
  const { signal } = controller;

  const handlePlayRejection = ({ name }: Error): void => {
    if (name !== "NotAllowedError") return;
    store.setState({ isAutoplayBlocked: true });
    driver.pause();
  };

  const driver = createPlaybackDriver({
    transport: {
      ...player,
      play: () => void element.play().catch(handlePlayRejection),
    },
    clock: BROWSER_CLOCK,
    onViewChange: (view) => store.setState({ view }),
  });

  const applyPresentation = (): void => {
    const { settings, tracks } = store.getState().presentation;
    player.setSpeed(settings.speed);
    driver.updateOptions({ ...settings, tracks });
  };

  const handleLoaded = (mediaInfo: MediaInfo): void => {
    const { durationMs, isSeekable } = mediaInfo;
    driver.updateOptions({ durationMs, isSeekable });
    if (!store.getState().mediaInfo) {
      applyPresentation();
      if (startMs > 0) driver.seekTo(startMs);
      driver.play();
    }
    store.setState({ mediaInfo });
  };

  const handleEvent = (event: PlayerEvent): void => {
    // Before version 90, Chromium ignores the signal with which the player removes its listeners.
    if (signal.aborted) return;
    switch (event.type) {
      case "loaded":
        return handleLoaded(event.info);
      case "bufferingChanged":
        return store.setState({ isBuffering: event.isBuffering });
      case "failed":
        return onFailure();
      default:
        return driver.handleTransportEvent(event);
    }
  };

  const onError = (error: unknown): void => {
    if (signal.aborted) return;
    console.error(error);
    onFailure();
  };

  element.addEventListener("play", () =>
    store.setState({ isAutoplayBlocked: false }),
  );
  element.addEventListener("timeupdate", () => {
    const isSilent = isDecodingVideoOnly(element);
    if (isSilent !== store.getState().isSilent) store.setState({ isSilent });
  });
  setChildren("picture", [element]);
  loadMedia({ element, signal, onError }).then((url) => {
    const source = { url, title: store.getState().title, artworkUrl: null };
    if (!signal.aborted) player.loadSource(source, handleEvent);
  }, onError);

  return {
    driver,
    applyPresentation,
    close() {
      controller.abort();
      driver.release();
      player.release();
      element.remove();
    },
  };
};
