import { rmSync, writeFileSync } from "node:fs";
import path from "node:path";

import { CancellationError } from "@/src/domain/cancellation";
import { UnreadableMediaError } from "@/src/domain/media/mediaErrors";
import { getPlayerPrefs } from "@/src/storage/preferences";
import {
  createTestContext,
  seedMediaItem,
} from "@/test/support/createTestContext";
import { buildCues } from "@/test/support/records";
import { createTemporaryDirectory } from "@/test/support/temporaryDirectory";

import { IMPORT_TASK_KEY, pickAndImportFiles } from "./importFiles";
import { prepareMedia } from "../media/prepareMedia";
import { readEmbeddedSubtitles } from "../subtitles/readEmbeddedSubtitles";

jest.mock("../media/prepareMedia");
jest.mock("../subtitles/readEmbeddedSubtitles");

const SRT = "1\n00:00:01,000 --> 00:00:02,000\nHola\n";
const NO_EMBEDDED_TRACKS = {
  tracks: [],
  pictureTracks: [],
  unreadableTracks: [],
};

let context;

const createPickedFile = (
  name,
  { content = SRT, isPersistent = false } = {},
) => {
  const uri = path.join(createTemporaryDirectory(), name);
  writeFileSync(uri, content);
  return { uri, name, sizeBytes: content.length, isPersistent };
};

/** Each of `files` is a picked file or a name. Returns the reported problems. */
const importFiles = async (files, folderId = null) => {
  const problems = [];
  context.services.filePicker.pickMediaFiles.mockResolvedValue(
    files.map((file) =>
      typeof file === "string" ? createPickedFile(file) : file,
    ),
  );
  await pickAndImportFiles(context, {
    folderId,
    onProblem: (problem) => problems.push(problem),
  });
  return problems;
};

const listItems = () => context.database.listRecords("mediaItems");
const listTitles = () => listItems().map((item) => item.title);
const listPrivateFiles = async () =>
  (
    await Promise.all(
      ["media", "thumbnails"].map(context.services.files.listFiles),
    )
  ).flat();

const getSlotLanguages = () => {
  const { trackAId, trackBId } = getPlayerPrefs(
    context.database,
    listItems()[0].id,
  );
  return [trackAId, trackBId].map(
    (id) => context.database.getRecord("tracks", id)?.language,
  );
};

const prepareFakeMedia = async (_context, { mediaId }) => {
  const thumbnailUri = `app://thumbnails/${mediaId}.jpg`;
  await context.services.files.writeFile(thumbnailUri, Uint8Array.of(1));
  return {
    durationMs: 60_000,
    hasVideo: true,
    audioTracks: [],
    convertedUri: null,
    thumbnailUri,
  };
};

beforeEach(async () => {
  context = await createTestContext({
    filePicker: {
      pickMediaFiles: jest.fn(),
      releaseFile: jest.fn(async () => undefined),
    },
  });
  jest.mocked(prepareMedia).mockImplementation(prepareFakeMedia);
  jest.mocked(readEmbeddedSubtitles).mockResolvedValue(NO_EMBEDDED_TRACKS);
});

test("the first subtitle file becomes track A and the second track B", async () => {
  await importFiles(["Ep 2.es.srt", "Ep 2.mkv", "Ep 2.en.srt", "Ep 2.fr.srt"]);
  expect(getSlotLanguages()).toEqual(["es", "en"]);
});

test("embedded tracks follow subtitle files", async () => {
  const tracks = [
    { origin: "embedded", language: "ja", cues: buildCues([[0, 1000]]) },
  ];
  jest
    .mocked(readEmbeddedSubtitles)
    .mockResolvedValue({ ...NO_EMBEDDED_TRACKS, tracks });
  await importFiles(["Film.mkv", "Film.es.srt"]);
  expect(getSlotLanguages()).toEqual(["es", "ja"]);
});

test("picture subtitles are named as such", async () => {
  const pictureTracks = [{ language: "fr", label: null, codecName: "PGS" }];
  jest
    .mocked(readEmbeddedSubtitles)
    .mockResolvedValue({ ...NO_EMBEDDED_TRACKS, pictureTracks });
  expect(await importFiles(["Film.mkv"])).toEqual([
    {
      fileName: "Film.mkv",
      severity: "notice",
      message: expect.stringMatching(/picture subtitles.*French \(PGS\)/),
    },
  ]);
});

test("a persistent file is neither copied nor released", async () => {
  const file = createPickedFile("Film.mkv", { isPersistent: true });
  await importFiles([file]);
  expect(listItems()[0].uri).toBe(file.uri);
  expect(context.services.filePicker.releaseFile).not.toHaveBeenCalled();
});

