import partition from "lodash/partition";

import type { SubtitleStyle, TrackStyles } from "@/src/data/subtitleStyle";
import type { TrackSlot } from "@/src/data/subtitleTrack";

import type { StyledText } from "./cueParagraphs";
import { getFitScale } from "./fitTextBoxes";
import { getSubtitleFontSize, type Size } from "./subtitleMetrics";

const SIGN_SIZE_FACTOR = 0.85;

export type TextBoxId = TrackSlot | `sign-${TrackSlot}`;

/** Cues of one track that are drawn on one background. A box without cues reserves one line. */
export type TextBox<BoxCue extends StyledText = StyledText> = {
  id: TextBoxId;
  slot: TrackSlot;
  isSign: boolean;
  cues: readonly BoxCue[];
  style: SubtitleStyle;
  isConcealed?: boolean;
};

const getSignStyle = (style: SubtitleStyle): SubtitleStyle => ({
  ...style,
  sizePct: style.sizePct * SIGN_SIZE_FACTOR,
  verticalPos: 0,
});

/**
 * Returns a box at the top of the picture for each slot that has signs, then a dialogue box for
 * each slot whose entry in `cues` is not null.
 */
export const listTextBoxes = <BoxCue extends StyledText & { isSign?: boolean }>(
  cues: Record<TrackSlot, readonly BoxCue[] | null>,
  trackStyles: TrackStyles,
): TextBox<BoxCue>[] => {
  const signBoxes: TextBox<BoxCue>[] = [];
  const dialogueBoxes: TextBox<BoxCue>[] = [];
  for (const slot of ["a", "b"] as const) {
    if (!cues[slot]) continue;
    const style = trackStyles[slot];
    const [signs, dialogue] = partition(cues[slot], (cue) => cue.isSign);
    dialogueBoxes.push({
      id: slot,
      slot,
      isSign: false,
      cues: dialogue,
      style,
    });
    if (signs.length === 0) continue;
    signBoxes.push({
      id: `sign-${slot}`,
      slot,
      isSign: true,
      cues: signs,
      style: getSignStyle(style),
    });
  }
  return [...signBoxes, ...dialogueBoxes];
};

/** Adds the font size of each box, reduced if `boxes` would not fit in `area`. */
export const addFontSizes = <Box extends TextBox>(
  boxes: readonly Box[],
  pictureSize: Size,
  area: Size,
): (Box & { fontSize: number })[] => {
  const sizedBoxes = boxes.map((box) => ({
    ...box,
    fontSize: getSubtitleFontSize(pictureSize, box.style.sizePct),
  }));
  const fitScale = getFitScale(sizedBoxes, area);
  return sizedBoxes.map((box) => ({
    ...box,
    fontSize: box.fontSize * fitScale,
  }));
};
