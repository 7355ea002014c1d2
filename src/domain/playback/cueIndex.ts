import type { Cue } from "@/src/data/cue";

import { countLeading } from "./countLeading";
import type { LoadedTrack } from "./loadedTrack";

/** Finds a track's cues by media time, which includes the track's offset. */
export type CueIndex = {
  /** Returns, in track order, the cues that are active at any time from `fromMs` to `toMs` inclusive. */
  findCues(fromMs: number, toMs: number): Cue[];
  /** Returns the first time after `positionMs` at which a cue starts or ends, or Infinity. */
  findNextChangeMs(positionMs: number): number;
};

/** Builds a segment tree in which node `n` holds the maximum of nodes `2n` and `2n + 1`. */
const buildMaximumTree = (
  values: readonly number[],
  leafCount: number,
): Float64Array => {
  const tree = new Float64Array(leafCount * 2).fill(-Infinity);
  tree.set(values, leafCount);
  for (let node = leafCount - 1; node > 0; node--)
    tree[node] = Math.max(tree[node * 2], tree[node * 2 + 1]);
  return tree;
};

/** A look-up takes O(log n) for each returned cue, also when a long cue spans many others. */
export const createCueIndex = (track: LoadedTrack | null): CueIndex => {
  const { cues, offsetMs } = track ?? { cues: [], offsetMs: 0 };
  const leafCount = 2 ** Math.ceil(Math.log2(cues.length + 1));
  const latestEndsMs = buildMaximumTree(
    cues.map((cue) => cue.endMs + offsetMs),
    leafCount,
  );
  const countStartedCues = (positionMs: number): number =>
    countLeading(cues, (cue) => cue.startMs + offsetMs <= positionMs);

  const findCues = (fromMs: number, toMs: number): Cue[] => {
    const startedCount = countStartedCues(toMs);
    const matches: Cue[] = [];
    const visitNode = (
      node: number,
      firstIndex: number,
      size: number,
    ): void => {
      if (firstIndex >= startedCount || latestEndsMs[node] <= fromMs) return;
      if (size === 1) {
        matches.push(cues[firstIndex]);
        return;
      }
      visitNode(node * 2, firstIndex, size / 2);
      visitNode(node * 2 + 1, firstIndex + size / 2, size / 2);
    };
    visitNode(1, 0, leafCount);
    return matches;
  };

  return {
    findCues,
    findNextChangeMs: (positionMs) =>
      findCues(positionMs, positionMs).reduce(
        (earliestMs, cue) => Math.min(earliestMs, cue.endMs),
        cues[countStartedCues(positionMs)]?.startMs ?? Infinity,
      ) + offsetMs,
  };
};
