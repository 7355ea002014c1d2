import type { CueContent } from "@/src/data/cue";

import { applyOffset } from "./applyOffset";
import { formatTimestamp } from "./formatTimestamp";
import { writeCueMarkup } from "./writeCueMarkup";
import { parseArrowTimingLine } from "../subtitles/formats/timedBlocks";
import { parseSrtMarkup } from "../subtitles/markup";

const MARKUP_CHARACTER = /[&<{]/;

const escapeIfMarkup = (token: string, firstCharacterEntity: string): string =>
  parseSrtMarkup(token).text === token
    ? token
    : firstCharacterEntity + token.slice(1);

/**
 * SRT has no escaping rule and many players display entities verbatim. Only a token that would
 * otherwise be parsed as an entity or a tag is therefore escaped.
 */
const escapeSrtText = (text: string): string =>
  MARKUP_CHARACTER.test(text)
    ? text
        .replace(/&#?\w+;/g, (token) => escapeIfMarkup(token, "&amp;"))
        .replace(/<[^<>]*>/g, (token) => escapeIfMarkup(token, "&lt;"))
        // These tags could extend to the closing delimiter in a later text run.
        .replace(/<(?=\/?(?:font|span|v|lang)\b)/gi, "&lt;")
        .replace(/\{(?=\\|\/?[ibu]\})/gi, "&#123;")
    : text;

const escapeTimingLine = (line: string): string =>
  parseArrowTimingLine(line.trim()) ? line.replace(":", "&#58;") : line;

const writeSrtText = ({ text, italics }: CueContent): string => {
  const markup = writeCueMarkup({ text, italics }, escapeSrtText);
  return markup.includes(":")
    ? markup.split("\n").map(escapeTimingLine).join("\n")
    : markup;
};

/** Writes `cues` as SubRip with `offsetMs` applied. Italics are kept; the format has no ruby. */
export const writeSrt = (cues: readonly CueContent[], offsetMs = 0): string =>
  applyOffset(cues, offsetMs)
    .map(
      (cue, index) =>
        `${index + 1}\n${formatTimestamp(cue.startMs, ",")} --> ${formatTimestamp(cue.endMs, ",")}\n${writeSrtText(cue)}\n\n`,
    )
    .join("");
