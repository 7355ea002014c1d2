import { z } from "zod";

import { chosenWordSchema } from "./chosenWord";
import {
  idSchema,
  languageTagSchema,
  millisecondsSchema,
  timestampSchema,
} from "./primitives";

export const MAX_SAVED_LINE_COUNT = 10_000;
export const MAX_SAVED_TEXT_LENGTH = 1000;

/** The FSRS state of one line. */
const reviewScheduleSchema = z.object({
  state: z.enum(["New", "Learning", "Review", "Relearning"]),
  dueAt: timestampSchema,
  lastReviewedAt: timestampSchema.nullable(),
  stability: z.number().nonnegative(),
  difficulty: z.number().nonnegative(),
  learningStepIndex: z.int().nonnegative(),
  reviewCount: z.int().nonnegative(),
  lapseCount: z.int().nonnegative(),
});

/** A saved line refers to no other record, so it outlives its media item. */
export const savedLineSchema = z.object({
  /** From `createSavedLineId`. */
  id: idSchema,
  text: z.string().min(1).max(MAX_SAVED_TEXT_LENGTH),
  language: languageTagSchema,
  /** Empty when the line had none. */
  translation: z.string(),
  words: z.array(chosenWordSchema),
  mediaTitle: z.string(),
  /** Media time, without the padding of the audio. */
  startMs: millisecondsSchema,
  endMs: millisecondsSchema,
  audioUri: z.string().nullable(),
  frameUri: z.string().nullable(),
  createdAt: timestampSchema,
  /** The last change of content. A review does not change it. */
  updatedAt: timestampSchema,
  schedule: reviewScheduleSchema,
});

export type ReviewSchedule = z.infer<typeof reviewScheduleSchema>;
export type SavedLine = z.infer<typeof savedLineSchema>;
