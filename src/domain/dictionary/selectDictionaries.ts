import sortBy from "lodash/sortBy";

import type { Dictionary } from "@/src/data/dictionary";
import { UNDETERMINED_LANGUAGE } from "@/src/data/primitives";

import { getPrimarySubtag } from "../text/languages";

/**
 * Returns the dictionaries that apply to a track, in import order. One without a language takes
 * `trackLanguage`, which selects its grammar rules.
 */
export const selectDictionaries = (
  dictionaries: Dictionary[],
  trackLanguage: string,
): Dictionary[] =>
  sortBy(dictionaries, "importedAt")
    .map((dictionary) =>
      dictionary.language === UNDETERMINED_LANGUAGE
        ? { ...dictionary, language: trackLanguage }
        : dictionary,
    )
    .filter(
      ({ language }) =>
        trackLanguage === UNDETERMINED_LANGUAGE ||
        getPrimarySubtag(language) === getPrimarySubtag(trackLanguage),
    );
