import {
  createTestContext,
  seedMediaItem,
  seedTrack,
} from "@/test/support/createTestContext";
import { buildProbe } from "@/test/support/mediaProbes";

import { shareLineAudio } from "./shareLineAudio";

const setUpLine = async (probe = buildProbe("mp4", "h264", ["aac"])) => {
  const context = await createTestContext({
    sharing: { shareFile: jest.fn() },
    media: {
      probeMedia: async () => probe,
      extractAudio: jest.fn(({ outputUri }) =>
        context.services.files.writeFile(outputUri, new Uint8Array(1)),
      ),
    },
  });
  const item = await seedMediaItem(context, {
    uri: "https://example.com/film.mp4",
  });
  await seedTrack(context, [[1000, 3000]], { id: "track-1", offsetMs: 2000 });
  const [cue] = await context.database.loadCues("track-1");
  return {
    ...context.services,
    shareLine: () => shareLineAudio(context, item, cue),
  };
};

test("the extract follows the track's offset", async () => {
  const { media, shareLine } = await setUpLine();
  await shareLine();
  expect(media.extractAudio.mock.lastCall[0]).toMatchObject({
    startMs: 3000,
    endMs: 5150,
  });
});

test("the extract is deleted when sharing fails", async () => {
  const { files, sharing, shareLine } = await setUpLine();
  sharing.shareFile.mockRejectedValue(new Error("No share sheet"));
  await expect(shareLine()).rejects.toThrow("No share sheet");
  expect(await files.listFiles("temporary")).toEqual([]);
});

test.each([
  ["has no sound", buildProbe("mp4", "h264", [])],
  ["is live", buildProbe("other", "h264", ["aac"], { durationMs: 0 })],
  [
    "outside the recording",
    buildProbe("mp4", "h264", ["aac"], { durationMs: 2000 }),
  ],
])('a line that cannot be cut is refused with "%s"', async (message, probe) => {
  const { shareLine } = await setUpLine(probe);
  await expect(shareLine()).rejects.toThrow(message);
});
