import type { CueContent } from "@/src/data/cue";

import { type Alignment, applyAlignment } from "./alignment";
import { findAlignment } from "./findAlignment";
import { createReferenceTimeline, type Reference } from "./reference";
import type { YieldControl } from "./segment";
import { createTimeline, type Granularity } from "./timeline";
import { UserFacingError } from "../errors";
import { applyOffset } from "../export/applyOffset";
import { hasText } from "../subtitles/cueList";

export type SyncResult = { cues: CueContent[]; alignment: Alignment };

const MAX_SPOKEN_CUE_COUNT = 20_000;

/** In the order tried. Lines locate a cut more precisely; passages match where line breaks differ. */
const GRANULARITIES: Granularity[] = ["lines", "passages"];

const isSpokenCue = (cue: CueContent): boolean => hasText(cue) && !cue.isSign;

export const assertWithinSyncLimit = (cues: readonly CueContent[]): void => {
  if (cues.filter(isSpokenCue).length > MAX_SPOKEN_CUE_COUNT)
    throw new UserFacingError("These subtitles have too many lines to sync.");
};

const selectSpokenCues = (cues: readonly CueContent[]): CueContent[] => {
  assertWithinSyncLimit(cues);
  return cues.filter(isSpokenCue);
};

/** The reference is the track as the learner sees it, with `offsetMs` applied. */
export const createTrackReference = (
  cues: readonly CueContent[],
  offsetMs = 0,
): Reference => ({
  kind: "track",
  intervals: applyOffset(selectSpokenCues(cues), offsetMs),
});

/** Retimes `cues` to `reference`. Returns null without a confident match. */
export const syncCues = async (
  cues: readonly CueContent[],
  reference: Reference,
  yieldControl: YieldControl = () => Promise.resolve(),
): Promise<SyncResult | null> => {
  const spokenCues = selectSpokenCues(cues);
  for (const granularity of GRANULARITIES) {
    const alignment = await findAlignment(
      createTimeline(spokenCues, granularity),
      createReferenceTimeline(reference, granularity),
      yieldControl,
    );
    // A coarser granularity would hide the lines that do not match.
    if (alignment === "partialMatch") return null;
    if (alignment !== "noMatch")
      return { cues: applyAlignment(cues, alignment), alignment };
  }
  return null;
};
