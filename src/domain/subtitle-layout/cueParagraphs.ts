import sortedUniq from "lodash/sortedUniq";

import type { CueContent, TextRange } from "@/src/data/cue";

import { getTextDirection, type TextDirection } from "../text/textDirection";

export type StyledText = Pick<CueContent, "text" | "italics" | "rubies">;

/** A substring with uniform formatting. `reading` is its ruby annotation. */
export type TextRun = { text: string; isItalic: boolean; reading?: string };

/** Consecutive lines of a cue that share a direction. */
export type CueParagraph = { direction: TextDirection; runs: TextRun[] };

type ParagraphRange = TextRange & { direction: TextDirection };

/** Opening brackets, then one CJK character or one word, then closing punctuation and spaces. */
const WRAP_UNIT =
  /[「『（]*(?:[\u2E80-\u9FFF\uF900-\uFAFF\uFF00-\uFFEF]|[^\s\u2E80-\u9FFF\uF900-\uFAFF\uFF00-\uFFEF]+)[、。，！？」』）ー…]*[^\S\n]*|\s/gu;

const containsIndex = ({ start, end }: TextRange, index: number): boolean =>
  start <= index && index < end;

const findParagraphRanges = (text: string): ParagraphRange[] => {
  const ranges: ParagraphRange[] = [];
  let start = 0;
  for (const line of text.split("\n")) {
    const end = start + line.length;
    const direction = getTextDirection(line);
    const previousRange = ranges.at(-1);
    if (previousRange?.direction === direction) previousRange.end = end;
    else ranges.push({ start, end, direction });
    start = end + 1;
  }
  return ranges;
};

const splitRuns = (
  { text, italics = [], rubies = [] }: StyledText,
  range: TextRange,
): TextRun[] => {
  // An italic boundary inside a ruby base is ignored, because the base must remain one run.
  const innerBoundaries = [...italics, ...rubies]
    .flatMap(({ start, end }) => [start, end])
    .filter((index) => containsIndex(range, index))
    .filter(
      (index) => !rubies.some((ruby) => ruby.start < index && index < ruby.end),
    )
    .sort((first, second) => first - second);
  const boundaries = sortedUniq([range.start, ...innerBoundaries, range.end]);

  return boundaries.slice(0, -1).map((start, index) => ({
    text: text.slice(start, boundaries[index + 1]),
    isItalic: italics.some((italic) => containsIndex(italic, start)),
    reading: rubies.find((ruby) => ruby.start === start)?.reading,
  }));
};

export const splitCueParagraphs = (cue: StyledText): CueParagraph[] =>
  findParagraphRanges(cue.text).map((range) => ({
    direction: range.direction,
    runs: splitRuns(cue, range),
  }));

/**
 * Splits `runs` into lines of units that must not wrap internally. React Native has no ruby
 * layout, so annotated text is rendered as a wrapping row of these units.
 */
export const splitWrapUnits = (runs: readonly TextRun[]): TextRun[][] => {
  const units = runs.flatMap((run) =>
    run.reading
      ? [run]
      : (run.text.match(WRAP_UNIT) ?? []).map((text) => ({ ...run, text })),
  );
  const lines: TextRun[][] = [[]];
  for (const unit of units) {
    if (unit.text === "\n") lines.push([]);
    else lines[lines.length - 1].push(unit);
  }
  return lines;
};
