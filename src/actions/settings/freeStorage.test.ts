import {
  createTestContext,
  seedMediaItem,
} from "@/test/support/createTestContext";

import { deleteConvertedCopies, deleteItemClips } from "./freeStorage";
import { measureStorageUsage } from "./storageUsage";
import {
  getMediaFileStatus,
  restoreConvertedCopy,
} from "../library/mediaFileStatus";
import { prepareMedia } from "../media/prepareMedia";

jest.mock("../media/prepareMedia");

const MODEL = { model: "fast", sizeBytes: 4000, isComplete: true };
const CLIP = {
  id: "clip-1",
  mediaId: "media-1",
  startMs: 0,
  endMs: 1000,
  fileUri: "app://clips/a.mp4",
  createdAt: "2027-01-01T00:00:00.000Z",
};

let context;
let item;

const writeFile = (uri, sizeBytes) =>
  context.services.files.writeFile(uri, new Uint8Array(sizeBytes));
const getStatus = () =>
  getMediaFileStatus(
    context,
    context.database.getRecord("mediaItems", item.id),
  );

beforeEach(async () => {
  context = await createTestContext({
    speechModels: { listStoredModels: async () => [MODEL] },
  });
  item = await seedMediaItem(context, {
    convertedUri: "app://converted/a.mp4",
  });
  await context.database.runTransaction((transaction) =>
    transaction.putRecord("clips", CLIP.id, CLIP),
  );
  await writeFile(item.uri, 300);
  await writeFile(item.convertedUri, 20);
  await writeFile(CLIP.fileUri, 1);
});

test("usage is measured from the files on disk", async () => {
  expect(await measureStorageUsage(context)).toMatchObject({
    totalBytes: 4321,
    libraryBytes: 300,
    convertedCopiesByItem: [{ title: "Film", sizeBytes: 20 }],
    clipsByItem: [{ title: "Film", sizeBytes: 1 }],
  });
});

test("an item needs conversion after its converted copy is deleted", async () => {
  await deleteConvertedCopies(context, item.id);
  expect(await getStatus()).toBe("needsConversion");
});

test("converting again makes the item playable", async () => {
  jest.mocked(prepareMedia).mockImplementation(async () => {
    await writeFile("app://converted/b.mp4", 20);
    return { ...item, convertedUri: "app://converted/b.mp4" };
  });
  await deleteConvertedCopies(context, item.id);
  await restoreConvertedCopy(context, item);
  expect(await getStatus()).toBe("playable");
});

test("a converted copy is kept when the original is missing", async () => {
  await context.services.files.deleteFile(item.uri);
  await expect(deleteConvertedCopies(context, item.id)).rejects.toThrow(
    "your only copy",
  );
  expect(await getStatus()).toBe("playable");
});

test("deleting an item's clips removes their records and files", async () => {
  await deleteItemClips(context, item.id);
  expect(context.database.listRecords("clips")).toEqual([]);
  expect(await context.services.files.listFiles("clips")).toEqual([]);
});
