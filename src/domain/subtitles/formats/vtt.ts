import type { CueContent } from "@/src/data/cue";

import { isBlank, joinLines } from "../lines";
import { parseVttMarkup } from "../markup";
import { parseArrowTimingLine, parseTimedBlocks } from "./timedBlocks";

const NON_CUE_BLOCK = /^(?:NOTE|STYLE|REGION)(?:\s|$)/;

/** The payload is the first block of a body. Comments and the next cue's identifier follow it. */
const readPayload = (
  lines: readonly string[],
  startIndex: number,
  endIndex: number,
): string => {
  const hasNextIdentifier =
    endIndex < lines.length &&
    endIndex - 2 >= startIndex &&
    isBlank(lines[endIndex - 2]);
  const bodyEnd = hasNextIdentifier ? endIndex - 1 : endIndex;

  let blockStart = startIndex;
  while (blockStart < bodyEnd && isBlank(lines[blockStart])) blockStart++;
  let blockEnd = blockStart;
  while (blockEnd < bodyEnd && lines[blockEnd] !== "") blockEnd++;

  const block = joinLines(lines, blockStart, blockEnd);
  return blockStart > startIndex && NON_CUE_BLOCK.test(block) ? "" : block;
};

export const parseVtt = (lines: readonly string[]): CueContent[] =>
  parseTimedBlocks(lines, {
    parseTimingLine: parseArrowTimingLine,
    parseBody: (startIndex, endIndex) =>
      parseVttMarkup(readPayload(lines, startIndex, endIndex)),
  });
