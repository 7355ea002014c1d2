import type { CueContent } from "@/src/data/cue";

import { createCue } from "../../subtitles/cueList";
import { decodeText } from "../../subtitles/decodeText";
import { parseTtml } from "../../subtitles/formats/ttml";
import { joinLines, splitLines } from "../../subtitles/lines";
import { parseVttMarkup } from "../../subtitles/markup";
import type { ParsedSubtitles } from "../../subtitles/parseSubtitles";
import { StyledTextBuilder } from "../../subtitles/styledText";
import { decodeNullTerminatedText, readUnsigned } from "../bytes";
import { getBox, listBoxes } from "./boxes";

const STYLE_RECORD_BYTES = 12;
const ITALIC_FLAG = 0x2;

export type SampleCodec = {
  format: ParsedSubtitles["format"];
  /** True when a cue is repeated in each sample that it overlaps. */
  repeatsCues: boolean;
  decodeSample(data: Uint8Array, startMs: number, endMs: number): CueContent[];
};

/** A 3GPP timed text sample is a 16-bit length, the text, and boxes that style ranges of it. */
const decodeTimedText: SampleCodec["decodeSample"] = (data, startMs, endMs) => {
  const textEnd = 2 + readUnsigned(data, 0, 2);
  // Style ranges count code points.
  const characters = Array.from(
    decodeText(data.subarray(2, textEnd)).replace(/\r/g, "\n"),
  );
  const styl = getBox(data.subarray(textEnd), "styl");

  const builder = new StyledTextBuilder();
  let characterIndex = 0;
  const appendUpTo = (endIndex: number, isItalic: boolean): void => {
    builder.appendText(
      characters.slice(characterIndex, endIndex).join(""),
      isItalic,
    );
    characterIndex = Math.max(characterIndex, endIndex);
  };
  for (
    let offset = 2;
    offset + STYLE_RECORD_BYTES <= styl.length;
    offset += STYLE_RECORD_BYTES
  ) {
    appendUpTo(readUnsigned(styl, offset, 2), false);
    appendUpTo(
      readUnsigned(styl, offset + 2, 2),
      (styl[offset + 6] & ITALIC_FLAG) !== 0,
    );
  }
  appendUpTo(characters.length, false);
  return [createCue(startMs, endMs, builder.buildText())];
};

const decodeWebVtt: SampleCodec["decodeSample"] = (data, startMs, endMs) =>
  listBoxes(data, "vttc").map((vttc) => {
    const lines = splitLines(decodeNullTerminatedText(getBox(vttc, "payl")));
    return createCue(
      startMs,
      endMs,
      parseVttMarkup(joinLines(lines, 0, lines.length)),
    );
  });

export const findSampleCodec = (codec: string): SampleCodec | null => {
  switch (codec) {
    case "tx3g":
    case "text":
      return {
        format: "internal",
        repeatsCues: false,
        decodeSample: decodeTimedText,
      };
    case "wvtt":
      return { format: "vtt", repeatsCues: true, decodeSample: decodeWebVtt };
    case "stpp":
      return {
        format: "internal",
        repeatsCues: true,
        decodeSample: (data) =>
          parseTtml(splitLines(decodeNullTerminatedText(data))),
      };
    default:
      return null;
  }
};
