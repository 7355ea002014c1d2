import {
  BUNDLED_MANIFEST_PATH,
  type ManifestLesson,
} from "@/server/lessons/lessonManifest";
import type { CueContent } from "@/src/data/cue";
import { writeSrt } from "@/src/domain/export/writeSrt";
import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { availableParallelism, tmpdir } from "node:os";
import path from "node:path";
import PQueue from "p-queue";

import {
  LESSON_LANGUAGES,
  type LessonScript,
  readLessonScripts,
} from "./lessonScripts";
import { renderThumbnail, renderVideo } from "./renderLessonMedia";
import { synthesizeDialogue } from "./synthesizeDialogue";

const LICENCE = "Original Cuewren content";
const CREDIT = "Model-written, with synthetic voices";

const resolveContentPath = (location: string): string =>
  path.join(path.dirname(BUNDLED_MANIFEST_PATH), location);

/** Writes one SRT file per language with the times of `cues`. Returns the manifest's `subtitles`. */
const writeSubtitles = async (
  { id, lines }: LessonScript,
  cues: CueContent[],
): Promise<Record<string, string>> => {
  const subtitles: Record<string, string> = {};
  for (const language of LESSON_LANGUAGES) {
    subtitles[language] = `${id}/${language}.srt`;
    const trackCues = cues.map((cue, index) => ({
      ...cue,
      text: lines[index][language],
    }));
    await writeFile(
      resolveContentPath(subtitles[language]),
      writeSrt(trackCues),
    );
  }
  return subtitles;
};

const buildLesson = async (script: LessonScript): Promise<ManifestLesson> => {
  const { id, title, level, topic, language } = script;
  const media = `${id}/video.mp4`;
  const thumbnail = `${id}/thumbnail.webp`;
  await mkdir(resolveContentPath(id), { recursive: true });
  const workingDirectory = await mkdtemp(
    path.join(tmpdir(), "cuewren-lesson-"),
  );
  try {
    const dialogue = await synthesizeDialogue(script, workingDirectory);
    await renderVideo(
      script,
      dialogue,
      workingDirectory,
      resolveContentPath(media),
    );
    await renderThumbnail(
      script,
      workingDirectory,
      resolveContentPath(thumbnail),
    );
    const subtitles = await writeSubtitles(script, dialogue.cues);
    console.log(`Built ${id}`);
    return {
      id,
      title,
      level,
      topic,
      language,
      durationMs: dialogue.durationMs,
      media,
      thumbnail,
      subtitles,
      licence: LICENCE,
      credit: CREDIT,
    };
  } finally {
    await rm(workingDirectory, { recursive: true });
  }
};

const buildLessons = async (): Promise<void> => {
  const queue = new PQueue({ concurrency: availableParallelism() });
  const lessons = await queue.addAll(
    readLessonScripts().map((script) => () => buildLesson(script)),
  );
  const manifest = { collection: "cuewren", lessons };
  await writeFile(
    BUNDLED_MANIFEST_PATH,
    `${JSON.stringify(manifest, null, 2)}\n`,
  );
};

buildLessons().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
