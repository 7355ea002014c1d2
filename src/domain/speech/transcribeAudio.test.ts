import times from "lodash/times";

import {
  collectItems,
  createSilence,
  createSpeech,
  detectSound,
  joinSignals,
  streamSamples,
  getTimePair,
} from "@/test/support/speechSignals";

import { SAMPLES_PER_MS } from "./audio/audioLevels";
import { transcribeAudio } from "./transcribeAudio";

/** Sentence `index` starts at `index * 7 s` and lasts 6 s, so some cross the 40 s analysis blocks. */
const SENTENCE = joinSignals(createSpeech(6000), createSilence(1000));
const SENTENCE_COUNT = 13;
const AUDIO = joinSignals(...times(SENTENCE_COUNT, () => SENTENCE));
const ONSET_MARGIN_MS = 30;
const SENTENCE_TIMES = times(SENTENCE_COUNT, (index) => [
  Math.max(0, index * 7000 - ONSET_MARGIN_MS),
  index * 7000 + 6000,
]);

const createEngine = () => ({
  detectSpeech: detectSound,
  recognizeSpeech: jest.fn(async (samples) => ({
    language: "de",
    segments: (await detectSound(samples)).map((range, index) => ({
      ...range,
      text: ` Satz ${index}.`,
    })),
  })),
});

const transcribeFrom = (startMs, engine = createEngine(), audio = AUDIO) =>
  collectItems(
    transcribeAudio(
      streamSamples(audio.subarray(startMs * SAMPLES_PER_MS)),
      engine,
      { startMs, language: "auto" },
    ),
  );

const getCueTimes = (windows) =>
  windows.flatMap(({ cues }) => cues.map(getTimePair));

test("each sentence becomes one cue at its position in the media", async () => {
  expect(getCueTimes(await transcribeFrom(0))).toEqual(SENTENCE_TIMES);
});

test("a run from a checkpoint neither loses nor repeats a cue", async () => {
  const [firstWindow] = await transcribeFrom(0);
  const resumedWindows = await transcribeFrom(firstWindow.positionMs);
  expect(getCueTimes([firstWindow, ...resumedWindows])).toEqual(SENTENCE_TIMES);
});

test("the language is detected once", async () => {
  const engine = createEngine();
  await transcribeFrom(0, engine);
  expect(engine.recognizeSpeech.mock.calls.map((call) => call[1])).toEqual([
    "auto",
    "de",
    "de",
    "de",
  ]);
});

test.each([0, 5, 50_000])(
  "%d ms of silence never reach the recognizer",
  async (durationMs) => {
    const engine = createEngine();
    await transcribeFrom(0, engine, createSilence(durationMs));
    expect(engine.recognizeSpeech).not.toHaveBeenCalled();
  },
);

test("speech without any pause is split into windows under 30 s", async () => {
  const engine = createEngine();
  await transcribeFrom(0, engine, createSpeech(70_000));
  const durationsMs = engine.recognizeSpeech.mock.calls.map(
    ([samples]) => samples.length / SAMPLES_PER_MS,
  );
  expect(Math.max(...durationsMs)).toBeLessThan(30_000);
  expect(durationsMs.reduce((total, durationMs) => total + durationMs)).toBe(
    70_000,
  );
});

test("decoding stays within a fixed distance of recognition", async () => {
  let decodedMs = 0;
  async function* streamEndlessly() {
    for (; ; decodedMs += 7000) yield SENTENCE;
  }
  const windows = transcribeAudio(streamEndlessly(), createEngine(), {
    startMs: 0,
    language: "de",
  });
  for await (const { positionMs } of windows) {
    expect(decodedMs - positionMs).toBeLessThan(90_000);
    if (positionMs > 300_000) break;
  }
});

test("a decoding error fails the run", async () => {
  async function* streamWithError() {
    yield* streamSamples(AUDIO);
    throw new Error("Decoding failed");
  }
  const windows = transcribeAudio(streamWithError(), createEngine(), {
    startMs: 0,
    language: "de",
  });
  await expect(collectItems(windows)).rejects.toThrow("Decoding failed");
});
