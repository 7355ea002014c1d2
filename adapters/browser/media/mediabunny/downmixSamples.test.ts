import { AudioSample } from "mediabunny";

import { downmixSamples } from "./downmixSamples";

/** One second of audio in which every value equals `timestamp`. */
const buildSample = (
  timestamp,
  { sampleRate = 2, numberOfChannels = 1 } = {},
) =>
  new AudioSample({
    data: new Float32Array(sampleRate * numberOfChannels).fill(timestamp),
    format: "f32-planar",
    numberOfChannels,
    sampleRate,
    timestamp,
  });

const listBlocks = async (samples) => {
  const blocks = [];
  for await (const block of downmixSamples(samples))
    blocks.push({
      startSeconds: block.timestampSeconds,
      values: [...block.samples],
    });
  return blocks;
};

test("contiguous samples are merged until a block is full", async () => {
  const samples = [0, 1, 2, 3].map((timestamp) => buildSample(timestamp));
  expect(await listBlocks(samples)).toEqual([
    { startSeconds: 0, values: [0, 0, 1, 1, 2, 2] },
    { startSeconds: 3, values: [3, 3] },
  ]);
});

test.each([
  ["a gap", 5, {}, [5, 5]],
  ["another sample rate", 1, { sampleRate: 3 }, [1, 1, 1]],
  ["another channel count", 1, { numberOfChannels: 2 }, [1, 1]],
])("%s starts a new block", async (_name, startSeconds, format, values) => {
  const samples = [buildSample(0), buildSample(startSeconds, format)];
  expect(await listBlocks(samples)).toEqual([
    { startSeconds: 0, values: [0, 0] },
    { startSeconds, values },
  ]);
});
