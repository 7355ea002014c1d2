import type { Cue } from "@/src/data/cue";
import type { SubtitleTrack, TrackSlot } from "@/src/data/subtitleTrack";

/** A track with its cues, sorted by `startMs`. Cue times do not include `offsetMs`. */
export type LoadedTrack = Pick<
  SubtitleTrack,
  "id" | "language" | "offsetMs"
> & { cues: readonly Cue[] };

export type SelectedTracks = Record<TrackSlot, LoadedTrack | null>;
