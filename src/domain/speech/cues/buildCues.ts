import type { CueContent } from "@/src/data/cue";

import { findQuietestMs } from "../audio/audioLevels";
import type { SpeechRegion } from "../audio/speechRegion";
import {
  getDurationMs,
  type RecognizedSegment,
  type TimeRange,
} from "../speechEngine";
import { alignWords } from "./alignWords";
import { estimateWordTimes } from "./estimateWordTimes";
import { getWordsRange, groupWords } from "./groupWords";
import { removeRepetitionLoops } from "./hallucinations";
import { joinWords } from "./words";
import { wrapLines } from "./wrapLines";

export const MAX_CUE_MS = 7000;
/** How far a boundary inside continuous speech may move to reach a quiet point. */
const MAX_SHIFT_MS = 250;

const getMaxShiftMs = (cue: TimeRange): number =>
  Math.min(MAX_SHIFT_MS, Math.floor(getDurationMs(cue) / 3));

/** Returns the quietest time near the point where two cues touch inside a region, else undefined. */
const findQuietBoundaryMs = (
  first: TimeRange | undefined,
  second: TimeRange | undefined,
  regions: SpeechRegion[],
): number | undefined => {
  if (!first || !second || first.endMs !== second.startMs) return undefined;
  const boundaryMs = first.endMs;
  const region = regions.find(
    ({ startMs, endMs }) => startMs < boundaryMs && boundaryMs < endMs,
  );
  if (!region) return undefined;
  const { levels, startMs: offsetMs } = region.audio;
  const searchRange = {
    startMs:
      Math.max(region.startMs, boundaryMs - getMaxShiftMs(first)) - offsetMs,
    endMs:
      Math.min(region.endMs, boundaryMs + getMaxShiftMs(second)) - offsetMs,
  };
  return offsetMs + findQuietestMs(levels, searchRange);
};

/** Turns the `segments` recognised in the packed audio of `regions` into cues in media time. */
export const buildCues = (
  segments: RecognizedSegment[],
  regions: SpeechRegion[],
): CueContent[] => {
  const words = removeRepetitionLoops(estimateWordTimes(segments, regions));
  const groups = groupWords(
    alignWords(words, regions),
    MAX_CUE_MS - 2 * MAX_SHIFT_MS,
  );
  const ranges = groups.map(getWordsRange);

  return groups
    .map((group, index) => {
      const range = ranges[index];
      const startMs =
        findQuietBoundaryMs(ranges[index - 1], range, regions) ?? range.startMs;
      const endMs =
        findQuietBoundaryMs(range, ranges[index + 1], regions) ?? range.endMs;
      // Only a group of one word can exceed the duration or the two lines.
      return {
        startMs,
        endMs: Math.min(endMs, startMs + MAX_CUE_MS),
        text: wrapLines(group) ?? joinWords(group),
      };
    })
    .filter((cue) => cue.endMs > cue.startMs);
};
