import { z } from "zod";

import { idSchema, languageTagSchema, timestampSchema } from "./primitives";

export const OFFSET_RANGE_MS = { minimum: -30_000, maximum: 30_000, step: 50 };

export const subtitleTrackSchema = z.object({
  id: idSchema,
  mediaId: idSchema,
  origin: z.enum(["file", "embedded", "generated", "translated", "edited"]),
  language: languageTagSchema,
  format: z.enum(["srt", "vtt", "lrc", "ass", "internal"]),
  offsetMs: z
    .number()
    .min(OFFSET_RANGE_MS.minimum)
    .max(OFFSET_RANGE_MS.maximum),
  revision: z.int().positive(),
  parentTrackId: idSchema.nullable(),
  createdAt: timestampSchema,
  /** The source file's name or the container's track name. */
  label: z.string().nullable(),
  cueCount: z.int().nonnegative(),
});

export type SubtitleTrack = z.infer<typeof subtitleTrackSchema>;

export const TRACK_SLOTS = ["a", "b"] as const;

/** Track A is studied; track B accompanies it. */
export type TrackSlot = (typeof TRACK_SLOTS)[number];
