import { z } from "zod";

import { chapterSchema } from "./chapter";
import {
  idSchema,
  languageTagSchema,
  millisecondsSchema,
  timestampSchema,
} from "./primitives";

/** The longest file name on common file systems. */
export const MAX_TITLE_LENGTH = 255;

export const mediaTitleSchema = z
  .string()
  .trim()
  .min(1, "Enter a name")
  .max(MAX_TITLE_LENGTH, `Use ${MAX_TITLE_LENGTH} characters or fewer`);

export const mediaItemSchema = z.object({
  id: idSchema,
  /** A URI that FileStore can resolve, or an http(s) URL. */
  uri: z.string().min(1),
  source: z.enum(["local", "stream", "practice"]),
  title: z.string().min(1),
  /** 0 until known, and for a live stream. */
  durationMs: millisecondsSchema,
  lastPositionMs: millisecondsSchema,
  folderId: idSchema.nullable(),
  addedAt: timestampSchema,
  lastPlayedAt: timestampSchema.nullable(),
  thumbnailUri: z.string().nullable(),
  /** The remuxed or transcoded copy, when the platform cannot play `uri`. */
  convertedUri: z.string().nullable(),
  /** A copy remuxed to hold one audio track, where the player cannot switch tracks. */
  audioTrackCopy: z
    .object({ audioTrackIndex: z.int().nonnegative(), uri: z.string() })
    .nullish(),
  /** The imported file of a local item. It identifies duplicates and subtitles after a rename. */
  originalFile: z
    .object({ name: z.string(), sizeBytes: z.number().nonnegative() })
    .optional(),
  hasVideo: z.boolean(),
  audioTracks: z.array(
    z.object({ language: languageTagSchema, label: z.string().nullable() }),
  ),
  /** The chapters of a local item, in time order. */
  chapters: z.array(chapterSchema).optional(),
});

export type MediaItem = z.infer<typeof mediaItemSchema>;
