import type { Cue } from "@/src/data/cue";
import type { TrackSlot } from "@/src/data/subtitleTrack";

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
