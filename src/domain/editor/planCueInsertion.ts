import type { DraftCue } from "./draftCue";
import type { MediaRange } from "../playback/cueRange";

const DEFAULT_DURATION_MS = 2000;
const MIN_DURATION_MS = 200;

type CueInsertion = MediaRange & { index: number };

/** Returns null when less than MIN_DURATION_MS is free from `startMs`. */
const fitIntoGap = (
  cues: readonly DraftCue[],
  startMs: number,
): CueInsertion | null => {
  const nextIndex = cues.findIndex((cue) => cue.endMs > startMs);
  const index = nextIndex === -1 ? cues.length : nextIndex;
  const gapEndMs = cues[index]?.startMs ?? Infinity;
  const endMs = Math.min(startMs + DEFAULT_DURATION_MS, gapEndMs);
  return endMs - startMs >= MIN_DURATION_MS ? { index, startMs, endMs } : null;
};

/**
 * Positions a new cue at the playhead when that is in a gap, and otherwise after the selected cue.
 * Where neither has room, the new cue overlaps the next one and validation reports it.
 */
export const planCueInsertion = (
  cues: readonly DraftCue[],
  selectedIndex: number,
  playheadMs: number | null,
): CueInsertion => {
  const startMs = cues[selectedIndex]?.endMs ?? 0;
  return (
    fitIntoGap(cues, playheadMs ?? startMs) ??
    fitIntoGap(cues, startMs) ?? {
      index: selectedIndex + 1,
      startMs,
      endMs: startMs + MIN_DURATION_MS,
    }
  );
};
