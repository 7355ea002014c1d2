import { PRACTICE_LEVELS } from "@/src/data/apiContract";
import sortBy from "lodash/sortBy";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { z } from "zod";

export const LESSON_LANGUAGES = ["en", "es", "fr", "de", "it"] as const;

/** Two subtitle rows of 42 characters. */
const MAX_LINE_LENGTH = 84;
const SCRIPT_DIRECTORY = path.join(__dirname, "scripts");
const SCENE_DIRECTORY = path.join(__dirname, "scenes");

const languageSchema = z.enum(LESSON_LANGUAGES);
const lineSchema = z.record(
  languageSchema,
  z.string().min(1).max(MAX_LINE_LENGTH),
);
const scriptSchema = z.strictObject({
  title: z.string(),
  level: z.enum(PRACTICE_LEVELS),
  topic: z.string(),
  language: languageSchema,
  lines: z.array(lineSchema).min(8).max(12),
});

export type LessonScript = z.infer<typeof scriptSchema> & {
  id: string;
  sceneSvg: string;
};
export type Speaker = "left" | "right";

/** Speakers alternate, starting with the left one. */
export const getSpeaker = (lineIndex: number): Speaker =>
  lineIndex % 2 === 0 ? "left" : "right";

const readLessonScript = (fileName: string): LessonScript => {
  const id = path.basename(fileName, ".json");
  const result = scriptSchema.safeParse(
    JSON.parse(readFileSync(path.join(SCRIPT_DIRECTORY, fileName), "utf8")),
  );
  if (!result.success) {
    throw new Error(
      `Invalid script ${fileName}:\n${z.prettifyError(result.error)}`,
    );
  }
  const sceneSvg = readFileSync(
    path.join(SCENE_DIRECTORY, `${id}.svg`),
    "utf8",
  );
  return { ...result.data, id, sceneSvg };
};

/** Returns the scripts in catalogue order: by level, then by spoken language. */
export const readLessonScripts = (): LessonScript[] =>
  sortBy(readdirSync(SCRIPT_DIRECTORY).map(readLessonScript), [
    (script) => script.level,
    (script) => LESSON_LANGUAGES.indexOf(script.language),
  ]);
