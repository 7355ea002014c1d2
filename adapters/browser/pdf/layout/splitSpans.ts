import createBidi from "bidi-js";

import type {
  CueParagraph,
  TextRun,
} from "@/src/domain/subtitle-layout/cueParagraphs";
import {
  RIGHT_TO_LEFT_CHARACTER,
  type TextDirection,
} from "@/src/domain/text/textDirection";

import { findBreakIndexes } from "./findBreakIndexes";

/** Text of one style and direction without a line break opportunity. A space or line feed is its own span. */
export type Span = TextRun & {
  isRtl: boolean;
  canStartLine: boolean;
  /** Sorting the spans of a line by this orders them from left to right. */
  visualIndex: number;
};

type BidiOrder = {
  /** Returns the embedding level at `index`, which is odd for right-to-left text. */
  getLevel(index: number): number;
  getVisualIndex(index: number): number;
};

const LEFT_TO_RIGHT_ORDER: BidiOrder = {
  getLevel: () => 0,
  getVisualIndex: (index) => index,
};

/** bidi-js classifies UTF-16 code units, so it would treat an emoji as left-to-right instead of neutral. */
const ASTRAL_SYMBOLS = /[\u{1F000}-\u{1FAFF}]/gu;
const TWO_NEUTRAL_CHARACTERS = "\uFFFC\uFFFC";

const bidi = createBidi();

const resolveBidiOrder = (
  text: string,
  direction: TextDirection,
): BidiOrder => {
  if (direction === "ltr" && !RIGHT_TO_LEFT_CHARACTER.test(text))
    return LEFT_TO_RIGHT_ORDER;
  const embedding = bidi.getEmbeddingLevels(
    text.replace(ASTRAL_SYMBOLS, TWO_NEUTRAL_CHARACTERS),
    direction,
  );
  const visualIndexes = new Uint32Array(text.length);
  bidi.getReorderedIndices(text, embedding).forEach((index, visualIndex) => {
    visualIndexes[index] = visualIndex;
  });
  return {
    getLevel: (index) => embedding.levels[index],
    getVisualIndex: (index) => visualIndexes[index],
  };
};

const isSeparator = (character: string): boolean =>
  character === " " || character === "\n";

/** Returns the spans of a paragraph in logical order. A ruby base stays one span. */
export const splitSpans = ({ direction, runs }: CueParagraph): Span[] => {
  const text = runs.map((run) => run.text).join("");
  const breakIndexes = findBreakIndexes(text);
  const { getLevel, getVisualIndex } = resolveBidiOrder(text, direction);
  const isBoundary = (index: number): boolean =>
    isSeparator(text[index]) ||
    isSeparator(text[index - 1]) ||
    breakIndexes.has(index) ||
    getLevel(index) !== getLevel(index - 1);

  const spans: Span[] = [];
  let start = 0;
  for (const run of runs) {
    const runEnd = start + run.text.length;
    while (start < runEnd) {
      let end = run.reading ? runEnd : start + 1;
      while (end < runEnd && !isBoundary(end)) end++;
      spans.push({
        text: text.slice(start, end),
        isItalic: run.isItalic,
        reading: run.reading,
        isRtl: getLevel(start) % 2 === 1,
        canStartLine: breakIndexes.has(start),
        visualIndex: getVisualIndex(start),
      });
      start = end;
    }
  }
  return spans;
};
