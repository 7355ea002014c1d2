import path from "node:path";

import {
  expectSampleCues,
  listSampleNames,
} from "@/test/support/subtitleSamples";

import {
  MAX_CUE_COUNT,
  MAX_CUE_LENGTH,
  MAX_LINE_COUNT,
  MAX_SUBTITLE_BYTES,
} from "./limits";
import { parseSubtitleFile } from "./parseSubtitleFile";

const FIXTURE_DIRECTORY = path.join(
  __dirname,
  "../../../test/fixtures/subtitles",
);
const TIMING_LINE = "00:00:01,000 --> 00:00:02,000\n";

const parseEncodedText = (text, encoding = "utf8") =>
  parseSubtitleFile(new Uint8Array(Buffer.from(text, encoding)));

test.each(listSampleNames(FIXTURE_DIRECTORY))(
  "%s has the expected cues",
  (name) => {
    expectSampleCues(path.join(FIXTURE_DIRECTORY, name));
  },
);

test("decodes UTF-16 by its byte order mark", () => {
  expect(
    parseEncodedText(`\ufeff${TIMING_LINE}Привет`, "utf16le").cues[0].text,
  ).toBe("Привет");
});

test("decodes Latin-1 text whose first accent comes late in the file", () => {
  const text =
    `${TIMING_LINE}This is the only thing that he said.\n\n`.repeat(2000) +
    `${TIMING_LINE}señor`;
  expect(parseEncodedText(text, "latin1").cues.at(-1).text).toBe("señor");
});

test.each([
  ["an empty file", ""],
  ["prose", "Once upon a time"],
  ["only empty cues", TIMING_LINE],
  ["only reversed times", "00:00:02,000 --> 00:00:01,000\ntext"],
])("%s has no subtitles", (_name, text) => {
  expect(() => parseEncodedText(text)).toThrow("No subtitles found in file");
});

test("accepts exactly the maximum cue count", () => {
  expect(
    parseEncodedText(`${TIMING_LINE}a\n\n`.repeat(MAX_CUE_COUNT)).cues,
  ).toHaveLength(MAX_CUE_COUNT);
});

test.each([
  ["byte", () => "a".repeat(MAX_SUBTITLE_BYTES + 1)],
  ["cue count", () => `${TIMING_LINE}a\n\n`.repeat(MAX_CUE_COUNT + 1)],
  ["line count", () => "\n".repeat(MAX_LINE_COUNT)],
  ["cue length", () => TIMING_LINE + "a".repeat(MAX_CUE_LENGTH + 1)],
  [
    "ruby reading length",
    () => `${TIMING_LINE}<ruby>a<rt>${"b".repeat(MAX_CUE_LENGTH)}`,
  ],
  ["nesting", () => `<tt>${"<div>".repeat(1000)}`],
  [
    "total text",
    () => `${"[00:01.00]".repeat(900)}${"a".repeat(9000)}\n`.repeat(3),
  ],
])("refuses a file over the %s limit", (_name, buildText) => {
  expect(() => parseEncodedText(buildText())).toThrow("File is too large");
});
