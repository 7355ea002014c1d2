export type Size = { width: number; height: number };

/** The heights of the picture that controls cover. */
export type ControlInsets = { top: number; bottom: number };

export const NO_INSETS: ControlInsets = { top: 0, bottom: 0 };

/** The dimensions of a track's text box, as multiples of its font size. */
export const TEXT_BOX_EM = {
  lineHeight: 1.3,
  paddingHorizontal: 0.45,
  paddingVertical: 0.12,
  cornerRadius: 0.25,
  rubyFontSize: 0.55,
};

export const ONE_LINE_BOX_HEIGHT_EM =
  TEXT_BOX_EM.lineHeight + 2 * TEXT_BOX_EM.paddingVertical;

const FONT_SIZE_PER_SHORT_SIDE = 0.052;
const MIN_BASE_FONT_SIZE = 17;
const MARGIN_PER_SHORT_SIDE = 0.035;

const getShortSide = ({ width, height }: Size): number =>
  Math.min(width, height);

/** Returns the font size in the unit of `pictureSize`. */
export const getSubtitleFontSize = (
  pictureSize: Size,
  sizePct: number,
): number => {
  const baseFontSize = Math.max(
    MIN_BASE_FONT_SIZE,
    getShortSide(pictureSize) * FONT_SIZE_PER_SHORT_SIDE,
  );
  return (baseFontSize * sizePct) / 100;
};

/** Returns the rectangle in which text boxes are stacked. */
export const getSubtitleArea = (
  pictureSize: Size,
  insets: ControlInsets = NO_INSETS,
): Size & { top: number; left: number } => {
  const margin = getShortSide(pictureSize) * MARGIN_PER_SHORT_SIDE;
  return {
    top: insets.top + margin,
    left: margin,
    width: pictureSize.width - 2 * margin,
    height: pictureSize.height - insets.top - insets.bottom - 2 * margin,
  };
};

export const getTextBoxColor = (bgOpacity: number): string =>
  `rgba(0, 0, 0, ${bgOpacity})`;
