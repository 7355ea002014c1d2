import { z } from "zod";

import { idSchema, languageTagSchema } from "./primitives";

export const generationJobSchema = z.object({
  id: idSchema,
  mediaId: idSchema,
  model: z.enum(["fast", "accurate"]),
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
});

export type GenerationJob = z.infer<typeof generationJobSchema>;
