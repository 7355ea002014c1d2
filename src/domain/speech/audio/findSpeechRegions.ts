import type { SpeechEngine, TimeRange } from "../speechEngine";
import {
  FRAME_MS,
  measureLevels,
  SAMPLES_PER_MS,
  sliceLevels,
} from "./audioLevels";
import { normalizeLevel } from "./normalizeLevel";
import { refineSpeechEdges } from "./refineSpeechEdges";
import type { SpeechBatch } from "./speechRegion";
import { subdivideSpeech } from "./subdivideSpeech";
import { concatenateSamples } from "../../media/concatenateSamples";

type SpeechDetector = Pick<SpeechEngine, "detectSpeech">;

type Block = { samples: Float32Array; startMs: number; isLast: boolean };

/** Long enough that the first block of continuous speech fills a window. */
const BLOCK_LENGTH = 40_000 * SAMPLES_PER_MS;
/** Speech that ends this close to a block's end might continue, and the detector needs this much lead-in. */
const BLOCK_MARGIN_MS = 1000;
/** Keeps weak onsets and endings that the detector misses, and leaves Whisper an audible pause. */
const PADDING_MS = 250;

const getMidpointMs = (firstMs: number, secondMs: number): number =>
  Math.round((firstMs + secondMs) / 2 / FRAME_MS) * FRAME_MS;

const padRanges = (ranges: TimeRange[], durationMs: number): TimeRange[] =>
  ranges.map(({ startMs, endMs }, index) => {
    const previous = ranges[index - 1];
    const next = ranges[index + 1];
    const earliestMs = previous ? getMidpointMs(previous.endMs, startMs) : 0;
    const latestMs = next ? getMidpointMs(endMs, next.startMs) : durationMs;
    return {
      startMs: Math.max(earliestMs, startMs - PADDING_MS),
      endMs: Math.min(latestMs, endMs + PADDING_MS),
    };
  });

const shiftRange = (range: TimeRange, offsetMs: number): TimeRange => ({
  startMs: range.startMs + offsetMs,
  endMs: range.endMs + offsetMs,
});

/** Returns the regions that are complete within `block`. The audio after the batch's `endMs` is undecided. */
const analyzeBlock = async (
  block: Block,
  detector: SpeechDetector,
): Promise<SpeechBatch> => {
  const levels = measureLevels(block.samples);
  const samples = normalizeLevel(block.samples, levels);
  const durationMs = levels.length * FRAME_MS;
  const detectedRanges =
    durationMs > 0 ? await detector.detectSpeech(samples) : [];
  // The detector rounds the duration up to its own frame length.
  const clampedRanges = detectedRanges.map(({ startMs, endMs }) => ({
    startMs,
    endMs: Math.min(endMs, durationMs),
  }));
  const ranges = refineSpeechEdges(clampedRanges, levels).flatMap((range) =>
    subdivideSpeech(range, levels),
  );
  const paddedRanges = padRanges(ranges, durationMs);

  const regions = ranges
    .filter(
      ({ endMs }) => block.isLast || endMs <= durationMs - BLOCK_MARGIN_MS,
    )
    .map((range, index) => {
      const { startMs, endMs } = paddedRanges[index];
      return {
        ...shiftRange(range, block.startMs),
        audio: {
          ...shiftRange({ startMs, endMs }, block.startMs),
          samples: samples.slice(
            startMs * SAMPLES_PER_MS,
            endMs * SAMPLES_PER_MS,
          ),
          levels: sliceLevels(levels, startMs, endMs),
        },
      };
    });
  if (block.isLast) return { regions, endMs: block.startMs + durationMs };

  const consumedMs = paddedRanges[regions.length - 1]?.endMs ?? 0;
  const nextSpeechMs = ranges[regions.length]?.startMs ?? durationMs;
  const decidedMs = Math.max(consumedMs, nextSpeechMs - BLOCK_MARGIN_MS);
  return { regions, endMs: block.startMs + decidedMs };
};

/**
 * Finds the speech in a stream that begins at `startMs`, one block at a time. Speech that reaches a
 * block's end is analyzed again with the next block, so block boundaries never split a word.
 */
export async function* findSpeechRegions(
  chunks: AsyncIterable<Float32Array>,
  startMs: number,
  detector: SpeechDetector,
): AsyncGenerator<SpeechBatch> {
  let pendingChunks: Float32Array[] = [];
  let pendingLength = 0;
  let pendingStartMs = startMs;

  for await (const chunk of chunks) {
    pendingChunks.push(chunk);
    pendingLength += chunk.length;
    while (pendingLength >= BLOCK_LENGTH) {
      const pending = concatenateSamples(pendingChunks);
      const samples = pending.subarray(0, BLOCK_LENGTH);
      const batch = await analyzeBlock(
        { samples, startMs: pendingStartMs, isLast: false },
        detector,
      );
      const decidedLength = (batch.endMs - pendingStartMs) * SAMPLES_PER_MS;
      pendingChunks = [pending.slice(decidedLength)];
      pendingLength -= decidedLength;
      pendingStartMs = batch.endMs;
      yield batch;
    }
  }
  const samples = concatenateSamples(pendingChunks);
  yield analyzeBlock(
    { samples, startMs: pendingStartMs, isLast: true },
    detector,
  );
}
