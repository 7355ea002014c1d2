import { z } from "zod";

import { idSchema, timestampSchema } from "./primitives";

export const folderNameSchema = z
  .string()
  .trim()
  .min(1, "Enter a name")
  .max(60, "Use 60 characters or fewer");

/** A group of library items. It has no counterpart in the file system. */
export const folderSchema = z.object({
  id: idSchema,
  name: folderNameSchema,
  createdAt: timestampSchema,
});

export type Folder = z.infer<typeof folderSchema>;
