import {
  createRandom,
  distortCues,
  generateDialogue,
} from "@/dev/sync/syntheticTracks";
import { CancellationError } from "@/src/domain/cancellation";
import { getPlayerPrefs } from "@/src/storage/preferences";
import {
  createTestContext,
  seedMediaItem,
  seedTrack,
} from "@/test/support/createTestContext";
import { createSilence, streamSamples } from "@/test/support/speechSignals";

import { updatePlayerPrefs } from "../updatePreferences";
import { getSyncTaskKey, syncTrack } from "./syncTrack";

const DIALOGUE = generateDialogue(20, createRandom(1));

let context, media;

const seedDialogue = (shiftMs, overrides = {}) =>
  seedTrack(context, [], {
    cues: distortCues(DIALOGUE, { offsetMs: shiftMs }),
    ...overrides,
  });

const countTracks = () => context.database.listRecords("tracks").length;

beforeEach(async () => {
  media = {
    probeMedia: jest
      .fn()
      .mockResolvedValue({ audioTracks: [{}], durationMs: 4000 }),
    decodeAudio: jest.fn(() => streamSamples(createSilence(4000))),
  };
  context = await createTestContext({ media });
  await seedMediaItem(context);
});

test("the synced revision replaces the track in its slot", async () => {
  const { revision } = await syncTrack(context, {
    track: await seedDialogue(45_000),
    referenceTrack: await seedDialogue(0),
  });
  expect(getPlayerPrefs(context.database, "media-1").trackAId).toBe(
    revision.id,
  );
});

test("the track's manual offset is not applied on top of the sync", async () => {
  const { revision } = await syncTrack(context, {
    track: await seedDialogue(45_000, { offsetMs: -30_000 }),
    referenceTrack: await seedDialogue(0),
  });
  expect(revision.offsetMs).toBe(0);
  expect(await context.database.loadCues(revision.id)).toMatchObject(DIALOGUE);
});

test("the reference track's offset counts", async () => {
  const { revision } = await syncTrack(context, {
    track: await seedDialogue(45_000),
    referenceTrack: await seedDialogue(2000, { offsetMs: -2000 }),
  });
  expect(await context.database.loadCues(revision.id)).toMatchObject(DIALOGUE);
});

test("a track that its offset already puts in sync gets no revision", async () => {
  const { status } = await syncTrack(context, {
    track: await seedDialogue(2000, { offsetMs: -2000 }),
    referenceTrack: await seedDialogue(0),
  });
  expect([status, countTracks()]).toEqual(["alreadyInSync", 2]);
});

test("silent audio gives no match and no revision", async () => {
  const { status } = await syncTrack(context, { track: await seedDialogue(0) });
  expect([status, countTracks()]).toEqual(["noMatch", 1]);
});

test("speech is read from the selected audio track", async () => {
  await updatePlayerPrefs(context, "media-1", () => ({ audioTrackIndex: 1 }));
  await syncTrack(context, { track: await seedDialogue(0) });
  expect(media.decodeAudio.mock.calls[0][0].audioTrackIndex).toBe(1);
});

test.each([
  ["no sound", { audioTracks: [], durationMs: 4000 }],
  ["live stream", { audioTracks: [{}], durationMs: 0 }],
  ["too long", { audioTracks: [{}], durationMs: 25 * 3_600_000 }],
])("media is refused before decoding: %s", async (message, probe) => {
  await seedMediaItem(context, { uri: "https://example.com/film.m3u8" });
  media.probeMedia.mockResolvedValue(probe);
  await expect(
    syncTrack(context, { track: await seedDialogue(0) }),
  ).rejects.toThrow(message);
  expect(media.decodeAudio).not.toHaveBeenCalled();
});

test("a cancelled sync stores nothing", async () => {
  const outcome = syncTrack(context, {
    track: await seedDialogue(45_000),
    referenceTrack: await seedDialogue(0),
  });
  context.tasks.getState()[getSyncTaskKey("media-1")].cancelTask();
  await expect(outcome).rejects.toThrow(CancellationError);
  expect(countTracks()).toBe(2);
});
