import type { CueContent } from "@/src/data/cue";

import { isBlank, joinLines } from "../lines";
import { parseSrtMarkup } from "../markup";
import {
  ARROW_TIMING_LINE,
  parseArrowTimingLine,
  parseTimedBlocks,
} from "./timedBlocks";

const PARTIAL_TIMING_LINE = /^0[\d:., -]*$/;

const isInteger = (line: string): boolean =>
  !isBlank(line) && Number.isInteger(Number(line));

const hasSequenceNumbers = (lines: readonly string[]): boolean => {
  const firstTimingIndex = lines.findIndex((line) =>
    ARROW_TIMING_LINE.test(line),
  );
  return lines.slice(0, firstTimingIndex).some(isInteger);
};

/** Excludes the sequence number and partial timing line at which a truncated file ends. */
const findLastCueEnd = (
  lines: readonly string[],
  startIndex: number,
): number => {
  let index = lines.length - 1;
  while (index >= startIndex && isBlank(lines[index])) index--;
  if (
    index > startIndex &&
    PARTIAL_TIMING_LINE.test(lines[index]) &&
    isInteger(lines[index - 1])
  )
    index--;
  const isTruncated =
    isInteger(lines[index]) &&
    isBlank(lines[index - 1]) &&
    joinLines(lines, startIndex, index) !== "";
  return isTruncated ? index : lines.length;
};

/** Excludes the next cue's sequence number from a body, but not a line of text such as "1989". */
const findTextEnd = (
  lines: readonly string[],
  startIndex: number,
  endIndex: number,
  isNumbered: boolean,
): number => {
  if (endIndex === lines.length)
    return isNumbered ? findLastCueEnd(lines, startIndex) : endIndex;

  let lastIndex = endIndex - 1;
  while (lastIndex >= startIndex && isBlank(lines[lastIndex])) lastIndex--;
  if (!isInteger(lines[lastIndex])) return endIndex;

  const followsBlankLine = isBlank(lines[lastIndex - 1]);
  const precedesTimingLine = lastIndex === endIndex - 1;
  const isSequenceNumber = isNumbered
    ? followsBlankLine || precedesTimingLine
    : followsBlankLine && precedesTimingLine;
  return isSequenceNumber ? lastIndex : endIndex;
};

export const parseSrt = (lines: readonly string[]): CueContent[] => {
  const isNumbered = hasSequenceNumbers(lines);
  return parseTimedBlocks(lines, {
    parseTimingLine: parseArrowTimingLine,
    parseBody: (startIndex, endIndex) =>
      parseSrtMarkup(
        joinLines(
          lines,
          startIndex,
          findTextEnd(lines, startIndex, endIndex, isNumbered),
        ),
      ),
  });
};
