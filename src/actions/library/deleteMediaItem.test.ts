import {
  createTestContext,
  seedMediaItem,
  seedTrack,
} from "@/test/support/createTestContext";

import { deleteMediaItem } from "./deleteMediaItem";

const FILE_URIS = {
  uri: "app://media/a.avi",
  convertedUri: "app://converted/a.mp4",
  thumbnailUri: "app://thumbnails/a.jpg",
};
const AUDIO_COPY_URI = "app://converted/a-1.mp4";
const CLIP = {
  id: "clip-1",
  mediaId: "media-1",
  startMs: 0,
  endMs: 1000,
  fileUri: "app://clips/a.mp4",
  createdAt: "2027-01-01T00:00:00.000Z",
};
const JOB = {
  id: "job-1",
  mediaId: "media-1",
  model: "fast",
  language: "auto",
  state: "failed",
  progress: 0.5,
  error: null,
};

const createContext = () =>
  createTestContext({
    filePicker: { releaseFile: jest.fn(async () => undefined) },
  });

const seedItemWithDependents = async (context) => {
  await seedMediaItem(context, {
    ...FILE_URIS,
    audioTrackCopy: { audioTrackIndex: 1, uri: AUDIO_COPY_URI },
  });
  await seedTrack(context, [[0, 1000]]);
  await context.database.runTransaction((transaction) => {
    transaction.putRecord("clips", CLIP.id, CLIP);
    transaction.putRecord("generationJobs", JOB.id, JOB);
    transaction.appendCues(JOB.id, [{ startMs: 0, endMs: 1000, text: "line" }]);
  });
};

test("removes every stored value of the item and none of another", async () => {
  const context = await createContext();
  await seedMediaItem(context, { id: "media-2" });
  await seedTrack(context, [[0, 1000]], { mediaId: "media-2" });
  const expectedEntries = new Map(context.services.keyValueStore.entries);
  await seedItemWithDependents(context);

  await deleteMediaItem(context, "media-1");

  expect(context.services.keyValueStore.entries).toEqual(expectedEntries);
});

test("removes the private copy, converted copies, thumbnail and clips", async () => {
  const context = await createContext();
  const { files } = context.services;
  const uris = [...Object.values(FILE_URIS), AUDIO_COPY_URI, CLIP.fileUri];
  for (const uri of uris) await files.writeFile(uri, Uint8Array.of(1));
  await seedItemWithDependents(context);

  await deleteMediaItem(context, "media-1");

  expect(await Promise.all(uris.map(files.getFileSize))).toEqual(
    uris.map(() => null),
  );
});

test("releases the learner's own file without deleting it", async () => {
  const context = await createContext();
  const deleteFile = jest.spyOn(context.services.files, "deleteFile");
  await seedMediaItem(context, { uri: "content://documents/1" });

  await deleteMediaItem(context, "media-1");

  expect(deleteFile).not.toHaveBeenCalled();
  expect(context.services.filePicker.releaseFile).toHaveBeenCalledWith(
    "content://documents/1",
  );
});

test("succeeds when the disk is too full for any write", async () => {
  const context = await createContext();
  await seedItemWithDependents(context);
  jest
    .spyOn(context.services.keyValueStore, "setMany")
    .mockRejectedValue(new Error("ENOSPC"));

  await deleteMediaItem(context, "media-1");

  expect(context.database.listRecords("mediaItems")).toEqual([]);
});
