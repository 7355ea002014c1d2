import { z } from "zod";

import { idSchema, languageTagSchema, timestampSchema } from "./primitives";

/** Locates the hash index that follows the terms in a dictionary file. */
const indexLayoutSchema = z.object({
  offset: z.int().nonnegative(),
  keyCount: z.int().nonnegative(),
});

export const dictionarySchema = z.object({
  id: idSchema,
  title: z.string(),
  attribution: z.string(),
  /** The language of the headwords. With `und` the dictionary applies to every track. */
  language: languageTagSchema,
  termCount: z.int().positive(),
  /** Whether any term states how it conjugates in Japanese. */
  hasWordClasses: z.boolean(),
  uri: z.string(),
  sizeBytes: z.int().positive(),
  indexLayout: indexLayoutSchema,
  importedAt: timestampSchema,
});

/** A term as stored in a dictionary file. Every string is plain text. */
export const termSchema = z.object({
  headword: z.string(),
  reading: z.string(),
  tags: z.array(z.string()),
  /** Higher is more common. */
  score: z.number(),
  meanings: z.array(z.string()),
  /** The headwords of which this term is an inflected form. */
  formOf: z.array(z.object({ lemma: z.string(), inflection: z.string() })),
});

export type Dictionary = z.infer<typeof dictionarySchema>;
export type IndexLayout = z.infer<typeof indexLayoutSchema>;
export type Term = z.infer<typeof termSchema>;
