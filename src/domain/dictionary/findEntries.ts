import groupBy from "lodash/groupBy";
import sortBy from "lodash/sortBy";
import uniqBy from "lodash/uniqBy";

import type { ChosenWord } from "@/src/data/chosenWord";

import { findMatches, type TermMatch } from "./findMatches";
import type { OpenDictionary } from "./store/openDictionary";
import { listSurfaceForms, type WordSelection } from "./words/listSurfaceForms";

const MAX_ENTRY_COUNT = 8;
const MAX_CHOSEN_MEANING_COUNT = 5;

/** `tags`, such as the part of speech, is empty when the dictionary gives none. */
export type Sense = { meaning: string; tags: string; dictionaryTitle: string };

/** What all dictionaries say about one headword with one reading. */
export type DictionaryEntry = Omit<ChosenWord, "meanings"> & {
  /** How `surfaceForm` derives from `headword`; empty when it is not inflected. */
  inflection: string;
  senses: Sense[];
};

type SourcedMatch = TermMatch & {
  surfaceForm: string;
  dictionaryTitle: string;
};

const findRankedMatches = async (
  dictionaries: OpenDictionary[],
  surfaceForm: string,
): Promise<SourcedMatch[]> => {
  const matches = await Promise.all(
    dictionaries.map(async (dictionary) =>
      // Scores are comparable only within one dictionary.
      sortBy(
        await findMatches(dictionary, surfaceForm),
        ({ term }) => -term.score,
      ).map((match) => ({
        ...match,
        surfaceForm,
        dictionaryTitle: dictionary.title,
      })),
    ),
  );
  return sortBy(matches.flat(), "rank");
};

const mergeMatches = (matches: SourcedMatch[]): DictionaryEntry => {
  const [{ surfaceForm, inflection, term: firstTerm }] = matches;
  const senses = matches.flatMap(({ term, dictionaryTitle }) =>
    term.meanings.map((meaning) => ({
      meaning,
      tags: term.tags.join(", "),
      dictionaryTitle,
    })),
  );
  return {
    surfaceForm,
    headword: firstTerm.headword,
    reading: firstTerm.reading,
    inflection,
    senses: uniqBy(senses, "meaning"),
  };
};

/** Returns the entries for the selected word, most likely first. */
export const findEntries = async (
  dictionaries: OpenDictionary[],
  selection: WordSelection,
): Promise<DictionaryEntry[]> => {
  const matches = await Promise.all(
    listSurfaceForms(selection).map((surfaceForm) =>
      findRankedMatches(dictionaries, surfaceForm),
    ),
  );
  const matchesByEntry = groupBy(
    matches.flat(),
    ({ term }) => `${term.headword}\t${term.reading}`,
  );
  return Object.values(matchesByEntry)
    .slice(0, MAX_ENTRY_COUNT)
    .map(mergeMatches);
};

export const createChosenWord = ({
  surfaceForm,
  headword,
  reading,
  senses,
}: DictionaryEntry): ChosenWord => ({
  surfaceForm,
  headword,
  reading,
  meanings: senses
    .slice(0, MAX_CHOSEN_MEANING_COUNT)
    .map(({ meaning }) => meaning),
});
