import escapeRegExp from "lodash/escapeRegExp";
import sortBy from "lodash/sortBy";

import type { ChosenWord } from "@/src/data/chosenWord";
import type { TextRange } from "@/src/data/cue";

type TextSegment = { text: string; isHighlighted: boolean };

const LETTER = /[\p{L}\p{M}]/u;

/** Prefers a whole-word occurrence. Scripts without spaces have none, so they use the first one. */
const findWordRange = (text: string, word: string): TextRange | undefined => {
  const ranges = [...text.matchAll(new RegExp(escapeRegExp(word), "g"))].map(
    ({ index }) => ({ start: index, end: index + word.length }),
  );
  const isWholeWord = ({ start, end }: TextRange): boolean =>
    !LETTER.test(text.charAt(start - 1) + text.charAt(end));
  return ranges.find(isWholeWord) ?? ranges[0];
};

/** Splits `text` into segments, of which one for each of `words` is highlighted. */
export const highlightWords = (
  text: string,
  words: readonly ChosenWord[],
): TextSegment[] => {
  const ranges = words.flatMap(
    ({ surfaceForm }) => findWordRange(text, surfaceForm) ?? [],
  );
  const segments: TextSegment[] = [];
  let index = 0;
  for (const { start, end } of sortBy(ranges, "start")) {
    if (start < index) continue;
    segments.push(
      { text: text.slice(index, start), isHighlighted: false },
      { text: text.slice(start, end), isHighlighted: true },
    );
    index = end;
  }
  segments.push({ text: text.slice(index), isHighlighted: false });
  return segments.filter((segment) => segment.text !== "");
};
