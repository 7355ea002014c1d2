import rfft from "fourier-transform";

import { concatenateSamples } from "../media/concatenateSamples";
import { SAMPLES_PER_MS } from "../speech/audio/audioLevels";

export const FRAME_MS = 32;
const FRAME_LENGTH = FRAME_MS * SAMPLES_PER_MS;
/** Sums of four samples keep the band below 2 kHz, at a cost that an interpreter can afford. */
const TRANSFORM_LENGTH = FRAME_LENGTH / 4;
const BIN_COUNT = TRANSFORM_LENGTH / 2;
/** About 190 Hz. Bass and rumble dominate the bins below it. */
const FIRST_BIN_INDEX = 6;

/** A bin is transient when it is 10 dB above the same bin this many frames earlier and later. */
const TRANSIENT_RADIUS = 2;
const TRANSIENT_POWER_RATIO = 10;
/** Keeps the level of a frame without transient bins in proportion to its volume. */
const SUSTAINED_POWER_WEIGHT = 0.001;
const SILENCE_POWER = 1e-10;

const HANN_WINDOW = Float64Array.from(
  { length: TRANSFORM_LENGTH },
  (_value, index) => Math.sin((Math.PI * index) / TRANSFORM_LENGTH) ** 2,
);

/** Returns the magnitude spectrum of each whole frame in `samples`. */
const computeSpectra = (samples: Float32Array): Float64Array[] => {
  const spectra: Float64Array[] = [];
  const frame = new Float64Array(TRANSFORM_LENGTH);
  let offset = 0;
  while (offset + FRAME_LENGTH <= samples.length) {
    for (let index = 0; index < TRANSFORM_LENGTH; index++, offset += 4) {
      frame[index] =
        HANN_WINDOW[index] *
        (samples[offset] +
          samples[offset + 1] +
          samples[offset + 2] +
          samples[offset + 3]);
    }
    spectra.push(rfft(frame, new Float64Array(BIN_COUNT)));
  }
  return spectra;
};

const measureTransientDb = (
  earlier: Float64Array,
  current: Float64Array,
  later: Float64Array,
): number => {
  let totalPower = SILENCE_POWER;
  for (let index = FIRST_BIN_INDEX; index < BIN_COUNT; index++) {
    const power = current[index] * current[index];
    const neighbour =
      earlier[index] > later[index] ? earlier[index] : later[index];
    const transientPower =
      power - TRANSIENT_POWER_RATIO * neighbour * neighbour;
    totalPower += SUSTAINED_POWER_WEIGHT * power;
    if (transientPower > 0) totalPower += transientPower;
  }
  return 10 * Math.log10(totalPower);
};

/**
 * Returns, for each frame, the level in dB of the sound that stays at one frequency only briefly.
 * The harmonics of speech glide and stop, whereas those of a musical note are sustained.
 */
export const measureTransientLevels = async (
  chunks: AsyncIterable<Float32Array>,
): Promise<number[]> => {
  const levelsDb: number[] = [];
  const recentSpectra = computeSpectra(
    new Float32Array(TRANSIENT_RADIUS * FRAME_LENGTH),
  );
  let remainder: Float32Array = new Float32Array(0);
  for await (const chunk of chunks) {
    const samples = concatenateSamples([remainder, chunk]);
    const spectra = computeSpectra(samples);
    remainder = samples.subarray(spectra.length * FRAME_LENGTH);
    for (const spectrum of spectra) {
      recentSpectra.push(spectrum);
      if (recentSpectra.length <= 2 * TRANSIENT_RADIUS) continue;
      levelsDb.push(
        measureTransientDb(
          recentSpectra[0],
          recentSpectra[TRANSIENT_RADIUS],
          spectrum,
        ),
      );
      recentSpectra.shift();
    }
  }
  return levelsDb;
};
