import { CancellationError } from "@/src/domain/cancellation";
import {
  createSpeech,
  detectSound,
  streamSamples,
} from "@/test/support/speechSignals";

import { createTranscriber } from "./createTranscriber";

const setUpTranscriber = (probeOverrides = {}) => {
  const engine = {
    detectSpeech: detectSound,
    recognizeSpeech: async () => ({
      language: "en",
      segments: [{ startMs: 0, endMs: 2000, text: "Hi." }],
    }),
    release: jest.fn(),
  };
  const media = {
    probeMedia: async () => ({
      durationMs: 10_000,
      audioTracks: [{}],
      ...probeOverrides,
    }),
    decodeAudio: jest.fn(() => streamSamples(createSpeech(2000))),
  };
  const openEngine = jest.fn(async () => engine);
  const transcriber = createTranscriber(
    { media, speechModels: { resolveModelPaths: async () => ({}) } },
    openEngine,
  );
  const onProgress = jest.fn();
  const runTranscriber = (options) =>
    transcriber.run(
      "https://media.test/a.mp3",
      "fast",
      "en",
      onProgress,
      options,
    );
  return { engine, media, openEngine, onProgress, runTranscriber };
};

test("decoding starts at the checkpoint of the chosen audio track", async () => {
  const { media, runTranscriber } = setUpTranscriber();
  await runTranscriber({ audioTrackIndex: 1, startMs: 3000 });
  expect(media.decodeAudio.mock.calls[0][0]).toMatchObject({
    audioTrackIndex: 1,
    startMs: 3000,
  });
});

test("progress is the position in the media", async () => {
  const { onProgress, runTranscriber } = setUpTranscriber();
  await runTranscriber({ startMs: 3000 });
  expect(onProgress).toHaveBeenLastCalledWith(0.5);
});

test("cancelling releases the engine without waiting for its result", async () => {
  const { engine, runTranscriber } = setUpTranscriber();
  const controller = new AbortController();
  engine.recognizeSpeech = () => new Promise(() => controller.abort());
  await expect(runTranscriber({ signal: controller.signal })).rejects.toThrow(
    CancellationError,
  );
  expect(engine.release).toHaveBeenCalledTimes(1);
});

test("a model that fails to load is reported to the learner", async () => {
  const { openEngine, runTranscriber } = setUpTranscriber();
  openEngine.mockRejectedValue(
    new Error("Failed to initialize whisper context"),
  );
  await expect(runTranscriber()).rejects.toThrow(
    "The speech model couldn't be loaded",
  );
});

test.each([
  [{ audioTracks: [] }, "no sound"],
  [{ durationMs: 0 }, "live stream"],
  [{ durationMs: 49 * 3_600_000 }, "48 hours"],
])("media with %j is refused", async (probeOverrides, expectedMessage) => {
  await expect(
    setUpTranscriber(probeOverrides).runTranscriber(),
  ).rejects.toThrow(expectedMessage);
});
