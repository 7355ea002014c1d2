import { setImmediate as waitForNextTask } from "node:timers/promises";

import {
  createFakeCaster,
  FAKE_TV_CODE,
} from "@/dev/stand-ins/createFakeCaster";
import { CancellationError } from "@/src/domain/cancellation";
import { STALL_TIMEOUT_MS } from "@/src/domain/cast/createStallDetector";
import { SINGLETON_ID } from "@/src/storage/tables";
import { seedMediaItem, seedTrack } from "@/test/support/createTestContext";
import {
  createFreeContext,
  createPremiumContext,
} from "@/test/support/premiumContext";

import { consumePausedHandoff } from "./consumePausedHandoff";
import { replaceCastMedia, startCasting } from "./startCasting";
import { stopCasting } from "./stopCasting";
import { updateTrack } from "../tracks/updateTrack";
import { updatePlayerPrefs } from "../updatePreferences";

const MEDIA_ID = "media-1";
const TARGET = { kind: "receiver", code: FAKE_TV_CODE } as const;

const setUpCast = async (createContext = createFreeContext) => {
  const context = await createContext();
  const caster = createFakeCaster();
  context.services.caster = caster;
  await seedMediaItem(context, { lastPositionMs: 7000 });
  const track = await seedTrack(context, [[1000, 2000, "Hallo"]]);
  await updatePlayerPrefs(context, MEDIA_ID, { autoRepeat: true });
  await startCasting(context, MEDIA_ID, TARGET);
  return { context, tv: caster.tv, track };
};

const getStoredPositionMs = ({ database }) =>
  database.getRecord("mediaItems", MEDIA_ID).lastPositionMs;

const waitForCastEnd = ({ cast }) =>
  new Promise<void>((resolve) =>
    cast.subscribe(({ session }) => session || resolve()),
  );

afterEach(() => jest.restoreAllMocks());

test("starts at the phone's position with its tracks", async () => {
  const { tv } = await setUpCast();
  expect(tv.request).toMatchObject({
    startMs: 7000,
    presentation: { tracks: { a: { cues: [{ text: "Hallo" }] }, b: null } },
  });
});

test("sends no premium feature for a free learner", async () => {
  const { tv } = await setUpCast();
  expect(tv.presentation.settings).toMatchObject({
    autoRepeat: false,
    canStepLines: false,
  });
});

test("turns premium features off on the TV when the entitlement ends", async () => {
  const { context, tv } = await setUpCast(createPremiumContext);
  expect(tv.presentation.settings.autoRepeat).toBe(true);
  await context.database.runTransaction((transaction) =>
    transaction.deleteRecord("entitlement", SINGLETON_ID),
  );
  await waitForNextTask();
  expect(tv.presentation.settings.autoRepeat).toBe(false);
});

test("keeps the identity of the cues when the offset changes", async () => {
  const { context, tv, track } = await setUpCast();
  const { cues } = tv.presentation.tracks.a;
  await updateTrack(context, track.id, { offsetMs: 500 });
  await waitForNextTask();
  expect(tv.presentation.tracks.a.offsetMs).toBe(500);
  expect(tv.presentation.tracks.a.cues).toBe(cues);
});

test("has stored the TV's position when a lost cast ends", async () => {
  const { context, tv } = await setUpCast();
  tv.reportStatus({ positionMs: 8000 });
  tv.reportStatus({ positionMs: 9250 });
  tv.dropConnection();
  await waitForCastEnd(context);
  expect(getStoredPositionMs(context)).toBe(9250);
});

describe("a TV that could not seek to the start position", () => {
  test("does not replace the stored position while it is paused", async () => {
    const { context, tv } = await setUpCast();
    tv.reportStatus({
      positionMs: 2000,
      missedStartMs: 7000,
      isPlaying: false,
    });
    await context.database.runTransaction(() => {});
    expect(getStoredPositionMs(context)).toBe(7000);
  });

  test.each([
    [2000, 7000],
    [9000, 9000],
  ])("disconnected at %d ms, stores %d ms", async (positionMs, expectedMs) => {
    const { context, tv } = await setUpCast();
    tv.reportStatus({ positionMs, missedStartMs: 7000 });
    await stopCasting(context);
    expect(getStoredPositionMs(context)).toBe(expectedMs);
  });
});

