import type { CueContent } from "@/src/data/cue";

import {
  appendCue,
  createCue,
  DEFAULT_CUE_DURATION_MS,
  endCuesAtNextStart,
  hasText,
  sortByStart,
} from "../cueList";
import { assertWithinLimit, MAX_CUE_COUNT } from "../limits";
import { parseSrtMarkup } from "../markup";
import type { StyledText } from "../styledText";
import { parseTimestamp } from "../timestamp";

const OFFSET_TAG = /^\[offset:\s*([+-]?\d{1,9})\s*\]/i;
const WORD_TIMESTAMP = /\[\d+:\d+[.:]\d+\]/g;

/** In LRC, `[01:02:03]` holds minutes, seconds and hundredths. `[01:02:03.00]` starts with hours. */
const parseTimeTag = (
  line: string,
  openIndex: number,
  closeIndex: number,
): number | null => {
  const separatorIndex = closeIndex - 3;
  const hasColonFraction =
    line[separatorIndex] === ":" &&
    line.indexOf(":", openIndex) < separatorIndex;
  if (!hasColonFraction) return parseTimestamp(line, openIndex + 1);
  return parseTimestamp(
    `${line.slice(openIndex + 1, separatorIndex)}.${line.slice(separatorIndex + 1, closeIndex)}`,
    0,
  );
};

const parseLyrics = (lyrics: string): StyledText =>
  parseSrtMarkup(
    (lyrics.includes("[") ? lyrics.replace(WORD_TIMESTAMP, "") : lyrics).trim(),
  );

/** Appends one cue for each leading time tag of `line`. The caller sets the end times. */
const appendLineCues = (cues: CueContent[], line: string): void => {
  const startTimesMs: number[] = [];
  let index = 0;
  while (line[index] === "[") {
    const closeIndex = line.indexOf("]", index);
    const startMs =
      closeIndex === -1 ? null : parseTimeTag(line, index, closeIndex);
    if (startMs === null) break;
    assertWithinLimit(startTimesMs.push(startMs), MAX_CUE_COUNT);
    index = closeIndex + 1;
    while (line[index] === " ") index++;
  }
  if (startTimesMs.length === 0) return;
  const lyrics = parseLyrics(line.slice(index));
  for (const startMs of startTimesMs)
    appendCue(cues, createCue(startMs, startMs, lyrics));
};

export const parseLrc = (
  lines: readonly string[],
  mediaDurationMs: number,
): CueContent[] => {
  const cues: CueContent[] = [];
  let offsetMs = 0;
  for (const untrimmedLine of lines) {
    const line = untrimmedLine.trim();
    const previousCueCount = cues.length;
    appendLineCues(cues, line);
    if (cues.length === previousCueCount)
      offsetMs = Number(OFFSET_TAG.exec(line)?.[1] ?? offsetMs);
  }
  if (cues.length === 0) return [];

  sortByStart(cues);
  for (const cue of cues) cue.startMs -= offsetMs;
  const lastStartMs = cues[cues.length - 1].startMs;
  endCuesAtNextStart(
    cues,
    mediaDurationMs > Math.max(0, lastStartMs)
      ? mediaDurationMs
      : lastStartMs + DEFAULT_CUE_DURATION_MS,
  );
  for (const cue of cues) if (cue.startMs < 0) cue.startMs = 0;
  // A time tag without text only ends the previous line.
  return cues.filter(hasText);
};
