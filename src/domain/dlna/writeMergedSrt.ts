import sortBy from "lodash/sortBy";

import type { CueContent } from "@/src/data/cue";

import {
  buildCaptions,
  type Caption,
  isEmptyCaption,
} from "../captions/captionTimeline";
import { applyOffset } from "../export/applyOffset";
import { writeSrt } from "../export/writeSrt";
import { countLeading } from "../playback/countLeading";
import type { LoadedTrack, SelectedTracks } from "../playback/loadedTrack";

/** A TV lays out both tracks as one block, which would jump twice at two nearly equal times. */
const ALIGNMENT_TOLERANCE_MS = 400;

const getSortedBoundariesMs = (track: LoadedTrack | null): number[] =>
  applyOffset(track?.cues ?? [], track?.offsetMs ?? 0)
    .flatMap(({ startMs, endMs }) => [startMs, endMs])
    .sort((first, second) => first - second);

const alignTime = (timeMs: number, boundariesMs: number[]): number => {
  const index = countLeading(boundariesMs, (boundaryMs) => boundaryMs < timeMs);
  const earlierMs = boundariesMs[index - 1] ?? -Infinity;
  const laterMs = boundariesMs[index] ?? Infinity;
  const nearestMs = timeMs - earlierMs < laterMs - timeMs ? earlierMs : laterMs;
  return Math.abs(nearestMs - timeMs) <= ALIGNMENT_TOLERANCE_MS
    ? nearestMs
    : timeMs;
};

const alignTrack = (
  track: LoadedTrack,
  boundariesMs: number[],
): LoadedTrack => {
  const cues = applyOffset(track.cues, track.offsetMs).map((cue) => {
    const startMs = alignTime(cue.startMs, boundariesMs);
    const endMs = alignTime(cue.endMs, boundariesMs);
    return endMs > startMs ? { ...cue, startMs, endMs } : cue;
  });
  return { ...track, offsetMs: 0, cues: sortBy(cues, "startMs") };
};

const joinCaption = ({ startMs, endMs, cues }: Caption): CueContent => {
  const italics = [];
  let text = "";
  for (const cue of [...(cues.a ?? []), ...(cues.b ?? [])]) {
    if (text !== "") text += "\n";
    for (const { start, end } of cue.italics ?? [])
      italics.push({ start: text.length + start, end: text.length + end });
    text += cue.text;
  }
  return { startMs, endMs, text, italics };
};

/**
 * Writes track A above track B with both offsets applied. The cues do not overlap, because a TV
 * shows one at a time. Returns "" when there is nothing to show.
 */
export const writeMergedSrt = ({ a, b }: SelectedTracks): string => {
  const boundariesMs = getSortedBoundariesMs(a);
  const alignedB = b && alignTrack(b, boundariesMs);
  const endMs = Math.max(
    boundariesMs.at(-1) ?? 0,
    getSortedBoundariesMs(alignedB).at(-1) ?? 0,
  );
  return writeSrt(
    buildCaptions({ a, b: alignedB }, { startMs: 0, endMs })
      .filter((caption) => !isEmptyCaption(caption))
      .map(joinCaption),
  );
};
