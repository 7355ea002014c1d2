import { createPlaybackContext } from "@/test/support/createPlaybackContext";
import { openPlaybackSession } from "@/test/support/openPlaybackSession";

import { createPlaybackSession } from "./createPlaybackSession";

const STREAM = {
  source: "stream",
  uri: "https://media.example/news",
  durationMs: 0,
};

beforeEach(() => jest.useFakeTimers({ doNotFake: ["queueMicrotask"] }));
afterEach(() => jest.useRealTimers());

const advanceTime = (elapsedMs) => jest.advanceTimersByTimeAsync(elapsedMs);
const flushPromises = () => advanceTime(0);

const updateItem = ({ database }, changes) =>
  database.runTransaction((transaction) =>
    transaction.updateRecord("mediaItems", "media-1", changes),
  );

describe("opening", () => {
  test.each([
    [20_000, 20_000],
    [60_000, 0],
  ])(
    "an item last at %d ms of 60000 plays from %d ms",
    async (lastPositionMs, expectedMs) => {
      const { getPlayer } = await openPlaybackSession({
        item: { lastPositionMs },
      });
      expect([getPlayer().getPositionMs(), getPlayer().isPlaying]).toEqual([
        expectedMs,
        true,
      ]);
    },
  );

  test("the player receives the configuration", async () => {
    const { getPlayer } = await openPlaybackSession({
      config: { speed: 1.5, audioTrackIndex: 1 },
    });
    expect(getPlayer()).toMatchObject({
      speed: 1.5,
      audioTrackIndex: 1,
      isBackgroundEnabled: true,
    });
  });

  test("a converted copy continues at the same position", async () => {
    const { context, session, getPlayer } = await openPlaybackSession();
    await advanceTime(5100);
    await updateItem(context, { convertedUri: "app://converted/copy.mp4" });
    session.closeMedia();
    session.openMedia();
    await flushPromises();
    expect([getPlayer().source.url, getPlayer().getPositionMs()]).toEqual([
      "app://converted/copy.mp4",
      5100,
    ]);
  });
});

describe("saving", () => {
  test("position events write only at the slow interval", async () => {
    const { context, getItem } = await openPlaybackSession();
    const listener = jest.fn();
    context.database.records.subscribe(listener);
    await advanceTime(25_000);
    expect(listener).toHaveBeenCalledTimes(1);
    expect(getItem().lastPositionMs).toBe(15_000);
  });

  test("a long seek during playback is saved", async () => {
    const { session, getItem } = await openPlaybackSession();
    session.seekTo(40_000);
    await flushPromises();
    expect(getItem().lastPositionMs).toBe(40_000);
  });

  test.each(["pause", "closeMedia", "handleAppHidden"])(
    "%s saves the exact position",
    async (command) => {
      const { session, getItem } = await openPlaybackSession();
      await advanceTime(5100);
      session[command]();
      await flushPromises();
      expect(getItem()).toMatchObject({
        lastPositionMs: 5100,
        lastPlayedAt: new Date().toISOString(),
      });
    },
  );

  test("closing before the media has loaded keeps the saved position", async () => {
    const { context, getItem } = await createPlaybackContext({
      item: { lastPositionMs: 20_000 },
    });
    const session = createPlaybackSession(context, "media-1");
    session.openMedia();
    session.closeMedia();
    await flushPromises();
    expect(getItem().lastPositionMs).toBe(20_000);
  });

  test("a stream's duration and lack of a picture are stored", async () => {
    const { getItem } = await openPlaybackSession({
      item: STREAM,
      info: { aspectRatio: null },
    });
    expect(getItem()).toMatchObject({ durationMs: 60_000, hasVideo: false });
  });
});

