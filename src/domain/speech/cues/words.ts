import type { TimeRange } from "../speechEngine";

/** "character" is a break between two characters of a script without spaces, possibly inside a word. */
export type BreakType = "sentence" | "clause" | "word" | "character";

/** The unit that cues and lines never split. `text` includes its leading space, if any. */
export type Word = { text: string; breakAfter: BreakType };

export type TimedWord = Word & TimeRange & { isSegmentEnd: boolean };

/** Thai, Lao, Tibetan, Myanmar, Khmer, CJK punctuation, kana, Han and full-width forms. */
const UNSPACED_RANGES =
  "\u0E00-\u109F\u1780-\u17FF\u3001-\u30FF\u3400-\u9FFF\uFF00-\uFFEF\u{20000}-\u{2FFFF}";
const TOKEN = new RegExp(
  `\\s?(?:[${UNSPACED_RANGES}]|[^\\s${UNSPACED_RANGES}]{1,40})`,
  "gu",
);

const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;
/** Small kana, iteration and length marks, and Thai and Lao vowels that follow their consonant. */
const DEPENDENT_LETTER = /^[ぁぃぅぇぉっゃゅょァィゥェォッャュョー々ะาำๆະາຳ]$/;
/** Opening punctuation, a dialogue dash, leading Thai and Lao vowels, and consonant-stacking signs. */
const PREFIX = /^(?: ?[(«“„¿¡「『（《เ-ไເ-ໄ\u1039\u17D2]| [-–—])$/;

const SENTENCE_END = /[.!?…。！？؟۔।။។።։][\s"'”’»)」』）]*$/;
const CLAUSE_END = /[,;:、，；：،؛၊][\s"'”’»)」』）]*$/;
const LOWERCASE_START = /^\s\p{Ll}/u;
const HIRAGANA = /[\u3041-\u309F]/;
const WIDE_CHARACTER =
  /[\u1100-\u115F\u2E80-\u9FFF\uAC00-\uD7A3\uFF00-\uFF60]/g;
const NONSPACING_MARK = /\p{Mn}/gu;

const isSuffix = (token: string): boolean =>
  !PREFIX.test(token) &&
  (!LETTER_OR_DIGIT.test(token) || DEPENDENT_LETTER.test(token));

const classifyBreak = (text: string, nextText = " "): BreakType => {
  // A full stop before a lowercase word ends an abbreviation or an ordinal.
  if (SENTENCE_END.test(text))
    return LOWERCASE_START.test(nextText) ? "word" : "sentence";
  if (CLAUSE_END.test(text)) return "clause";
  // Japanese particles and endings are hiragana, so a phrase ends where hiragana does.
  const isPhraseEnd = HIRAGANA.test(text) && !HIRAGANA.test(nextText);
  return nextText.startsWith(" ") || isPhraseEnd ? "word" : "character";
};

/** Splits at spaces, and between the characters of scripts without spaces. Punctuation stays with its word. */
export const splitWords = (text: string): Word[] => {
  const tokens = text.replace(/\s+/g, " ").match(TOKEN) ?? [];
  const wordTexts: string[] = [];
  tokens.forEach((token, index) => {
    if (index > 0 && (isSuffix(token) || PREFIX.test(tokens[index - 1]))) {
      wordTexts[wordTexts.length - 1] += token;
    } else {
      wordTexts.push(token);
    }
  });
  return wordTexts
    .filter((wordText) => LETTER_OR_DIGIT.test(wordText))
    .map((wordText, index, texts) => ({
      text: wordText,
      breakAfter: classifyBreak(wordText, texts[index + 1]),
    }));
};

export const joinWords = (words: readonly Word[]): string =>
  words
    .map((word) => word.text)
    .join("")
    .trim();

/** Measures `text` in Latin characters: a full-width character counts 2 and a nonspacing mark 0. */
export const measureWidth = (text: string): number =>
  text.replace(NONSPACING_MARK, "").length +
  (text.match(WIDE_CHARACTER)?.length ?? 0);
