import sortBy from "lodash/sortBy";
import uniq from "lodash/uniq";

import type { Term } from "@/src/data/dictionary";

import { listLemmaCandidates } from "./inflection/listLemmaCandidates";
import { type OpenDictionary, readTerms } from "./store/openDictionary";
import { normalizeSpelling } from "./store/termKeys";

const MAX_LEMMA_COUNT = 8;
const MAX_INFLECTION_COUNT = 3;

/** How a term matches the text that was looked up. A lower rank is listed first. */
const RANKS = {
  exactHeadword: 0,
  headwordInOtherCase: 1,
  statedInflection: 2,
  inflectionByRule: 3,
  reading: 4,
  otherAccents: 5,
};

export type TermMatch = { term: Term; inflection: string; rank: number };

const rankDirectMatch = ({ headword, reading }: Term, text: string): number => {
  if (headword === text) return RANKS.exactHeadword;
  if (headword.toLowerCase() === text.toLowerCase())
    return RANKS.headwordInOtherCase;
  return reading === text ? RANKS.reading : RANKS.otherAccents;
};

const findDirectMatches = async (
  dictionary: OpenDictionary,
  text: string,
): Promise<TermMatch[]> => {
  const terms = await readTerms(dictionary, {
    spelling: normalizeSpelling(text),
    wordClass: null,
  });
  return terms.map((term) => ({
    term,
    inflection: "",
    rank: rankDirectMatch(term, text),
  }));
};

/** "hablo" and "habló" share a key, but only the closest spelling describes the text. */
const selectClosestTerms = (matches: TermMatch[]): Term[] => {
  const [closestMatch] = sortBy(matches, "rank");
  return matches
    .filter(({ rank }) => rank === closestMatch.rank)
    .map(({ term }) => term);
};

const hasMeanings = ({ term }: TermMatch): boolean => term.meanings.length > 0;

const findStatedLemmas = async (
  dictionary: OpenDictionary,
  directMatches: TermMatch[],
): Promise<TermMatch[]> => {
  const links = selectClosestTerms(
    directMatches.filter(({ term }) => term.formOf.length > 0),
  ).flatMap(({ formOf }) => formOf);
  const lemmas = uniq(links.map(({ lemma }) => lemma)).slice(
    0,
    MAX_LEMMA_COUNT,
  );
  const matches = await Promise.all(
    lemmas.map(async (lemma) => {
      const inflections = uniq(
        links
          .filter((link) => link.lemma === lemma)
          .map((link) => link.inflection),
      );
      const inflection = inflections.slice(0, MAX_INFLECTION_COUNT).join("; ");
      const lemmaMatches = await findDirectMatches(dictionary, lemma);
      return selectClosestTerms(lemmaMatches.filter(hasMeanings)).map(
        (term) => ({
          term,
          inflection,
          rank: RANKS.statedInflection,
        }),
      );
    }),
  );
  return matches.flat();
};

const findLemmasByRule = async (
  dictionary: OpenDictionary,
  text: string,
): Promise<TermMatch[]> => {
  const candidates = listLemmaCandidates(
    normalizeSpelling(text),
    dictionary.language,
  );
  const matches = await Promise.all(
    candidates.map(async (candidate) =>
      (await readTerms(dictionary, candidate)).map((term) => ({
        term,
        inflection: candidate.inflection,
        rank:
          normalizeSpelling(term.headword) === candidate.spelling
            ? RANKS.inflectionByRule
            : RANKS.reading,
      })),
    ),
  );
  return matches.flat();
};

/** Finds the terms that define `text`. Grammar rules apply only when the dictionary names no lemma. */
export const findMatches = async (
  dictionary: OpenDictionary,
  text: string,
): Promise<TermMatch[]> => {
  const directMatches = await findDirectMatches(dictionary, text);
  const statedLemmas = await findStatedLemmas(dictionary, directMatches);
  const lemmas =
    statedLemmas.length > 0
      ? statedLemmas
      : await findLemmasByRule(dictionary, text);
  return [...directMatches, ...lemmas].filter(hasMeanings);
};
