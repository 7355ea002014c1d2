import { deinflectJapanese } from "./deinflectJapanese";
import { DUTCH, ENGLISH, GERMAN } from "./germanicGrammars";
import type { LemmaCandidate } from "./lemmaCandidate";
import { FRENCH, ITALIAN, PORTUGUESE, SPANISH } from "./romanceGrammars";
import { RUSSIAN } from "./russianGrammar";
import { deinflectBySuffix, type SuffixGrammar } from "./suffixGrammar";
import { getPrimarySubtag } from "../../text/languages";

const HIRAGANA_ENDING = /[\u3041-\u3096]$/;

const SUFFIX_GRAMMARS: Partial<Record<string, SuffixGrammar>> = {
  de: GERMAN,
  en: ENGLISH,
  es: SPANISH,
  fr: FRENCH,
  it: ITALIAN,
  nl: DUTCH,
  pt: PORTUGUESE,
  ru: RUSSIAN,
};

/** Lists possible headwords of the normalized `word`. Japanese is recognised by its script. */
export const listLemmaCandidates = (
  word: string,
  language: string,
): LemmaCandidate[] => {
  if (HIRAGANA_ENDING.test(word)) return deinflectJapanese(word);
  const grammar = SUFFIX_GRAMMARS[getPrimarySubtag(language)];
  if (!grammar) return [];
  return deinflectBySuffix(word, grammar).map((spelling) => ({
    spelling,
    wordClass: null,
    inflection: "may be a form of this word",
  }));
};
