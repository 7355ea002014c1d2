import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { decodeText } from "@/src/domain/subtitles/decodeText";
import { parseSubtitles } from "@/src/domain/subtitles/parseSubtitles";

/** Returns each cue of `text` as `[startMs, endMs, text]`. */
export const parseCueRows = (text, mediaDurationMs = 0) =>
  parseSubtitles(text, mediaDurationMs).cues.map((cue) => [
    cue.startMs,
    cue.endMs,
    cue.text,
  ]);

/** Lists the files in `directory` that have their expected cues beside them in `NAME.json`. */
export const listSampleNames = (directory) =>
  readdirSync(directory)
    .filter((name) => name.endsWith(".json"))
    .map((name) => path.parse(name).name);

const normalizeInvisibleCharacters = (text) =>
  text
    .normalize("NFC")
    .replace(/[\u200e\u200f]/g, "")
    .replace(/[^\S\n]+/g, " ");

export const expectSampleCues = (samplePath) => {
  const expectedCues = JSON.parse(
    readFileSync(`${samplePath}.json`, "utf8"),
  ).cues;
  const rows = parseCueRows(
    decodeText(new Uint8Array(readFileSync(samplePath))),
  );
  expect(
    rows
      .filter(([, , text]) => text !== "")
      .map(([startMs, endMs, text]) => [
        startMs,
        endMs,
        normalizeInvisibleCharacters(text),
      ]),
  ).toEqual(
    expectedCues.map(({ startMs, endMs, text }) => [
      startMs,
      endMs ?? expect.any(Number),
      normalizeInvisibleCharacters(text),
    ]),
  );
};
