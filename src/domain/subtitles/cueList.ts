import type { CueContent } from "@/src/data/cue";

import { MAX_CUE_COUNT, MAX_CUE_LENGTH, SubtitleLimitError } from "./limits";
import type { StyledText } from "./styledText";

/** The duration of a last cue whose end the file does not state. */
export const DEFAULT_CUE_DURATION_MS = 5000;

export const createCue = (
  startMs: number,
  endMs: number,
  styledText: StyledText,
): CueContent => {
  const cue: CueContent = { startMs, endMs, text: styledText.text };
  if (styledText.italics) cue.italics = styledText.italics;
  if (styledText.rubies) cue.rubies = styledText.rubies;
  return cue;
};

/** Enforces the limits during parsing, so an oversized file is refused before its end is reached. */
export const appendCue = (cues: CueContent[], cue: CueContent): void => {
  if (cues.length >= MAX_CUE_COUNT || cue.text.length > MAX_CUE_LENGTH)
    throw new SubtitleLimitError();
  cues.push(cue);
};

/** A stable in-place sort. Hermes has no fast path for sorted input, which is the usual case. */
export const sortByStart = <Item extends { startMs: number }>(
  items: Item[],
): Item[] => {
  for (let index = 1; index < items.length; index++) {
    if (items[index].startMs < items[index - 1].startMs) {
      return items.sort((first, second) => first.startMs - second.startMs);
    }
  }
  return items;
};

export const hasValidTiming = ({ startMs, endMs }: CueContent): boolean =>
  endMs > startMs && endMs <= Number.MAX_SAFE_INTEGER;

export const hasText = ({ text }: CueContent): boolean => text !== "";

/** Ends each of `sortedCues` at the next later start, and the last ones at `lastEndMs`. */
export const endCuesAtNextStart = (
  sortedCues: CueContent[],
  lastEndMs: number,
): void => {
  let endMs = lastEndMs;
  for (let index = sortedCues.length - 1; index >= 0; index--) {
    const cue = sortedCues[index];
    cue.endMs = endMs;
    if (index > 0 && sortedCues[index - 1].startMs < cue.startMs)
      endMs = cue.startMs;
  }
};
