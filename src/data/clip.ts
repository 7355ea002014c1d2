import { z } from "zod";

import { idSchema, millisecondsSchema, timestampSchema } from "./primitives";

export const clipSchema = z.object({
  id: idSchema,
  mediaId: idSchema,
  startMs: millisecondsSchema,
  endMs: millisecondsSchema,
  fileUri: z.string().min(1),
  createdAt: timestampSchema,
});

export type Clip = z.infer<typeof clipSchema>;
