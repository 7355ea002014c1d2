import { z } from "zod";

import { OFFSET_RANGE_MS } from "@/src/data/subtitleTrack";

const { minimum, maximum, step } = OFFSET_RANGE_MS;
const RANGE_MESSAGE = `Enter seconds from ${minimum / 1000} to ${maximum / 1000}`;

/** Parses typed seconds, with a decimal point or comma, into milliseconds rounded to the offset step. */
export const offsetInputSchema = z
  .string()
  .trim()
  .regex(/^[+-]?(\d+[.,]?\d*|[.,]\d+)$/, RANGE_MESSAGE)
  .transform(
    (seconds) =>
      Math.round((Number(seconds.replace(",", ".")) * 1000) / step) * step,
  )
  .pipe(z.number().min(minimum, RANGE_MESSAGE).max(maximum, RANGE_MESSAGE));
