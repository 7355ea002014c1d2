import { createPlaybackDriver } from "@/src/domain/playback/playbackDriver";
import { INITIAL_PLAYBACK_VIEW } from "@/src/domain/playback/playbackView";

const DEFAULT_BEHAVIOR = {
  /** False models Android with the screen off. */
  hasTimers: true,
  /** The intervals between position events, used cyclically. */
  tickIntervalsMs: [250],
  /** How far before its target a seek lands. */
  seekErrorMs: 0,
  /** Whether a seek is followed by a position event from before it. */
  hasStaleEvents: false,
};

/** Runs the playback driver against a simulated transport, in steps of 1 ms of simulated time. */
export const createPlaybackSimulation = (options, behaviorOverrides = {}) => {
  const behavior = { ...DEFAULT_BEHAVIOR, ...behaviorOverrides };
  const { speed = 1, durationMs = 60_000 } = options;
  const media = { positionMs: 0, isPlaying: false };
  /** The `[fromMs, toMs]` ranges that were played without a pause or seek. */
  const playedRanges: [number, number][] = [];
  const queuedEvents = [];
  let view = INITIAL_PLAYBACK_VIEW;
  let nowMs = 0;
  let timer = null;
  let tickCount = 0;
  let nextTickMs = behavior.tickIntervalsMs[0];
  let isRangeOpen = false;

  const setPlaying = (isPlaying) => {
    if (media.isPlaying === isPlaying) return;
    media.isPlaying = isPlaying;
    isRangeOpen = false;
    queuedEvents.push({ type: "playingChanged", isPlaying });
  };

  const transport = {
    play: () => setPlaying(true),
    pause: () => setPlaying(false),
    getPositionMs: () => media.positionMs,
    seekTo(positionMs) {
      if (behavior.hasStaleEvents)
        queuedEvents.push({ type: "position", positionMs: media.positionMs });
      media.positionMs = Math.max(0, positionMs - behavior.seekErrorMs);
      isRangeOpen = false;
    },
  };

  const driver = createPlaybackDriver({
    transport,
    clock: {
      getTimeMs: () => nowMs,
      startTimer(callback, delayMs) {
        timer = { callback, dueMs: nowMs + delayMs };
        return () => (timer = null);
      },
    },
    onViewChange: (newView) => (view = newView),
  });
  driver.updateOptions({ ...options, durationMs });

  const advanceMedia = () => {
    if (!isRangeOpen) playedRanges.push([media.positionMs, media.positionMs]);
    isRangeOpen = true;
    media.positionMs = Math.min(durationMs, media.positionMs + speed);
    playedRanges.at(-1)[1] = media.positionMs;
    if (media.positionMs < durationMs) return;
    media.isPlaying = false;
    queuedEvents.push(
      { type: "position", positionMs: durationMs },
      { type: "ended" },
    );
  };

  const advanceOneMillisecond = () => {
    nowMs++;
    if (media.isPlaying) advanceMedia();
    while (queuedEvents.length > 0)
      driver.handleTransportEvent(queuedEvents.shift());
    if (nowMs >= nextTickMs) {
      const { tickIntervalsMs } = behavior;
      nextTickMs =
        nowMs + tickIntervalsMs[++tickCount % tickIntervalsMs.length];
      driver.handleTransportEvent({
        type: "position",
        positionMs: media.positionMs,
      });
    }
    if (behavior.hasTimers && timer && nowMs >= timer.dueMs) timer.callback();
  };

  return {
    driver,
    /** Calling it directly models the system's media controls. */
    transport,
    media,
    playedRanges,
    getView: () => view,
    advanceTime(elapsedMs) {
      for (let count = 0; count < elapsedMs; count++) advanceOneMillisecond();
    },
    /** Plays until auto pause or the end of the media. */
    playUntilStopped() {
      const deadlineMs = nowMs + 3_600_000;
      driver.play();
      while (view.isPlaying) {
        if (nowMs > deadlineMs)
          throw new Error("Playback did not stop within one simulated hour");
        advanceOneMillisecond();
      }
    },
  };
};
