import clamp from "lodash/clamp";
import debounce from "lodash/debounce";

import type { MediaItem } from "@/src/data/mediaItem";
import type { LineStep } from "@/src/domain/playback/machineState";
import type { PlaybackErrorKind } from "@/src/domain/playback/playbackError";
import { getResumePositionMs } from "@/src/domain/playback/resumePosition";
import {
  createPlaybackStore,
  type PlaybackStore,
} from "@/src/storage/playbackStore";
import { getPlayerPrefs } from "@/src/storage/preferences";

import type { AppContext } from "../appContext";
import { consumePausedHandoff } from "../cast/consumePausedHandoff";
import { prepareAudioTrack } from "../media/prepareAudioTrack";
import { showError } from "../toasts";
import { updatePlayerPrefs } from "../updatePreferences";
import {
  createSleepTimerController,
  type SleepTimerController,
} from "./createSleepTimerController";
import {
  openPlayback,
  type Playback,
  type PlaybackConfig,
} from "./openPlayback";

const MAXIMUM_VOLUME = 2;

/** A volume gesture changes the value on every frame. */
const VOLUME_SAVE_DELAY_MS = 400;

/** The playback of one media item on the Player screen. Commands have no effect unless the status is "ready". */
export type PlaybackSession = {
  store: PlaybackStore;
  sleepTimer: SleepTimerController;
  play(): void;
  pause(): void;
  togglePlayback(): void;
  seekTo(positionMs: number): void;
  seekBy(deltaMs: number): void;
  stepLine(step: LineStep): void;
  /** Exact, whereas the store's position changes a few times a second. */
  getPositionMs(): number;
  setVolume(volume: number): void;
  selectAudioTrack(index: number): Promise<void>;
  retryLoad(): void;
};

/** What `usePlaybackSession` calls to keep a session in step with the app. */
type SessionLifecycle = {
  /** Resumes from the saved position, or from where `closeMedia` left off. */
  openMedia(): void;
  closeMedia(): void;
  setConfig(config: PlaybackConfig): void;
  setFocused(isFocused: boolean): void;
  handleAppHidden(): void;
};

/** Has no side effects until `openMedia` is called. */
export const createPlaybackSession = (
  context: AppContext,
  mediaId: string,
): PlaybackSession & SessionLifecycle => {
  const store = createPlaybackStore();
  let playback: Playback | undefined;
  let config: PlaybackConfig | undefined;
  let resumePoint: { positionMs: number; isPlaying: boolean } | undefined;
  let isFocused = true;

  const reportError = (error: unknown): void => showError(context, error);
  const getItem = (): MediaItem | undefined =>
    context.database.getRecord("mediaItems", mediaId);
  const getReadyPlayback = (): Playback | undefined =>
    store.getState().status === "ready" ? playback : undefined;
  const getPositionMs = (): number =>
    getReadyPlayback()?.driver.getPositionMs() ?? store.getState().positionMs;
  const play = (): void => getReadyPlayback()?.driver.play();
  const pause = (): void => getReadyPlayback()?.driver.pause();

  const sleepTimer = createSleepTimerController({
    playbackStore: store,
    getChapters: () => getItem()?.chapters ?? [],
    pause,
  });

  const seekTo = (positionMs: number): void => {
    sleepTimer.handleSeek(positionMs);
    getReadyPlayback()?.driver.seekTo(positionMs);
  };

  const applyVolume = (requestedVolume: number): void => {
    const { canBoostVolume } = store.getState();
    const volume = clamp(
      requestedVolume,
      0,
      canBoostVolume ? MAXIMUM_VOLUME : 1,
    );
    store.setState({ volume });
    getReadyPlayback()?.setVolume(volume);
  };

  const saveVolumeBoost = debounce(() => {
    const volumeBoost = Math.max(1, store.getState().volume);
    updatePlayerPrefs(context, mediaId, { volumeBoost }).catch(reportError);
  }, VOLUME_SAVE_DELAY_MS);

  const closeMedia = (): void => {
    if (!playback) return;
    if (getReadyPlayback()) {
      const { isPlaying } = store.getState();
      resumePoint = { positionMs: getPositionMs(), isPlaying };
    }
    saveVolumeBoost.flush();
    playback.close();
    playback = undefined;
  };

  const handleError = (errorKind: PlaybackErrorKind): void => {
    closeMedia();
    store.setState({ status: "error", errorKind });
  };

  const loadMedia = (shouldPlay: boolean): void => {
    const item = getItem();
    if (!item) return handleError("missingFile");
    if (!resumePoint)
      applyVolume(getPlayerPrefs(context.database, mediaId).volumeBoost);
    playback = openPlayback(context, {
      item,
      store,
      startMs: resumePoint?.positionMs ?? getResumePositionMs(item),
      onError: handleError,
      onReady() {
        if (config) playback?.applyConfig(config);
        applyVolume(store.getState().volume);
        if (shouldPlay && isFocused) play();
      },
    });
  };

  const openMedia = (): void =>
    loadMedia(
      resumePoint?.isPlaying ?? !consumePausedHandoff(context, mediaId),
    );

  const selectAudioTrack = async (audioTrackIndex: number): Promise<void> => {
    const item = getItem();
    const needsCopy = item && playback?.canSelectAudioTrack === false;
    // The current track keeps playing while the copy is made.
    if (needsCopy) await prepareAudioTrack(context, item, audioTrackIndex);
    await updatePlayerPrefs(context, mediaId, { audioTrackIndex });
    if (!needsCopy || !playback) return;
    closeMedia();
    openMedia();
  };

  /** A screen on top of the Player, such as Cast, may have stored another position. */
  const adoptStoredPosition = (): void => {
    const positionMs = getItem()?.lastPositionMs;
    if (positionMs === undefined || positionMs === Math.round(getPositionMs()))
      return;
    resumePoint = { positionMs, isPlaying: false };
    seekTo(positionMs);
  };

  return {
    store,
    sleepTimer,
    play,
    pause,
    seekTo,
    getPositionMs,
    closeMedia,
    openMedia,
    togglePlayback: () => (store.getState().isPlaying ? pause() : play()),
    seekBy: (deltaMs) => seekTo(getPositionMs() + deltaMs),
    stepLine: (step) => getReadyPlayback()?.driver.stepLine(step),
    setVolume(volume) {
      applyVolume(volume);
      saveVolumeBoost();
    },
    selectAudioTrack: (index) => selectAudioTrack(index).catch(reportError),
    retryLoad() {
      closeMedia();
      loadMedia(true);
    },
    setConfig(newConfig) {
      config = newConfig;
      getReadyPlayback()?.applyConfig(config);
    },
    setFocused(newIsFocused) {
      if (newIsFocused === isFocused) return;
      isFocused = newIsFocused;
      if (isFocused) adoptStoredPosition();
      else pause();
    },
    handleAppHidden() {
      if (!config?.backgroundPlayback) pause();
      playback?.savePosition();
    },
  };
};
