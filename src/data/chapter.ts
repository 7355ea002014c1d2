import { z } from "zod";

import { millisecondsSchema } from "./primitives";

/** Together these limits keep a media item's record under 1 MB. */
export const MAX_CHAPTER_COUNT = 2000;
export const MAX_CHAPTER_TITLE_LENGTH = 100;

/** A chapter ends where the next one starts. */
export const chapterSchema = z.object({
  startMs: millisecondsSchema,
  title: z.string().min(1),
});

export type Chapter = z.infer<typeof chapterSchema>;
