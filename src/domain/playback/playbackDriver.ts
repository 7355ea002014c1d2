import clamp from "lodash/clamp";

import { getAutoModeDelayMs } from "./autoModes";
import {
  type AutoModes,
  createMachineState,
  type LineStep,
  type MachineContext,
  type MachineEvent,
  type TransportEvent,
} from "./machineState";
import { reducePlayback } from "./playbackMachine";
import {
  buildTimeline,
  getPlaybackView,
  INITIAL_PLAYBACK_VIEW,
  type PlaybackView,
  type TimelineOptions,
} from "./playbackView";
import type { Clock, Transport } from "./transport";

/** A long timer fires this much early and is re-armed, because the media clock drifts from the wall clock. */
const REARM_LEAD_MS = 30;

/** The retry interval while a boundary is due but the transport has not reached it. */
const OVERDUE_RETRY_MS = 20;

/** During playback, a regular position event arrives before any boundary that is further away. */
const POSITION_REQUEST_LEAD_MS = 1000;

export type PlaybackOptions = AutoModes &
  TimelineOptions & {
    /** The transport's current speed. The driver does not set it. */
    speed: number;
    isSeekable: boolean;
  };

export type PlaybackDriver = {
  play(): void;
  pause(): void;
  seekTo(positionMs: number): void;
  stepLine(step: LineStep): void;
  getPositionMs(): number;
  updateOptions(changes: Partial<PlaybackOptions>): void;
  handleTransportEvent(event: TransportEvent): void;
  /** Cancels the timer. The driver must not be used afterwards. */
  release(): void;
};

type DriverDependencies = {
  /** Must be paused. The driver starts from its position. */
  transport: Transport;
  clock: Clock;
  onViewChange(view: PlaybackView): void;
};

const DEFAULT_OPTIONS: PlaybackOptions = {
  tracks: { a: null, b: null },
  linePaddingMs: 0,
  speed: 1,
  durationMs: 0,
  isSeekable: true,
  autoPause: false,
  autoRepeat: false,
  autoSkip: false,
  repeatCount: 1,
  repeatDelayMs: 0,
};

const getTimerDelayMs = (remainingMs: number): number => {
  if (remainingMs <= 0) return OVERDUE_RETRY_MS;
  return Math.ceil(
    remainingMs > REARM_LEAD_MS * 2 ? remainingMs - REARM_LEAD_MS : remainingMs,
  );
};

/** Runs the playback machine against `transport`, with one timer armed for the next boundary. */
export const createPlaybackDriver = ({
  transport,
  clock,
  onViewChange,
}: DriverDependencies): PlaybackDriver => {
  let options = DEFAULT_OPTIONS;
  let timeline = buildTimeline(options);
  let state = createMachineState(transport.getPositionMs(), clock.getTimeMs());
  let view = INITIAL_PLAYBACK_VIEW;
  let cancelTimer: (() => void) | undefined;

  const getContext = (): MachineContext => ({
    ...options,
    autoRepeat: options.autoRepeat && options.isSeekable,
    autoSkip: options.autoSkip && options.isSeekable,
    lines: timeline.lines,
    nowMs: clock.getTimeMs(),
  });

  const getCueChangeDelayMs = (): number => {
    if (state.phase !== "playing") return Infinity;
    const changeMs = Math.min(
      timeline.indexA.findNextChangeMs(state.positionMs),
      timeline.indexB.findNextChangeMs(state.positionMs),
    );
    return (changeMs - state.positionMs) / options.speed;
  };

  const armTimer = (): void => {
    cancelTimer?.();
    const autoModeDelayMs = getAutoModeDelayMs(state, getContext());
    if (
      state.phase === "repeatDelay" ||
      autoModeDelayMs < POSITION_REQUEST_LEAD_MS
    )
      transport.requestPositionEvent?.(getTimerDelayMs(autoModeDelayMs));
    const delayMs = Math.min(autoModeDelayMs, getCueChangeDelayMs());
    if (Number.isFinite(delayMs))
      cancelTimer = clock.startTimer(samplePosition, getTimerDelayMs(delayMs));
  };

  const dispatchEvent = (event: MachineEvent): void => {
    const context = getContext();
    const transition = reducePlayback(state, event, context);
    state = transition.state;
    for (const command of transition.commands) {
      if (command.type === "seek") transport.seekTo(command.positionMs);
      else transport[command.type]();
    }
    armTimer();
    view = getPlaybackView(state, timeline, context, view);
    onViewChange(view);
  };

  const samplePosition = (): void =>
    dispatchEvent({ type: "position", positionMs: transport.getPositionMs() });

  /** A command applies to the present position, which is later than the last position event. */
  const dispatchCommand = (event: MachineEvent): void => {
    if (state.phase === "playing") samplePosition();
    dispatchEvent(event);
  };

  return {
    play: () => dispatchEvent({ type: "play" }),
    pause: () => dispatchCommand({ type: "pause" }),
    seekTo(targetMs) {
      const positionMs = clamp(targetMs, 0, options.durationMs || Infinity);
      if (options.isSeekable) dispatchEvent({ type: "seek", positionMs });
    },
    stepLine(step) {
      if (options.isSeekable) dispatchCommand({ type: "step", step });
    },
    getPositionMs: () =>
      state.phase === "playing" && !state.isSeekPending
        ? Math.max(state.positionMs, transport.getPositionMs())
        : state.positionMs,
    updateOptions(changes) {
      const previous = options;
      options = { ...previous, ...changes };
      const { tracks, linePaddingMs, durationMs } = options;
      if (
        tracks !== previous.tracks ||
        linePaddingMs !== previous.linePaddingMs ||
        durationMs !== previous.durationMs
      )
        timeline = buildTimeline(options);
      samplePosition();
    },
    handleTransportEvent: dispatchEvent,
    release: () => cancelTimer?.(),
  };
};
