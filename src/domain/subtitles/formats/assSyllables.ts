import chunk from "lodash/chunk";

import type { CueContent } from "@/src/data/cue";

export type AssCue = {
  cue: CueContent;
  style: string;
  markup: string;
  isPositioned: boolean;
  hasSignName: boolean;
};

/** A short word in an alphabet, or up to three CJK characters. */
const SYLLABLE = /^(?:[^\s\u2e80-\uffff]{1,8}|\S{1,3})$/;
const UNSPACED_SCRIPT = /[\u3040-\u30ff\u3400-\u9fff]/;
const MIN_RUN_LENGTH = 5;
const MAX_SYLLABLE_GAP_MS = 200;
const SYLLABLES_PER_LINE = 12;

type SyllableRun = { syllables: AssCue[]; endMs: number; hasOverlap: boolean };

/** Groups the separately positioned syllables of each style that follow one another without a pause. */
const findSyllableRuns = (sortedCues: readonly AssCue[]): SyllableRun[] => {
  const runs: SyllableRun[] = [];
  const latestRunByStyle = new Map<string, SyllableRun>();
  for (const assCue of sortedCues) {
    const { cue, style, isPositioned } = assCue;
    if (!isPositioned || !SYLLABLE.test(cue.text)) continue;
    const run = latestRunByStyle.get(style);
    if (run && cue.startMs <= run.endMs + MAX_SYLLABLE_GAP_MS) {
      run.syllables.push(assCue);
      run.hasOverlap ||= cue.startMs < run.endMs;
      run.endMs = Math.max(run.endMs, cue.endMs);
    } else {
      const newRun = {
        syllables: [assCue],
        endMs: cue.endMs,
        hasOverlap: false,
      };
      runs.push(newRun);
      latestRunByStyle.set(style, newRun);
    }
  }
  return runs.filter(({ syllables }) => syllables.length >= MIN_RUN_LENGTH);
};

const joinSyllables = (syllables: AssCue[]): AssCue => {
  const texts = syllables.map(({ cue }) => cue.text);
  return {
    ...syllables[0],
    cue: {
      startMs: syllables[0].cue.startMs,
      endMs: syllables[syllables.length - 1].cue.endMs,
      text: texts.join(UNSPACED_SCRIPT.test(texts[0]) ? "" : " "),
    },
  };
};

/**
 * Joins consecutive syllables into lines. Overlapping syllables are dropped, because their order
 * and repetitions cannot be recovered from their times. The result is not sorted.
 */
export const collapseSyllableEffects = (sortedCues: AssCue[]): AssCue[] => {
  const runs = findSyllableRuns(sortedCues);
  if (runs.length === 0) return sortedCues;
  const collapsedCues = new Set(runs.flatMap(({ syllables }) => syllables));
  const joinedLines = runs
    .filter(({ hasOverlap }) => !hasOverlap)
    .flatMap(({ syllables }) =>
      chunk(syllables, SYLLABLES_PER_LINE).map(joinSyllables),
    );
  return sortedCues
    .filter((assCue) => !collapsedCues.has(assCue))
    .concat(joinedLines);
};
