import type { TextStyle } from "@/src/domain/export/studySheetStyle";
import { getTextDirection } from "@/src/domain/text/textDirection";

import type { Span } from "./splitSpans";
import type { TextShaper } from "../fonts/createTextShaper";
import {
  joinClusters,
  type ShapedText,
  UNITS_PER_EM,
} from "../fonts/shapedText";

export type Column = {
  left: number;
  width: number;
  style: TextStyle;
  shapeText: TextShaper;
};

/** `fontSize` and `width` are in points. */
export type SizedText = {
  shapedText: ShapedText;
  fontSize: number;
  width: number;
};

/** The space that a span occupies in a line. `base` and `reading` are centred in it. */
export type InlineBox = {
  span: Span;
  width: number;
  base: SizedText;
  reading: SizedText | null;
};

const READING_SCALE = 0.5;

const sizeText = (shapedText: ShapedText, fontSize: number): SizedText => ({
  shapedText,
  fontSize,
  width: (shapedText.advance * fontSize) / UNITS_PER_EM,
});

/** A reading that is wider than `column` is scaled down to fit. */
const measureReading = (
  text: string,
  { width, style, shapeText }: Column,
): SizedText => {
  const shapedText = shapeText({
    text,
    isItalic: false,
    isRtl: getTextDirection(text) === "rtl",
  });
  const maxFontSize = (width * UNITS_PER_EM) / shapedText.advance;
  return sizeText(
    shapedText,
    Math.min(style.fontSize * READING_SCALE, maxFontSize),
  );
};

const createBox = (
  span: Span,
  base: SizedText,
  reading: SizedText | null,
): InlineBox => ({
  span,
  width: Math.max(base.width, reading?.width ?? 0),
  base,
  reading,
});

/** Returns one box for each cluster of `box`, in logical order. The leftmost keeps the reading. */
const splitClusters = ({ span, base, reading }: InlineBox): InlineBox[] => {
  const { clusters } = base.shapedText;
  const boxes = clusters.map((cluster, index) =>
    createBox(
      {
        ...span,
        canStartLine: true,
        visualIndex: span.visualIndex + index / clusters.length,
      },
      sizeText(joinClusters([cluster]), base.fontSize),
      index === 0 ? reading : null,
    ),
  );
  return span.isRtl ? boxes.reverse() : boxes;
};

/** Shapes `spans`. A span that is wider than `column` is divided so that it can wrap. */
export const measureSpans = (
  spans: readonly Span[],
  column: Column,
): InlineBox[] => {
  const boxes: InlineBox[] = [];
  for (const span of spans) {
    const base = sizeText(column.shapeText(span), column.style.fontSize);
    const box = createBox(
      span,
      base,
      span.reading ? measureReading(span.reading, column) : null,
    );
    if (base.width <= column.width) boxes.push(box);
    else for (const clusterBox of splitClusters(box)) boxes.push(clusterBox);
  }
  return boxes;
};
