import type { CueContent } from "@/src/data/cue";

import { createCue, hasText } from "./cueList";
import { removeTextPrefix } from "./styledText";

/** YouTube writes a 10 ms cue between two captions, holding only the line that scrolls up. */
const MAX_TRANSITION_MS = 20;
const MAX_GAP_MS = 100;
/** Roll-up captions have at most four rows. */
const MAX_CARRIED_LINE_COUNT = 3;
const DETECTION_CUE_COUNT = 100;
const MIN_CARRY_COUNT = 2;

const endsWithLines = (text: string, lines: string): boolean =>
  text === lines || text.endsWith(`\n${lines}`);

const isContiguous = (previous: CueContent, cue: CueContent): boolean =>
  Math.abs(cue.startMs - previous.endMs) <= MAX_GAP_MS;

const isTransition = (previous: CueContent, cue: CueContent): boolean =>
  cue.endMs - cue.startMs <= MAX_TRANSITION_MS &&
  isContiguous(previous, cue) &&
  endsWithLines(previous.text, cue.text);

/** Returns the length of the leading lines that repeat `previous`. The last line is always new. */
const getCarriedLength = (previous: CueContent, cue: CueContent): number => {
  if (!isContiguous(previous, cue) || !cue.text.includes("\n")) return 0;
  const lines = cue.text.split("\n", MAX_CARRIED_LINE_COUNT + 1);
  for (let lineCount = lines.length - 1; lineCount > 0; lineCount--) {
    const carriedLines = lines.slice(0, lineCount).join("\n");
    if (endsWithLines(previous.text, carriedLines))
      return carriedLines.length + 1;
  }
  return 0;
};

/** Scrolling is a property of the whole track; in any other track a repeated line is speech. */
const isRollingTrack = (cues: readonly CueContent[]): boolean => {
  const sampleCount = Math.min(cues.length, DETECTION_CUE_COUNT);
  let carryCount = 0;
  for (let index = 1; index < sampleCount; index++) {
    const previous = cues[index - 1];
    const cue = cues[index];
    if (isTransition(previous, cue)) return true;
    if (cue.text !== previous.text && getCarriedLength(previous, cue) > 0)
      carryCount++;
  }
  return carryCount >= Math.max(MIN_CARRY_COUNT, sampleCount / 2);
};

/** Keeps each line of scrolling captions once, in the cue that introduces it. */
export const collapseRollingCaptions = (
  sortedCues: CueContent[],
): CueContent[] => {
  if (!isRollingTrack(sortedCues)) return sortedCues;
  return sortedCues
    .flatMap((cue, index) => {
      if (index === 0) return cue;
      const previous = sortedCues[index - 1];
      if (isTransition(previous, cue)) return [];
      const carriedLength = getCarriedLength(previous, cue);
      return carriedLength === 0
        ? cue
        : createCue(
            cue.startMs,
            cue.endMs,
            removeTextPrefix(cue, carriedLength),
          );
    })
    .filter(hasText);
};
