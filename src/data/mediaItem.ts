import { z } from "zod";

import {
  idSchema,
  languageTagSchema,
  millisecondsSchema,
  timestampSchema,
} from "./primitives";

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
  hasVideo: z.boolean(),
  audioTracks: z.array(
    z.object({ language: languageTagSchema, label: z.string().nullable() }),
  ),
});

export type MediaItem = z.infer<typeof mediaItemSchema>;
