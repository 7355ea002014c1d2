import fc from "fast-check";

import { createCue } from "@/src/domain/subtitles/cueList";
import { StyledTextBuilder } from "@/src/domain/subtitles/styledText";

const SYNTAX_FRAGMENTS = [
  ..."<>&{}\\:;\n ",
  ..."--> <i> </i> <br> <v <font <John> <rt> &amp; &lt; &#65; {\\an8} {i} NOTE WEBVTT 1989 2".split(
    " ",
  ),
  "00:00:01,000 --> 00:00:02,000",
  "<00:01.000>",
];

const textArbitrary = fc.string({
  unit: fc.oneof(
    fc.constantFrom(...SYNTAX_FRAGMENTS),
    fc.constantFrom("año", "漢字", "مرحبا", "नमस्ते", "мой", "😀"),
    fc.string({ unit: "grapheme-ascii", minLength: 1, maxLength: 3 }),
  ),
  maxLength: 5,
});

const runArbitrary = fc.record({
  text: textArbitrary,
  isItalic: fc.boolean(),
  reading: fc.constantFrom(null, null, null, "かんじ", "a<b&c"),
});

/** Normalised styled text that is dense with characters that SRT and WebVTT treat as syntax. */
export const styledTextArbitrary = fc
  .array(runArbitrary, { maxLength: 4 })
  .map((runs) => {
    const builder = new StyledTextBuilder();
    for (const { text, isItalic, reading } of runs) {
      builder.startRubyBase();
      builder.appendText(text, isItalic);
      if (reading && !text.includes("\n")) builder.addRubyReading(reading);
    }
    return builder.buildText();
  });

/** Sorted cues without overlaps, of which at least one has text. */
export const cuesArbitrary = fc
  .array(
    fc.tuple(
      fc.integer({ min: 200, max: 4_000_000 }),
      fc.integer({ min: 1, max: 10_000 }),
      styledTextArbitrary,
    ),
    { minLength: 1, maxLength: 6 },
  )
  .map((entries) => {
    let endMs = 0;
    return entries.map(([gapMs, durationMs, styledText]) => {
      endMs += gapMs + durationMs;
      return createCue(endMs - durationMs, endMs, styledText);
    });
  })
  .filter((cues) => cues.some((cue) => cue.text !== ""));