test("disconnects a TV whose position is frozen", async () => {
  const { context, tv } = await setUpCast();
  tv.reportStatus({ positionMs: 8000 });
  const stalledAtMs = performance.now() + STALL_TIMEOUT_MS;
  jest.spyOn(performance, "now").mockReturnValue(stalledAtMs);
  tv.reportStatus({ positionMs: 8000 });
  await waitForCastEnd(context);
  expect(tv.isConnected).toBe(false);
  expect(context.toasts.getState().toast.message).toMatch(/stopped playing/);
});

test.each([true, false])(
  "hands over whether the TV was playing (%s)",
  async (isPlaying) => {
    const { context, tv } = await setUpCast();
    tv.reportStatus({ isPlaying });
    await stopCasting(context);
    expect(consumePausedHandoff(context, MEDIA_ID)).toBe(!isPlaying);
  },
);

test("hands over paused when the TV is lost while the app is hidden", async () => {
  const { context, tv } = await setUpCast();
  context.services.system.isInForeground = () => false;
  tv.dropConnection();
  await waitForCastEnd(context);
  expect(consumePausedHandoff(context, MEDIA_ID)).toBe(true);
});

test("disconnects when the item is deleted", async () => {
  const { context, tv } = await setUpCast();
  const castEnd = waitForCastEnd(context);
  await context.database.runTransaction((transaction) =>
    transaction.deleteRecord("mediaItems", MEDIA_ID),
  );
  await castEnd;
  expect(tv.isConnected).toBe(false);
});

test("cancels a cast whose item is deleted while it loads", async () => {
  const { context, tv } = await setUpCast();
  await seedMediaItem(context, { id: "media-2" });
  jest
    .spyOn(context.cast.getState().session.connection, "loadMedia")
    .mockImplementation(() =>
      context.database.runTransaction((transaction) =>
        transaction.deleteRecord("mediaItems", "media-2"),
      ),
    );
  await expect(
    replaceCastMedia(context, { mediaId: "media-2" }),
  ).rejects.toThrow(CancellationError);
  expect(tv.isConnected).toBe(false);
});

test("keeps the position of the item that another one replaces", async () => {
  const { context, tv } = await setUpCast();
  await seedMediaItem(context, { id: "media-2" });
  tv.reportStatus({ positionMs: 9000 });
  await replaceCastMedia(context, { mediaId: "media-2" });
  tv.reportStatus({ positionMs: 40_000 });
  await stopCasting(context);
  expect(getStoredPositionMs(context)).toBe(9000);
});

test("burns in subtitles from the TV's position", async () => {
  const { context, tv } = await setUpCast();
  tv.reportStatus({ positionMs: 9000 });
  await replaceCastMedia(context, {
    mediaId: MEDIA_ID,
    shouldBurnSubtitles: true,
  });
  expect(tv.request).toMatchObject({
    startMs: 9000,
    shouldBurnSubtitles: true,
  });
});

test("ends the cast when the TV cannot load the new item", async () => {
  const { context, tv } = await setUpCast();
  context.cast.getState().session.connection.loadMedia = () =>
    Promise.reject(new Error("unsupported"));
  await expect(
    replaceCastMedia(context, { mediaId: MEDIA_ID }),
  ).rejects.toThrow("unsupported");
  expect([context.cast.getState().session, tv.isConnected]).toEqual([
    null,
    false,
  ]);
});

test("keeps the current cast when another TV's code is wrong", async () => {
  const { context, tv } = await setUpCast();
  await expect(
    startCasting(context, MEDIA_ID, { ...TARGET, code: "AAAAAA" }),
  ).rejects.toThrow(/code/);
  expect(tv.isConnected).toBe(true);
});
