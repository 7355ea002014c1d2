import mapValues from "lodash/mapValues";

import type { Cue } from "@/src/data/cue";
import type { TrackSlot } from "@/src/data/subtitleTrack";

import { countLeading } from "../playback/countLeading";
import { createCueIndex } from "../playback/cueIndex";
import type { MediaRange } from "../playback/cueRange";
import type { LoadedTrack, SelectedTracks } from "../playback/loadedTrack";
import { selectDisplayedCues } from "../playback/playbackView";

/** A neighbouring cue that reaches less far into the range would only flash. */
const MINIMUM_OVERLAP_MS = 300;

/** The cues on screen from `startMs` to `endMs`, which are relative to the start of the range. */
export type Caption = MediaRange & {
  /** Null for a slot without a track. */
  cues: Record<TrackSlot, readonly Cue[] | null>;
};

const trimTrack = (track: LoadedTrack, range: MediaRange): LoadedTrack => ({
  ...track,
  offsetMs: track.offsetMs - range.startMs,
  cues: track.cues.filter(({ startMs, endMs }) => {
    const overlapMs =
      Math.min(endMs + track.offsetMs, range.endMs) -
      Math.max(startMs + track.offsetMs, range.startMs);
    return overlapMs >= Math.min(MINIMUM_OVERLAP_MS, endMs - startMs);
  }),
});

/** Returns contiguous captions that cover `range`. Those between cues are empty. */
export const buildCaptions = (
  tracks: SelectedTracks,
  range: MediaRange,
): Caption[] => {
  const durationMs = range.endMs - range.startMs;
  const indexes = mapValues(
    tracks,
    (track) => track && createCueIndex(trimTrack(track, range)),
  );
  const captions: Caption[] = [];
  let startMs = 0;
  while (startMs < durationMs) {
    const endMs = Math.min(
      durationMs,
      indexes.a?.findNextChangeMs(startMs) ?? Infinity,
      indexes.b?.findNextChangeMs(startMs) ?? Infinity,
    );
    const cues = mapValues(
      indexes,
      (index) =>
        index && selectDisplayedCues(index.findCues(startMs, startMs), []),
    );
    captions.push({ startMs, endMs, cues });
    startMs = endMs;
  }
  return captions;
};

/** Returns the first or last of the non-empty `captions` when `timeMs` is outside them. */
export const findCaption = (
  captions: readonly Caption[],
  timeMs: number,
): Caption =>
  captions[countLeading(captions, (caption) => caption.endMs <= timeMs)] ??
  captions[captions.length - 1];

export const isEmptyCaption = ({ cues }: Caption): boolean =>
  !cues.a?.length && !cues.b?.length;
