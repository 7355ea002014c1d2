import type { PlayerPrefs } from "@/src/data/playerPrefs";
import type { TrackStyles } from "@/src/data/subtitleStyle";

import type { SelectedTracks } from "../playback/loadedTrack";
import type { AutoModes } from "../playback/machineState";

/** The learner's choices that a TV follows. Premium features are already off for a free learner. */
export type CastSettings = AutoModes &
  Pick<PlayerPrefs, "speed" | "trackVisibility"> & {
    trackStyles: TrackStyles;
    linePaddingMs: number;
    canStepLines: boolean;
  };

/** A track's `cues` array keeps its identity until its content changes. */
export type CastPresentation = {
  tracks: SelectedTracks;
  settings: CastSettings;
};
