import { z } from "zod";

import { languageTagSchema } from "./primitives";

export const cachedTranslationSchema = z.object({
  /** A hash of the text and the language pair. */
  key: z.string(),
  text: z.string(),
  target: languageTagSchema,
  result: z.string(),
});

export type CachedTranslation = z.infer<typeof cachedTranslationSchema>;
