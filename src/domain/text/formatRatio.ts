import round from "lodash/round";

/** Formats 1.5 as "150%". */
export const formatPercent = (ratio: number): string =>
  `${Math.round(ratio * 100)}%`;

/** Formats 1.5 as "1.5×". */
export const formatMultiplier = (ratio: number): string =>
  `${round(ratio, 2)}×`;
