import type { CueContent } from "@/src/data/cue";

import { appendCue, createCue } from "../../subtitles/cueList";
import {
  type AssEvent,
  convertAssEvents,
} from "../../subtitles/formats/assEvents";
import { readAssStyles } from "../../subtitles/formats/assStyles";
import { joinLines, splitLines } from "../../subtitles/lines";
import { parseSrtMarkup, parseVttMarkup } from "../../subtitles/markup";
import type { ParsedSubtitles } from "../../subtitles/parseSubtitles";
import type { StyledText } from "../../subtitles/styledText";

export type TextPacket = { startMs: number; endMs: number; text: string };

export type TextCodec = {
  format: ParsedSubtitles["format"];
  convertPackets(
    packets: readonly TextPacket[],
    codecPrivate: string,
  ): CueContent[];
};

const createMarkupCodec = (
  format: TextCodec["format"],
  parseMarkup: (markup: string) => StyledText,
  headerLineCount = 0,
): TextCodec => ({
  format,
  convertPackets(packets) {
    const cues: CueContent[] = [];
    for (const { startMs, endMs, text } of packets) {
      const lines = splitLines(text);
      appendCue(
        cues,
        createCue(
          startMs,
          endMs,
          parseMarkup(joinLines(lines, headerLineCount, lines.length)),
        ),
      );
    }
    return cues;
  },
});

/** ReadOrder, Layer, Style, Name, MarginL, MarginR, MarginV, Effect, Text. */
const ASS_PACKET = /^([^,]*),[^,]*,([^,]*),([^,]*),(?:[^,]*,){3}([^,]*),/;

const convertAssPackets = (
  packets: readonly TextPacket[],
  scriptHeader: string,
): CueContent[] => {
  const events: (AssEvent & { readOrder: number })[] = [];
  for (const { startMs, endMs, text } of packets) {
    const match = ASS_PACKET.exec(text);
    if (!match) continue;
    const [prefix, readOrder, style, actor, effect] = match;
    events.push({
      startMs,
      endMs,
      style,
      actor,
      effect,
      isComment: false,
      markup: text.slice(prefix.length),
      readOrder: Number(readOrder) || 0,
    });
  }
  events.sort((first, second) => first.readOrder - second.readOrder);
  return convertAssEvents(events, readAssStyles(splitLines(scriptHeader)));
};

export const findTextCodec = (codecId: string): TextCodec | null => {
  switch (codecId) {
    case "S_TEXT/UTF8":
    case "S_TEXT/ASCII":
      return createMarkupCodec("srt", parseSrtMarkup);
    case "S_TEXT/WEBVTT":
      return createMarkupCodec("vtt", parseVttMarkup);
    case "D_WEBVTT/SUBTITLES":
    case "D_WEBVTT/CAPTIONS":
      // In WebM, the cue's identifier and settings precede its text, on one line each.
      return createMarkupCodec("vtt", parseVttMarkup, 2);
    case "S_TEXT/ASS":
    case "S_TEXT/SSA":
    case "S_ASS":
    case "S_SSA":
      return { format: "ass", convertPackets: convertAssPackets };
    default:
      return null;
  }
};
