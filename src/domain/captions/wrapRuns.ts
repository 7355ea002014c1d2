import sumBy from "lodash/sumBy";

import { splitWrapUnits, type TextRun } from "../subtitle-layout/cueParagraphs";

type MeasureRun = (run: TextRun) => number;

/** Approximates a grapheme cluster, because Hermes has no Intl.Segmenter. */
const CHARACTER_WITH_MARKS = /\P{M}(?:\p{M}|\u200D\P{M})*/gu;
const LEADING_PUNCTUATION = /^[\p{Pe}\p{Pf}\p{Po}]/u;

const trimRunEnd = (run: TextRun): TextRun => ({
  ...run,
  text: run.text.trimEnd(),
});

const splitCharacters = (run: TextRun): TextRun[] =>
  (run.text.match(CHARACTER_WITH_MARKS) ?? []).map((text) => ({
    text,
    isItalic: run.isItalic,
  }));

/** Keeps punctuation on the row of the italic or annotated word that it follows. */
const groupUnits = (units: readonly TextRun[]): TextRun[][] => {
  const groups: TextRun[][] = [];
  units.forEach((unit, index) => {
    const isAttached =
      index > 0 &&
      /[\p{L}\p{M}\p{N}]$/u.test(units[index - 1].text) &&
      LEADING_PUNCTUATION.test(unit.text);
    if (isAttached) groups[groups.length - 1].push(unit);
    else groups.push([unit]);
  });
  return groups;
};

/** A text engine shapes and reorders only the text that it receives in one call. */
const mergeUnits = (units: readonly TextRun[]): TextRun[] => {
  const runs: TextRun[] = [];
  for (const unit of units) {
    const previous = runs.at(-1);
    const canMerge =
      previous?.isItalic === unit.isItalic &&
      !previous.reading &&
      !unit.reading;
    if (canMerge) previous.text += unit.text;
    else runs.push({ ...unit });
  }
  return runs.map((run, index) =>
    index === runs.length - 1 ? trimRunEnd(run) : run,
  );
};

const wrapLine = (
  units: readonly TextRun[],
  maximumWidth: number,
  measureRun: MeasureRun,
): TextRun[][] => {
  const fittingUnits = units.flatMap((unit) =>
    measureRun(trimRunEnd(unit)) > maximumWidth ? splitCharacters(unit) : unit,
  );
  const rows: TextRun[][] = [[]];
  let rowWidth = 0;
  for (const group of groupUnits(fittingUnits)) {
    const visibleWidth = sumBy(group.map(trimRunEnd), measureRun);
    if (rowWidth > 0 && rowWidth + visibleWidth > maximumWidth) {
      rows.push([]);
      rowWidth = 0;
    }
    rows[rows.length - 1].push(...group);
    rowWidth += sumBy(group, measureRun);
  }
  return rows.map(mergeUnits);
};

/** Breaks a paragraph into rows no wider than `maximumWidth`. Each row's runs are in logical order. */
export const wrapRuns = (
  runs: readonly TextRun[],
  maximumWidth: number,
  measureRun: MeasureRun,
): TextRun[][] =>
  splitWrapUnits(runs).flatMap((units) =>
    wrapLine(units, maximumWidth, measureRun),
  );
