import { CancellationError } from "@/src/domain/cancellation";
import { estimateClipBytes } from "@/src/domain/clips/clipFormat";
import { buildClipPlan } from "@/test/support/clipPlans";
import {
  createTestContext,
  seedMediaItem,
} from "@/test/support/createTestContext";

import { CLIP_TASK_KEY, createClip } from "./createClip";
import { deleteClip } from "./deleteClip";
import { deleteMediaItem } from "../library/deleteMediaItem";

const INPUT = {
  mediaId: "media-1",
  sourceUri: "https://example.com/film.mp4",
  plan: buildClipPlan(),
  excerpt: "Hello",
};
const REQUIRED_BYTES = 3 * estimateClipBytes(INPUT.plan);

let context;

beforeEach(async () => {
  const writeOutput = ({ outputUri }) =>
    context.services.files.writeFile(outputUri, new Uint8Array(1));
  context = await createTestContext({
    media: { renderClip: writeOutput, captureFrame: writeOutput },
  });
  await seedMediaItem(context, { source: "stream", uri: INPUT.sourceUri });
});

const listStoredValues = async () => [
  ...context.database.listRecords("clips"),
  ...(await context.services.files.listFiles("clips")),
  ...(await context.services.files.listFiles("thumbnails")),
];

test("three times the estimated size is enough to save a clip", async () => {
  context.services.files.getFreeBytes = async () => REQUIRED_BYTES;
  const clip = await createClip(context, INPUT);
  expect(await listStoredValues()).toEqual([
    clip,
    clip.fileUri,
    clip.thumbnailUri,
  ]);
});

test("less free space is refused", async () => {
  context.services.files.getFreeBytes = async () => REQUIRED_BYTES - 1;
  await expect(createClip(context, INPUT)).rejects.toThrow(
    "Not enough storage",
  );
});

test("a range over 60 s is refused", async () => {
  const plan = buildClipPlan({ range: { startMs: 0, endMs: 60_001 } });
  await expect(createClip(context, { ...INPUT, plan })).rejects.toThrow(
    "up to 60 seconds",
  );
});

test("a clip without a decodable picture is not kept", async () => {
  context.services.media.captureFrame = () =>
    Promise.reject(new Error("No frame"));
  await expect(createClip(context, INPUT)).rejects.toThrow(
    "couldn't render the clip",
  );
  expect(await listStoredValues()).toEqual([]);
});

test("a cancellation after encoding leaves nothing", async () => {
  context.services.media.captureFrame = async () =>
    context.tasks.getState()[CLIP_TASK_KEY].cancelTask();
  await expect(createClip(context, INPUT)).rejects.toThrow(CancellationError);
  expect(await listStoredValues()).toEqual([]);
});

test("deleting the item during a render cancels it and leaves nothing", async () => {
  context.services.media.captureFrame = () =>
    deleteMediaItem(context, INPUT.mediaId);
  await expect(createClip(context, INPUT)).rejects.toThrow(CancellationError);
  expect(await listStoredValues()).toEqual([]);
});

test("deleting a clip removes its record and files", async () => {
  await deleteClip(context, await createClip(context, INPUT));
  expect(await listStoredValues()).toEqual([]);
});

test("deleting the item removes its clips' records and files", async () => {
  await createClip(context, INPUT);
  await deleteMediaItem(context, INPUT.mediaId);
  expect(await listStoredValues()).toEqual([]);
});
