import { concatenateSamples } from "./concatenateSamples";
import { createResampler, type Resampler } from "./resampler";

/** The sample rate of `MediaToolkit.decodeAudio`. */
export const DECODED_SAMPLE_RATE = 16_000;

const CHUNK_SAMPLE_COUNT = 2 * DECODED_SAMPLE_RATE;
/** Smaller deviations are timestamp rounding; correcting them would add clicks. FFmpeg uses the same value. */
const DISCONTINUITY_THRESHOLD_SECONDS = 0.1;

type MonoAudio = { sampleRate: number; samples: Float32Array };
export type TimedMonoAudio = MonoAudio & { timestampSeconds: number };

/** Makes `frames` contiguous from `startSeconds`: gaps become silence, and earlier or overlapping samples are dropped. */
async function* alignFrames(
  frames: AsyncIterable<TimedMonoAudio>,
  startSeconds: number,
): AsyncGenerator<MonoAudio> {
  let expectedSeconds = startSeconds;
  for await (const { timestampSeconds, sampleRate, samples } of frames) {
    const deviationSeconds = timestampSeconds - expectedSeconds;
    const needsAlignment =
      expectedSeconds === startSeconds ||
      Math.abs(deviationSeconds) > DISCONTINUITY_THRESHOLD_SECONDS;
    const gapLength = needsAlignment
      ? Math.round(deviationSeconds * sampleRate)
      : 0;
    // A long gap is produced one second at a time to bound memory.
    for (let remaining = gapLength; remaining > 0; remaining -= sampleRate) {
      const silence = new Float32Array(Math.min(remaining, sampleRate));
      yield { sampleRate, samples: silence };
    }
    const keptSamples = samples.subarray(Math.max(0, -gapLength));
    expectedSeconds +=
      (Math.max(0, gapLength) + keptSamples.length) / sampleRate;
    yield { sampleRate, samples: keptSamples };
  }
}

async function* resampleFrames(
  frames: AsyncIterable<MonoAudio>,
): AsyncGenerator<Float32Array> {
  let resampler: Resampler | undefined;
  let inputRate = 0;
  for await (const { sampleRate, samples } of frames) {
    // The rate changes within concatenated MP3 files and at HLS discontinuities.
    if (!resampler || sampleRate !== inputRate) {
      if (resampler) yield resampler.flushSamples();
      resampler = createResampler(sampleRate, DECODED_SAMPLE_RATE);
      inputRate = sampleRate;
    }
    yield resampler.pushSamples(samples);
  }
  if (resampler) yield resampler.flushSamples();
}

/** Converts decoder output to contiguous chunks at DECODED_SAMPLE_RATE that begin exactly at `startSeconds`. */
export async function* convertToDecodedChunks(
  frames: AsyncIterable<TimedMonoAudio>,
  startSeconds: number,
): AsyncGenerator<Float32Array> {
  let pending: Float32Array[] = [];
  let pendingLength = 0;
  for await (const samples of resampleFrames(
    alignFrames(frames, startSeconds),
  )) {
    pending.push(samples);
    pendingLength += samples.length;
    if (pendingLength >= CHUNK_SAMPLE_COUNT) {
      yield concatenateSamples(pending);
      pending = [];
      pendingLength = 0;
    }
  }
  if (pendingLength > 0) yield concatenateSamples(pending);
}
