import type { CueContent } from "@/src/data/cue";

import { applyOffset } from "./applyOffset";
import { formatTimestamp } from "./formatTimestamp";
import { joinCueBlocks } from "./joinCueBlocks";
import { isPlainCue, writeCueMarkup } from "./writeCueMarkup";
import { parseArrowTimingLine } from "../subtitles/formats/timedBlocks";

/**
 * SRT has no escaping rule, and many players display entities verbatim. Text that would be parsed
 * as syntax is therefore interrupted by an empty element, which players remove.
 */
const EMPTY_ELEMENT = "<b></b>";

const SYNTAX_CHARACTER = /[<&{]/;
/** Matches the first character of a possible tag, entity or override block. */
const SYNTAX_START = /<(?=\/?[a-z]|[^<]*>)|&(?=#?\w+;)|\{(?=\\|\/?[ibu]\})/gi;

const escapeSrtText = (text: string): string =>
  SYNTAX_CHARACTER.test(text)
    ? text.replace(SYNTAX_START, (character) => character + EMPTY_ELEMENT)
    : text;

const escapeTimingLine = (line: string): string =>
  parseArrowTimingLine(line.trim()) ? EMPTY_ELEMENT + line : line;

const writeSrtText = ({ text, italics }: CueContent): string => {
  const markup = writeCueMarkup({ text, italics }, escapeSrtText);
  return markup.includes(":")
    ? markup.split("\n").map(escapeTimingLine).join("\n")
    : markup;
};

const writeSrtBlock = (cue: CueContent, index: number): string => {
  const text = isPlainCue(cue) ? cue.text : writeSrtText(cue);
  return `${index + 1}\n${formatTimestamp(cue.startMs, ",")} --> ${formatTimestamp(cue.endMs, ",")}\n${text}\n\n`;
};

/** Writes `cues` as SubRip with `offsetMs` applied. Italics are kept; the format has no ruby. */
export const writeSrt = (cues: readonly CueContent[], offsetMs = 0): string =>
  joinCueBlocks(applyOffset(cues, offsetMs), writeSrtBlock);
