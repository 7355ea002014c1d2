import clamp from "lodash/clamp";
import minBy from "lodash/minBy";

import type { DraftCue } from "./draftCue";
import { sliceStyledText, trimStyledText } from "./styledTextEdits";
import { hasValidTimes } from "./validateCues";

const MIN_PART_DURATION_MS = 100;

/** In order of preference: a line break, a space, CJK punctuation, any character but a combining mark. */
const TEXT_BOUNDARIES = [/\n/g, /\s/g, /[、。，！？]/g, /\P{M}\p{M}*/gu];

export type SplitPosition = {
  /** The text field's cursor, or null when it has none. */
  cursorIndex: number | null;
  /** In track time, or null when the media is not loaded. */
  playheadMs: number | null;
};

const findMiddleBoundary = (text: string): number => {
  for (const pattern of TEXT_BOUNDARIES) {
    const indexes = [...text.matchAll(pattern)]
      .map((match) => match.index + match[0].length)
      .filter((index) => index < text.length);
    const nearestIndex = minBy(indexes, (index) =>
      Math.abs(index - text.length / 2),
    );
    if (nearestIndex !== undefined) return nearestIndex;
  }
  return text.length;
};

const findSplitIndex = (cue: DraftCue, cursorIndex: number | null): number => {
  const isCursorInside =
    cursorIndex !== null && cursorIndex > 0 && cursorIndex < cue.text.length;
  const index = isCursorInside ? cursorIndex : findMiddleBoundary(cue.text);
  const enclosingRuby = cue.rubies?.find(
    (ruby) => ruby.start < index && index < ruby.end,
  );
  return enclosingRuby?.end ?? index;
};

const findSplitTimeMs = (
  { startMs, endMs, text }: DraftCue,
  splitIndex: number,
  playheadMs: number | null,
): number => {
  const earliestMs = startMs + MIN_PART_DURATION_MS;
  const latestMs = endMs - MIN_PART_DURATION_MS;
  if (playheadMs !== null && earliestMs <= playheadMs && playheadMs <= latestMs)
    return playheadMs;
  const textFraction =
    splitIndex < text.length ? splitIndex / text.length : 0.5;
  const proportionalMs = Math.round(startMs + (endMs - startMs) * textFraction);
  return clamp(proportionalMs, earliestMs, latestMs);
};

export const canSplitCue = (cue: DraftCue): boolean =>
  hasValidTimes(cue) && cue.endMs - cue.startMs >= 2 * MIN_PART_DURATION_MS;

/**
 * Splits the text at the cursor, or else near its middle. Splits the time at the playhead when that
 * is inside `cue`, or else in proportion to the text.
 */
export const splitCue = (
  cue: DraftCue,
  { cursorIndex, playheadMs }: SplitPosition,
  secondKey: number,
): DraftCue[] => {
  const splitIndex = findSplitIndex(cue, cursorIndex);
  const splitMs = findSplitTimeMs(cue, splitIndex, playheadMs);
  const retimedCue = { ...cue, isRetimed: true, timeInputs: undefined };
  return [
    {
      ...retimedCue,
      ...trimStyledText(sliceStyledText(cue, 0, splitIndex)),
      endMs: splitMs,
    },
    {
      ...retimedCue,
      ...trimStyledText(sliceStyledText(cue, splitIndex)),
      startMs: splitMs,
      key: secondKey,
    },
  ];
};
