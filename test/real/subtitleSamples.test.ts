import { createSinglebyteEncoder } from "@exodus/bytes/single-byte.js";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { getSamplePath } from "@/dev/samples";
import { decodeText } from "@/src/domain/subtitles/decodeText";

import {
  expectSampleCues,
  listSampleNames,
  parseCueRows,
} from "../support/subtitleSamples";

const PUBLIC_DIRECTORY = getSamplePath("public");
const FILMS_DIRECTORY = getSamplePath("films");
const FILM_SUBTITLE_NAMES = readdirSync(FILMS_DIRECTORY, {
  recursive: true,
}).filter((name) => /\.(srt|vtt)$/.test(name));

test.each(listSampleNames(PUBLIC_DIRECTORY))(
  "%s has the expected cues",
  (name) => {
    expectSampleCues(path.join(PUBLIC_DIRECTORY, name));
  },
);

test.each(FILM_SUBTITLE_NAMES)(
  "%s has one cue for each timing line",
  (name) => {
    const text = decodeText(
      new Uint8Array(readFileSync(path.join(FILMS_DIRECTORY, name))),
    );
    expect(parseCueRows(text)).toHaveLength(text.match(/-->/g).length);
  },
);

test("Arabic in Windows-1256 is not read as Hebrew", () => {
  const text = readFileSync(
    getSamplePath("films/elephants-dream/elephants-dream.ar.vtt"),
    "utf8",
  ).trim();
  expect(decodeText(createSinglebyteEncoder("windows-1256")(text))).toBe(text);
});
