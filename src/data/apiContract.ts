import { z } from "zod";

import { cueContentSchema } from "./cue";
import {
  idSchema,
  languageTagSchema,
  millisecondsSchema,
  timestampSchema,
} from "./primitives";

export const INSTALL_ID_HEADER = "x-install-id";
export const installIdSchema = z.guid();

/** The body of every 4xx and 5xx response. `message` is written for the learner. */
export const errorResponseSchema = z.object({ message: z.string() });

export const PRACTICE_LEVELS = ["A1", "A2", "B1", "B2", "C1", "C2"] as const;

const httpUrlSchema = z.url({ protocol: /^https?$/ });

/** The query of `GET /practice`. An absent or empty field matches every lesson. */
export const practiceFilterSchema = z.object({
  level: z.enum([...PRACTICE_LEVELS, ""]).optional(),
  topic: z.string().max(100).optional(),
});

/** `id`, `level` and `topic` are plain strings, so that an old app can parse a newer catalogue. */
export const practiceVideoSchema = z.object({
  id: idSchema,
  videoRef: httpUrlSchema,
  title: z.string(),
  level: z.string(),
  topic: z.string(),
  sourceLang: languageTagSchema,
  translationLangs: z.array(languageTagSchema),
  thumbnailRef: httpUrlSchema.nullable(),
  durationMs: millisecondsSchema,
  licence: z.string(),
  credit: z.string(),
});

/** An element of `GET /practice/:id/tracks`. The original track is first. */
export const practiceTrackSchema = z.object({
  language: languageTagSchema,
  isOriginal: z.boolean(),
  cues: z.array(cueContentSchema),
});

/** The limit on the summed UTF-16 length of a translation request's `texts`. */
export const MAX_TRANSLATION_BATCH_LENGTH = 500;

export const getBatchLength = (texts: readonly string[]): number =>
  texts.reduce((length, text) => length + text.length, 0);

/** The body of `POST /translate`. `source` is `und` when the language is not known. */
export const translateRequestSchema = z.object({
  texts: z
    .array(z.string())
    .min(1)
    .max(MAX_TRANSLATION_BATCH_LENGTH)
    .refine(
      (texts) => getBatchLength(texts) <= MAX_TRANSLATION_BATCH_LENGTH,
      `Expected at most ${MAX_TRANSLATION_BATCH_LENGTH} characters in total`,
    ),
  source: languageTagSchema,
  target: languageTagSchema,
});

/** `results[i]` is the translation of `texts[i]`. */
export const translateResponseSchema = z.object({
  results: z.array(z.string()),
});

/** An Apple transaction with its certificate chain has about 6,000 characters. */
const MAX_RECEIPT_LENGTH = 20_000;

/** The body of `POST /entitlement/verify`. `receipt` is a StoreKit 2 JWS or a Play purchase token. */
export const verifyRequestSchema = z.object({
  store: z.enum(["apple", "google"]),
  receipt: z.string().min(1).max(MAX_RECEIPT_LENGTH),
});

export const verifyResponseSchema = z.object({
  premium: z.boolean(),
  expiresAt: timestampSchema.nullable(),
});

export type PracticeFilter = z.infer<typeof practiceFilterSchema>;
export type PracticeVideo = z.infer<typeof practiceVideoSchema>;
export type PracticeTrack = z.infer<typeof practiceTrackSchema>;
export type TranslateRequest = z.infer<typeof translateRequestSchema>;
export type TranslateResponse = z.infer<typeof translateResponseSchema>;
export type VerifyRequest = z.infer<typeof verifyRequestSchema>;
export type VerifyResponse = z.infer<typeof verifyResponseSchema>;
export type StoreName = VerifyRequest["store"];
