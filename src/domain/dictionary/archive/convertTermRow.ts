import truncate from "lodash/truncate";

import type { Term } from "@/src/data/dictionary";
import { yomitanFormOfSchema, type YomitanTermRow } from "@/src/data/yomitan";

import { flattenDefinition } from "./flattenDefinition";
import { WORD_CLASSES, type WordClass } from "../inflection/lemmaCandidate";
import {
  MAX_LABEL_LENGTH,
  MAX_MEANING_COUNT,
  MAX_MEANING_LENGTH,
} from "../limits";

const MAX_TAGS_PER_TERM = 6;
/** JMdict numbers its senses with tags. */
const EMPTY_OR_NUMERIC_TAG = /^\d*$/;

export type ImportedTerm = { term: Term; wordClasses: WordClass[] };

export const truncateText = (text: string, length: number): string =>
  text.length > length
    ? truncate(text.slice(0, 2 * length + 2), { length, omission: "…" })
    : text;

const convertFormOf = (definition: unknown): Term["formOf"] => {
  const { data } = yomitanFormOfSchema.safeParse(definition);
  if (!data) return [];
  const [lemma, inflections] = data;
  return [
    {
      lemma: truncateText(lemma, MAX_LABEL_LENGTH),
      inflection: truncateText(inflections.join(" "), MAX_LABEL_LENGTH),
    },
  ];
};

/** Returns null for a row with nothing to display. `tagLabels` maps abbreviated tag names to words. */
export const convertTermRow = (
  [headword, reading, tagNames, classNames, score, definitions]: YomitanTermRow,
  tagLabels: ReadonlyMap<string, string>,
): ImportedTerm | null => {
  if (headword.trim() === "" || headword.length > MAX_LABEL_LENGTH) return null;
  const meanings = definitions
    .flatMap(flattenDefinition)
    .slice(0, MAX_MEANING_COUNT)
    .map((meaning) => truncateText(meaning, MAX_MEANING_LENGTH));
  const formOf = definitions
    .filter(Array.isArray)
    .slice(0, MAX_MEANING_COUNT)
    .flatMap(convertFormOf);
  if (meanings.length === 0 && formOf.length === 0) return null;

  const tags = (tagNames ?? "")
    .split(" ", MAX_TAGS_PER_TERM)
    .filter((name) => !EMPTY_OR_NUMERIC_TAG.test(name))
    .map((name) => tagLabels.get(name) ?? truncateText(name, MAX_LABEL_LENGTH));
  return {
    term: {
      headword,
      reading:
        reading === headword ? "" : truncateText(reading, MAX_LABEL_LENGTH),
      tags,
      score,
      meanings,
      formOf,
    },
    // A substring match also accepts JMdict's subclasses, such as "v5k".
    wordClasses: WORD_CLASSES.filter((wordClass) =>
      classNames?.includes(wordClass),
    ),
  };
};
