import { concatenateSamples } from "../media/concatenateSamples";
import { SAMPLES_PER_MS } from "../speech/audio/audioLevels";
import type { TimeRange } from "../speech/speechEngine";

/** The levels of consecutive frames. */
type Block = {
  startMs: number;
  levelsDb: number[];
  minimumDb: number;
  maximumDb: number;
  /** The largest decrease in level within FALL_FRAME_COUNT frames. */
  fallDb: number;
};

const FRAME_MS = 20;
const FRAME_LENGTH = FRAME_MS * SAMPLES_PER_MS;
const BLOCK_MS = 200;
const BLOCK_LENGTH = BLOCK_MS * SAMPLES_PER_MS;
/** Speech dips between syllables within this many blocks on each side. Steady sound does not. */
const CONTEXT_BLOCK_COUNT = 6;

const SILENCE_POWER = 1e-8;
const MIN_RISE_ABOVE_BACKGROUND_DB = 6;
/** Syllables end abruptly, whereas musical notes decay. Speech has such a fall within FALL_BLOCK_COUNT blocks. */
const MIN_FALL_DB = 5;
const FALL_FRAME_COUNT = 3;
const FALL_BLOCK_COUNT = 3;
/** Excludes breaths and room noise next to speech. */
const MAX_DROP_BELOW_PEAK_DB = 25;
const MIN_PAUSE_MS = 250;
const MIN_SPEECH_MS = 200;

/**
 * Returns a frame's level in the band of speech formants. The difference of four-sample sums that
 * are eight samples apart is a band-pass filter around 1 kHz that is cheap enough for an interpreter.
 */
const measureFrameDb = (samples: Float32Array, startIndex: number): number => {
  const endIndex = startIndex + FRAME_LENGTH;
  let energy = 0;
  let previousSum = 0;
  let earlierSum = 0;
  for (let index = startIndex; index < endIndex; index += 4) {
    const sum =
      samples[index] +
      samples[index + 1] +
      samples[index + 2] +
      samples[index + 3];
    const difference = sum - earlierSum;
    if (index >= startIndex + 8) energy += difference * difference;
    earlierSum = previousSum;
    previousSum = sum;
  }
  return 10 * Math.log10(energy / FRAME_LENGTH + SILENCE_POWER);
};

const measureBlock = (samples: Float32Array, startMs: number): Block => {
  const levelsDb: number[] = [];
  for (let index = 0; index < BLOCK_LENGTH; index += FRAME_LENGTH)
    levelsDb.push(measureFrameDb(samples, index));
  return {
    startMs,
    levelsDb,
    minimumDb: Math.min(...levelsDb),
    maximumDb: Math.max(...levelsDb),
    fallDb: Math.max(
      ...levelsDb
        .slice(FALL_FRAME_COUNT)
        .map((levelDb, index) => levelsDb[index] - levelDb),
    ),
  };
};

/** Pads the stream with silent blocks, so that every real block has a full context. */
async function* measureBlocks(
  chunks: AsyncIterable<Float32Array>,
): AsyncGenerator<Block> {
  const padding = Array<Block>(CONTEXT_BLOCK_COUNT).fill(
    measureBlock(new Float32Array(BLOCK_LENGTH), 0),
  );
  yield* padding;
  let pending: Float32Array = new Float32Array(0);
  let startMs = 0;
  for await (const chunk of chunks) {
    pending = concatenateSamples([pending, chunk]);
    while (pending.length >= BLOCK_LENGTH) {
      yield measureBlock(pending, startMs);
      pending = pending.subarray(BLOCK_LENGTH);
      startMs += BLOCK_MS;
    }
  }
  yield* padding;
}

const getMinimumDb = (blocks: Block[]): number =>
  Math.min(...blocks.map(({ minimumDb }) => minimumDb));

/** Returns the level above which a frame of the middle block of `context` is speech. */
const getThresholdDb = (context: Block[]): number => {
  // The higher of the two sides' minima follows a step in the background without lag.
  const backgroundDb = Math.max(
    getMinimumDb(context.slice(0, CONTEXT_BLOCK_COUNT)),
    getMinimumDb(context.slice(-CONTEXT_BLOCK_COUNT)),
  );
  const peakDb = Math.max(...context.map(({ maximumDb }) => maximumDb));
  return Math.max(
    backgroundDb + MIN_RISE_ABOVE_BACKGROUND_DB,
    peakDb - MAX_DROP_BELOW_PEAK_DB,
  );
};

const appendSpeechFrames = (intervals: TimeRange[], context: Block[]): void => {
  const block = context[CONTEXT_BLOCK_COUNT];
  const hasSyllables = context
    .slice(CONTEXT_BLOCK_COUNT, CONTEXT_BLOCK_COUNT + FALL_BLOCK_COUNT)
    .some(({ fallDb }) => fallDb >= MIN_FALL_DB);
  if (!hasSyllables) return;
  const thresholdDb = getThresholdDb(context);
  block.levelsDb.forEach((levelDb, frameIndex) => {
    if (levelDb < thresholdDb) return;
    const startMs = block.startMs + frameIndex * FRAME_MS;
    const endMs = startMs + FRAME_MS;
    const lastInterval: TimeRange | undefined = intervals[intervals.length - 1];
    if (lastInterval && startMs - lastInterval.endMs < MIN_PAUSE_MS)
      lastInterval.endMs = endMs;
    else intervals.push({ startMs, endMs });
  });
};

/** Finds speech in the output of `decodeAudio` from its level alone. It holds one chunk of audio at a time. */
export const detectSpeechIntervals = async (
  chunks: AsyncIterable<Float32Array>,
): Promise<TimeRange[]> => {
  const intervals: TimeRange[] = [];
  const context: Block[] = [];
  for await (const block of measureBlocks(chunks)) {
    context.push(block);
    if (context.length <= 2 * CONTEXT_BLOCK_COUNT) continue;
    appendSpeechFrames(intervals, context);
    context.shift();
  }
  return intervals.filter(
    ({ startMs, endMs }) => endMs - startMs >= MIN_SPEECH_MS,
  );
};
