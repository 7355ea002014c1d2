import union from "lodash/union";

import { UNDETERMINED_LANGUAGE } from "@/src/data/primitives";

import {
  type FontFamily,
  type FontSubset,
  PDF_FONT_FAMILIES,
} from "./pdfFontFamilies";

/** Subsets declare whole blocks of punctuation and symbols, of which a font has only some glyphs. */
const RELIABLY_DECLARED = /[\0-\xFF\p{L}\p{M}\p{Nd}]/u;

/** Han characters have regional forms. Kana and Hangul identify the region when `language` does not. */
const findCjkFamily = (language: string, text: string): FontFamily | null => {
  if (/^(yue|zh-(hant|tw|hk|mo))\b/i.test(language)) return "noto-sans-tc";
  if (/^zh\b/i.test(language)) return "noto-sans-sc";
  if (/^ko\b/i.test(language)) return "noto-sans-kr";
  if (/^ja\b/i.test(language)) return "noto-sans-jp";
  if (language !== UNDETERMINED_LANGUAGE) return null;
  if (/[\p{sc=Hiragana}\p{sc=Katakana}]/u.test(text)) return "noto-sans-jp";
  return /\p{sc=Hangul}/u.test(text) ? "noto-sans-kr" : null;
};

/** Returns all font families in the fallback order for `text`. */
export const getFontStack = (language: string, text: string): FontFamily[] =>
  union(
    ["noto-sans", findCjkFamily(language, text) ?? "noto-sans"],
    PDF_FONT_FAMILIES,
  );

const isCovered = ({ ranges }: FontSubset, character: string): boolean => {
  const codePoint = character.codePointAt(0) ?? 0;
  return ranges.some(
    ([first, last]) => first <= codePoint && codePoint <= last,
  );
};

/** Returns the subsets that `text` needs. A letter is taken from the first family of `fontStack` that has it. */
export const selectFontSubsets = (
  manifest: readonly FontSubset[],
  fontStack: readonly FontFamily[],
  text: string,
): FontSubset[] => {
  let characters = [...new Set(text)];
  return fontStack.flatMap((family) => {
    const subsets = manifest.filter(
      (subset) =>
        subset.family === family &&
        characters.some((character) => isCovered(subset, character)),
    );
    characters = characters.filter(
      (character) =>
        !RELIABLY_DECLARED.test(character) ||
        !subsets.some((subset) => isCovered(subset, character)),
    );
    return subsets;
  });
};
