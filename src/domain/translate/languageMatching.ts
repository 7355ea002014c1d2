import { TRANSLATION_LANGUAGE_TAGS } from "@/src/data/translationLanguages";

import { getPrimarySubtag } from "../text/languages";

export type LanguagePair = { source: string; target: string };

export const FALLBACK_LANGUAGE = "en";

/** Tags that devices report, with the tag that Cuewren uses for the same written language. */
const TAG_ALIASES: [RegExp, string][] = [
  [/^zh-(hant|tw|hk|mo)\b/i, "zh-Hant"],
  [/^zh\b/i, "zh-Hans"],
  [/^(nb|nn)\b/i, "no"],
  [/^tl\b/i, "fil"],
];

const normalizeTag = (tag: string): string =>
  (
    TAG_ALIASES.find(([pattern]) => pattern.test(tag))?.[1] ?? tag
  ).toLowerCase();

/** Returns the candidate equal to `tag`, or else the first one with the same primary subtag. */
export const findClosestLanguage = (
  tag: string,
  candidateTags: readonly string[],
): string | undefined => {
  const normalizedTag = normalizeTag(tag);
  const primarySubtag = getPrimarySubtag(normalizedTag);
  return (
    candidateTags.find(
      (candidate) => normalizeTag(candidate) === normalizedTag,
    ) ??
    candidateTags.find(
      (candidate) =>
        getPrimarySubtag(normalizeTag(candidate)) === primarySubtag,
    )
  );
};

/** Returns the supported target language that is closest to `preferredTag`. */
export const resolveTargetLanguage = (preferredTag: string): string =>
  findClosestLanguage(preferredTag, TRANSLATION_LANGUAGE_TAGS) ??
  FALLBACK_LANGUAGE;

export const isSameLanguage = ({ source, target }: LanguagePair): boolean =>
  findClosestLanguage(source, TRANSLATION_LANGUAGE_TAGS) === target;
