import type { CueContent } from "@/src/data/cue";

import { joinLines } from "../lines";
import { parseSrtMarkup } from "../markup";
import { parseTimedBlocks } from "./timedBlocks";

export const SBV_TIMING_LINE = /^\s*\d+:\d+:\d+\.\d+ ?, ?\d+:\d+:\d+\.\d+\s*$/;

/** SubViewer 2 has the same timing lines as SBV and marks line breaks this way. */
const SUBVIEWER_LINE_BREAK = /\[br\]/gi;

export const parseSbv = (lines: readonly string[]): CueContent[] =>
  parseTimedBlocks(lines, {
    timingLine: SBV_TIMING_LINE,
    endTimeDelimiter: ",",
    parseBody: (startIndex, endIndex) =>
      parseSrtMarkup(
        joinLines(lines, startIndex, endIndex).replace(
          SUBVIEWER_LINE_BREAK,
          "<br>",
        ),
      ),
  });
