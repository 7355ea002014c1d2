import express from "express";

import {
  createTemporaryDatabase,
  type TemporaryDatabase,
} from "@/dev/server/localDatabases";
import {
  executeSql,
  FIXTURE_MANIFEST_PATH,
  startMockServer,
} from "@/test/support/server/backends";
import {
  SUBTITLE_TEXT,
  writeManifest,
} from "@/test/support/server/writeManifest";

import type { ManifestLesson } from "./lessonManifest";
import { prepareDatabase } from "../database/prepareDatabase";

let database: TemporaryDatabase;

const importLessons = (...manifest: Parameters<typeof writeManifest>) =>
  prepareDatabase(database.url, writeManifest(...manifest));

const selectValues = async (query: string) =>
  (await executeSql(database.url, query)).map((row) => Object.values(row)[0]);

const selectLessonIds = () =>
  selectValues("select id from lessons order by id");

beforeEach(async () => {
  database = await createTemporaryDatabase();
});
afterEach(() => database.drop());

test("replaces only the lessons of its own collection", async () => {
  await prepareDatabase(database.url, FIXTURE_MANIFEST_PATH);
  await importLessons([{ id: "old" }]);

  await importLessons([{ id: "new" }]);

  expect(await selectLessonIds()).toEqual([
    "fixture_coffee",
    "fixture_train",
    "test_new",
  ]);
});

test("deletes files that no lesson references", async () => {
  await importLessons([{}], { "media.mp4": "1" });

  await importLessons([{}], { "media.mp4": "22" });

  expect(await selectValues("select byte_length from lesson_files")).toEqual([
    2,
  ]);
});

test("keeps the previous lessons when an import fails", async () => {
  await importLessons([{ id: "old" }]);

  await expect(
    importLessons([{ id: "valid" }, { id: "broken", media: "missing.mp4" }]),
  ).rejects.toThrow('lesson "broken"');

  expect(await selectLessonIds()).toEqual(["test_old"]);
});

test("stores a media URL without requesting it", async () => {
  const handleRequest = jest.fn();
  const media = `${await startMockServer(express().use(handleRequest))}/film.mp4`;

  await importLessons([{ media }]);

  expect(await selectValues("select media_ref from lessons")).toEqual([media]);
  expect(handleRequest).not.toHaveBeenCalled();
});

test("downloads subtitles from a URL", async () => {
  const origin = await startMockServer(
    express().get("/en.srt", (_request, response) =>
      response.send(SUBTITLE_TEXT),
    ),
  );

  await importLessons([{ subtitles: { en: `${origin}/en.srt` } }]);

  expect(await selectValues("select cues from lesson_tracks")).toEqual([
    [{ startMs: 1000, endMs: 2000, text: "Hello" }],
  ]);
});

test("reports the status of a failed subtitle download", async () => {
  const origin = await startMockServer(express());

  await expect(
    importLessons([{ subtitles: { en: `${origin}/en.srt` } }]),
  ).rejects.toHaveProperty("cause.cause.message", "GET returned status 404");
});

test("refuses a file type that can run scripts", async () => {
  await expect(
    importLessons([{ thumbnail: "image.svg" }], { "image.svg": "<svg/>" }),
  ).rejects.toHaveProperty(
    "cause.message",
    expect.stringContaining("unsupported extension"),
  );
});

test("names a subtitle file that has no cues", async () => {
  await expect(
    importLessons([{}], { "en.srt": "text" }),
  ).rejects.toHaveProperty("cause.message", expect.stringContaining("en.srt"));
});

test.each<[string, Partial<ManifestLesson>[], string]>([
  ["no licence", [{ licence: "" }], "lessons[0].licence"],
  ["no original track", [{ language: "fr" }], "lessons[0].subtitles"],
  ["duplicate ids", [{}, {}], "unique lesson ids"],
])("refuses a manifest with %s", async (_name, lessons, expectedMessage) => {
  await expect(importLessons(lessons)).rejects.toThrow(expectedMessage);
});
