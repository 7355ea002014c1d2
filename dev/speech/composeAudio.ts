import { concatenateSamples } from "@/src/domain/media/concatenateSamples";
import { DECODED_SAMPLE_RATE } from "@/src/domain/media/decodedAudio";
import {
  FRAME_LENGTH,
  measureLevels,
  SAMPLES_PER_MS,
} from "@/src/domain/speech/audio/audioLevels";
import type { TimeRange } from "@/src/domain/speech/speechEngine";
import { execFileSync } from "node:child_process";
import path from "node:path";
import which from "which";

import { decodeRecording, type Recording } from "./fleursRecordings";

type Utterance = TimeRange & { transcript: string };
type ComposedAudio = { samples: Float32Array; utterances: Utterance[] };

/** Speech is sound within 26 dB of the loudest frame that lasts 60 ms, which excludes clicks. */
const SPEECH_LEVEL_RATIO = 0.05;
const MIN_SPEECH_FRAMES = 6;

/** Breath and handling noise that the level rule takes for speech, model-labelled from spectrograms. */
const EDGE_NOISE_MS: Record<
  string,
  { leadingMs?: number; trailingMs?: number }
> = {
  "fleurs-en-001.ogg": { trailingMs: 550 },
  "fleurs-en-005.ogg": { trailingMs: 1000 },
  "fleurs-de-003.ogg": { leadingMs: 330 },
  "fleurs-fr-002.ogg": { leadingMs: 310 },
  "fleurs-fr-003.ogg": { trailingMs: 1500 },
};

/** Removes leading and trailing room noise by level alone, independently of the detector under test. */
const decodeSpeech = (recording: Recording): Float32Array => {
  const samples = decodeRecording(recording);
  const { leadingMs = 0, trailingMs = 0 } =
    EDGE_NOISE_MS[path.basename(recording.filePath)] ?? {};
  const levels = measureLevels(samples);
  const threshold = Math.max(...levels) * SPEECH_LEVEL_RATIO;
  const loudness = Array.from(levels, (level) =>
    level > threshold ? "1" : "0",
  ).join("");
  const speechRun = "1".repeat(MIN_SPEECH_FRAMES);
  return samples.subarray(
    loudness.indexOf(speechRun) * FRAME_LENGTH + leadingMs * SAMPLES_PER_MS,
    (loudness.lastIndexOf(speechRun) + MIN_SPEECH_FRAMES) * FRAME_LENGTH -
      trailingMs * SAMPLES_PER_MS,
  );
};

const createSilence = (length: number): Float32Array =>
  new Float32Array(length);

const createTone = (length: number): Float32Array =>
  createSilence(length).map(
    (_, index) =>
      0.2 * Math.sin((2 * Math.PI * 440 * index) / DECODED_SAMPLE_RATE),
  );

/** White noise from a Park-Miller generator, so that every run has the same input. */
const createNoise = (length: number): Float32Array => {
  const modulus = 2 ** 31 - 1;
  let state = length + 1;
  return createSilence(length).map(() => {
    state = (state * 48_271) % modulus;
    return 0.2 * (state / modulus - 0.5);
  });
};

const FILLER_FACTORIES = [createTone, createNoise, createSilence];

/** Joins `recordings`, each followed by tone, noise or silence, so that they are `speechFraction` of the result. */
export const composeAudio = (
  recordings: Recording[],
  speechFraction: number,
): ComposedAudio => {
  const parts: Float32Array[] = [];
  const utterances: Utterance[] = [];
  let startMs = 0;
  for (const [index, recording] of recordings.entries()) {
    const speech = decodeSpeech(recording);
    const createFiller = FILLER_FACTORIES[index % FILLER_FACTORIES.length];
    const filler = createFiller(
      Math.round(speech.length * (1 / speechFraction - 1)),
    );
    const endMs = startMs + speech.length / SAMPLES_PER_MS;
    parts.push(speech, filler);
    utterances.push({ startMs, endMs, transcript: recording.transcript });
    startMs = endMs + filler.length / SAMPLES_PER_MS;
  }
  return { samples: concatenateSamples(parts), utterances };
};

/** Encodes `samples` in the format that the extension of `outputPath` names. */
export const writeAudioFile = (
  samples: Float32Array,
  outputPath: string,
): void => {
  execFileSync(
    which.sync("ffmpeg"),
    [
      ...`-v error -y -f f32le -ar ${DECODED_SAMPLE_RATE} -ac 1 -i -`.split(
        " ",
      ),
      outputPath,
    ],
    { input: samples },
  );
};
