import { z } from "zod";

/** A word that the learner tapped in a line, with its dictionary entry as plain text. */
export const chosenWordSchema = z.object({
  /** The word as it appears in the line. */
  surfaceForm: z.string(),
  headword: z.string(),
  reading: z.string(),
  meanings: z.array(z.string()),
});

export type ChosenWord = z.infer<typeof chosenWordSchema>;
