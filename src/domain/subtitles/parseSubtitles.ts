import type { CueContent } from "@/src/data/cue";
import type { SubtitleTrack } from "@/src/data/subtitleTrack";

import { parseAss } from "./formats/ass";
import { parseLrc } from "./formats/lrc";
import { MICRODVD_LINE, parseMicroDvd } from "./formats/microDvd";
import { parseSami } from "./formats/sami";
import { parseSbv, SBV_TIMING_LINE } from "./formats/sbv";
import { parseSrt } from "./formats/srt";
import { ARROW_TIMING_LINE } from "./formats/timedBlocks";
import { parseTtml } from "./formats/ttml";
import { parseVtt } from "./formats/vtt";
import { isBlank, splitLines } from "./lines";
import { normalizeCues } from "./normalizeCues";

export type ParsedSubtitles = {
  format: SubtitleTrack["format"];
  /** Sorted by `startMs`, in file order on ties. */
  cues: CueContent[];
};

/** The fields of a track that come from its source file. */
export type ImportedTrack = ParsedSubtitles &
  Pick<SubtitleTrack, "origin" | "language" | "label">;

type FormatParser = {
  format: SubtitleTrack["format"];
  /** Matches a line that identifies the format. */
  signature: RegExp;
  parseLines(lines: readonly string[], mediaDurationMs: number): CueContent[];
};

const FORMAT_PARSERS: FormatParser[] = [
  { format: "vtt", signature: /^WEBVTT/, parseLines: parseVtt },
  { format: "srt", signature: ARROW_TIMING_LINE, parseLines: parseSrt },
  {
    format: "ass",
    signature: /^(?:\[(?:script info|events)\]$|dialogue:[^,]*,\s*\d+:)/i,
    parseLines: parseAss,
  },
  { format: "lrc", signature: /^\[\d+:\d[\d:.,]*\]/, parseLines: parseLrc },
  {
    format: "internal",
    signature: /<(?:\w+:)?tt(?:[\s>]|$)/,
    parseLines: parseTtml,
  },
  {
    format: "internal",
    signature: /<(?:sami>|sync\s)/i,
    parseLines: parseSami,
  },
  { format: "internal", signature: SBV_TIMING_LINE, parseLines: parseSbv },
  { format: "internal", signature: MICRODVD_LINE, parseLines: parseMicroDvd },
];

/** The number of non-blank lines searched for a signature, so that other files are refused quickly. */
const MAX_PREAMBLE_LINE_COUNT = 1000;

const detectFormat = (lines: readonly string[]): FormatParser | null => {
  let preambleLineCount = 0;
  for (const line of lines) {
    if (isBlank(line)) continue;
    const parser = FORMAT_PARSERS.find(({ signature }) => signature.test(line));
    if (parser) return parser;
    if (++preambleLineCount > MAX_PREAMBLE_LINE_COUNT) break;
  }
  return null;
};

/** An interrupted download or a fixed-width export leaves NUL padding in a file. */
const removeNullPadding = (text: string): string =>
  text.includes("\0") ? text.replace(/\0+/g, " ") : text;

/**
 * Parses any supported format, detected from the content. Unrecognised text has no cues; the only
 * error is SubtitleLimitError. `mediaDurationMs` ends the last LRC line and is 0 when unknown.
 */
export const parseSubtitles = (
  text: string,
  mediaDurationMs = 0,
): ParsedSubtitles => {
  const lines = splitLines(removeNullPadding(text));
  const parser = detectFormat(lines);
  if (!parser) return { format: "internal", cues: [] };
  return {
    format: parser.format,
    cues: normalizeCues(parser.parseLines(lines, mediaDurationMs)),
  };
};
