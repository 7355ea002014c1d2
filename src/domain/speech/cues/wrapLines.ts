import minBy from "lodash/minBy";
import range from "lodash/range";

import { type BreakType, joinWords, measureWidth, type Word } from "./words";

export const MAX_LINE_WIDTH = 42;

/** In characters of difference between the widths of the two lines. */
const LINE_BREAK_COSTS: Record<BreakType, number> = {
  sentence: 0,
  clause: 8,
  word: 26,
  character: 36,
};

/** Returns `words` as one line or two balanced lines, or undefined when two lines cannot hold them. */
export const wrapLines = (words: readonly Word[]): string | undefined => {
  const text = joinWords(words);
  if (measureWidth(text) <= MAX_LINE_WIDTH) return text;
  if (measureWidth(text) > 2 * MAX_LINE_WIDTH + " ".length) return undefined;

  const layouts = range(1, words.length).flatMap((index) => {
    const lines = [words.slice(0, index), words.slice(index)].map(joinWords);
    const [topWidth, bottomWidth] = lines.map(measureWidth);
    if (Math.max(topWidth, bottomWidth) > MAX_LINE_WIDTH) return [];
    const breakCost = LINE_BREAK_COSTS[words[index - 1].breakAfter];
    return { lines, cost: Math.abs(topWidth - bottomWidth) + breakCost };
  });
  return minBy(layouts, "cost")?.lines.join("\n");
};
