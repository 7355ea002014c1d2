import { z } from "zod";

const MAX_INFLECTION_CHAIN_LENGTH = 32;

/** The fields of Yomitan's dictionary format that the app reads. */
export const yomitanIndexSchema = z.object({
  title: z.string().trim().min(1),
  format: z.number().optional(),
  /** An alias of `format`. */
  version: z.number().optional(),
  sourceLanguage: z.string().nullish(),
  attribution: z.string().nullish(),
});

const termRowHead = [
  z.string(), // headword
  z.string(), // reading
  z.string().nullable(), // space-separated tag names
  z.string().nullable(), // space-separated word classes
  z.number(), // score
] as const;

/** Format 1 lists the definitions at the end of the row. */
export const yomitanTermRowV1Schema = z
  .tuple([...termRowHead], z.unknown())
  .transform(
    ([
      headword,
      reading,
      tags,
      classes,
      score,
      ...definitions
    ]): YomitanTermRow => [
      headword,
      reading,
      tags,
      classes,
      score,
      definitions,
    ],
  );

export const yomitanTermRowSchema = z.tuple(
  [...termRowHead, z.array(z.unknown())],
  z.unknown(),
);

/** Name, category, sort order and description. */
export const yomitanTagRowSchema = z.tuple(
  [z.string(), z.string(), z.number(), z.string()],
  z.unknown(),
);

/** A definition that names the term's lemma and the inflections that lead from it. */
export const yomitanFormOfSchema = z.tuple([
  z.string(),
  // The length is checked first, because zod allocates an issue for every invalid element.
  z
    .array(z.unknown())
    .max(MAX_INFLECTION_CHAIN_LENGTH)
    .pipe(z.array(z.string())),
]);

export type YomitanTermRow = z.infer<typeof yomitanTermRowSchema>;
