import union from "lodash/union";

import { UNDETERMINED_LANGUAGE } from "@/src/data/primitives";

import { type FontFamily, PDF_FONT_FAMILIES } from "./pdfFontFamilies";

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
export const getFallbackOrder = (
  language: string,
  text: string,
): FontFamily[] =>
  union(
    ["noto-sans", findCjkFamily(language, text) ?? "noto-sans"],
    PDF_FONT_FAMILIES,
  );
