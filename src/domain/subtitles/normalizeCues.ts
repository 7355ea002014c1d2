import type { CueContent } from "@/src/data/cue";

import { hasText, hasValidTiming, sortByStart } from "./cueList";
import { collapseRollingCaptions } from "./rollingCaptions";

/** Applies the rules common to all formats. A track in which no cue has text has no cues. */
export const normalizeCues = (cues: CueContent[]): CueContent[] => {
  const validCues = cues.every(hasValidTiming)
    ? cues
    : cues.filter(hasValidTiming);
  return validCues.some(hasText)
    ? collapseRollingCaptions(sortByStart(validCues))
    : [];
};
