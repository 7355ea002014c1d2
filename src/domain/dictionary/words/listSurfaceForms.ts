import range from "lodash/range";
import sortBy from "lodash/sortBy";
import uniq from "lodash/uniq";

import { isUnspacedText, type Word } from "./splitWords";

const MAX_PHRASE_WORDS = 4;
const MAX_PART_COUNT = 8;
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

const listPrefixes = (text: string): string[] => {
  const characters = [...text];
  return range(1, characters.length).map((length) =>
    characters.slice(0, length).join(""),
  );
};

/** Lists the texts to look up for a tapped word: itself, the phrases around it, then its parts. */
export const listSurfaceForms = (selection: WordSelection): string[] => {
  const { text } = selection.words[selection.wordIndex];
  const parts = isUnspacedText(text)
    ? listPrefixes(text)
    : (text.match(COMPOUND_PART) ?? []);
  const longestParts = sortBy(parts, (part) => -part.length).slice(
    0,
    MAX_PART_COUNT,
  );
  return uniq([text, ...listPhrases(selection), ...longestParts]);
};
