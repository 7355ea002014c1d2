import { utf8toStringLoose } from "@exodus/bytes/utf8.js";
import memoize from "lodash/memoize";

import {
  type Dictionary,
  type IndexLayout,
  type Term,
  termSchema,
} from "@/src/data/dictionary";

import {
  findSlots,
  type KeyTable,
  readKeyTable,
  readTermLocation,
} from "./hashIndex";
import { createTermKey, listSpellings } from "./termKeys";
import type { ByteReader } from "../../files/byteReader";
import type { WordClass } from "../inflection/lemmaCandidate";
import { parseJson } from "../parseJson";
import { readExactBytes } from "../readExactBytes";

const MAX_TERMS_PER_KEY = 200;

export type OpenDictionary = Dictionary & {
  keyTable: KeyTable;
  readTerm(slot: number): Promise<Term>;
};

/** `spelling` is normalized. A null `wordClass` accepts every term. */
type TermQuery = { spelling: string; wordClass: WordClass | null };

const findTermSlots = (
  { keyTable, hasWordClasses }: OpenDictionary,
  { spelling, wordClass }: TermQuery,
): number[] =>
  findSlots(
    keyTable,
    createTermKey(spelling, hasWordClasses ? wordClass : null),
  );

/** Needs no I/O. A hash collision gives a false positive. */
export const hasTerm = (
  dictionary: OpenDictionary,
  query: TermQuery,
): boolean => findTermSlots(dictionary, query).length > 0;

const readStoredTerm = async (
  reader: ByteReader,
  indexLayout: IndexLayout,
  slot: number,
): Promise<Term> => {
  const { offset, length } = await readTermLocation(reader, indexLayout, slot);
  return parseJson(
    utf8toStringLoose(await readExactBytes(reader, offset, length)),
    termSchema,
  );
};

/** The result is usable for as long as `reader` is open. */
export const openDictionary = async (
  dictionary: Dictionary,
  reader: ByteReader,
): Promise<OpenDictionary> => ({
  ...dictionary,
  keyTable: await readKeyTable(reader, dictionary.indexLayout),
  // Several forms of one tapped word often lead to the same term.
  readTerm: memoize((slot: number) =>
    readStoredTerm(reader, dictionary.indexLayout, slot),
  ),
});

export const readTerms = async (
  dictionary: OpenDictionary,
  query: TermQuery,
): Promise<Term[]> => {
  const slots = findTermSlots(dictionary, query).slice(0, MAX_TERMS_PER_KEY);
  const terms = await Promise.all(
    slots.map((slot) => dictionary.readTerm(slot)),
  );
  return terms.filter((term) => listSpellings(term).includes(query.spelling));
};
