import { spawnSync } from "node:child_process";
import { rm } from "node:fs/promises";
import path from "node:path";

import { composeAudio, writeAudioFile } from "@/dev/speech/composeAudio";
import {
  createSyntheticModelDirectory,
  SYNTHETIC_SENTENCES,
} from "@/dev/speech/createSyntheticModelDirectory";
import { listRecordings } from "@/dev/speech/fleursRecordings";

// Runs the command-line tool on whisper.cpp's Node addon, the trained Silero detector and real speech.
// Whisper's weights are synthetic, so its text and timestamps are unrelated to the audio.

const EDGE_TOLERANCE_MS = 150;

let modelDirectory;

beforeAll(async () => {
  modelDirectory = await createSyntheticModelDirectory();
});

afterAll(() => rm(modelDirectory, { recursive: true }));

const runTranscribe = (...args) =>
  spawnSync("npm", ["run", "-s", "transcribe", "--", ...args], {
    encoding: "utf8",
    env: { ...process.env, SPEECH_MODEL_DIR: modelDirectory },
  });

describe("30 recordings joined with tone, noise and silence", () => {
  let utterances;
  let cues;

  beforeAll(() => {
    const audio = composeAudio(listRecordings(), 0.75);
    const filePath = path.join(modelDirectory, "joined.flac");
    writeAudioFile(audio.samples, filePath);
    utterances = audio.utterances;
    cues = JSON.parse(
      runTranscribe("--model", "fast", "--language", "es", filePath).stdout,
    ).cues;
  });

  test("the engine's text reaches the cues in order", () => {
    const text = cues.map((cue) => cue.text.replace("\n", " ")).join(" ");
    expect(text).toContain(SYNTHETIC_SENTENCES.join(" "));
  });

  test("no cue extends over tone, noise or silence", () => {
    const isWithinUtterance = (cue) =>
      utterances.some(
        ({ startMs, endMs }) =>
          cue.startMs >= startMs - EDGE_TOLERANCE_MS &&
          cue.endMs <= endMs + EDGE_TOLERANCE_MS,
      );
    expect(cues.filter((cue) => !isWithinUtterance(cue))).toEqual([]);
  });

  test("90% of the utterances' edges have a cue edge within 150 ms", () => {
    const matchedEdges = ["startMs", "endMs"].flatMap((edge) =>
      utterances.filter((utterance) =>
        cues.some(
          (cue) => Math.abs(cue[edge] - utterance[edge]) <= EDGE_TOLERANCE_MS,
        ),
      ),
    );
    expect(
      matchedEdges.length / (2 * utterances.length),
    ).toBeGreaterThanOrEqual(0.9);
  });
});

test("an unreadable file yields an error line", () => {
  expect(JSON.parse(runTranscribe("missing.mp3").stdout)).toEqual({
    file: "missing.mp3",
    error: expect.any(String),
  });
});

test("an unknown language is a usage error", () => {
  expect(runTranscribe("--language", "xx", "a.mp3").status).toBe(2);
});
