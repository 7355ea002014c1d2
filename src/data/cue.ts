import { z } from "zod";

import { millisecondsSchema } from "./primitives";

/** UTF-16 indexes into a cue's `text`; `end` is exclusive. */
const textRangeSchema = z.object({
  start: z.int().nonnegative(),
  end: z.int().nonnegative(),
});

/** What parsers and recognisers produce and what is stored. `text` is plain text. */
export const cueContentSchema = z.object({
  startMs: millisecondsSchema,
  endMs: millisecondsSchema,
  text: z.string(),
  italics: z.array(textRangeSchema).optional(),
  rubies: z.array(textRangeSchema.extend({ reading: z.string() })).optional(),
  /** On-screen text that is not spoken. */
  isSign: z.boolean().optional(),
});

export type TextRange = z.infer<typeof textRangeSchema>;
export type CueContent = z.infer<typeof cueContentSchema>;

/** A cue of a stored track. Its identity fields derive from its index in the track. */
export type Cue = CueContent & { id: string; trackId: string; index: number };
