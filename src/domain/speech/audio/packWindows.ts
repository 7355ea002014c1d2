import sumBy from "lodash/sumBy";

import { getDurationMs } from "../speechEngine";
import type { SpeechBatch, SpeechRegion } from "./speechRegion";

/** Whisper's encoder takes 30 s and costs the same for less. It runs a second time when speech touches the end. */
const MAX_WINDOW_MS = 29_500;
/** A window of at least this length may close early at a long pause, which is probably a sentence's end. */
const MIN_FULL_WINDOW_MS = 25_000;
const LONG_PAUSE_MS = 300;

const getAudioDurationMs = (regions: SpeechRegion[]): number =>
  sumBy(regions, (region) => getDurationMs(region.audio));

/** Returns how many leading `regions` form the next window. Together, `regions` exceed one window. */
const countWindowRegions = (regions: SpeechRegion[]): number => {
  let fittingCount = 1;
  let countAtLongPause: number | undefined;
  let durationMs = 0;
  for (const [index, region] of regions.entries()) {
    durationMs += getDurationMs(region.audio);
    if (durationMs > MAX_WINDOW_MS) break;
    fittingCount = index + 1;
    const pauseMs = regions[index + 1].startMs - region.endMs;
    if (durationMs >= MIN_FULL_WINDOW_MS && pauseMs >= LONG_PAUSE_MS)
      countAtLongPause = fittingCount;
  }
  return countAtLongPause ?? fittingCount;
};

/** Regroups regions into batches that fill Whisper's window. A batch without regions only reports progress. */
export async function* packWindows(
  batches: AsyncIterable<SpeechBatch>,
): AsyncGenerator<SpeechBatch> {
  const pendingRegions: SpeechRegion[] = [];
  let endMs = 0;
  for await (const batch of batches) {
    pendingRegions.push(...batch.regions);
    endMs = batch.endMs;
    while (getAudioDurationMs(pendingRegions) > MAX_WINDOW_MS) {
      const regions = pendingRegions.splice(
        0,
        countWindowRegions(pendingRegions),
      );
      yield { regions, endMs: regions[regions.length - 1].audio.endMs };
    }
    if (pendingRegions.length === 0) yield { regions: [], endMs };
  }
  if (pendingRegions.length > 0) yield { regions: pendingRegions, endMs };
}
