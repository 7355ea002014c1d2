import ISO6391 from "iso-639-1";

import { UNDETERMINED_LANGUAGE } from "@/src/data/primitives";

import { describeLanguage } from "../text/languages";
import { normalizeLanguageTag } from "../text/normalizeLanguageTag";

const SUBTITLE_EXTENSION =
  /\.(srt|vtt|webvtt|lrc|ass|ssa|ttml|dfxp|smi|sami|sbv|sub)$/i;
const ANY_EXTENSION = /\.[a-z0-9]{1,6}$/i;

/** Matches `.es`, `.pt-BR`, `_es`, ` - Spanish`, ` [es]` and ` (Spanish)` at the end of a name. */
const NAME_SUFFIX =
  /(?:[._-]|\.? ?[[(]| - )(\p{L}+(?:[-_](?:[a-z]{2}|\d{3}|han[st]|latn|cyrl)){0,2})[\])]?$/iu;
const TRACK_FLAG = /^(forced|foreign|default|full|sdh|cc|hi|signs|auto)$/i;

/** In `Dr.No` and `The.Cat`, the capitalised word is part of the title and not a language code. */
const TITLE_WORD =
  /^(?!Eng|Spa|Fre|Ger|Ita|Rus|Jpn|Kor)[A-Z][a-z]{1,2}(?:$|_[a-z])/;

/** Chinese subtitle releases use these instead of ISO codes. */
const CHINESE_SCRIPT_TAGS = new Map([
  ["chs", "zh-Hans"],
  ["cht", "zh-Hant"],
]);

const findLanguageTag = (suffix: string): string | null => {
  const namedTag =
    CHINESE_SCRIPT_TAGS.get(suffix.toLowerCase()) ?? ISO6391.getCode(suffix);
  if (namedTag) return namedTag;
  if (TITLE_WORD.test(suffix)) return null;
  const tag = normalizeLanguageTag(suffix);
  // Many ISO 639-2 codes of rare languages are also ordinary words, such as "man" and "new".
  const isNamedLanguage =
    tag !== UNDETERMINED_LANGUAGE && describeLanguage(tag).name !== tag;
  return isNamedLanguage ? tag : null;
};

type SubtitleFileName = { baseName: string; language: string };

const splitLanguageSuffix = (stem: string): SubtitleFileName => {
  const unchanged = { baseName: stem, language: UNDETERMINED_LANGUAGE };
  const match = NAME_SUFFIX.exec(stem);
  if (!match || match.index === 0) return unchanged;

  const suffix = match[1];
  const baseName = stem.slice(0, match.index);
  const language = findLanguageTag(suffix);
  if (TRACK_FLAG.test(suffix)) {
    // "hi" means hearing impaired after a language, and Hindi otherwise.
    const remainder = splitLanguageSuffix(baseName);
    return language && remainder.language === UNDETERMINED_LANGUAGE
      ? { ...remainder, language }
      : remainder;
  }
  if (language) return { baseName, language };

  // In `My_Film_es`, the suffix `Film_es` has the form of a locale but only `es` is a language.
  const separatorIndex = Math.max(stem.lastIndexOf("_"), stem.lastIndexOf("-"));
  const lastPartLanguage = findLanguageTag(stem.slice(separatorIndex + 1));
  return lastPartLanguage
    ? { baseName: stem.slice(0, separatorIndex), language: lastPartLanguage }
    : unchanged;
};

/** Separates subtitle files from media files in an import. The format is detected from content. */
export const isSubtitleFileName = (fileName: string): boolean =>
  SUBTITLE_EXTENSION.test(fileName);

/** `Ep 2.spa.forced.srt` has the base name `Ep 2` and the language `es`. The default is `und`. */
export const parseSubtitleFileName = (fileName: string): SubtitleFileName =>
  splitLanguageSuffix(fileName.replace(ANY_EXTENSION, ""));
