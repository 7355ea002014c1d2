const TAB = 0x09;
const SPACE = 0x20;
const COMMA = 0x2c;
const PERIOD = 0x2e;
const DIGIT_ZERO = 0x30;
const DIGIT_NINE = 0x39;
const COLON = 0x3a;
const NO_BREAK_SPACE = 0xa0;

/**
 * Parses the `[hours:]minutes:seconds[.fraction]` at `startIndex` into milliseconds and, like
 * `parseFloat`, ignores what follows. The fraction follows a period, a comma or a third colon.
 * Scanning character codes avoids the substrings that a regular expression allocates for each field.
 */
export const parseTimestamp = (
  text: string,
  startIndex: number,
): number | null => {
  let seconds = 0;
  let colonCount = 0;
  let isFraction = false;
  let fieldValue = 0;
  // 10 to the power of the current field's digit count.
  let fieldScale = 1;

  const { length } = text;
  for (let index = startIndex; index < length; index++) {
    const code = text.charCodeAt(index);
    if (code >= DIGIT_ZERO && code <= DIGIT_NINE) {
      fieldValue = fieldValue * 10 + (code - DIGIT_ZERO);
      fieldScale *= 10;
      continue;
    }
    const isFieldEmpty = fieldScale === 1;
    if (
      isFieldEmpty &&
      (code === SPACE || code === TAB || code === NO_BREAK_SPACE)
    )
      continue;
    if (isFieldEmpty || isFraction) break;

    if (code === COLON && colonCount < 2) {
      seconds = (seconds + fieldValue) * 60;
      colonCount++;
    } else if (code === PERIOD || code === COMMA || code === COLON) {
      seconds += fieldValue;
      isFraction = true;
    } else {
      break;
    }
    fieldValue = 0;
    fieldScale = 1;
  }

  if (colonCount === 0 || (fieldScale === 1 && !isFraction)) return null;
  const fieldMs = (fieldValue * 1000) / (isFraction ? fieldScale : 1);
  const totalMs = seconds * 1000 + Math.round(fieldMs);
  return totalMs <= Number.MAX_SAFE_INTEGER ? totalMs : null;
};

/** Returns NaN unless the two characters at `index` are digits. */
export const parseTwoDigits = (text: string, index: number): number => {
  const tens = text.charCodeAt(index) - DIGIT_ZERO;
  const ones = text.charCodeAt(index + 1) - DIGIT_ZERO;
  return tens >= 0 && tens <= 9 && ones >= 0 && ones <= 9
    ? tens * 10 + ones
    : NaN;
};

/** A faster `parseTimestamp` for the layout `00:00:00,000`. Returns NaN when a digit is missing. */
export const parseFixedWidthTimestamp = (text: string, index: number): number =>
  parseTwoDigits(text, index) * 3_600_000 +
  parseTwoDigits(text, index + 3) * 60_000 +
  parseTwoDigits(text, index + 6) * 1000 +
  parseTwoDigits(text, index + 9) * 10 +
  (parseTwoDigits(text, index + 10) % 10);
