import { distance } from "fastest-levenshtein";
import sumBy from "lodash/sumBy";

export type TranscriptPair = { reference: string; hypothesis: string };

/** Follows Whisper's basic normalizer: lower case, without bracketed text, punctuation or symbols. */
const splitNormalizedWords = (text: string): string[] =>
  text
    .normalize("NFKC")
    .toLowerCase()
    .replace(/\[[^\]]*\]|\([^)]*\)/g, " ")
    .match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];

const countWordErrors = ({ reference, hypothesis }: TranscriptPair): number => {
  const wordLists = [reference, hypothesis].map(splitNormalizedWords);
  const vocabulary = [...new Set(wordLists.flat())];
  // `distance` compares characters, so each distinct word is encoded as one.
  const [first, second] = wordLists.map((words) =>
    String.fromCharCode(...words.map((word) => vocabulary.indexOf(word))),
  );
  return distance(first, second);
};

/** Returns substitutions, insertions and deletions as a percentage of all reference words. */
export const computeWordErrorRate = (pairs: TranscriptPair[]): number =>
  (100 * sumBy(pairs, countWordErrors)) /
  sumBy(pairs, ({ reference }) => splitNormalizedWords(reference).length);
