import type { CueContent } from "@/src/data/cue";

import { isBlank, joinLines } from "../lines";
import { parseSrtMarkup } from "../markup";
import {
  ARROW_TIMING_LINE,
  parseArrowTimingLine,
  parseTimedBlocks,
} from "./timedBlocks";

const isInteger = (line: string): boolean =>
  !isBlank(line) && Number.isInteger(Number(line));

const hasSequenceNumbers = (lines: readonly string[]): boolean => {
  const firstTimingIndex = lines.findIndex((line) =>
    ARROW_TIMING_LINE.test(line),
  );
  return lines.slice(0, firstTimingIndex).some(isInteger);
};

/** Excludes the next cue's sequence number from a body, but not a line of text such as "1989". */
const findTextEnd = (
  lines: readonly string[],
  startIndex: number,
  endIndex: number,
  isNumbered: boolean,
): number => {
  let lastIndex = endIndex - 1;
  while (lastIndex >= startIndex && isBlank(lines[lastIndex])) lastIndex--;
  if (!isInteger(lines[lastIndex])) return endIndex;

  const followsBlankLine = isBlank(lines[lastIndex - 1]);
  if (endIndex === lines.length) {
    const isTruncatedCue =
      isNumbered &&
      followsBlankLine &&
      joinLines(lines, startIndex, lastIndex) !== "";
    return isTruncatedCue ? lastIndex : endIndex;
  }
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
