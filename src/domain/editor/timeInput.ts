import { formatTimestamp } from "../export/formatTimestamp";

export const MAX_TIME_INPUT_LENGTH = 16;
const MAX_TIME_MS = 1000 * 3_600_000;

const TIME_INPUT = /^([-−]?)(\d+(?::[0-5]?\d){0,2}|(?=[.,]\d))(?:[.,٫](\d*))?$/;
/** Arabic-Indic and Persian digits. The low four bits of each code point are its value. */
const EASTERN_ARABIC_DIGIT = /[\u0660-\u0669\u06F0-\u06F9]/g;

const normalizeDigits = (input: string): string =>
  input
    .normalize("NFKC")
    .replace(EASTERN_ARABIC_DIGIT, (digit) => `${digit.charCodeAt(0) % 16}`);

/** Parses `1:02.5`, `00:01:02,500` or `62.5` into signed milliseconds. Returns null for other input. */
export const parseTimeInput = (input: string): number | null => {
  const match = TIME_INPUT.exec(normalizeDigits(input).trim());
  if (!match) return null;
  const [, sign, clock, fraction = ""] = match;
  const seconds = clock
    .split(":")
    .reduce((total, field) => total * 60 + Number(field), 0);
  const timeMs = seconds * 1000 + Math.round(Number(`0.${fraction}`) * 1000);
  if (timeMs > MAX_TIME_MS) return null;
  return sign && timeMs > 0 ? -timeMs : timeMs;
};

/** Formats a non-negative `timeMs` as `m:ss.mmm` or `h:mm:ss.mmm`. */
export const formatTimeInput = (timeMs: number): string =>
  formatTimestamp(Math.round(timeMs), ".").replace(/^(00:)?0?/, "");
