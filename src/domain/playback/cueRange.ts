import type { Cue } from "@/src/data/cue";

import { countLeading } from "./countLeading";
import { isSpokenCue } from "./lines";
import type { LoadedTrack } from "./loadedTrack";

/** The line padding of audio extracts and clips. */
export const EXTRACT_PADDING_MS = 150;

export type MediaRange = { startMs: number; endMs: number };

const findNextSpeechStartMs = (cues: readonly Cue[], lastCue: Cue): number => {
  let index = countLeading(cues, (cue) => cue.startMs <= lastCue.startMs);
  while (index < cues.length && !isSpokenCue(cues[index])) index++;
  return cues[index]?.startMs ?? Infinity;
};

/**
 * Returns the media range of `cues`, a non-empty run of `track.cues`, with the track's offset
 * applied. `paddingMs` extends the end, but never into the next spoken cue.
 */
export const getCueRange = (
  track: LoadedTrack,
  cues: readonly Cue[],
  paddingMs: number,
): MediaRange => {
  const endMs = cues.reduce(
    (latestMs, cue) => Math.max(latestMs, cue.endMs),
    0,
  );
  const nextStartMs = findNextSpeechStartMs(track.cues, cues[cues.length - 1]);
  const paddedEndMs = Math.max(endMs, Math.min(endMs + paddingMs, nextStartMs));
  return {
    startMs: Math.max(0, cues[0].startMs + track.offsetMs),
    endMs: Math.max(0, paddedEndMs + track.offsetMs),
  };
};
