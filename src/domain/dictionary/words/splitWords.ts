import type { TextRange } from "@/src/data/cue";

import { segmentUnspacedText } from "./segmentUnspacedText";

/** Thai, Lao, kana and Han. The capture group makes `split` keep each run. */
const UNSPACED_RUN =
  /([\u0E01-\u0E2E\u0E30-\u0E3A\u0E40-\u0E45\u0E47-\u0E4E\u0E81-\u0ECD\u3005-\u3007\u3041-\u309F\u30A1-\u30FA\u30FC-\u30FF\u3400-\u9FFF\uF900-\uFAFF\uFF66-\uFF9F\u{20000}-\u{323AF}]+)/u;

/** Letters and digits, joined by apostrophes, hyphens, Catalan's middle dot or zero-width joiners. */
const SPACED_WORD =
  /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*(?:['’·\u200C\u200D-][\p{L}\p{M}\p{N}]+)*/gu;

export type Word = TextRange & { text: string };

export const isUnspacedText = (text: string): boolean =>
  UNSPACED_RUN.test(text);

/** Finds the words of `line`. Hermes has no Intl.Segmenter, so `isWord` decides where spaces do not. */
export const splitWords = (
  line: string,
  isWord: (text: string) => boolean,
): Word[] => {
  const texts = line
    .split(UNSPACED_RUN)
    .flatMap((run) =>
      isUnspacedText(run)
        ? segmentUnspacedText(run, isWord)
        : (run.match(SPACED_WORD) ?? []),
    );
  let end = 0;
  return texts.map((text) => {
    const start = line.indexOf(text, end);
    end = start + text.length;
    return { text, start, end };
  });
};
