import clamp from "lodash/clamp";

import type { Cue } from "@/src/data/cue";

import {
  EXTRACT_PADDING_MS,
  getCueRange,
  type MediaRange,
} from "../playback/cueRange";
import type { LoadedTrack } from "../playback/loadedTrack";

export const CLIP_DURATION_MS = { minimum: 1000, maximum: 60_000 };
export const MAXIMUM_AUDIO_EXTRACT_MS = 30_000;

export const getDurationMs = ({ startMs, endMs }: MediaRange): number =>
  endMs - startMs;

/** A `mediaDurationMs` of 0 is unknown. A range outside the media becomes empty. */
const limitToMedia = (
  { startMs, endMs }: MediaRange,
  mediaDurationMs: number,
): MediaRange => ({
  startMs: Math.min(startMs, mediaDurationMs || Infinity),
  endMs: Math.min(endMs, mediaDurationMs || Infinity),
});

const limitDuration = (
  { startMs, endMs }: MediaRange,
  maximumMs: number,
): MediaRange => ({ startMs, endMs: Math.min(endMs, startMs + maximumMs) });

/** Extends both ends equally, or one further when the other reaches an end of the media. */
const padToMinimum = (
  range: MediaRange,
  mediaDurationMs: number,
): MediaRange => {
  const { minimum } = CLIP_DURATION_MS;
  const missingMs = minimum - getDurationMs(range);
  if (missingMs <= 0) return range;
  const latestStartMs = Math.max(0, (mediaDurationMs || Infinity) - minimum);
  const centeredStartMs = Math.round(range.startMs - missingMs / 2);
  const startMs = clamp(centeredStartMs, 0, latestStartMs);
  return limitToMedia({ startMs, endMs: startMs + minimum }, mediaDurationMs);
};

/**
 * Returns the range of a clip of `cues`, a non-empty run of `track.cues`. It is empty for cues outside
 * the media, and exceeds the maximum duration only when the cues do so without their padding.
 */
export const getClipRange = (
  track: LoadedTrack,
  cues: readonly Cue[],
  mediaDurationMs: number,
): MediaRange => {
  const getRange = (paddingMs: number): MediaRange =>
    limitToMedia(getCueRange(track, cues, paddingMs), mediaDurationMs);
  const cueDurationMs = getDurationMs(getRange(0));
  if (cueDurationMs === 0 || cueDurationMs > CLIP_DURATION_MS.maximum)
    return getRange(0);
  return padToMinimum(
    limitDuration(getRange(EXTRACT_PADDING_MS), CLIP_DURATION_MS.maximum),
    mediaDurationMs,
  );
};

/** Returns an empty range for a cue outside the media. */
export const getAudioExtractRange = (
  track: LoadedTrack,
  cue: Cue,
  mediaDurationMs: number,
): MediaRange =>
  limitDuration(
    limitToMedia(
      getCueRange(track, [cue], EXTRACT_PADDING_MS),
      mediaDurationMs,
    ),
    MAXIMUM_AUDIO_EXTRACT_MS,
  );
