import {
  createSilence,
  createTone,
  joinSignals,
  streamSamples,
  getTimePair,
} from "@/test/support/speechSignals";

import { detectSpeechIntervals } from "./detectSpeechIntervals";

/** Seven syllables with short closures between them: 1620 ms in all. */
const PHRASE = joinSignals(
  ...Array(6).fill(joinSignals(createTone(180), createSilence(60))),
  createTone(180),
);
const TWO_PHRASES = joinSignals(
  createSilence(2000),
  PHRASE,
  createSilence(2380),
  PHRASE,
  createSilence(2000),
);
const EXPECTED_PAIRS = [
  [2000, 3620],
  [6000, 7620],
];

const detectPairs = async (samples, chunkLength?: number) =>
  (await detectSpeechIntervals(streamSamples(samples, chunkLength))).map(
    getTimePair,
  );

test("each phrase is one interval", async () => {
  expect(await detectPairs(TWO_PHRASES)).toEqual(EXPECTED_PAIRS);
});

test("the result does not depend on the chunk length", async () => {
  expect(await detectPairs(TWO_PHRASES, 777)).toEqual(EXPECTED_PAIRS);
});

test("a recording that is 30 dB quieter gives the same intervals", async () => {
  expect(await detectPairs(TWO_PHRASES.map((sample) => sample / 32))).toEqual(
    EXPECTED_PAIRS,
  );
});

test("a steady sound is not speech", async () => {
  expect(
    await detectPairs(
      joinSignals(createSilence(2000), createTone(5000), createSilence(2000)),
    ),
  ).toEqual([]);
});

test("empty audio has no speech", async () => {
  expect(await detectPairs(createSilence(0))).toEqual([]);
});
