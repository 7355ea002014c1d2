import type { CueContent } from "@/src/data/cue";

import { hasValidTiming } from "../subtitles/cueList";

const shiftCue = <Content extends CueContent>(
  cue: Content,
  offsetMs: number,
): Content => {
  const startMs = Math.max(0, Math.round(cue.startMs + offsetMs));
  const endMs = Math.round(cue.endMs + offsetMs);
  const isUnchanged = startMs === cue.startMs && endMs === cue.endMs;
  return isUnchanged ? cue : { ...cue, startMs, endMs };
};

/** Returns `cues` in whole milliseconds of media time. A cue that ends before the media starts is omitted. */
export const applyOffset = <Content extends CueContent>(
  cues: readonly Content[],
  offsetMs: number,
): Content[] =>
  cues.map((cue) => shiftCue(cue, offsetMs)).filter(hasValidTiming);
