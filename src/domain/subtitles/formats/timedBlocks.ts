import type { CueContent } from "@/src/data/cue";

import { appendCue, createCue } from "../cueList";
import type { StyledText } from "../styledText";
import { parseFixedWidthTimestamp, parseTimestamp } from "../timestamp";

/** Word processors and translation tools turn `-->` into `->` or `—>`, and add spaces to times. */
export const ARROW_TIMING_LINE =
  /^-?\d+:(?:[\d:.,\s]{1,40}-->|[\d:.,\s]{8,40}[-–—]{1,3} ?>)/;

const DAMAGED_TIMING_LINE = /^\d\S?:\S{1,12} --> \d/;

const DIGIT_NINE = 0x39;
const MIN_TIMING_LINE_LENGTH = "0:0-->0:1".length;
const STANDARD_ARROW_INDEX = "00:00:00,000 --".length;

type Timing = { startMs: number; endMs: number };

/** A format in which each cue is a timing line followed by lines of text. */
type BlockSyntax = {
  /** Returns null for any other line. An unreadable time is NaN, which invalidates only its cue. */
  parseTimingLine(line: string): Timing | null;
  /** Receives the indexes of the lines between two timing lines; `endIndex` is exclusive. */
  parseBody(startIndex: number, endIndex: number): StyledText;
};

export const parseArrowTimingLine = (line: string): Timing | null => {
  if (line.length < MIN_TIMING_LINE_LENGTH || line.charCodeAt(0) > DIGIT_NINE)
    return null;

  // Nearly every timing line has the standard layout, which needs no pattern matching.
  if (line[STANDARD_ARROW_INDEX] === ">") {
    const startMs = parseFixedWidthTimestamp(line, 0);
    const endMs = parseFixedWidthTimestamp(line, STANDARD_ARROW_INDEX + 2);
    if (endMs > startMs) return { startMs, endMs };
  }

  if (!ARROW_TIMING_LINE.test(line))
    return DAMAGED_TIMING_LINE.test(line) ? { startMs: NaN, endMs: NaN } : null;
  return {
    // A track that was shifted earlier can start at a negative time.
    startMs: line[0] === "-" ? 0 : (parseTimestamp(line, 0) ?? NaN),
    endMs: parseTimestamp(line, line.indexOf(">") + 1) ?? NaN,
  };
};

/** Timing lines delimit the cues, so missing or additional blank lines have no effect. */
export const parseTimedBlocks = (
  lines: readonly string[],
  { parseTimingLine, parseBody }: BlockSyntax,
): CueContent[] => {
  const cues: CueContent[] = [];
  const lineCount = lines.length;
  let timing: Timing | null = null;
  let bodyStart = 0;
  for (let index = 0; index < lineCount; index++) {
    const nextTiming = parseTimingLine(lines[index]);
    if (!nextTiming) continue;
    if (timing)
      appendCue(
        cues,
        createCue(timing.startMs, timing.endMs, parseBody(bodyStart, index)),
      );
    timing = nextTiming;
    bodyStart = index + 1;
  }
  if (timing)
    appendCue(
      cues,
      createCue(timing.startMs, timing.endMs, parseBody(bodyStart, lineCount)),
    );
  return cues;
};
