import type { CueContent } from "@/src/data/cue";

import { appendCue, createCue } from "../cueList";
import type { StyledText } from "../styledText";
import { parseTimestamp } from "../timestamp";

/** Word processors and translation tools turn `-->` into `->` or `—>`, and add spaces to times. */
export const ARROW_TIMING_LINE =
  /^\s*-?\d+:(?:[\d:.,\s]{1,40}-->|[\d:.,\s]{8,40}[-–—]{1,3} ?>)/;

/** A format in which each cue is a timing line followed by lines of text. */
type BlockSyntax = {
  timingLine: RegExp;
  /** The character that precedes the end time in a timing line. */
  endTimeDelimiter: string;
  /** Receives the indexes of the lines between two timing lines; `endIndex` is exclusive. */
  parseBody(startIndex: number, endIndex: number): StyledText;
};

const findTimingLine = (
  lines: readonly string[],
  timingLine: RegExp,
  startIndex: number,
): number => {
  let index = startIndex;
  while (index < lines.length && !timingLine.test(lines[index])) index++;
  return index;
};

/** A track that was shifted earlier can start at a negative time, which is clamped to 0. */
const parseStartTime = (line: string): number | null =>
  line[0] === "-" ? 0 : parseTimestamp(line, 0);

/** Timing lines delimit the cues, so missing or additional blank lines have no effect. */
export const parseTimedBlocks = (
  lines: readonly string[],
  { timingLine, endTimeDelimiter, parseBody }: BlockSyntax,
): CueContent[] => {
  const cues: CueContent[] = [];
  let timingIndex = findTimingLine(lines, timingLine, 0);
  while (timingIndex < lines.length) {
    const nextTimingIndex = findTimingLine(lines, timingLine, timingIndex + 1);
    const line = lines[timingIndex].trimStart();
    const startMs = parseStartTime(line);
    const endMs = parseTimestamp(line, line.indexOf(endTimeDelimiter) + 1);
    if (startMs !== null && endMs !== null) {
      appendCue(
        cues,
        createCue(startMs, endMs, parseBody(timingIndex + 1, nextTimingIndex)),
      );
    }
    timingIndex = nextTimingIndex;
  }
  return cues;
};
