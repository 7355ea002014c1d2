import dropRightWhile from "lodash/dropRightWhile";
import sumBy from "lodash/sumBy";

import type { CueParagraph } from "@/src/domain/subtitle-layout/cueParagraphs";

import {
  type Column,
  type InlineBox,
  measureSpans,
  type SizedText,
} from "./measureSpans";
import { splitSpans } from "./splitSpans";
import { UNITS_PER_EM } from "../fonts/shapedText";

/** `left` is measured from the page's edge and `rise` from the line's baseline, in points. */
export type PositionedText = { text: SizedText; left: number; rise: number };

export type TextLine = {
  texts: PositionedText[];
  color: string;
  ascent: number;
  height: number;
};

export type Alignment = "left" | "center" | "right";

/** The fraction of a line's unused width that precedes its text. */
const INDENT_FRACTIONS: Record<Alignment, number> = {
  left: 0,
  center: 0.5,
  right: 1,
};

/** Distances above the baseline, in ems. */
const LINE_CENTER_RISE = 0.38;
const READING_RISE = 1;

const sumWidths = (boxes: readonly InlineBox[]): number =>
  sumBy(boxes, (box) => box.width);

const isSpace = (box: InlineBox): boolean => box.span.text === " ";

/** Fills lines greedily. A line without a break opportunity ends before the box that overflows. */
const wrapBoxes = (
  boxes: readonly InlineBox[],
  maxWidth: number,
): InlineBox[][] => {
  const lines: InlineBox[][] = [];
  let startIndex = 0;
  let breakIndex = 0;
  let lineWidth = 0;
  boxes.forEach((box, index) => {
    if (box.span.text === "\n") {
      lines.push(boxes.slice(startIndex, index));
      startIndex = index + 1;
      lineWidth = 0;
      return;
    }
    if (box.span.canStartLine) breakIndex = index;
    lineWidth += box.width;
    while (lineWidth > maxWidth && index > startIndex && !isSpace(box)) {
      const endIndex = breakIndex > startIndex ? breakIndex : index;
      lines.push(boxes.slice(startIndex, endIndex));
      startIndex = endIndex;
      lineWidth = sumWidths(boxes.slice(startIndex, index + 1));
    }
  });
  lines.push(boxes.slice(startIndex));
  return lines.map((line) => dropRightWhile(line, isSpace));
};

/** The line grows beyond `lineHeight` where its glyphs or readings would overlap the adjacent line. */
const createLine = (texts: PositionedText[], { style }: Column): TextLine => {
  let ascent = style.lineHeight / 2 + style.fontSize * LINE_CENTER_RISE;
  let descent = style.lineHeight - ascent;
  for (const { text, rise } of texts) {
    const scale = text.fontSize / UNITS_PER_EM;
    ascent = Math.max(ascent, rise + text.shapedText.top * scale);
    descent = Math.max(descent, -rise - text.shapedText.bottom * scale);
  }
  return { texts, color: style.color, ascent, height: ascent + descent };
};

/** Readings follow the whole line, so that they do not interrupt its text when it is copied. */
const positionBoxes = (
  boxes: InlineBox[],
  column: Column,
  alignment: Alignment,
): PositionedText[] => {
  const bases: PositionedText[] = [];
  const readings: PositionedText[] = [];
  let left =
    column.left +
    (column.width - sumWidths(boxes)) * INDENT_FRACTIONS[alignment];
  boxes.sort(
    (first, second) => first.span.visualIndex - second.span.visualIndex,
  );
  for (const { width, base, reading } of boxes) {
    bases.push({ text: base, left: left + (width - base.width) / 2, rise: 0 });
    if (reading) {
      readings.push({
        text: reading,
        left: left + (width - reading.width) / 2,
        rise: base.fontSize * READING_RISE,
      });
    }
    left += width;
  }
  return bases.concat(readings);
};

export const layOutParagraph = (
  paragraph: CueParagraph,
  column: Column,
  alignment: Alignment,
): TextLine[] =>
  wrapBoxes(measureSpans(splitSpans(paragraph), column), column.width).map(
    (boxes) => createLine(positionBoxes(boxes, column, alignment), column),
  );
