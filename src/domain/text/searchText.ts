const LATIN_STRESS_ACCENT = /([aeiouy])[\u0300\u0301\u0302]/g;
const ARABIC_VOWEL_MARK_OR_TATWEEL = /[\u064B-\u0652\u0670\u0640]/g;

/**
 * Normalizes text for substring search: case, stress accents on Latin vowels, Arabic vowel marks,
 * apostrophe forms and white space are ignored. Marks that form another letter (ñ, й, が) are kept.
 */
export const normalizeSearchText = (text: string): string =>
  text
    .replaceAll("İ", "i")
    .toLowerCase()
    .normalize("NFKD")
    .replace(LATIN_STRESS_ACCENT, "$1")
    .replace(ARABIC_VOWEL_MARK_OR_TATWEEL, "")
    .normalize("NFC")
    .replaceAll("ς", "σ")
    .replaceAll("’", "'")
    .replace(/\s+/g, " ")
    .trim();
