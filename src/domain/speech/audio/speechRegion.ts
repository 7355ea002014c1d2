import sumBy from "lodash/sumBy";

import type { TimeRange } from "../speechEngine";

/** Uninterrupted speech. All times are positions in the media. */
export type SpeechRegion = TimeRange & {
  /** The speech with some of the pause on each side. The audio of two regions never overlaps. */
  audio: TimeRange & { samples: Int16Array; levels: Float32Array };
};

/** Consecutive regions. Every later region starts at or after `endMs`. */
export type SpeechBatch = { regions: SpeechRegion[]; endMs: number };

export const joinRegionAudio = (
  regions: SpeechRegion[],
): Int16Array<ArrayBuffer> => {
  const samples = new Int16Array(
    sumBy(regions, ({ audio }) => audio.samples.length),
  );
  let offset = 0;
  for (const { audio } of regions) {
    samples.set(audio.samples, offset);
    offset += audio.samples.length;
  }
  return samples;
};
