import range from "lodash/range";
import sortBy from "lodash/sortBy";
import uniq from "lodash/uniq";

import { isSingleLetter } from "./segmentUnspacedText";
import { isUnspacedText, type Word } from "./splitWords";

const MAX_PHRASE_WORDS = 4;
const MAX_PART_COUNT = 16;
const HAN_OR_THAI_START = /^[\u0E01-\u0E44\u3400-\u9FFF]/;
/** An elided article keeps its apostrophe: "l'homme" has the parts "l'" and "homme". */
const COMPOUND_PART = /[^'’-]+['’]?/g;

export type WordSelection = { line: string; words: Word[]; wordIndex: number };

const listPhrases = ({ line, words, wordIndex }: WordSelection): string[] =>
  range(MAX_PHRASE_WORDS, 1).flatMap((wordCount) =>
    range(wordIndex - wordCount + 1, wordIndex + 1)
      .filter(
        (firstIndex) =>
          firstIndex >= 0 && firstIndex + wordCount <= words.length,
      )
      .map((firstIndex) =>
        line.slice(
          words[firstIndex].start,
          words[firstIndex + wordCount - 1].end,
        ),
      ),
  );

/** Kana at the end of a word is inflection, so a suffix counts only when it starts with Han or Thai. */
const listUnspacedParts = (text: string): string[] => {
  const splitIndexes = range(1, text.length);
  const prefixes = splitIndexes.map((index) => text.slice(0, index));
  const suffixes = splitIndexes
    .map((index) => text.slice(index))
    .filter((suffix) => HAN_OR_THAI_START.test(suffix));
  return [...prefixes, ...suffixes].filter((part) => !isSingleLetter(part));
};

/** Lists the texts to look up for a tapped word: itself, the phrases around it, then its parts. */
export const listSurfaceForms = (selection: WordSelection): string[] => {
  const { text } = selection.words[selection.wordIndex];
  const parts = isUnspacedText(text)
    ? listUnspacedParts(text)
    : (text.match(COMPOUND_PART) ?? []);
  const longestParts = sortBy(parts, (part) => -part.length).slice(
    0,
    MAX_PART_COUNT,
  );
  return uniq([text, ...listPhrases(selection), ...longestParts]);
};
