import { execFile } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { promisify } from "node:util";

import { getSamplePath } from "@/dev/samples";
import type { ManifestLesson } from "@/server/lessons/lessonManifest";
import type { PracticeTrack } from "@/src/data/apiContract";
import { startBackend } from "@/test/support/server/backends";
import { fetchJson } from "@/test/support/server/requests";
import { writeManifest } from "@/test/support/server/writeManifest";

/** Runs the operator's command against a running backend and returns the lesson as the API lists it. */
const importLesson = async (lesson: Partial<ManifestLesson>) => {
  const backend = await startBackend();
  await promisify(execFile)(
    "npm",
    ["run", "-s", "lessons:import", "--", writeManifest([lesson])],
    {
      env: { ...process.env, DATABASE_URL: backend.databaseUrl },
    },
  );
  const [video] = (await fetchJson(`${backend.url}/practice?topic=Film`)).body;
  const tracks: PracticeTrack[] = (
    await fetchJson(`${backend.url}/practice/${video.id}/tracks`)
  ).body;
  return { video, tracks };
};

/** Maps each language tag to its file, for files named `FILM.TAG.EXTENSION`. */
const listSubtitles = (film: string) => {
  const directory = getSamplePath(`films/${film}`);
  return Object.fromEntries(
    readdirSync(directory)
      .filter((fileName) => /\.(srt|vtt)$/.test(fileName))
      .map((fileName) => [
        fileName.split(".")[1],
        path.join(directory, fileName),
      ]),
  );
};

test.each(["elephants-dream", "pepper-and-carrot-ep06", "tears-of-steel"])(
  "imports every subtitle file of %s",
  async (film) => {
    const subtitles = listSubtitles(film);

    const { tracks } = await importLesson({ subtitles, durationMs: 900_000 });

    const languages = tracks
      .filter((track) => track.cues.length > 50)
      .map((track) => track.language);
    expect(languages.sort()).toEqual(Object.keys(subtitles).sort());
  },
);

test("serves an imported local video unchanged", async () => {
  const media = getSamplePath("films/friday/friday.mp4");

  const { video } = await importLesson({
    media,
    subtitles: listSubtitles("friday"),
  });

  const bytes = Buffer.from(await (await fetch(video.videoRef)).arrayBuffer());
  expect(bytes.equals(readFileSync(media))).toBe(true);
});
