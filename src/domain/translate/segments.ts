import { MAX_TRANSLATION_BATCH_LENGTH } from "@/src/data/apiContract";

import { getPrimarySubtag } from "../text/languages";

/** Translated segments by their source text. */
export type Translations = ReadonlyMap<string, string>;

const LANGUAGES_WITHOUT_SPACES = ["ja", "yue", "zh"];

const PREFIX_TO_LAST_SENTENCE_END = /^[\s\S]*(?:[.!?…؟।]\s|[。！？])/;
const PREFIX_TO_LAST_WORD_END = /^[\s\S]*[\s、，]/;
const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

const getFirstSegment = (text: string): string => {
  if (text.length <= MAX_TRANSLATION_BATCH_LENGTH) return text;
  const prefix = text.slice(0, MAX_TRANSLATION_BATCH_LENGTH);
  const match =
    PREFIX_TO_LAST_SENTENCE_END.exec(prefix) ??
    PREFIX_TO_LAST_WORD_END.exec(prefix);
  return match?.[0] ?? prefix.replace(TRAILING_HIGH_SURROGATE, "");
};

/** Splits a line into segments that each fit in one request. A blank line has none. */
export const splitIntoSegments = (line: string): string[] => {
  const segments: string[] = [];
  let remainder = line.trim();
  while (remainder !== "") {
    const segment = getFirstSegment(remainder);
    segments.push(segment.trimEnd());
    remainder = remainder.slice(segment.length).trimStart();
  }
  return segments;
};

/** Joins the translations of the segments of `line`. Returns null when one of them is missing. */
export const assembleLine = (
  line: string,
  translations: Translations,
  targetLanguage: string,
): string | null => {
  const results = splitIntoSegments(line).map((segment) =>
    translations.get(segment),
  );
  if (results.includes(undefined)) return null;
  const hasSpaces = !LANGUAGES_WITHOUT_SPACES.includes(
    getPrimarySubtag(targetLanguage),
  );
  return results.join(hasSpaces ? " " : "");
};

/** Groups consecutive segments into the fewest requests that respect the length limit. */
export const createBatches = (segments: readonly string[]): string[][] => {
  const batches: string[][] = [];
  let remainingLength = 0;
  for (const segment of segments) {
    if (segment.length > remainingLength) {
      batches.push([]);
      remainingLength = MAX_TRANSLATION_BATCH_LENGTH;
    }
    batches[batches.length - 1].push(segment);
    remainingLength -= segment.length;
  }
  return batches;
};
