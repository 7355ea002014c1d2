import {
  createTestContext,
  seedMediaItem,
} from "@/test/support/createTestContext";
import { buildProbe } from "@/test/support/mediaProbes";

import { prepareAudioTrack } from "./prepareAudioTrack";

const setUpItem = async () => {
  const probe = buildProbe("mp4", "h264", ["aac", "aac", "aac"]);
  const context = await createTestContext({
    media: {
      probeMedia: async () => probe,
      convertMedia: ({ outputUri }) =>
        context.services.files.writeFile(outputUri, Uint8Array.of(1)),
    },
  });
  const item = await seedMediaItem(context, { audioTracks: probe.audioTracks });
  return { context, item, files: context.services.files };
};

test("the first track plays from the item's own file", async () => {
  const { context, item } = await setUpItem();
  expect(await prepareAudioTrack(context, item, 0)).toBe(item.uri);
});

test("a track's copy is reused after a restart", async () => {
  const { context, item } = await setUpItem();
  const uri = await prepareAudioTrack(context, item, 1);
  const restartedContext = await createTestContext(context.services);
  expect(await prepareAudioTrack(restartedContext, item, 1)).toBe(uri);
});

test("another track's copy replaces the previous copy", async () => {
  const { context, item, files } = await setUpItem();
  await prepareAudioTrack(context, item, 1);
  const uri = await prepareAudioTrack(context, item, 2);
  expect(await files.listFiles("converted")).toEqual([uri]);
});

test("a missing copy is made again", async () => {
  const { context, item, files } = await setUpItem();
  await files.deleteFile(await prepareAudioTrack(context, item, 1));
  expect(
    await files.getFileSize(await prepareAudioTrack(context, item, 1)),
  ).toBe(1);
});
