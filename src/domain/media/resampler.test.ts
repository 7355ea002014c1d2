import fc from "fast-check";
import chunk from "lodash/chunk";

import { concatenateSamples } from "./concatenateSamples";
import { createResampler } from "./resampler";

const OUTPUT_RATE = 16_000;
const EDGE_SAMPLE_COUNT = 100;

const buildTone = (frequency, sampleRate) =>
  Float32Array.from({ length: sampleRate / 10 }, (_value, index) =>
    Math.sin((2 * Math.PI * frequency * index) / sampleRate),
  );

const resampleChunks = (chunks, inputRate) => {
  const resampler = createResampler(inputRate, OUTPUT_RATE);
  return concatenateSamples([
    ...chunks.map(resampler.pushSamples),
    resampler.flushSamples(),
  ]);
};

const measurePeak = (samples) =>
  Math.max(
    ...samples.slice(EDGE_SAMPLE_COUNT, -EDGE_SAMPLE_COUNT).map(Math.abs),
  );

test.each([8000, 22_050, 44_100, 48_000, 96_000])(
  "a 3 kHz tone at %i Hz keeps its level and phase",
  (inputRate) => {
    const output = resampleChunks([buildTone(3000, inputRate)], inputRate);
    const errors = buildTone(3000, OUTPUT_RATE).map(
      (expected, index) => output[index] - expected,
    );
    expect(measurePeak(errors)).toBeLessThan(0.001);
  },
);

test.each([9000, 12_000, 20_000])(
  "a %i Hz tone is attenuated by 60 dB",
  (frequency) => {
    expect(
      measurePeak(resampleChunks([buildTone(frequency, 44_100)], 44_100)),
    ).toBeLessThan(0.001);
  },
);

test("the output does not depend on the input's chunk size", () => {
  const input = buildTone(440, 44_100).subarray(0, 1000);
  const expected = resampleChunks([input], 44_100);
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 500 }), (chunkSize) => {
      const chunks = chunk(input, chunkSize).map((samples) =>
        Float32Array.from(samples),
      );
      expect(resampleChunks(chunks, 44_100)).toEqual(expected);
    }),
  );
});
