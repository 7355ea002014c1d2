import { z } from "zod";

import { speedSchema } from "./playerPrefs";
import { languageTagSchema } from "./primitives";
import { DEFAULT_TRACK_STYLES, trackStylesSchema } from "./subtitleStyle";

export const LINE_PADDING_RANGE_MS = { minimum: 0, maximum: 500, step: 50 };

export const settingsSchema = z.object({
  theme: z.enum(["system", "light", "dark"]),
  defaultTrackStyles: trackStylesSchema,
  defaultSpeed: speedSchema,
  backgroundPlayback: z.boolean(),
  gestures: z.object({
    seek: z.boolean(),
    brightness: z.boolean(),
    volume: z.boolean(),
    zoom: z.boolean(),
    subtitle: z.boolean(),
  }),
  /** Null selects the device's language. */
  translationLanguage: languageTagSchema.nullable(),
  linePaddingMs: z
    .number()
    .min(LINE_PADDING_RANGE_MS.minimum)
    .max(LINE_PADDING_RANGE_MS.maximum),
  hasSeenBoostWarning: z.boolean(),
  librarySort: z.enum(["name", "dateAdded", "duration", "lastPlayed"]),
});

export type AppSettings = z.infer<typeof settingsSchema>;
export type LibrarySort = AppSettings["librarySort"];

export const DEFAULT_SETTINGS: AppSettings = {
  theme: "system",
  defaultTrackStyles: DEFAULT_TRACK_STYLES,
  defaultSpeed: 1,
  backgroundPlayback: true,
  gestures: {
    seek: true,
    brightness: true,
    volume: true,
    zoom: true,
    subtitle: true,
  },
  translationLanguage: null,
  linePaddingMs: 0,
  hasSeenBoostWarning: false,
  librarySort: "dateAdded",
};