describe("another screen", () => {
  test("pauses playback and keeps the position", async () => {
    const { session, getPlayer } = await openPlaybackSession();
    await advanceTime(5100);
    session.setFocused(false);
    await advanceTime(3000);
    session.setFocused(true);
    expect([getPlayer().getPositionMs(), getPlayer().isPlaying]).toEqual([
      5100,
      false,
    ]);
  });

  test("can store a position, from which the Player continues", async () => {
    const { context, session, getPlayer } = await openPlaybackSession();
    session.setFocused(false);
    await updateItem(context, { lastPositionMs: 42_000 });
    await advanceTime(60_000);
    session.setFocused(true);
    expect(getPlayer().getPositionMs()).toBe(42_000);
  });

  test("can store a position that survives a stream failure in the meantime", async () => {
    const { context, session, getPlayer } = await openPlaybackSession({
      item: STREAM,
    });
    session.setFocused(false);
    getPlayer().emitEvent({ type: "failed", isDecodeError: false });
    await updateItem(context, { lastPositionMs: 42_000 });
    session.setFocused(true);
    session.retryLoad();
    await flushPromises();
    expect(getPlayer().getPositionMs()).toBe(42_000);
  });
});

test.each([true, false])(
  "hiding the app with backgroundPlayback %s sets isPlaying to the same",
  async (backgroundPlayback) => {
    const { session, getPlayer } = await openPlaybackSession({
      config: { backgroundPlayback },
    });
    session.handleAppHidden();
    expect(getPlayer().isPlaying).toBe(backgroundPlayback);
  },
);

describe("volume", () => {
  test("a boost is restored in the next session", async () => {
    const { context, session, getPlayer } = await openPlaybackSession();
    session.setVolume(1.6);
    session.closeMedia();
    await flushPromises();
    createPlaybackSession(context, "media-1").openMedia();
    await flushPromises();
    expect(getPlayer().volume).toBe(1.6);
  });

  test("stops at 1 when the source cannot be boosted", async () => {
    const { session } = await openPlaybackSession({
      info: { canBoostVolume: false },
    });
    session.setVolume(2);
    expect(session.store.getState().volume).toBe(1);
  });
});

describe("errors", () => {
  test("a missing file is reported", async () => {
    const { session } = await openPlaybackSession({ fileSize: null });
    expect(session.store.getState()).toMatchObject({
      status: "error",
      errorKind: "missingFile",
    });
  });

  test.each([
    ["a local file", {}, false, "unplayable"],
    ["a stream", STREAM, false, "unreachable"],
    ["a stream's decoder", STREAM, true, "unplayable"],
  ])(
    "a failure of %s is classified",
    async (_name, item, isDecodeError, errorKind) => {
      const { session, getPlayer } = await openPlaybackSession({ item });
      getPlayer().emitEvent({ type: "failed", isDecodeError });
      expect(session.store.getState()).toMatchObject({
        status: "error",
        errorKind,
        isPlaying: false,
      });
    },
  );

  test("a stream that buffers for 15 s is unreachable", async () => {
    const { session, getPlayer } = await openPlaybackSession({ item: STREAM });
    getPlayer().emitEvent({ type: "bufferingChanged", isBuffering: true });
    await advanceTime(15_000);
    expect(session.store.getState().errorKind).toBe("unreachable");
  });

  test("a stream that recovers from buffering plays on", async () => {
    const { session, getPlayer } = await openPlaybackSession({ item: STREAM });
    getPlayer().emitEvent({ type: "bufferingChanged", isBuffering: true });
    await advanceTime(14_000);
    getPlayer().emitEvent({ type: "bufferingChanged", isBuffering: false });
    await advanceTime(20_000);
    expect(session.store.getState().status).toBe("ready");
  });

  test("a retry plays from where the stream failed", async () => {
    const { session, getPlayer } = await openPlaybackSession({ item: STREAM });
    await advanceTime(5100);
    getPlayer().emitEvent({ type: "failed", isDecodeError: false });
    session.retryLoad();
    await flushPromises();
    expect([getPlayer().getPositionMs(), getPlayer().isPlaying]).toEqual([
      5100,
      true,
    ]);
  });
});
