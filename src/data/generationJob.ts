import { z } from "zod";

import {
  idSchema,
  languageTagSchema,
  millisecondsSchema,
  timestampSchema,
} from "./primitives";
import { speechModelSchema } from "./speechModel";

/** A media item has at most one job. A job that is done shares its id with the track that it made. */
export const generationJobSchema = z.object({
  id: idSchema,
  mediaId: idSchema,
  model: speechModelSchema,
  language: z.union([z.literal("auto"), languageTagSchema]),
  state: z.enum([
    "queued",
    "downloadingModel",
    "running",
    "done",
    "failed",
    "cancelled",
  ]),
  progress: z.number().min(0).max(1),
  error: z.string().nullable(),
  audioTrackIndex: z.int().nonnegative().default(0),
  /** The job's stored cues cover the media up to this position. */
  checkpointMs: millisecondsSchema.default(0),
  /** The language of the stored cues. */
  recognizedLanguage: languageTagSchema.nullable().default(null),
  /** The working time of all attempts up to `updatedAt`. */
  elapsedMs: millisecondsSchema.default(0),
  /** When the current attempt last saved its state; null before it starts. */
  updatedAt: timestampSchema.nullable().default(null),
});

export type GenerationJob = z.infer<typeof generationJobSchema>;
