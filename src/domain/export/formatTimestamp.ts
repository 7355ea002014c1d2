const listPaddedNumbers = (count: number, digitCount: number): string[] =>
  Array.from({ length: count }, (_value, index) =>
    String(index).padStart(digitCount, "0"),
  );

// Formatting numbers dominates the time of writing a subtitle file, so each field is looked up.
const TWO_DIGITS = listPaddedNumbers(60, 2);
const THREE_DIGITS = listPaddedNumbers(1000, 3);
const FRACTIONS = {
  ",": THREE_DIGITS.map((digits) => `,${digits}`),
  ".": THREE_DIGITS.map((digits) => `.${digits}`),
};

/** `hh:mm:` by total minutes, filled on demand. */
const minutePrefixes: string[] = [];

const formatMinutePrefix = (totalMinutes: number): string =>
  `${String(Math.floor(totalMinutes / 60)).padStart(2, "0")}:${TWO_DIGITS[totalMinutes % 60]}:`;

/** Formats a non-negative integer `timeMs` as `hh:mm:ss`, `fractionSeparator` and three digits. */
export const formatTimestamp = (
  timeMs: number,
  fractionSeparator: "," | ".",
): string => {
  const milliseconds = timeMs % 1000;
  const totalSeconds = (timeMs - milliseconds) / 1000;
  const seconds = totalSeconds % 60;
  const totalMinutes = (totalSeconds - seconds) / 60;
  const prefix = (minutePrefixes[totalMinutes] ??=
    formatMinutePrefix(totalMinutes));
  return (
    prefix + TWO_DIGITS[seconds] + FRACTIONS[fractionSeparator][milliseconds]
  );
};
