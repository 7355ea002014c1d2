import type { CueContent } from "@/src/data/cue";

import { hasValidTiming } from "../subtitles/cueList";

/** Returns `cues` in whole milliseconds of media time. A cue that ends before the media starts is omitted. */
export const applyOffset = <Content extends CueContent>(
  cues: readonly Content[],
  offsetMs: number,
): Content[] =>
  cues
    .map((cue) => ({
      ...cue,
      startMs: Math.max(0, Math.round(cue.startMs + offsetMs)),
      endMs: Math.round(cue.endMs + offsetMs),
    }))
    .filter(hasValidTiming);
