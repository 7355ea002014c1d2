/** Covers every episode number, year and date that occurs in a title. */
const PADDED_NUMBER_LENGTH = 16;
const COMBINING_DIACRITIC = /[\u0300-\u036f]/g;
const WORD_SEPARATORS = /[\s._-]+/g;

/**
 * Returns a key whose code unit order ignores case and accents and compares numbers by value, so
 * "Ep 2" precedes "Ep 10". Intl.Collator is avoided because Hermes makes a platform call for each comparison.
 */
export const createNaturalSortKey = (text: string): string =>
  text
    .normalize("NFKD")
    .toLowerCase()
    .replace(COMBINING_DIACRITIC, "")
    .replace(WORD_SEPARATORS, " ")
    .replace(/\d+/g, (digits) => digits.padStart(PADDED_NUMBER_LENGTH, "0"));
