import { z } from "zod";

import { idSchema } from "./primitives";
import { trackStylesSchema } from "./subtitleStyle";

export const SPEED_RANGE = { minimum: 0.25, maximum: 3, step: 0.05 };
export const REPEAT_COUNT_RANGE = { minimum: 1, maximum: 10, step: 1 };
export const REPEAT_DELAY_RANGE_MS = { minimum: 0, maximum: 5000, step: 250 };

export const speedSchema = z
  .number()
  .min(SPEED_RANGE.minimum)
  .max(SPEED_RANGE.maximum);

const trackVisibilitySchema = z.enum(["shown", "blurred", "whilePaused"]);

export const playerPrefsSchema = z.object({
  mediaId: idSchema,
  trackAId: idSchema.nullable(),
  trackBId: idSchema.nullable(),
  speed: speedSchema,
  volumeBoost: z.number().min(1).max(2),
  autoPause: z.boolean(),
  autoSkip: z.boolean(),
  autoRepeat: z.boolean(),
  repeatCount: z
    .int()
    .min(REPEAT_COUNT_RANGE.minimum)
    .max(REPEAT_COUNT_RANGE.maximum),
  repeatDelayMs: z
    .number()
    .min(REPEAT_DELAY_RANGE_MS.minimum)
    .max(REPEAT_DELAY_RANGE_MS.maximum),
  /** Index into the media item's `audioTracks`. */
  audioTrackIndex: z.int().nonnegative(),
  /** Null selects the default styles from Settings. */
  trackStyles: trackStylesSchema.nullable(),
  trackVisibility: z.object({
    a: trackVisibilitySchema,
    b: trackVisibilitySchema,
  }),
});

export type PlayerPrefs = z.infer<typeof playerPrefsSchema>;

export const createDefaultPlayerPrefs = (
  mediaId: string,
  speed: number,
): PlayerPrefs => ({
  mediaId,
  trackAId: null,
  trackBId: null,
  speed,
  volumeBoost: 1,
  autoPause: false,
  autoSkip: false,
  autoRepeat: false,
  repeatCount: 2,
  repeatDelayMs: 1000,
  audioTrackIndex: 0,
  trackStyles: null,
  trackVisibility: { a: "shown", b: "shown" },
});
