import uniq from "lodash/uniq";

import type { Term } from "@/src/data/dictionary";

import { normalizeSearchText } from "../../text/searchText";
import type { WordClass } from "../inflection/lemmaCandidate";

/** Dictionaries print Cyrillic stress marks and Hebrew vowel points, and subtitles omit them. */
const OPTIONAL_MARK = /[\u0301\u05B0-\u05BD\u05C1\u05C2\u05C7]/g;

export const normalizeSpelling = (text: string): string =>
  normalizeSearchText(text).replace(OPTIONAL_MARK, "").replaceAll("ё", "е");

/** The normalized spellings under which `term` is found. */
export const listSpellings = ({ headword, reading }: Term): string[] =>
  uniq(
    [headword, reading].filter((text) => text !== "").map(normalizeSpelling),
  );

/** A key with a word class lets word splitting validate a conjugation without reading the term. */
export const createTermKey = (
  spelling: string,
  wordClass: WordClass | null,
): string => (wordClass === null ? spelling : `${spelling}\t${wordClass}`);
