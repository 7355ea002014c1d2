import type { Cue } from "@/src/data/cue";
import type { TrackSlot } from "@/src/data/subtitleTrack";

import { getCueRange } from "./cueRange";
import type { SelectedTracks } from "./loadedTrack";
import { pairCues } from "./pairCues";

/** The line that the line sheet acts on. */
export type SelectedLine = {
  mediaId: string;
  slot: TrackSlot;
  cue: Cue;
  language: string;
  /** Media time, with the track's offset applied. */
  startMs: number;
  endMs: number;
  /** The text of the other track's paired cues; empty when there are none. */
  pairedText: string;
};

type LineSelection = Pick<SelectedLine, "mediaId" | "slot" | "cue"> & {
  tracks: SelectedTracks;
};

export const createSelectedLine = ({
  mediaId,
  tracks,
  slot,
  cue,
}: LineSelection): SelectedLine => {
  const track = tracks[slot];
  if (!track) throw new Error(`tracks has no track in slot "${slot}"`);
  const otherTrack = slot === "a" ? tracks.b : tracks.a;
  const pairedCues = otherTrack
    ? pairCues({ ...track, cues: [cue] }, otherTrack)[0]
    : [];
  return {
    mediaId,
    slot,
    cue,
    language: track.language,
    ...getCueRange(track, [cue], 0),
    pairedText: pairedCues.map(({ text }) => text).join("\n"),
  };
};
