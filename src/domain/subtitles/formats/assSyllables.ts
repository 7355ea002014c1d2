import chunk from "lodash/chunk";

import type { CueContent } from "@/src/data/cue";

export type AssCue = {
  cue: CueContent;
  style: string;
  markup: string;
  isPositioned: boolean;
  /** Written by a karaoke templater. */
  isGenerated: boolean;
  hasSignName: boolean;
};

const SHORT_WORD = /^\S{1,8}$/;
const MAX_SYLLABLE_DURATION_MS = 700;
/** The length up to which text in an alphabet is a syllable at any duration; it is 1 for CJK. */
const MAX_SYLLABLE_LENGTH = 3;
const UNSPACED_SCRIPT = /[\u3040-\u30ff\u3400-\u9fff]/;
const MIN_RUN_LENGTH = 5;
const MAX_SYLLABLE_GAP_MS = 200;
const SYLLABLES_PER_LINE = 12;

type SyllableRun = { syllables: AssCue[]; endMs: number; hasOverlap: boolean };

const isSyllable = ({ cue, isPositioned, isGenerated }: AssCue): boolean => {
  if (!isPositioned || !SHORT_WORD.test(cue.text)) return false;
  if (isGenerated || cue.endMs - cue.startMs <= MAX_SYLLABLE_DURATION_MS)
    return true;
  return (
    cue.text.length <=
    (UNSPACED_SCRIPT.test(cue.text) ? 1 : MAX_SYLLABLE_LENGTH)
  );
};

/** Groups the separately positioned syllables of each style that follow one another without a pause. */
const findSyllableRuns = (sortedCues: readonly AssCue[]): SyllableRun[] => {
  const runs: SyllableRun[] = [];
  const latestRunByStyle = new Map<string, SyllableRun>();
  for (const assCue of sortedCues) {
    if (!isSyllable(assCue)) continue;
    const { cue, style } = assCue;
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
