import { UNDETERMINED_LANGUAGE } from "@/src/data/primitives";
import type { MediaRange } from "@/src/domain/playback/cueRange";
import type { LoadedTrack } from "@/src/domain/playback/loadedTrack";
import {
  createPlaybackDriver,
  type PlaybackDriver,
} from "@/src/domain/playback/playbackDriver";
import { PlaybackError } from "@/src/domain/playback/playbackError";
import type { Player } from "@/src/services/player";
import {
  createPlaybackStore,
  type PlaybackStore,
} from "@/src/storage/playbackStore";
import { getPlayerPrefs } from "@/src/storage/preferences";

import type { AppContext } from "../appContext";
import { showError, showToast } from "../toasts";
import { openPlayer } from "./openPlayer";
import { SYSTEM_CLOCK } from "./systemClock";

/** Plays ranges of a media item at normal speed. It saves no position. */
export type RangePreview = {
  /** Read it with `usePlaybackState`. It holds no cues. */
  store: PlaybackStore;
  /** The position is also reported at both ends of each of `segments`, which are relative to `range`. */
  playRange(range: MediaRange, segments?: readonly MediaRange[]): void;
  /** Pauses on the frame at `positionMs`. */
  showFrame(positionMs: number): void;
  pause(): void;
  /** During playback this is more recent than the position in `store`. */
  getPositionMs(): number;
  /** Frees the player. The next command loads the media again. */
  closeMedia(): void;
};

const createTrack = (
  ranges: readonly MediaRange[],
  offsetMs: number,
): LoadedTrack => {
  const id = "range";
  const cues = ranges.map(({ startMs, endMs }, index) => ({
    id,
    trackId: id,
    index,
    text: id,
    startMs,
    endMs,
  }));
  return { id, language: UNDETERMINED_LANGUAGE, offsetMs, cues };
};

/**
 * Loads the media on the first command. Failures are shown as toasts. With `clipUri`, it plays that
 * rendered clip of the item instead of the item's own file.
 */
export const createRangePreview = (
  context: AppContext,
  mediaId: string,
  clipUri?: string,
): RangePreview => {
  const store = createPlaybackStore();
  let playback: { player: Player; driver: PlaybackDriver } | undefined;
  let pendingCommand: ((driver: PlaybackDriver) => void) | undefined;

  const closeMedia = (): void => {
    store.setState({ status: "loading", surface: null, isPlaying: false });
    playback?.driver.release();
    playback?.player.release();
    playback = undefined;
  };

  const runPendingCommand = (): void => {
    if (!playback || store.getState().status !== "ready") return;
    pendingCommand?.(playback.driver);
    pendingCommand = undefined;
  };

  const handleError = (errorKind: PlaybackError["kind"]): void => {
    closeMedia();
    store.setState({ status: "error", errorKind });
    showError(context, new PlaybackError(errorKind));
  };

  const openMedia = (): void => {
    const item = context.database.getRecord("mediaItems", mediaId);
    if (!item) return handleError("missingFile");
    const source = clipUri
      ? { ...item, uri: clipUri, convertedUri: null, audioTracks: [] }
      : item;
    const player = openPlayer(context, source, {
      onLoaded(info) {
        if (!clipUri && store.getState().status === "loading")
          player.selectAudioTrack?.(
            getPlayerPrefs(context.database, mediaId).audioTrackIndex,
          );
        driver.updateOptions({
          durationMs: info.durationMs,
          isSeekable: info.isSeekable,
        });
        store.setState({ ...info, status: "ready" });
        runPendingCommand();
      },
      onTransportEvent: (event) => driver.handleTransportEvent(event),
      onError: handleError,
    });
    const driver = createPlaybackDriver({
      transport: player,
      clock: SYSTEM_CLOCK,
      onViewChange: ({ isPlaying, positionMs }) =>
        store.setState({ isPlaying, positionMs }),
    });
    playback = { player, driver };
    store.setState({
      status: "loading",
      errorKind: null,
      surface: player.surface,
    });
  };

  const runWhenReady = (command: (driver: PlaybackDriver) => void): void => {
    pendingCommand = command;
    if (playback) runPendingCommand();
    else openMedia();
  };

  return {
    store,
    closeMedia,
    getPositionMs: () => playback?.driver.getPositionMs() ?? 0,
    playRange: (range, segments = []) =>
      runWhenReady((driver) => {
        if (!store.getState().isSeekable)
          return showToast(
            context,
            "This stream can only be played from its start",
          );
        driver.updateOptions({
          // Auto pause stops at the end of track A's one cue.
          tracks: {
            a: createTrack([range], 0),
            b: createTrack(segments, range.startMs),
          },
          autoPause: true,
        });
        driver.seekTo(range.startMs);
        if (range.endMs > range.startMs) driver.play();
        else driver.pause();
      }),
    showFrame: (positionMs) =>
      runWhenReady((driver) => {
        driver.pause();
        driver.seekTo(positionMs);
      }),
    pause() {
      pendingCommand = undefined;
      playback?.driver.pause();
    },
  };
};
