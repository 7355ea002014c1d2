import { writeFileSync } from "node:fs";
import path from "node:path";

import type { ManifestLesson } from "@/server/lessons/lessonManifest";

import { createTemporaryDirectory } from "../temporaryDirectory";

export const SUBTITLE_TEXT = "1\n00:00:01,000 --> 00:00:02,000\nHello\n";

const LESSON: ManifestLesson = {
  id: "lesson",
  title: "Lesson",
  level: "C1",
  topic: "Film",
  language: "en",
  durationMs: 6000,
  media: "media.mp4",
  subtitles: { en: "en.srt" },
  licence: "CC0 1.0",
  credit: "Test fixture",
};

/** Writes a manifest of the collection "test" and its files, and returns the manifest's path. */
export const writeManifest = (
  lessonOverrides: Partial<ManifestLesson>[],
  extraFiles?: Record<string, string | Buffer>,
) => {
  const directory = createTemporaryDirectory();
  const lessons = lessonOverrides.map((overrides) => ({
    ...LESSON,
    ...overrides,
  }));
  const files = {
    "manifest.json": JSON.stringify({ collection: "test", lessons }),
    "media.mp4": "media",
    "en.srt": SUBTITLE_TEXT,
    ...extraFiles,
  };
  for (const [name, content] of Object.entries(files))
    writeFileSync(path.join(directory, name), content);
  return path.join(directory, "manifest.json");
};
