const UNITS_BY_DESIGNATOR = {
  D: "day",
  W: "week",
  M: "month",
  Y: "year",
} as const;

type Designator = keyof typeof UNITS_BY_DESIGNATOR;

export type BillingPeriod = {
  count: number;
  unit: (typeof UNITS_BY_DESIGNATOR)[Designator];
};

/** Parses a single-unit ISO 8601 period such as `P3M`. Returns null for any other `text`. */
export const parseBillingPeriod = (text: string): BillingPeriod | null => {
  const match = /^P(\d+)([DWMY])$/.exec(text);
  if (!match) return null;
  return {
    count: Number(match[1]),
    unit: UNITS_BY_DESIGNATOR[match[2] as Designator],
  };
};

/** Returns the words that follow "every": "month", "3 months". */
export const formatBillingPeriod = ({ count, unit }: BillingPeriod): string =>
  count === 1 ? unit : `${count} ${unit}s`;
