import { z } from "zod";

import { idSchema, timestampSchema } from "./primitives";

export const streamEntrySchema = z.object({
  /** Equal to the id of the MediaItem that holds the stream's position and tracks. */
  id: idSchema,
  url: z.string().min(1),
  label: z.string().min(1),
  favorite: z.boolean(),
  lastOpenedAt: timestampSchema,
});

export type StreamEntry = z.infer<typeof streamEntrySchema>;
