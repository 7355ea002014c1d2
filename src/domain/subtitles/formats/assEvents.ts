import type { CueContent } from "@/src/data/cue";

import { createCue, sortByStart } from "../cueList";
import { assertWithinLimit, MAX_CUE_COUNT, MAX_CUE_LENGTH } from "../limits";
import type { AssStyles } from "./assStyles";
import { type AssCue, collapseSyllableEffects } from "./assSyllables";
import { hasPositionTag, parseAssText } from "./assText";

export type AssEvent = {
  startMs: number;
  endMs: number;
  isComment: boolean;
  style: string;
  actor: string;
  effect: string;
  markup: string;
};

/** ASS times have a resolution of 10 ms, so consecutive frames can be that far apart. */
const MAX_FRAME_GAP_MS = 10;
/** Below this share of unpositioned cues, a script positions its dialogue, as TV captions do. */
const MIN_UNPOSITIONED_SHARE = 0.1;

const isKaraokeSource = ({ isComment, effect }: AssEvent): boolean =>
  isComment && effect === "karaoke";
const isGeneratedEffect = ({ effect }: AssEvent): boolean => effect === "fx";

/**
 * Aegisub's karaoke templater turns each sung line into a comment and generates many effect events
 * from it. The source line replaces those events, and all other comments are dropped.
 */
const selectDisplayedEvents = (events: readonly AssEvent[]): AssEvent[] => {
  const generatedStyles = new Set(
    events.filter(isGeneratedEffect).map(({ style }) => style),
  );
  const sourceStyles = new Set(
    events.filter(isKaraokeSource).map(({ style }) => style),
  );
  return events.filter((event) =>
    event.isComment
      ? isKaraokeSource(event) && generatedStyles.has(event.style)
      : !(isGeneratedEffect(event) && sourceStyles.has(event.style)),
  );
};

/** Distinguishes another layer or animation frame of the same text from a line spoken twice. */
const isSameAppearance = (earlier: AssCue, later: AssCue): boolean => {
  if (later.cue.startMs > earlier.cue.endMs + MAX_FRAME_GAP_MS) return false;
  if (
    later.cue.startMs === earlier.cue.startMs &&
    later.cue.endMs === earlier.cue.endMs
  )
    return true;
  if (earlier.isPositioned !== later.isPositioned) return false;
  return (
    later.isPositioned ||
    (earlier.markup !== later.markup &&
      /\\(?:[1-4]?[ca]|alpha)&/.test(later.markup))
  );
};

const createMergedCues = (
  sortedEvents: readonly AssEvent[],
  styles: AssStyles,
): AssCue[] => {
  const assCues: AssCue[] = [];
  const latestByText = new Map<string, AssCue>();
  for (const event of sortedEvents) {
    const { startMs, endMs, style, actor, markup } = event;
    const styledText = parseAssText(markup, styles.isItalicStyle(style));
    if (styledText.text === "" || endMs <= startMs) continue;
    assertWithinLimit(styledText.text.length, MAX_CUE_LENGTH);

    const isGenerated = isGeneratedEffect(event);
    const assCue: AssCue = {
      cue: createCue(startMs, endMs, styledText),
      style,
      markup,
      isGenerated,
      isPositioned: isGenerated || hasPositionTag(markup),
      hasSignName:
        styles.isSignName(style) || (actor !== "" && styles.isSignName(actor)),
    };
    const earlier = latestByText.get(styledText.text);
    if (earlier && isSameAppearance(earlier, assCue)) {
      earlier.cue.endMs = Math.max(earlier.cue.endMs, endMs);
      earlier.isPositioned &&= assCue.isPositioned;
      earlier.hasSignName &&= assCue.hasSignName;
    } else {
      latestByText.set(styledText.text, assCue);
      assertWithinLimit(assCues.push(assCue), MAX_CUE_COUNT);
    }
  }
  return assCues;
};

const markSigns = (assCues: readonly AssCue[]): CueContent[] => {
  const candidates = assCues.filter(({ hasSignName }) => !hasSignName);
  const unpositionedCount = candidates.filter(
    ({ isPositioned }) => !isPositioned,
  ).length;
  const isDialoguePositioned =
    unpositionedCount < candidates.length * MIN_UNPOSITIONED_SHARE;
  return assCues.map(({ cue, hasSignName, isPositioned }) =>
    hasSignName || (isPositioned && !isDialoguePositioned)
      ? { ...cue, isSign: true }
      : cue,
  );
};

/** Reduces the events of a script, which describe drawing operations, to the lines a viewer reads. */
export const convertAssEvents = (
  events: readonly AssEvent[],
  styles: AssStyles,
): CueContent[] => {
  const sortedEvents = sortByStart(selectDisplayedEvents(events));
  return markSigns(
    collapseSyllableEffects(createMergedCues(sortedEvents, styles)),
  );
};
