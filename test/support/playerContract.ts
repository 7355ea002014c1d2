/**
 * The behaviour that every Player adapter shares. The browser test serializes `runPlayerCase` and
 * each `run` function into the page, so they must not refer to anything outside themselves.
 */
export const runPlayerCase = async (player, url, run) => {
  const events = [];
  const waiters = new Set<(event) => void>();
  const waitForEvent = (predicate) =>
    new Promise((resolve) =>
      waiters.add((event) => predicate(event) && resolve(event)),
    );

  const loadResult = waitForEvent(
    ({ type }) => type === "loaded" || type === "failed",
  );
  player.loadSource({ url, title: "Film", artworkUrl: null }, (event) => {
    events.push(event);
    waiters.forEach((notifyWaiter) => notifyWaiter(event));
  });
  try {
    return await run({
      player,
      events,
      waitForEvent,
      loadEvent: await loadResult,
    });
  } finally {
    player.release();
  }
};

/** `fileName` is a file of test/fixtures, or one that is missing there. */
export const PLAYER_CONTRACT = [
  {
    name: "describes a film",
    fileName: "film.mp4",
    run: ({ loadEvent: { info } }) => [
      info.durationMs > 0,
      info.isSeekable,
      info.aspectRatio,
    ],
    expected: [true, true, 16 / 9],
  },
  {
    name: "reports no picture for audio",
    fileName: "podcast.mp3",
    run: ({ loadEvent }) => loadEvent.info.aspectRatio,
    expected: null,
  },
  {
    name: "reports a source that cannot be loaded",
    fileName: "missing.mp4",
    run: ({ loadEvent }) => loadEvent,
    expected: { type: "failed", isDecodeError: false },
  },
  {
    name: "does not start because of a change of speed or a seek",
    fileName: "film.mp4",
    run: async ({ player, events, waitForEvent }) => {
      player.setSpeed(2);
      player.seekTo(3000);
      await waitForEvent(({ positionMs }) => positionMs >= 3000);
      return [
        player.getPositionMs(),
        events.some(({ isPlaying }) => isPlaying),
      ];
    },
    expected: [3000, false],
  },
  {
    name: "reports play and pause, but no pause for a seek",
    fileName: "film.mp4",
    run: async ({ player, events, waitForEvent }) => {
      player.play();
      await waitForEvent(({ positionMs }) => positionMs > 0);
      player.seekTo(5000);
      await waitForEvent(({ positionMs }) => positionMs > 5000);
      player.pause();
      await waitForEvent(({ isPlaying }) => isPlaying === false);
      const changes = events
        .filter(({ type }) => type === "playingChanged")
        .map(({ isPlaying }) => isPlaying);
      return changes.filter(
        (isPlaying, index) => isPlaying !== changes[index - 1],
      );
    },
    expected: [true, false],
  },
  {
    name: "reports the final position before the end",
    fileName: "film.mp4",
    run: async ({ player, events, waitForEvent, loadEvent: { info } }) => {
      player.seekTo(info.durationMs - 500);
      player.play();
      await waitForEvent(({ type }) => type === "ended");
      const { positionMs } = events.findLast(({ type }) => type === "position");
      return Math.abs(positionMs - info.durationMs) < 100;
    },
    expected: true,
  },
];