test("a private copy keeps the extension", async () => {
  await importFiles(["Mi película.MKV"]);
  expect(listItems()[0].uri).toMatch(/^app:\/\/media\/[\w-]+\.mkv$/);
});

test("a subtitle file is released after it is read", async () => {
  const subtitleFile = createPickedFile("Film.srt", { isPersistent: true });
  await importFiles(["Film.mkv", subtitleFile]);
  expect(context.services.filePicker.releaseFile).toHaveBeenCalledWith(
    subtitleFile.uri,
  );
});

test("an unreadable film does not stop the others", async () => {
  jest.mocked(prepareMedia).mockRejectedValueOnce(new UnreadableMediaError());
  expect(await importFiles(["A.mkv", "B.mkv"])).toMatchObject([
    { fileName: "A.mkv", severity: "error" },
  ]);
  expect(listTitles()).toEqual(["B"]);
});

test("an unreadable subtitle file does not stop its film", async () => {
  const problems = await importFiles([
    "Film.mkv",
    createPickedFile("Film.srt", { content: "text" }),
  ]);
  expect(problems).toEqual([
    {
      fileName: "Film.srt",
      message: "No subtitles found in file",
      severity: "error",
    },
  ]);
  expect(listTitles()).toEqual(["Film"]);
});

test("a failed commit leaves no record and no file", async () => {
  jest
    .spyOn(context.services.keyValueStore, "setMany")
    .mockRejectedValue(new Error("ENOSPC"));
  await importFiles(["Film.mkv", "Film.srt"]);
  expect([...context.services.keyValueStore.entries.keys()]).toEqual([
    "format-version",
    "last-writer",
  ]);
  expect(await listPrivateFiles()).toEqual([]);
});

test("cancelling keeps finished items and discards the current one", async () => {
  jest
    .mocked(prepareMedia)
    .mockImplementationOnce(prepareFakeMedia)
    .mockImplementationOnce((...args) => {
      context.tasks.getState()[IMPORT_TASK_KEY].cancelTask();
      return prepareFakeMedia(...args);
    });
  await expect(importFiles(["A.mkv", "B.mkv", "C.mkv"])).rejects.toThrow(
    CancellationError,
  );
  expect(listTitles()).toEqual(["A"]);
  expect(await listPrivateFiles()).toEqual([
    listItems()[0].uri,
    listItems()[0].thumbnailUri,
  ]);
});

test("subtitles attach to an item that is already in the library", async () => {
  await importFiles(["Film.mkv"]);
  await importFiles(["Film.es.srt"]);
  expect(getSlotLanguages()).toEqual(["es", undefined]);
});

test("subtitles without a match are reported", async () => {
  expect(await importFiles(["Film.srt"])).toMatchObject([
    { message: expect.stringContaining("No media has this name") },
  ]);
});

describe("when items in two folders have the subtitles' name", () => {
  beforeEach(async () => {
    await seedMediaItem(context, { id: "media-1", folderId: "folder-1" });
    await seedMediaItem(context, { id: "media-2", folderId: "folder-2" });
  });

  test("the ambiguity is reported", async () => {
    expect(await importFiles(["Film.srt"])).toMatchObject([
      { message: expect.stringContaining("Several items") },
    ]);
  });

  test("the selected folder decides", async () => {
    await importFiles(["Film.srt"], "folder-2");
    expect(context.database.listRecords("tracks")).toMatchObject([
      { mediaId: "media-2" },
    ]);
  });
});

test("importing the same files again adds nothing", async () => {
  await importFiles(["Film.mkv", "Film.srt"]);
  const expectedEntries = new Map(context.services.keyValueStore.entries);
  await importFiles(["Film.mkv", "Film.srt"]);
  expect(context.services.keyValueStore.entries).toEqual(expectedEntries);
});

test("a changed subtitle file of the same name becomes another track", async () => {
  await importFiles(["Film.mkv", "Film.srt"]);
  await importFiles([
    createPickedFile("Film.srt", { content: SRT.replace("Hola", "Adiós") }),
  ]);
  expect(context.database.listRecords("tracks")).toHaveLength(2);
});

test("importing a moved file updates its item", async () => {
  const [original, moved] = [1, 2].map(() =>
    createPickedFile("Film.mkv", { isPersistent: true }),
  );
  await importFiles([original]);
  const { id } = listItems()[0];
  rmSync(original.uri);
  await importFiles([moved]);
  expect(listItems()).toMatchObject([{ id, uri: moved.uri }]);
});
