import { openPlaybackSession } from "@/test/support/openPlaybackSession";
import { buildLoadedTrack } from "@/test/support/records";

const CHAPTERS = [
  { startMs: 0, title: "One" },
  { startMs: 10_000, title: "Two" },
  { startMs: 20_000, title: "Three" },
];

beforeEach(() => jest.useFakeTimers({ doNotFake: ["queueMicrotask"] }));
afterEach(() => jest.useRealTimers());

const advanceTime = (elapsedMs) => jest.advanceTimersByTimeAsync(elapsedMs);

const openAudiobook = async ({ cueRows = null, ...config } = {}) => {
  const { session, getPlayer } = await openPlaybackSession({
    item: { chapters: CHAPTERS },
    config: {
      ...config,
      tracks: { a: cueRows && buildLoadedTrack(cueRows), b: null },
    },
  });
  return { session, sleepTimer: session.sleepTimer, player: getPlayer() };
};

const expectPauseAt = async (player, expectedPositionMs) => {
  await advanceTime(50_000);
  expect(player.isPlaying).toBe(false);
  expect(player.getPositionMs()).toBe(expectedPositionMs);
};

describe("a countdown", () => {
  test("pauses after its duration in wall-clock time", async () => {
    const { sleepTimer, player } = await openAudiobook({ speed: 2 });
    sleepTimer.startCountdown(5000);
    await expectPauseAt(player, 10_000);
  });

  test("does not run while playback is paused", async () => {
    const { session, sleepTimer, player } = await openAudiobook();
    sleepTimer.startCountdown(5000);
    await advanceTime(2000);
    session.pause();
    await advanceTime(60_000);
    session.play();
    await expectPauseAt(player, 5000);
  });

  test("lets the current line finish", async () => {
    const { sleepTimer, player } = await openAudiobook({
      cueRows: [
        [4000, 7000],
        [7000, 9000],
      ],
    });
    sleepTimer.startCountdown(5000);
    await expectPauseAt(player, 7000);
  });

  test("waits at most 15 s for the end of a line", async () => {
    const { sleepTimer, player } = await openAudiobook({
      cueRows: [[4000, 60_000]],
    });
    sleepTimer.startCountdown(5000);
    await expectPauseAt(player, 20_000);
  });

  test("needs only position events, as on Android with the screen off", async () => {
    const { sleepTimer, player } = await openAudiobook({
      cueRows: [[4000, 7000]],
    });
    const timeoutSpy = jest.spyOn(global, "setTimeout").mockReturnValue(0);
    sleepTimer.startCountdown(5000);
    await expectPauseAt(player, 7000);
    timeoutSpy.mockRestore();
  });

  test("pauses only once", async () => {
    const { session, sleepTimer, player } = await openAudiobook();
    sleepTimer.startCountdown(5000);
    await advanceTime(6000);
    session.play();
    await advanceTime(20_000);
    expect(player.isPlaying).toBe(true);
  });

  test("does not pause after it is cancelled", async () => {
    const { sleepTimer, player } = await openAudiobook();
    sleepTimer.startCountdown(5000);
    sleepTimer.cancelTimer();
    await advanceTime(6000);
    expect(player.isPlaying).toBe(true);
  });
});

describe("a chapter timer", () => {
  test("pauses at the start of the next chapter", async () => {
    const { sleepTimer, player } = await openAudiobook();
    sleepTimer.startChapterTimer();
    await expectPauseAt(player, 10_000);
  });

  test("follows a seek into another chapter", async () => {
    const { session, sleepTimer, player } = await openAudiobook();
    sleepTimer.startChapterTimer();
    session.seekTo(10_000);
    await expectPauseAt(player, 20_000);
  });

  test("pauses when auto skip jumps over the chapter's end", async () => {
    const { sleepTimer, player } = await openAudiobook({
      autoSkip: true,
      cueRows: [
        [0, 8000],
        [12_000, 14_000],
      ],
    });
    sleepTimer.startChapterTimer();
    await expectPauseAt(player, 12_000);
  });

  test("is cleared when the last chapter ends", async () => {
    const { session, sleepTimer, player } = await openAudiobook();
    session.seekTo(59_000);
    sleepTimer.startChapterTimer();
    await advanceTime(1000);
    player.emitEvent({ type: "ended" });
    expect(sleepTimer.store.getState().timer).toBeNull();
  });
});
