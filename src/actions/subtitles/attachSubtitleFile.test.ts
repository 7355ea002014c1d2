import { getPlayerPrefs } from "@/src/storage/preferences";
import {
  createTestContext,
  seedMediaItem,
  seedTrack,
} from "@/test/support/createTestContext";

import { attachSubtitleFile } from "./attachSubtitleFile";

let context, pickDocument, readFile;

const stubPickedFile = (name, content, sizeBytes = content.length) => {
  pickDocument.mockResolvedValue({
    uri: "picked",
    name,
    sizeBytes,
    isPersistent: false,
  });
  readFile.mockResolvedValue(new Uint8Array(Buffer.from(content)));
};

beforeEach(async () => {
  pickDocument = jest.fn();
  readFile = jest.fn();
  context = await createTestContext({
    filePicker: { pickDocument },
    files: { readFile },
  });
  await seedMediaItem(context, { durationMs: 60_000 });
  stubPickedFile("Song.es.lrc", "[00:01.00]Hola");
});

test("the track takes its language and label from the file name", async () => {
  expect(await attachSubtitleFile(context, "media-1")).toMatchObject({
    origin: "file",
    format: "lrc",
    language: "es",
    label: "Song.es.lrc",
  });
});

test("the last LRC line ends with the media", async () => {
  const track = await attachSubtitleFile(context, "media-1");
  expect(await context.database.loadCues(track.id)).toMatchObject([
    { endMs: 60_000 },
  ]);
});

test("the track fills the first empty slot", async () => {
  const existingTrack = await seedTrack(context, [[0, 1000]]);
  const track = await attachSubtitleFile(context, "media-1");
  expect(getPlayerPrefs(context.database, "media-1")).toMatchObject({
    trackAId: existingTrack.id,
    trackBId: track.id,
  });
});

test("the learner is told how to show a third track", async () => {
  await seedTrack(context, [[0, 1000]]);
  await seedTrack(context, [[0, 1000]]);
  await attachSubtitleFile(context, "media-1");
  expect(context.toasts.getState().toast.message).toMatch(
    /choose them as track A or B/,
  );
});

test("cancelling the picker returns null", async () => {
  pickDocument.mockResolvedValue(null);
  expect(await attachSubtitleFile(context, "media-1")).toBeNull();
});

test("a file without cues adds no track", async () => {
  stubPickedFile("page.srt", "<html>");
  await expect(attachSubtitleFile(context, "media-1")).rejects.toThrow(
    "No subtitles found in file",
  );
  expect(context.database.listRecords("tracks")).toEqual([]);
});

test("an oversized file is refused before it is read", async () => {
  stubPickedFile("film.srt", "", 21 * 1024 * 1024);
  await expect(attachSubtitleFile(context, "media-1")).rejects.toThrow(
    "File is too large",
  );
  expect(readFile).not.toHaveBeenCalled();
});
