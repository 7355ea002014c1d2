import { concatenateSamples } from "./concatenateSamples";
import { convertToDecodedChunks } from "./decodedAudio";

/** One second of the constant 1. */
const buildFrame = (timestampSeconds, sampleRate = 16_000) => ({
  timestampSeconds,
  sampleRate,
  samples: new Float32Array(sampleRate).fill(1),
});

const convertFrames = async (frames, startSeconds = 0) => {
  const chunks = [];
  for await (const chunk of convertToDecodedChunks(frames, startSeconds))
    chunks.push(chunk);
  return concatenateSamples(chunks);
};

test("samples before the start are dropped", async () => {
  expect(
    (await convertFrames([buildFrame(0), buildFrame(1)], 1.25)).length,
  ).toBe(12_000);
});

test("a gap between frames becomes silence", async () => {
  const samples = await convertFrames([buildFrame(0), buildFrame(3.5)]);
  expect([samples.indexOf(0), samples.lastIndexOf(0)]).toEqual([
    16_000, 55_999,
  ]);
});

test("overlapping samples are dropped", async () => {
  expect((await convertFrames([buildFrame(0), buildFrame(0.5)])).length).toBe(
    24_000,
  );
});

test("timestamp rounding inserts no silence", async () => {
  expect((await convertFrames([buildFrame(0), buildFrame(1.001)])).length).toBe(
    32_000,
  );
});

test("a change of sample rate keeps the duration", async () => {
  expect(
    (await convertFrames([buildFrame(0, 44_100), buildFrame(1, 48_000)]))
      .length,
  ).toBe(32_000);
});

test("frames are read only as chunks are consumed", async () => {
  let readCount = 0;
  async function* generateFrames() {
    while (true) yield buildFrame(readCount++);
  }
  await convertToDecodedChunks(generateFrames(), 0).next();
  expect(readCount).toBe(2);
});
