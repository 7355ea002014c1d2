import { splitWords, type Word } from "./splitWords";
import { listLemmaCandidates } from "../inflection/listLemmaCandidates";
import { hasTerm, type OpenDictionary } from "../store/openDictionary";
import { normalizeSpelling } from "../store/termKeys";

const hasWordForm = (dictionary: OpenDictionary, spelling: string): boolean =>
  hasTerm(dictionary, { spelling, wordClass: null }) ||
  listLemmaCandidates(spelling, dictionary.language).some((candidate) =>
    hasTerm(dictionary, candidate),
  );

/** Splits `line` with the headwords of `dictionaries` and their inflected forms. */
export const splitLine = (
  line: string,
  dictionaries: OpenDictionary[],
): Word[] =>
  splitWords(line, (text) => {
    const spelling = normalizeSpelling(text);
    return dictionaries.some((dictionary) => hasWordForm(dictionary, spelling));
  });
