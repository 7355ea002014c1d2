import { createStore, type StoreApi } from "zustand/vanilla";

import type { Cue } from "@/src/data/cue";
import type { CastPresentation } from "@/src/domain/cast/castPresentation";
import type { LineStepAvailability } from "@/src/domain/cast/tvKeys";
import {
  INITIAL_PLAYBACK_VIEW,
  type PlaybackView,
} from "@/src/domain/playback/playbackView";
import type { MediaInfo } from "@/src/services/player";

export type TvState = {
  title: string;
  /** Whether the phone found a picture in the media. */
  hasVideo: boolean;
  presentation: CastPresentation;
  view: PlaybackView;
  /** Null until the media is ready. */
  mediaInfo: MediaInfo | null;
  isBuffering: boolean;
  isAutoplayBlocked: boolean;
  isSilent: boolean;
  /** True for a few seconds after a command. */
  isInfoRequested: boolean;
  notice: string;
  /** Blurred tracks are legible while this is `view.currentCue`. */
  revealedCue?: Cue | null;
};

/** The state of one media item on the TV. */
export type TvStore = StoreApi<TvState>;

export const createTvStore = ({
  title,
  hasVideo,
  presentation,
}: Pick<TvState, "title" | "hasVideo" | "presentation">): TvStore =>
  createStore<TvState>(() => ({
    title,
    hasVideo,
    presentation,
    view: INITIAL_PLAYBACK_VIEW,
    mediaInfo: null,
    isBuffering: false,
    isAutoplayBlocked: false,
    isSilent: false,
    isInfoRequested: false,
    notice: "",
  }));

export const getLineStepAvailability = ({
  presentation: { settings, tracks },
}: TvState): LineStepAvailability => {
  if (!settings.canStepLines) return "locked";
  return tracks.a ? "available" : "noLines";
};
