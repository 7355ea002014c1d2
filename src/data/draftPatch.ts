import { z } from "zod";

import { cueContentSchema } from "./cue";
import { millisecondsSchema } from "./primitives";

const indexSchema = z.int().nonnegative();

/**
 * `tieIndex` counts the earlier cues with the same `startMs`. Unlike an index into the track, the
 * reference stays valid when a resumed translation adds cues.
 */
const cueReferenceSchema = z.object({
  startMs: millisecondsSchema,
  tieIndex: indexSchema,
});

/** An edited cue is a removal and an insertion. `index` is the cue's index in the draft. */
const cueChangeSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("remove"), source: cueReferenceSchema }),
  z.object({
    type: z.literal("insert"),
    index: indexSchema,
    sources: z.array(cueReferenceSchema),
    cue: cueContentSchema.extend({
      isRetimed: z.boolean(),
      timeInputs: z
        .object({ startMs: z.string(), endMs: z.string() })
        .partial()
        .optional(),
    }),
  }),
]);

/** The difference between a stored track and the editor's unsaved draft, which has `cueCount` cues. */
export const draftPatchSchema = z.object({
  cueCount: indexSchema,
  selectedIndex: indexSchema,
  changes: z.array(cueChangeSchema),
});

export type CueReference = z.infer<typeof cueReferenceSchema>;
export type CueChange = z.infer<typeof cueChangeSchema>;
export type DraftPatch = z.infer<typeof draftPatchSchema>;
