import union from "lodash/union";

import type { DraftCue } from "./draftCue";
import { joinStyledTexts } from "./styledTextEdits";
import { hasValidTimes } from "./validateCues";
import { MAX_CUE_LENGTH } from "../subtitles/limits";

export const canMergeCues = (
  first: DraftCue,
  second: DraftCue | undefined,
): boolean =>
  second !== undefined &&
  hasValidTimes(first) &&
  hasValidTimes(second) &&
  first.text.length + second.text.length < MAX_CUE_LENGTH;

/** The texts are joined by a line break, which suits languages with and without spaces. */
export const mergeCues = (first: DraftCue, second: DraftCue): DraftCue => ({
  ...joinStyledTexts([first, second], "\n"),
  startMs: Math.min(first.startMs, second.startMs),
  endMs: Math.max(first.endMs, second.endMs),
  isSign: first.isSign && second.isSign,
  key: first.key,
  sourceCues: union(first.sourceCues, second.sourceCues),
  isRetimed: true,
});
