import type { CueContent } from "@/src/data/cue";
import { concatenateSamples } from "@/src/domain/media/concatenateSamples";
import { DECODED_SAMPLE_RATE } from "@/src/domain/media/decodedAudio";
import { SAMPLES_PER_MS } from "@/src/domain/speech/audio/audioLevels";
import sortBy from "lodash/sortBy";

import type { DrawNumber } from "./syntheticTracks";
import { composeAudio } from "../speech/composeAudio";
import { listRecordings } from "../speech/fleursRecordings";

type Soundtrack = { samples: Float32Array; cues: CueContent[] };
type CreateSound = (length: number, drawNumber: DrawNumber) => Float32Array;

const SPEECH_RMS = 0.08;
/** 12 dB below the speech. Between utterances the same sounds play as loud as the speech. */
const BACKGROUND_RMS = SPEECH_RMS / 4;
const MAX_CUE_MS = 5000;

const setRms = (samples: Float32Array, rms: number): Float32Array => {
  const energy = samples.reduce((sum, sample) => sum + sample * sample, 0);
  const gain = energy === 0 ? 0 : rms / Math.sqrt(energy / samples.length);
  return samples.map((sample) => sample * gain);
};

const createSilence: CreateSound = (length) => new Float32Array(length);

const createNoise: CreateSound = (length, drawNumber) =>
  new Float32Array(length).map(() => drawNumber(-1, 1));

/** A melody of decaying sawtooth notes, whose attacks resemble syllables. */
const createMusic: CreateSound = (length, drawNumber) => {
  const samples = new Float32Array(length);
  const noteLength = Math.round(drawNumber(250, 700) * SAMPLES_PER_MS);
  const decayPerSample = Math.exp(-drawNumber(0.3, 2) / noteLength);
  let cyclesPerSample = 0;
  let amplitude = 1;
  for (let index = 0; index < length; index++) {
    if (index % noteLength === 0) {
      cyclesPerSample = drawNumber(200, 600) / DECODED_SAMPLE_RATE;
      amplitude = 1;
    }
    amplitude *= decayPerSample;
    samples[index] = amplitude * (((index * cyclesPerSample) % 1) - 0.5);
  }
  return samples;
};

const drawSound: CreateSound = (length, drawNumber) => {
  const factories = [createSilence, createNoise, createMusic];
  return factories[Math.floor(drawNumber(0, factories.length))](
    length,
    drawNumber,
  );
};

/** Splits an utterance into equal cues without regard to its pauses. The last one outlasts the speech. */
const subtitleUtterance = (
  startMs: number,
  speechMs: number,
  drawNumber: DrawNumber,
): CueContent[] => {
  const cueCount = Math.ceil(speechMs / MAX_CUE_MS);
  const cueMs = (speechMs + drawNumber(0, 600)) / cueCount;
  return Array.from({ length: cueCount }, (_, index) => ({
    startMs: Math.round(startMs + index * cueMs),
    endMs: Math.round(startMs + (index + 1) * cueMs),
    text: `Part ${index + 1} of the utterance at ${startMs}`,
  }));
};

/** Decodes the sample recordings, trimmed to their speech and at one level. */
export const decodeUtterances = (): Float32Array[] => {
  const { samples, utterances } = composeAudio(listRecordings(), 1);
  return utterances.map(({ startMs, endMs }) =>
    setRms(
      samples.subarray(startMs * SAMPLES_PER_MS, endMs * SAMPLES_PER_MS),
      SPEECH_RMS,
    ),
  );
};

/** Shuffles `utterances` and puts music, noise or silence between and beneath them. */
export const composeSoundtrack = (
  utterances: Float32Array[],
  drawNumber: DrawNumber,
): Soundtrack => {
  const parts: Float32Array[] = [];
  const cues: CueContent[] = [];
  let positionMs = 0;
  for (const speech of sortBy(utterances, () => drawNumber(0, 1))) {
    const pauseMs = Math.round(drawNumber(700, 8000));
    const speechMs = speech.length / SAMPLES_PER_MS;
    const background = setRms(
      drawSound(speech.length, drawNumber),
      BACKGROUND_RMS,
    );
    parts.push(
      setRms(drawSound(pauseMs * SAMPLES_PER_MS, drawNumber), SPEECH_RMS),
      speech.map((sample, index) => sample + background[index]),
    );
    cues.push(...subtitleUtterance(positionMs + pauseMs, speechMs, drawNumber));
    positionMs += pauseMs + speechMs;
  }
  return { samples: concatenateSamples(parts), cues };
};
