import sumBy from "lodash/sumBy";

import type { CaptionFont, CaptionSpan, MeasureText } from "./captionDrawing";
import { wrapRuns } from "./wrapRuns";
import {
  type CueParagraph,
  splitCueParagraphs,
  type StyledText,
  type TextRun,
} from "../subtitle-layout/cueParagraphs";
import { type Size, TEXT_BOX_EM } from "../subtitle-layout/subtitleMetrics";

/** The distance from the top of a row to its baseline. */
const BASELINE_EM = 1;
const SHADOW_EM = { radius: 0.16, offsetY: 0.05 };
/** Unicode's explicit directional embeddings, which every text engine honours. */
const EMBEDDING_STARTS = { ltr: "\u202A", rtl: "\u202B" };
const EMBEDDING_END = "\u202C";

type TextBox = {
  cues: readonly StyledText[];
  font: CaptionFont;
  color: string;
};

/** The spans' coordinates are relative to the centre of the box's top edge. */
type TextBoxLayout = Size & { spans: CaptionSpan[] };

const getReadingFont = (font: CaptionFont): CaptionFont => ({
  ...font,
  size: font.size * TEXT_BOX_EM.rubyFontSize,
});

/** Wraps and centres the cues of one track. A box without cues has the height of one row. */
export const layOutTextBox = (
  { cues, font, color }: TextBox,
  maximumWidth: number,
  measureText: MeasureText,
): TextBoxLayout => {
  const readingFont = getReadingFont(font);
  const paddingX = font.size * TEXT_BOX_EM.paddingHorizontal;
  const paddingY = font.size * TEXT_BOX_EM.paddingVertical;
  const rowHeight = font.size * TEXT_BOX_EM.lineHeight;
  const measureRun = ({ text, isItalic, reading }: TextRun): number =>
    Math.max(
      measureText(text, { ...font, isItalic }),
      reading ? measureText(reading, readingFont) : 0,
    );
  const rows: CueParagraph[] = cues
    .flatMap(splitCueParagraphs)
    .flatMap(({ direction, runs }) =>
      wrapRuns(runs, maximumWidth - 2 * paddingX, measureRun).map(
        (rowRuns) => ({ direction, runs: rowRuns }),
      ),
    );

  const spans: CaptionSpan[] = [];
  let textWidth = 0;
  let rowTop = paddingY;
  for (const { direction, runs } of rows) {
    const addSpan = (
      text: string,
      spanFont: CaptionFont,
      centerX: number,
      top: number,
    ): void => {
      spans.push({
        text: EMBEDDING_STARTS[direction] + text + EMBEDDING_END,
        font: spanFont,
        color,
        centerX,
        baselineY: top + spanFont.size * BASELINE_EM,
        shadowRadius: font.size * SHADOW_EM.radius,
        shadowOffsetY: font.size * SHADOW_EM.offsetY,
      });
    };
    const readingHeight = runs.some((run) => run.reading)
      ? readingFont.size * TEXT_BOX_EM.lineHeight
      : 0;
    const rowWidth = sumBy(runs, measureRun);
    let left = -rowWidth / 2;
    for (const run of direction === "rtl" ? [...runs].reverse() : runs) {
      const width = measureRun(run);
      const runFont = { ...font, isItalic: run.isItalic };
      addSpan(run.text, runFont, left + width / 2, rowTop + readingHeight);
      if (run.reading)
        addSpan(run.reading, readingFont, left + width / 2, rowTop);
      left += width;
    }
    textWidth = Math.max(textWidth, rowWidth);
    rowTop += readingHeight + rowHeight;
  }

  return {
    spans,
    width: textWidth + 2 * paddingX,
    height: Math.max(rowTop, paddingY + rowHeight) + paddingY,
  };
};
