import sumBy from "lodash/sumBy";

import {
  createSilence,
  createTone,
  joinSignals,
  streamSamples,
  getTimePair,
} from "@/test/support/speechSignals";

import { detectSpeechIntervals } from "./detectSpeechIntervals";

const SAMPLE_RATE = 16_000;

/** Four harmonics of a pitch that falls from 300 Hz to 200 Hz in each 200 ms syllable. */
const PHRASE = createSilence(1600).map((_sample, index) => {
  const syllableSeconds = (index / SAMPLE_RATE) % 0.2;
  const phase =
    2 * Math.PI * (300 * syllableSeconds - 250 * syllableSeconds ** 2);
  const amplitude = 0.05 * Math.sin((Math.PI * syllableSeconds) / 0.2);
  return (
    amplitude * sumBy([1, 2, 3, 4], (harmonic) => Math.sin(harmonic * phase))
  );
});
const TWO_PHRASES = joinSignals(
  createSilence(2000),
  PHRASE,
  createSilence(2400),
  PHRASE,
  createSilence(2000),
);
const EXPECTED_PAIRS = [
  [2000, 3600],
  [6000, 7600],
];

/** Rounds to 400 ms, which allows an error of 200 ms. */
const detectPairs = async (samples) =>
  (await detectSpeechIntervals(streamSamples(samples))).map((interval) =>
    getTimePair(interval).map((timeMs) => Math.round(timeMs / 400) * 400),
  );

test("each phrase is one interval", async () => {
  expect(await detectPairs(TWO_PHRASES)).toEqual(EXPECTED_PAIRS);
});

test("the result does not depend on the chunk length", async () => {
  expect(await detectSpeechIntervals(streamSamples(TWO_PHRASES, 777))).toEqual(
    await detectSpeechIntervals(streamSamples(TWO_PHRASES)),
  );
});

test("phrases are found beneath a louder sustained note", async () => {
  const note = createTone(9600);

  expect(
    await detectPairs(TWO_PHRASES.map((sample, index) => sample + note[index])),
  ).toEqual(EXPECTED_PAIRS);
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
