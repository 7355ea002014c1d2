import { splitWords, type Word } from "./splitWords";
import { listLemmaCandidates } from "../inflection/listLemmaCandidates";
import { hasTerm, type LoadedDictionary } from "../store/loadedDictionary";
import { normalizeSpelling } from "../store/termKeys";

const hasWordForm = (dictionary: LoadedDictionary, spelling: string): boolean =>
  hasTerm(dictionary, { spelling, wordClass: null }) ||
  listLemmaCandidates(spelling, dictionary.language).some((candidate) =>
    hasTerm(dictionary, candidate),
  );

/** Splits `line` with the headwords of `dictionaries` and their inflected forms. */
export const splitLine = (
  line: string,
  dictionaries: LoadedDictionary[],
): Word[] =>
  splitWords(line, (text) => {
    const spelling = normalizeSpelling(text);
    return dictionaries.some((dictionary) => hasWordForm(dictionary, spelling));
  });
