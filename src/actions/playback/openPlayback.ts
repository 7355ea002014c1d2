import type { MediaItem } from "@/src/data/mediaItem";
import {
  createPlaybackDriver,
  type PlaybackDriver,
  type PlaybackOptions,
} from "@/src/domain/playback/playbackDriver";
import type { PlaybackErrorKind } from "@/src/domain/playback/playbackError";
import type { MediaInfo } from "@/src/services/player";
import type { PlaybackStore } from "@/src/storage/playbackStore";

import type { AppContext } from "../appContext";
import { createProgressSaver } from "./createProgressSaver";
import { openPlayer } from "./openPlayer";
import { SYSTEM_CLOCK } from "./systemClock";

/** The learner's preferences, settings and tracks, as playback follows them. */
export type PlaybackConfig = Omit<
  PlaybackOptions,
  "durationMs" | "isSeekable"
> & {
  audioTrackIndex: number;
  backgroundPlayback: boolean;
};

type PlaybackRequest = {
  item: MediaItem;
  startMs: number;
  store: PlaybackStore;
  /** Called once, when the media is paused at `startMs`. */
  onReady(): void;
  onError(kind: PlaybackErrorKind): void;
};

/** One load of an item: a player and its driver, which publish to the session's store. */
export type Playback = {
  driver: PlaybackDriver;
  applyConfig(config: PlaybackConfig): void;
  setVolume(volume: number): void;
  canSelectAudioTrack: boolean;
  savePosition(): void;
  close(): void;
};

export const openPlayback = (
  context: AppContext,
  { item, startMs, store, onReady, onError }: PlaybackRequest,
): Playback => {
  const progressSaver = createProgressSaver(context, item);
  let isReady = false;
  let appliedConfig: PlaybackConfig | undefined;

  const handleLoaded = (info: MediaInfo): void => {
    const { durationMs, isSeekable } = info;
    progressSaver.saveMediaInfo(info);
    driver.updateOptions({ durationMs, isSeekable });
    store.setState({
      ...info,
      audioTracks:
        item.audioTracks.length >= info.audioTracks.length
          ? item.audioTracks
          : info.audioTracks,
    });
    if (isReady) return;
    if (startMs > 0) driver.seekTo(startMs);
    isReady = true;
    store.setState({ status: "ready" });
    onReady();
  };

  const player = openPlayer(context, item, {
    onLoaded: handleLoaded,
    onTransportEvent: (event) => driver.handleTransportEvent(event),
    onBufferingChange: (isBuffering) => store.setState({ isBuffering }),
    onError,
  });

  const driver = createPlaybackDriver({
    transport: player,
    clock: SYSTEM_CLOCK,
    onViewChange(view) {
      // Before the initial seek the position is 0, which must not replace the saved one.
      if (!isReady) return;
      store.setState(view);
      progressSaver.handleViewChange(view);
    },
  });

  const savePosition = (): void => {
    if (isReady) progressSaver.savePosition(driver.getPositionMs());
  };

  store.setState({
    status: "loading",
    errorKind: null,
    surface: player.surface,
    positionMs: startMs,
    durationMs: item.durationMs,
  });

  return {
    driver,
    savePosition,
    setVolume: player.setVolume,
    canSelectAudioTrack: player.selectAudioTrack !== undefined,
    applyConfig(config) {
      const { audioTrackIndex, backgroundPlayback, speed } = config;
      if (speed !== appliedConfig?.speed) player.setSpeed(speed);
      if (backgroundPlayback !== appliedConfig?.backgroundPlayback)
        player.setBackgroundPlayback(backgroundPlayback);
      if (audioTrackIndex !== appliedConfig?.audioTrackIndex)
        player.selectAudioTrack?.(audioTrackIndex);
      appliedConfig = config;
      driver.updateOptions(config);
    },
    close() {
      savePosition();
      store.setState({
        surface: null,
        isPlaying: false,
        isRepeatPending: false,
        isBuffering: false,
      });
      driver.release();
      player.release();
    },
  };
};
