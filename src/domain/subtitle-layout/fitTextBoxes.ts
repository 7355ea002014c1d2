import sumBy from "lodash/sumBy";

import type { StyledText } from "./cueParagraphs";
import { type Size, TEXT_BOX_EM } from "./subtitleMetrics";

type TextBox = { cues: readonly StyledText[]; fontSize: number };

const FULL_WIDTH_CHARACTER = /[\u2E80-\uD7AF\uF900-\uFAFF\uFF00-\uFF60]/;
/** Wider than an average glyph, to allow for the space that word wrapping leaves unused. */
const CHARACTER_WIDTH_EM = { proportional: 0.66, fullWidth: 1.1 };
const SCALE_STEP = 0.95;
const MIN_SCALE = 0.2;

const estimateLineWidthEm = (line: string): number =>
  sumBy([...line], (character) =>
    FULL_WIDTH_CHARACTER.test(character)
      ? CHARACTER_WIDTH_EM.fullWidth
      : CHARACTER_WIDTH_EM.proportional,
  );

const estimateCueHeightEm = (cue: StyledText, widthEm: number): number => {
  const rowCount = sumBy(cue.text.split("\n"), (line) =>
    Math.max(1, Math.ceil(estimateLineWidthEm(line) / widthEm)),
  );
  const rubyFontSize = cue.rubies?.length ? TEXT_BOX_EM.rubyFontSize : 0;
  return rowCount * (1 + rubyFontSize) * TEXT_BOX_EM.lineHeight;
};

const estimateBoxHeight = (
  { cues, fontSize }: TextBox,
  width: number,
): number => {
  const widthEm = Math.max(
    1,
    width / fontSize - 2 * TEXT_BOX_EM.paddingHorizontal,
  );
  const textHeightEm = Math.max(
    TEXT_BOX_EM.lineHeight,
    sumBy(cues, (cue) => estimateCueHeightEm(cue, widthEm)),
  );
  return (textHeightEm + 2 * TEXT_BOX_EM.paddingVertical) * fontSize;
};

/**
 * Returns the factor, at most 1, by which font sizes must shrink for `boxes` to fit in `area`.
 * Heights are estimated because measuring would display each cue at the wrong size for one frame.
 */
export const getFitScale = (boxes: readonly TextBox[], area: Size): number => {
  const estimateTotalHeight = (scale: number): number =>
    sumBy(boxes, ({ cues, fontSize }) =>
      estimateBoxHeight({ cues, fontSize: fontSize * scale }, area.width),
    );

  let scale = 1;
  while (scale > MIN_SCALE && estimateTotalHeight(scale) > area.height) {
    scale *= SCALE_STEP;
  }
  return scale;
};
