import { createStore, type StoreApi } from "zustand/vanilla";

import type { PlaybackErrorKind } from "@/src/domain/playback/playbackError";
import {
  INITIAL_PLAYBACK_VIEW,
  type PlaybackView,
} from "@/src/domain/playback/playbackView";
import type { MediaInfo, Player } from "@/src/services/player";

export type PlaybackState = PlaybackView &
  MediaInfo & {
    status: "loading" | "ready" | "error";
    errorKind: PlaybackErrorKind | null;
    isBuffering: boolean;
    /** From 0 to 2. */
    volume: number;
    surface: Player["surface"] | null;
  };

/** The state of one playback session. It is not persisted. */
export type PlaybackStore = StoreApi<PlaybackState>;

export const createPlaybackStore = (): PlaybackStore =>
  createStore<PlaybackState>(() => ({
    ...INITIAL_PLAYBACK_VIEW,
    status: "loading",
    errorKind: null,
    isBuffering: false,
    volume: 1,
    surface: null,
    durationMs: 0,
    isSeekable: true,
    aspectRatio: null,
    canBoostVolume: true,
    audioTracks: [],
  }));
