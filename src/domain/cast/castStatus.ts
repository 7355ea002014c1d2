import type { PlaybackView } from "../playback/playbackView";

type ViewStatus = Pick<
  PlaybackView,
  "isPlaying" | "isRepeatPending" | "hasEnded" | "positionMs"
> & {
  /** The index in track A of `PlaybackView.currentCue`. */
  currentCueIndex: number | null;
};

/** The state of playback on a TV. */
export type CastStatus = ViewStatus & {
  /** 0 for a live stream. */
  durationMs: number;
  isSeekable: boolean;
  isBuffering: boolean;
  /** True while the TV's browser refuses to play until a key is pressed on the TV. */
  isAutoplayBlocked: boolean;
  /** True while the TV decodes a picture and no sound. Absent where the protocol cannot report it. */
  isSilent?: boolean;
  /** Present when the TV could not seek to this position and started from the beginning instead. */
  missedStartMs?: number;
};

export const SILENT_TV_MESSAGE =
  "No sound. This TV may not support the video's audio format.";

/** Returns the fields of a CastStatus that come from the playback driver. */
export const getViewStatus = (view: PlaybackView): ViewStatus => ({
  isPlaying: view.isPlaying,
  isRepeatPending: view.isRepeatPending,
  hasEnded: view.hasEnded,
  positionMs: view.positionMs,
  currentCueIndex: view.currentCue?.index ?? null,
});
