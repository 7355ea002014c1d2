import type { CueContent } from "@/src/data/cue";

import { appendCue, createCue, DEFAULT_CUE_DURATION_MS } from "../cueList";
import { parseHtmlMarkup } from "../markup";

// SAMI files rarely close these elements, so an HTML parser would nest each cue inside the last.
const SYNC_OR_PARAGRAPH_TAG = /<(sync|p)(\s[^<>]*)?>|<\/body>/gi;
const COMMENT = /<!--[^]*?(?:-->|(?=<\/style>)|$)/gi;
const START_ATTRIBUTE = /\bstart\s*=\s*["']?(\d{1,12})/i;
const END_ATTRIBUTE = /\bend\s*=\s*["']?(\d{1,12})/i;
const CLASS_ATTRIBUTE = /\bclass\s*=\s*["']?([\w-]+)/i;

type Section = {
  tagName: string;
  attributes: string;
  markup: string;
  isFollowedByParagraph: boolean;
};

/** Yields each SYNC and P tag with the markup between it and the next one. */
function* readSections(document: string): Generator<Section> {
  const pattern = new RegExp(SYNC_OR_PARAGRAPH_TAG);
  let match = pattern.exec(document);
  while (match) {
    const [, tagName, attributes = ""] = match;
    const markupStart = pattern.lastIndex;
    match = pattern.exec(document);
    if (tagName)
      yield {
        tagName: tagName.toLowerCase(),
        attributes,
        markup: document.slice(markupStart, match?.index),
        isFollowedByParagraph: match?.[1]?.toLowerCase() === "p",
      };
  }
}

/** A paragraph lasts until the next SYNC that addresses its class. Each class is one language. */
export const parseSami = (lines: readonly string[]): CueContent[] => {
  const cues: CueContent[] = [];
  const openCuesByClass = new Map<string, CueContent[]>();
  let startMs = NaN;
  let endMs = NaN;

  const closeCues = (className: string): void => {
    const openCues = openCuesByClass.get(className);
    if (!openCues || openCues[0].startMs === startMs) return;
    for (const cue of openCues) if (startMs > cue.startMs) cue.endMs = startMs;
    openCuesByClass.delete(className);
  };

  let className = "";
  for (const {
    tagName,
    attributes,
    markup,
    isFollowedByParagraph,
  } of readSections(lines.join("\n").replace(COMMENT, ""))) {
    if (tagName === "sync") {
      startMs = Number(START_ATTRIBUTE.exec(attributes)?.[1]);
      endMs = Number(END_ATTRIBUTE.exec(attributes)?.[1]);
      if (isFollowedByParagraph && markup.trim() === "") continue;
    }
    if (Number.isNaN(startMs)) continue;
    className =
      CLASS_ATTRIBUTE.exec(attributes)?.[1].toLowerCase() ?? className;
    closeCues(className);

    const styledText = parseHtmlMarkup(markup);
    if (styledText.text === "") continue;
    const hasEnd = endMs > startMs;
    const cue = createCue(
      startMs,
      hasEnd ? endMs : startMs + DEFAULT_CUE_DURATION_MS,
      styledText,
    );
    appendCue(cues, cue);
    if (hasEnd) continue;
    const openCues = openCuesByClass.get(className) ?? [];
    openCues.push(cue);
    openCuesByClass.set(className, openCues);
  }
  return cues;
};
