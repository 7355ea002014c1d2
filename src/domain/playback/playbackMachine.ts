import {
  advancePlayhead,
  finishRepeatDelay,
  repeatLine,
  skipGap,
  startPlaying,
  startSeek,
} from "./autoModes";
import { findUnfinishedLine } from "./lines";
import { findStepTarget } from "./lineSteps";
import type {
  LineStep,
  MachineContext,
  MachineEvent,
  MachineState,
  Transition,
} from "./machineState";

/** How far from the target of a seek a decoder may land. */
const SEEK_TOLERANCE_MS = 40;

/** After this time, a position that contradicts a pending seek is accepted. */
const SEEK_TIMEOUT_MS = 3000;

/** A position this far from where playback can have led is a seek from outside the app. */
const JUMP_TOLERANCE_MS = 1000;

const keepTransport = (state: MachineState): Transition => ({
  state,
  commands: [],
});

/** A manual seek is not a crossing, and it starts a new pass. */
const handleSeek = (
  state: MachineState,
  positionMs: number,
  { nowMs }: MachineContext,
): Transition => {
  const phase = state.phase === "ended" ? "paused" : state.phase;
  const seek = startSeek({ ...state, phase, repeats: null }, positionMs, nowMs);
  return phase === "repeatDelay" ? startPlaying(seek, nowMs) : seek;
};

const handleExternalSeek = (
  previous: MachineState,
  positionMs: number,
  context: MachineContext,
): Transition => {
  const { state, commands } = handleSeek(previous, positionMs, context);
  return {
    state: { ...state, isSeekPending: false },
    commands: commands.filter((command) => command.type !== "seek"),
  };
};

/** Returns the distance from `positionMs` to the range that playback from `state` can have reached. */
const measureDeviationMs = (
  state: MachineState,
  positionMs: number,
  { nowMs, speed }: MachineContext,
): number => {
  const playedMs =
    state.phase === "playing" ? (nowMs - state.updatedAtMs) * speed : 0;
  const advanceMs = positionMs - state.positionMs;
  return Math.max(0, -advanceMs, advanceMs - playedMs);
};

const handlePosition = (
  previous: MachineState,
  positionMs: number,
  context: MachineContext,
): Transition => {
  const elapsedMs = context.nowMs - previous.updatedAtMs;
  if (previous.phase === "repeatDelay") {
    if (!context.autoRepeat) {
      const { state } = handlePause(previous);
      return context.autoPause
        ? keepTransport(state)
        : handlePlay(state, context);
    }
    if (elapsedMs >= context.repeatDelayMs)
      return finishRepeatDelay(previous, context);
  }

  const deviationMs = measureDeviationMs(previous, positionMs, context);
  if (previous.isSeekPending && deviationMs > SEEK_TOLERANCE_MS) {
    return elapsedMs < SEEK_TIMEOUT_MS
      ? keepTransport(previous)
      : handleExternalSeek(previous, positionMs, context);
  }
  if (deviationMs > JUMP_TOLERANCE_MS)
    return handleExternalSeek(previous, positionMs, context);

  const state = { ...previous, isSeekPending: false };
  return state.phase === "playing"
    ? advancePlayhead(state, positionMs, context)
    : keepTransport(state);
};

const handlePlay = (
  state: MachineState,
  context: MachineContext,
): Transition => {
  switch (state.phase) {
    case "playing":
      return keepTransport(state);
    case "repeatDelay":
      return finishRepeatDelay(state, context);
    case "ended":
      return startPlaying(handleSeek(state, 0, context), context.nowMs);
    case "paused":
      return startPlaying(skipGap(state, context), context.nowMs);
  }
};

const handlePause = (state: MachineState): Transition => {
  if (state.phase === "ended") return keepTransport(state);
  const repeats = state.phase === "repeatDelay" ? null : state.repeats;
  return {
    state: { ...state, phase: "paused", repeats },
    commands: [{ type: "pause" }],
  };
};

const handleStep = (
  state: MachineState,
  step: LineStep,
  context: MachineContext,
): Transition => {
  const target = findStepTarget(context.lines, state, step);
  if (!target) return keepTransport(state);
  const seek = handleSeek(state, target.startMs, context);
  const shouldResume = step === "repeat" || state.isHoldingLine;
  return shouldResume && seek.state.phase === "paused"
    ? startPlaying(seek, context.nowMs)
    : seek;
};

/** The event either confirms a command of the machine or comes from the system's media controls. */
const handlePlayingChanged = (
  state: MachineState,
  isPlaying: boolean,
  context: MachineContext,
): Transition => {
  if (isPlaying === (state.phase === "playing")) return keepTransport(state);
  if (!isPlaying) return keepTransport({ ...state, phase: "paused" });
  if (state.phase === "repeatDelay") return finishRepeatDelay(state, context);
  return keepTransport(startPlaying(keepTransport(state), context.nowMs).state);
};

const handleEnded = (
  state: MachineState,
  context: MachineContext,
): Transition => {
  // The last line ended together with the media, and its repeat has already begun.
  if (state.isSeekPending || state.phase === "repeatDelay") {
    const isPlaying = state.phase === "playing";
    return { state, commands: isPlaying ? [{ type: "play" }] : [] };
  }

  // A line that extends past the end of the media stops here.
  const line = findUnfinishedLine(context.lines, state.positionMs);
  const repeat =
    line && line.startMs < state.positionMs
      ? repeatLine(
          { ...state, phase: "playing", updatedAtMs: context.nowMs },
          { ...line, stopMs: state.positionMs },
          context,
        )
      : null;
  if (!repeat) {
    return {
      state: { ...state, phase: "ended", repeats: null },
      commands: [{ type: "pause" }],
    };
  }
  return repeat.state.phase === "playing"
    ? startPlaying(repeat, context.nowMs)
    : repeat;
};

/** The state machine of line steps, auto pause, auto repeat and auto skip. */
export const reducePlayback = (
  state: MachineState,
  event: MachineEvent,
  context: MachineContext,
): Transition => {
  switch (event.type) {
    case "play":
      return handlePlay(state, context);
    case "pause":
      return handlePause(state);
    case "seek":
      return handleSeek(state, event.positionMs, context);
    case "step":
      return handleStep(state, event.step, context);
    case "position":
      return handlePosition(state, event.positionMs, context);
    case "playingChanged":
      return handlePlayingChanged(state, event.isPlaying, context);
    case "externalSeek":
      return handleExternalSeek(state, event.positionMs, context);
    case "ended":
      return handleEnded(state, context);
  }
};
