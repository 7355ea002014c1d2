import clamp from "lodash/clamp";

import type { Cue } from "@/src/data/cue";
import type {
  CueChange,
  CueReference,
  DraftPatch,
} from "@/src/data/draftPatch";

import type { Draft } from "./draft";
import { createDraftCue, isUneditedCue } from "./draftCue";
import { validateCues } from "./validateCues";
import { countLeading } from "../playback/countLeading";
import { sortByStart } from "../subtitles/cueList";

const countEarlierCues = (cues: readonly Cue[], startMs: number): number =>
  countLeading(cues, (cue) => cue.startMs < startMs);

/** The size of the result depends on the number of edits, not on the length of `storedCues`. */
export const createDraftPatch = (
  storedCues: readonly Cue[],
  { cues, selectedIndex }: Draft,
): DraftPatch => {
  const createReference = ({ startMs, index }: Cue): CueReference => ({
    startMs,
    tieIndex: index - countEarlierCues(storedCues, startMs),
  });
  const keptIndexes = new Set<number>();
  const changes: CueChange[] = [];
  cues.forEach((draftCue, index) => {
    if (isUneditedCue(draftCue)) {
      keptIndexes.add(draftCue.sourceCues[0].index);
      return;
    }
    const { key: _key, sourceCues, ...cue } = draftCue;
    const sources = sourceCues.map(createReference);
    changes.push({ type: "insert", index, sources, cue });
  });
  for (const cue of storedCues) {
    if (!keptIndexes.has(cue.index))
      changes.push({ type: "remove", source: createReference(cue) });
  }
  return { cueCount: cues.length, selectedIndex, changes };
};

/** Keeps every edit even when `storedCues` differs from the cues for which `patch` was created. */
export const applyDraftPatch = (
  storedCues: readonly Cue[],
  patch: DraftPatch,
): Draft => {
  const resolveReference = ({ startMs, tieIndex }: CueReference): Cue[] => {
    const cue = storedCues.at(countEarlierCues(storedCues, startMs) + tieIndex);
    return cue?.startMs === startMs ? [cue] : [];
  };
  const removedCues = new Set(
    patch.changes
      .filter((change) => change.type === "remove")
      .flatMap(({ source }) => resolveReference(source)),
  );
  const cues = storedCues
    .filter((cue) => !removedCues.has(cue))
    .map(createDraftCue);

  let nextKey = storedCues.length;
  for (const change of patch.changes) {
    if (change.type !== "insert") continue;
    const sourceCues = change.sources.flatMap(resolveReference);
    cues.splice(change.index, 0, { ...change.cue, key: nextKey++, sourceCues });
  }
  const hasTrackChanged = cues.length !== patch.cueCount;
  if (hasTrackChanged) sortByStart(cues);

  return {
    cues,
    issues: validateCues(cues),
    selectedIndex: clamp(patch.selectedIndex, 0, Math.max(0, cues.length - 1)),
    nextKey,
  };
};
