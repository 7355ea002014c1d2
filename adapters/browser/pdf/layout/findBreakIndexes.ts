import { LineBreaker } from "linebreak";

/** These scripts have no spaces between words, and Unicode's line breaking leaves them to a dictionary. */
const UNSPACED_RUN = /[\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]+/gu;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

/** Unicode allows a break between any two Korean syllables, although Korean has spaces between words. */
const isHangulSyllable = (character: string): boolean =>
  character >= "\uAC00" && character <= "\uD7A3";

const wordSegmenter = new Intl.Segmenter(undefined, { granularity: "word" });

/** Returns the indexes of `text` at which a line may start. */
export const findBreakIndexes = (text: string): Set<number> => {
  const indexes = new Set<number>();
  const breaker = new LineBreaker(text);
  for (let next = breaker.nextBreak(); next; next = breaker.nextBreak()) {
    const isInsideKoreanWord =
      isHangulSyllable(text[next.position]) &&
      LETTER_OR_DIGIT.test(text[next.position - 1]);
    if (!isInsideKoreanWord) indexes.add(next.position);
  }
  for (const run of text.matchAll(UNSPACED_RUN)) {
    for (const { index, isWordLike } of wordSegmenter.segment(run[0]))
      if (isWordLike && index > 0) indexes.add(run.index + index);
  }
  return indexes;
};
