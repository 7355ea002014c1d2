import type { Cue } from "@/src/data/cue";

import type { LoadedTrack } from "./loadedTrack";

/**
 * Returns, for each cue of `track`, the cues of `otherTrack` that overlap it by at least half of
 * the shorter cue's duration, after offsets. Signs pair only with signs.
 */
export const pairCues = (
  track: LoadedTrack,
  otherTrack: LoadedTrack,
): Cue[][] => {
  const shiftMs = track.offsetMs - otherTrack.offsetMs;
  let candidates: Cue[] = [];
  let nextIndex = 0;

  return track.cues.map((cue) => {
    const startMs = cue.startMs + shiftMs;
    const endMs = cue.endMs + shiftMs;

    // Cues that started earlier stay candidates for as long as they are on screen.
    while (
      nextIndex < otherTrack.cues.length &&
      otherTrack.cues[nextIndex].startMs <= startMs
    ) {
      candidates.push(otherTrack.cues[nextIndex++]);
    }
    candidates = candidates.filter((candidate) => candidate.endMs > startMs);

    let endIndex = nextIndex;
    while (
      endIndex < otherTrack.cues.length &&
      otherTrack.cues[endIndex].startMs < endMs
    )
      endIndex++;

    return [
      ...candidates,
      ...otherTrack.cues.slice(nextIndex, endIndex),
    ].filter((candidate) => {
      if (Boolean(candidate.isSign) !== Boolean(cue.isSign)) return false;
      const overlapMs =
        Math.min(endMs, candidate.endMs) - Math.max(startMs, candidate.startMs);
      return (
        overlapMs * 2 >=
        Math.min(endMs - startMs, candidate.endMs - candidate.startMs)
      );
    });
  });
};
