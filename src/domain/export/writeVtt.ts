import type { CueContent } from "@/src/data/cue";

import { applyOffset } from "./applyOffset";
import { formatTimestamp } from "./formatTimestamp";
import { joinCueBlocks } from "./joinCueBlocks";
import { escapeMarkup, isPlainCue, writeCueMarkup } from "./writeCueMarkup";

const MARKUP_CHARACTER = /[&<>{]/;

/** `{\` is escaped too, because players remove ASS override blocks from WebVTT. */
const escapeVttText = (text: string): string =>
  MARKUP_CHARACTER.test(text)
    ? escapeMarkup(text).replace(/\{(?=\\)/g, "&#123;")
    : text;

const writeVttBlock = (cue: CueContent): string => {
  const text = isPlainCue(cue) ? cue.text : writeCueMarkup(cue, escapeVttText);
  return `${formatTimestamp(cue.startMs, ".")} --> ${formatTimestamp(cue.endMs, ".")}\n${text}\n\n`;
};

/** Writes `cues` as WebVTT with `offsetMs` applied. Italics and ruby are kept. */
export const writeVtt = (cues: readonly CueContent[], offsetMs = 0): string =>
  `WEBVTT\n\n${joinCueBlocks(applyOffset(cues, offsetMs), writeVttBlock)}`;
