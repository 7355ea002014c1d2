import type { CueContent } from "@/src/data/cue";

import { joinLines } from "../lines";
import { parseSrtMarkup } from "../markup";
import { parseTimestamp } from "../timestamp";
import { parseTimedBlocks } from "./timedBlocks";

export const SBV_TIMING_LINE = /^\d+:\d+:\d+\.\d+ ?, ?\d+:\d+:\d+\.\d+$/;

/** SubViewer 2 has the same timing lines as SBV and marks line breaks this way. */
const SUBVIEWER_LINE_BREAK = /\[br\]/gi;

export const parseSbv = (lines: readonly string[]): CueContent[] =>
  parseTimedBlocks(lines, {
    parseTimingLine: (line) =>
      SBV_TIMING_LINE.test(line)
        ? {
            startMs: parseTimestamp(line, 0) ?? NaN,
            endMs: parseTimestamp(line, line.indexOf(",") + 1) ?? NaN,
          }
        : null,
    parseBody: (startIndex, endIndex) =>
      parseSrtMarkup(
        joinLines(lines, startIndex, endIndex).replace(
          SUBVIEWER_LINE_BREAK,
          "<br>",
        ),
      ),
  });
