import uniqBy from "lodash/uniqBy";
import { readFile } from "node:fs/promises";
import path from "node:path";
import { z } from "zod";

import { PRACTICE_LEVELS } from "@/src/data/apiContract";
import { languageTagSchema } from "@/src/data/primitives";

export const BUNDLED_MANIFEST_PATH = path.join(
  __dirname,
  "content/manifest.json",
);

const slugSchema = z.string().regex(/^[a-z0-9-]{1,60}$/);
const textSchema = z.string().trim().min(1);

/** An http(s) URL, or a path relative to the manifest. */
const locationSchema = z.string().min(1);

export const isHttpUrl = (location: string): boolean =>
  /^https?:\/\//.test(location) && URL.canParse(location);

const manifestLessonSchema = z
  .strictObject({
    id: slugSchema,
    title: textSchema.max(200),
    level: z.enum(PRACTICE_LEVELS),
    topic: textSchema.max(100),
    language: languageTagSchema,
    durationMs: z.int32().positive(),
    media: locationSchema,
    thumbnail: locationSchema.optional(),
    subtitles: z.record(languageTagSchema, locationSchema),
    licence: textSchema.max(200),
    credit: textSchema.max(1000),
  })
  .refine((lesson) => lesson.language in lesson.subtitles, {
    path: ["subtitles"],
    message: "Expected an entry for the lesson's language",
  });

const manifestSchema = z.strictObject({
  collection: slugSchema,
  lessons: z
    .array(manifestLessonSchema)
    .refine(
      (lessons) => uniqBy(lessons, "id").length === lessons.length,
      "Expected unique lesson ids",
    ),
});

export type ManifestLesson = z.infer<typeof manifestLessonSchema>;
type LessonManifest = z.infer<typeof manifestSchema>;

export const readManifest = async (
  manifestPath: string,
): Promise<LessonManifest> => {
  const result = manifestSchema.safeParse(
    JSON.parse(await readFile(manifestPath, "utf8")),
  );
  if (result.success) return result.data;
  throw new Error(
    `Invalid manifest ${manifestPath}:\n${z.prettifyError(result.error)}`,
  );
};
