import { readFileSync } from "node:fs";

import { IOS_CAPABILITIES } from "@/adapters/phone/media/playbackCapabilities";
import { CancellationError } from "@/src/domain/cancellation";
import { StorageFullError } from "@/src/domain/errors";
import { createTestContext } from "@/test/support/createTestContext";
import { buildProbe } from "@/test/support/mediaProbes";

import { prepareMedia } from "./prepareMedia";

const SOURCE_URI = "app://media/source";
const FILM_BYTES = readFileSync("test/fixtures/film.mp4");

const rejectCall = async () => {
  throw new Error("Simulated decoder failure");
};

const setUpPreparation = async ({
  bytes = FILM_BYTES,
  probe = buildProbe("matroska", "h264", ["aac"]),
  ...mediaOverrides
} = {}) => {
  const context = await createTestContext({});
  const { files } = context.services;
  const writeOutput = ({ outputUri }) =>
    files.writeFile(outputUri, Uint8Array.of(1));
  const media = {
    getPlaybackCapabilities: async () => IOS_CAPABILITIES,
    probeMedia: async () => probe,
    readChapters: async () => [],
    convertMedia: jest.fn(writeOutput),
    captureFrame: writeOutput,
    decodeAudio: () => [new Float32Array(1)],
    ...mediaOverrides,
  };
  context.services.media = media;
  await files.writeFile(SOURCE_URI, bytes);
  const controller = new AbortController();
  const runPreparation = () =>
    prepareMedia(
      context,
      { mediaId: "media-1", sourceUri: SOURCE_URI },
      { signal: controller.signal, onProgress: jest.fn(), setLabel: jest.fn() },
    );
  return { files, media, controller, runPreparation };
};

test("a playable file is not copied", async () => {
  const { runPreparation } = await setUpPreparation({
    probe: buildProbe("mp4", "h264", ["aac"]),
  });
  expect((await runPreparation()).convertedUri).toBeNull();
});

test("the result refers to the files that were created", async () => {
  const { files, runPreparation } = await setUpPreparation();
  const { convertedUri, thumbnailUri } = await runPreparation();
  expect(await files.listFiles("converted")).toEqual([convertedUri]);
  expect(await files.listFiles("thumbnails")).toEqual([thumbnailUri]);
});

test("an empty file is refused", async () => {
  const { runPreparation } = await setUpPreparation({
    bytes: new Uint8Array(0),
  });
  await expect(runPreparation()).rejects.toThrow("This file is empty.");
});

test("a truncated file is refused with the share that is present", async () => {
  const { runPreparation } = await setUpPreparation({
    bytes: FILM_BYTES.subarray(0, FILM_BYTES.length * 0.4),
  });
  await expect(runPreparation()).rejects.toThrow("only 40% of it is there");
});

test("a file without video or audio is refused", async () => {
  const { runPreparation } = await setUpPreparation({
    probe: buildProbe("matroska", null, []),
  });
  await expect(runPreparation()).rejects.toThrow(
    "This isn't a video or audio file",
  );
});

test("a conversion does not start without enough free space", async () => {
  const { files, media, runPreparation } = await setUpPreparation();
  files.getFreeBytes = async () => FILM_BYTES.length / 2;
  await expect(runPreparation()).rejects.toThrow(StorageFullError);
  expect(media.convertMedia).not.toHaveBeenCalled();
});

test("a failed conversion names the codecs that it had to decode", async () => {
  const { runPreparation } = await setUpPreparation({
    probe: buildProbe("matroska", "av1", ["aac", "truehd"]),
    convertMedia: rejectCall,
  });
  await expect(runPreparation()).rejects.toThrow(
    "This file's AV1 video and TrueHD sound can't be played",
  );
});

test("a conversion that loses the video is refused", async () => {
  const { runPreparation } = await setUpPreparation({
    probeMedia: async (uri) =>
      uri === SOURCE_URI
        ? buildProbe("matroska", "av1", ["aac"])
        : buildProbe("mp4", null, ["aac"]),
  });
  await expect(runPreparation()).rejects.toThrow("AV1 video can't be played");
});

test("chapters are read from the original, not from its converted copy", async () => {
  const chapters = [
    { startMs: 0, title: "One" },
    { startMs: 500, title: "Two" },
  ];
  const { runPreparation } = await setUpPreparation({
    readChapters: async ({ sourceUri }) =>
      sourceUri === SOURCE_URI ? chapters : [],
  });
  await expect(runPreparation()).resolves.toMatchObject({
    convertedUri: expect.any(String),
    chapters,
  });
});

test("a file whose chapters cannot be read is prepared without them", async () => {
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});
  const { runPreparation } = await setUpPreparation({
    readChapters: rejectCall,
  });
  await expect(runPreparation()).resolves.toMatchObject({ chapters: [] });
});

test("undecodable video is refused", async () => {
  const { runPreparation } = await setUpPreparation({
    captureFrame: rejectCall,
  });
  await expect(runPreparation()).rejects.toThrow("H.264 video can't be played");
});

test("audio that yields no samples is refused", async () => {
  const { runPreparation } = await setUpPreparation({ decodeAudio: () => [] });
  await expect(runPreparation()).rejects.toThrow("AAC sound can't be played");
});

test("corrupt cover art does not prevent the import", async () => {
  const { runPreparation } = await setUpPreparation({
    probe: buildProbe("mp3", null, ["mp3"], { hasCoverArt: true }),
    captureFrame: rejectCall,
  });
  expect((await runPreparation()).thumbnailUri).toBeNull();
});

test("a cancellation after the conversion deletes the converted copy", async () => {
  const { files, media, controller, runPreparation } = await setUpPreparation();
  media.captureFrame = () => {
    controller.abort();
    return rejectCall();
  };
  await expect(runPreparation()).rejects.toThrow(CancellationError);
  expect(await files.listFiles("converted")).toEqual([]);
});
