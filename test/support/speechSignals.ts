import range from "lodash/range";

import { concatenateSamples } from "@/src/domain/media/concatenateSamples";
import {
  FRAME_LENGTH,
  FRAME_MS,
  SAMPLES_PER_MS,
} from "@/src/domain/speech/audio/audioLevels";

export const createSilence = (durationMs) =>
  new Float32Array(durationMs * SAMPLES_PER_MS);

export const createTone = (durationMs, amplitude = 0.2) =>
  createSilence(durationMs).map((_, index) =>
    index % 16 < 8 ? amplitude : -amplitude,
  );

/** A tone whose level changes every 50 ms, as speech does. */
export const createSpeech = (durationMs, amplitude = 0.2) =>
  createTone(durationMs, amplitude).map((sample, index) =>
    index % 1600 < 800 ? sample : sample / 3,
  );

export const joinSignals = (...signals) => concatenateSamples(signals);

export async function* streamSamples(samples, chunkLength = 32_000) {
  for (const start of range(0, samples.length, chunkLength))
    yield samples.subarray(start, start + chunkLength);
}

/** A detector for `SpeechEngine` that reports every run of frames that are not digital silence. */
export const detectSound = async (samples) => {
  const frames = range(0, samples.length, FRAME_LENGTH).map((index) =>
    samples[index] ? "1" : "0",
  );
  return [...frames.join("").matchAll(/1+/g)].map((run) => ({
    startMs: run.index * FRAME_MS,
    endMs: (run.index + run[0].length) * FRAME_MS,
  }));
};

/** A region of constant level without padding or samples, so window time equals speech time. */
export const buildRegion = ([startMs, endMs]) => ({
  startMs,
  endMs,
  audio: {
    startMs,
    endMs,
    levels: new Float32Array((endMs - startMs) / FRAME_MS).fill(1),
  },
});

export const getTimePair = ({ startMs, endMs }) => [startMs, endMs];

export const collectItems = async (iterable) => {
  const items = [];
  for await (const item of iterable) items.push(item);
  return items;
};
