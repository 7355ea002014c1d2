const padTwoDigits = (value: number): string =>
  value < 10 ? `0${value}` : `${value}`;

const padThreeDigits = (value: number): string =>
  value < 100 ? `0${padTwoDigits(value)}` : `${value}`;

/** Formats a non-negative integer `timeMs` as `hh:mm:ss`, `fractionSeparator` and three digits. */
export const formatTimestamp = (
  timeMs: number,
  fractionSeparator: "," | ".",
): string => {
  const hours = padTwoDigits(Math.floor(timeMs / 3_600_000));
  const minutes = padTwoDigits(Math.floor(timeMs / 60_000) % 60);
  const seconds = padTwoDigits(Math.floor(timeMs / 1000) % 60);
  const fraction = padThreeDigits(timeMs % 1000);
  return `${hours}:${minutes}:${seconds}${fractionSeparator}${fraction}`;
};
