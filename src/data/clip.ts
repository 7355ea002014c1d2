import { z } from "zod";

import { idSchema, millisecondsSchema, timestampSchema } from "./primitives";

export const clipSchema = z.object({
  id: idSchema,
  mediaId: idSchema,
  startMs: millisecondsSchema,
  endMs: millisecondsSchema,
  fileUri: z.string().min(1),
  /** A frame of the clip. */
  thumbnailUri: z.string().min(1).optional(),
  /** The beginning of the clip's text. */
  excerpt: z.string().optional(),
  createdAt: timestampSchema,
});

export type Clip = z.infer<typeof clipSchema>;
