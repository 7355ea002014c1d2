import { initWhisper, initWhisperVad } from "whisper.rn/index";

import { openPhoneEngine } from "./openPhoneEngine";

jest.mock("whisper.rn/index", () => ({
  initWhisper: jest.fn(),
  initWhisperVad: jest.fn(),
}));

const MODEL_PATHS = {
  whisperPath: "file:///models/fast.bin",
  vadPath: "file:///models/vad.bin",
};
const SAMPLES = Int16Array.of(1, -1);

let vadContext;
let whisperContext;

beforeEach(() => {
  const result = {
    language: "jw",
    segments: [{ t0: 12, t1: 250, text: " Sugeng enjing" }],
  };
  vadContext = {
    detectSpeechData: async () => [{ t0: 16, t1: 211 }],
    release: jest.fn(),
  };
  whisperContext = {
    transcribeData: jest.fn(() => ({ promise: Promise.resolve(result) })),
    release: jest.fn(),
  };
  initWhisperVad.mockResolvedValue(vadContext);
  initWhisper.mockResolvedValue(whisperContext);
});

test("detected ranges are converted from centiseconds", async () => {
  const engine = await openPhoneEngine(MODEL_PATHS);
  expect(await engine.detectSpeech(SAMPLES)).toEqual([
    { startMs: 160, endMs: 2110 },
  ]);
});

test("segment times are converted from centiseconds", async () => {
  const engine = await openPhoneEngine(MODEL_PATHS);
  const { segments } = await engine.recognizeSpeech(SAMPLES, "auto");
  expect(segments).toMatchObject([{ startMs: 120, endMs: 2500 }]);
});

test("audio is passed as an ArrayBuffer of 16-bit samples", async () => {
  await (await openPhoneEngine(MODEL_PATHS)).recognizeSpeech(SAMPLES, "auto");
  expect(whisperContext.transcribeData.mock.calls[0][0]).toBe(SAMPLES.buffer);
});

test.each([
  ["auto", "auto"],
  ["es", "es"],
  ["jv", "jw"],
])("language %s is passed as %s", async (language, expectedCode) => {
  await (await openPhoneEngine(MODEL_PATHS)).recognizeSpeech(SAMPLES, language);
  expect(whisperContext.transcribeData.mock.calls[0][1].language).toBe(
    expectedCode,
  );
});

test("the detected language is a BCP 47 tag", async () => {
  const engine = await openPhoneEngine(MODEL_PATHS);
  expect((await engine.recognizeSpeech(SAMPLES, "auto")).language).toBe("jv");
});

test("Whisper does not use the GPU, which is unavailable in the background", async () => {
  await openPhoneEngine(MODEL_PATHS);
  expect(initWhisper).toHaveBeenLastCalledWith(
    expect.objectContaining({ useGpu: false }),
  );
});

test("release frees both contexts", async () => {
  await (await openPhoneEngine(MODEL_PATHS)).release();
  expect(vadContext.release).toHaveBeenCalledTimes(1);
  expect(whisperContext.release).toHaveBeenCalledTimes(1);
});

test("the detector is freed when Whisper fails to load", async () => {
  initWhisper.mockRejectedValue(new Error("Failed to load the model"));
  await expect(openPhoneEngine(MODEL_PATHS)).rejects.toThrow(
    "Failed to load the model",
  );
  expect(vadContext.release).toHaveBeenCalledTimes(1);
});
