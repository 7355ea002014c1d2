import prettyBytes from "pretty-bytes";

import type { Dictionary } from "@/src/data/dictionary";
import { UNDETERMINED_LANGUAGE } from "@/src/data/primitives";
import { formatCount } from "@/src/domain/text/formatCount";
import { describeLanguage, type Language } from "@/src/domain/text/languages";

export const ANY_LANGUAGE_OPTION: Language = {
  tag: UNDETERMINED_LANGUAGE,
  name: "Any language",
  nativeName: "Used for all subtitles",
};

export const formatDictionaryLanguage = ({ language }: Dictionary): string =>
  language === UNDETERMINED_LANGUAGE
    ? ANY_LANGUAGE_OPTION.name
    : describeLanguage(language).name;

export const formatDictionaryDetail = (dictionary: Dictionary): string =>
  [
    formatDictionaryLanguage(dictionary),
    formatCount(dictionary.termCount, "entry", "entries"),
    prettyBytes(dictionary.sizeBytes),
  ].join(" · ");
