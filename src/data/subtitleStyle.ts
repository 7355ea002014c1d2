import { z } from "zod";

export const SIZE_RANGE_PCT = { minimum: 50, maximum: 300, step: 5 };

export const subtitleStyleSchema = z.object({
  font: z.enum(["system", "serif", "monospace"]),
  sizePct: z.number().min(SIZE_RANGE_PCT.minimum).max(SIZE_RANGE_PCT.maximum),
  color: z.string().regex(/^#[0-9a-fA-F]{6}$/),
  bgOpacity: z.number().min(0).max(1),
  /** 0 aligns the text with the top of the picture and 1 with the bottom. */
  verticalPos: z.number().min(0).max(1),
});

export const trackStylesSchema = z.object({
  a: subtitleStyleSchema,
  b: subtitleStyleSchema,
});

export type SubtitleStyle = z.infer<typeof subtitleStyleSchema>;
export type TrackStyles = z.infer<typeof trackStylesSchema>;

export const DEFAULT_TRACK_STYLES: TrackStyles = {
  a: {
    font: "system",
    sizePct: 100,
    color: "#FFFFFF",
    bgOpacity: 0.7,
    verticalPos: 0.95,
  },
  b: {
    font: "system",
    sizePct: 80,
    color: "#FFE08A",
    bgOpacity: 0.7,
    verticalPos: 1,
  },
};
