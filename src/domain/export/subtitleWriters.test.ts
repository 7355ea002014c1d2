import fc from "fast-check";

import { cuesArbitrary } from "@/test/support/cueArbitraries";
import { buildCues } from "@/test/support/records";
import { parseCueRows } from "@/test/support/subtitleSamples";

import { writeSrt } from "./writeSrt";
import { writeVtt } from "./writeVtt";
import { parseSubtitles } from "../subtitles/parseSubtitles";

const PROPERTY_OPTIONS = { numRuns: 3000 };

test("WebVTT round-trips times, text, italics and ruby", () => {
  fc.assert(
    fc.property(cuesArbitrary, (cues) => {
      expect(parseSubtitles(writeVtt(cues))).toEqual({ format: "vtt", cues });
    }),
    PROPERTY_OPTIONS,
  );
});

test("SRT round-trips times, text and italics", () => {
  fc.assert(
    fc.property(cuesArbitrary, (cues) => {
      expect(parseSubtitles(writeSrt(cues))).toEqual({
        format: "srt",
        cues: cues.map((cue) => ({ ...cue, rubies: undefined })),
      });
    }),
    PROPERTY_OPTIONS,
  );
});

test("SRT leaves characters that are not markup unescaped", () => {
  expect(writeSrt(buildCues([[3_723_004, 3_724_000, "R&D --> a < b"]]))).toBe(
    "1\n01:02:03,004 --> 01:02:04,000\nR&D --> a < b\n\n",
  );
});

test("SRT interrupts text that ffmpeg would read as a tag", () => {
  expect(writeSrt(buildCues([[0, 1000, "a < b --> c"]]))).toContain(
    "a <<b></b> b --> c",
  );
});

test("SRT numbers the cues of a long track consecutively", () => {
  const rows = Array.from({ length: 600 }, (_value, index) => [
    index,
    index + 1,
    "a",
  ]);

  expect(writeSrt(buildCues(rows)).match(/^\d+$/gm)).toEqual(
    rows.map((_row, index) => String(index + 1)),
  );
});

test("WebVTT escapes reserved characters", () => {
  expect(writeVtt(buildCues([[0, 1500, "a < b --> R&D"]]))).toBe(
    "WEBVTT\n\n00:00:00.000 --> 00:00:01.500\na &lt; b --&gt; R&amp;D\n\n",
  );
});

describe.each([
  ["SRT", writeSrt],
  ["WebVTT", writeVtt],
])("%s", (_format, writeCues) => {
  const roundTripRows = (rows, offsetMs = 0) =>
    parseCueRows(writeCues(buildCues(rows), offsetMs));

  test("applies the offset", () => {
    expect(roundTripRows([[1000, 3000, "a"]], 2000)).toEqual([
      [3000, 5000, "a"],
    ]);
  });

  test("cuts off what a negative offset moves before the start", () => {
    const rows = [
      [0, 1000, "a"],
      [1000, 3000, "b"],
    ];
    expect(roundTripRows(rows, -2000)).toEqual([[0, 1000, "b"]]);
  });

  test("rounds fractional milliseconds", () => {
    expect(roundTripRows([[999.6, 2000.4, "a"]])).toEqual([[1000, 2000, "a"]]);
  });

  test("keeps a blank line inside its cue", () => {
    expect(roundTripRows([[0, 1000, "a\n\nb"]])).toEqual([
      [0, 1000, "a\n\u200B\nb"],
    ]);
  });
});
