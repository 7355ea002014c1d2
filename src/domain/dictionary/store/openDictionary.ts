import { utf8toStringLoose } from "@exodus/bytes/utf8.js";

import { type Dictionary, type Term, termSchema } from "@/src/data/dictionary";

import { findSlots, type KeyTable, readTermLocation } from "./hashIndex";
import { createTermKey, listSpellings } from "./termKeys";
import type { ByteReader } from "../../files/byteReader";
import type { WordClass } from "../inflection/lemmaCandidate";
import { parseJson } from "../parseJson";
import { readExactBytes } from "../readExactBytes";

const MAX_TERMS_PER_KEY = 200;

export type OpenDictionary = Dictionary & {
  keyTable: KeyTable;
  reader: ByteReader;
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

const readTerm = async (
  { reader, indexLayout }: OpenDictionary,
  slot: number,
): Promise<Term> => {
  const { offset, length } = await readTermLocation(reader, indexLayout, slot);
  return parseJson(
    utf8toStringLoose(await readExactBytes(reader, offset, length)),
    termSchema,
  );
};

export const readTerms = async (
  dictionary: OpenDictionary,
  query: TermQuery,
): Promise<Term[]> => {
  const slots = findTermSlots(dictionary, query).slice(0, MAX_TERMS_PER_KEY);
  const terms = await Promise.all(
    slots.map((slot) => readTerm(dictionary, slot)),
  );
  return terms.filter((term) => listSpellings(term).includes(query.spelling));
};
