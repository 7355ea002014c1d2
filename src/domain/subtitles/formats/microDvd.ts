import type { CueContent } from "@/src/data/cue";

import {
  appendCue,
  createCue,
  DEFAULT_CUE_DURATION_MS,
  hasText,
} from "../cueList";
import { parseSrtMarkup } from "../markup";
import type { StyledText } from "../styledText";

export const MICRODVD_LINE = /^\{(\d{1,9})\}\{(\d{0,9})\}/;

const DEFAULT_FRAME_RATE = 24_000 / 1001;
const FRAME_RATE = /^[1-9]\d{1,2}(?:[.,]\d+)?$/;
const CONTROL_CODE = /\{[a-z]:[^{}]*\}/gi;
/** A lower-case control code applies to its line, and an upper-case one to the whole cue. */
const ITALIC_LINE = /^\/|\{y:[bus, ]*i/;
const ITALIC_CUE = /\{Y:[bus, ]*i/;

const parseCueText = (text: string): StyledText => {
  const isCueItalic = ITALIC_CUE.test(text);
  const markup = text.replace(/[^|]+/g, (line) => {
    const content = line.replace(CONTROL_CODE, "").replace(/^\//, "").trim();
    return isCueItalic || ITALIC_LINE.test(line)
      ? `<i>${content}</i>`
      : content;
  });
  return parseSrtMarkup(markup.replace(/\|+/g, "<br>"));
};

export const parseMicroDvd = (lines: readonly string[]): CueContent[] => {
  const cues: CueContent[] = [];
  let frameRate = DEFAULT_FRAME_RATE;
  let cueWithoutEnd: CueContent | null = null;
  const convertFrameToMs = (frame: string): number =>
    Math.round((Number(frame) * 1000) / frameRate);

  for (const line of lines) {
    const match = MICRODVD_LINE.exec(line);
    if (!match) continue;
    const [prefix, startFrame, endFrame] = match;
    const text = line.slice(prefix.length).trim();
    if (cues.length === 0 && Number(startFrame) <= 1 && FRAME_RATE.test(text)) {
      frameRate = Number(text.replace(",", "."));
      continue;
    }
    const startMs = convertFrameToMs(startFrame);
    const endMs =
      endFrame === ""
        ? startMs + DEFAULT_CUE_DURATION_MS
        : convertFrameToMs(endFrame);
    const cue = createCue(startMs, endMs, parseCueText(text));
    appendCue(cues, cue);
    if (cueWithoutEnd) cueWithoutEnd.endMs = startMs;
    cueWithoutEnd = endFrame === "" ? cue : null;
  }
  return cues.filter(hasText);
};
