import { findUnfinishedLine, type Line } from "./lines";
import { findStepTarget } from "./lineSteps";
import type {
  MachineContext,
  MachineState,
  Transition,
  TransportCommand,
} from "./machineState";

/** A boundary this close in wall-clock time counts as reached; a timer cannot be armed for less. */
const BOUNDARY_TOLERANCE_MS = 4;

/** After a larger overshoot the transport is moved back, so that the next line keeps its start. */
const OVERSHOOT_TOLERANCE_MS = 40;

export const startSeek = (
  state: MachineState,
  positionMs: number,
  nowMs: number,
): Transition => ({
  state: {
    ...state,
    positionMs,
    updatedAtMs: nowMs,
    isHoldingLine: false,
    isSeekPending: true,
  },
  commands: [{ type: "seek", positionMs }],
});

export const startPlaying = (
  { state, commands }: Transition,
  nowMs: number,
): Transition => ({
  state: {
    ...state,
    phase: "playing",
    updatedAtMs: nowMs,
    isHoldingLine: false,
  },
  commands: [...commands, { type: "play" }],
});

export const finishRepeatDelay = (
  state: MachineState,
  { lines, nowMs }: MachineContext,
): Transition => {
  const line = findStepTarget(lines, state, "repeat");
  const seek = startSeek(state, line?.startMs ?? state.positionMs, nowMs);
  return startPlaying(seek, nowMs);
};

const holdLine = (state: MachineState, line: Line): Transition => {
  const hasOvershot = state.positionMs - line.stopMs > OVERSHOOT_TOLERANCE_MS;
  const commands: TransportCommand[] = [{ type: "pause" }];
  if (hasOvershot) commands.push({ type: "seek", positionMs: line.stopMs });
  return {
    state: {
      ...state,
      positionMs: line.stopMs,
      isHoldingLine: true,
      isSeekPending: hasOvershot,
    },
    commands,
  };
};

/** Returns null when auto repeat is off or `line` has had all its repeats. */
export const repeatLine = (
  state: MachineState,
  line: Line,
  context: MachineContext,
): Transition | null => {
  const cueId = line.cues[0].id;
  const count = state.repeats?.cueId === cueId ? state.repeats.count : 0;
  if (!context.autoRepeat || count >= context.repeatCount) return null;

  const repeats = { cueId, count: count + 1 };
  return context.repeatDelayMs === 0
    ? startSeek({ ...state, repeats }, line.startMs, context.nowMs)
    : holdLine({ ...state, repeats, phase: "repeatDelay" }, line);
};

/** Jumps to the next line if auto skip applies at the state's position. */
export const skipGap = (
  state: MachineState,
  { autoSkip, lines, nowMs, speed }: MachineContext,
): Transition => {
  const { positionMs } = state;
  const line = findUnfinishedLine(lines, positionMs);
  const reachedMs = positionMs + BOUNDARY_TOLERANCE_MS * speed;
  const isInSkippedGap =
    line && reachedMs >= line.skipFromMs && positionMs < line.startMs;
  return autoSkip && isInSkippedGap
    ? startSeek(state, line.startMs, nowMs)
    : { state, commands: [] };
};

/** Plays on to `positionMs`, unless an auto mode intervenes at a boundary on the way. */
export const advancePlayhead = (
  previous: MachineState,
  positionMs: number,
  context: MachineContext,
): Transition => {
  const reachedMs = positionMs + BOUNDARY_TOLERANCE_MS * context.speed;
  let state: MachineState = {
    ...previous,
    positionMs: Math.max(previous.positionMs, positionMs),
    updatedAtMs: context.nowMs,
  };

  // One late position event can cross several stops.
  let line = findUnfinishedLine(context.lines, previous.positionMs);
  while (line && line.stopMs <= reachedMs) {
    const repeat = repeatLine(state, line, context);
    if (repeat) return repeat;
    state = {
      ...state,
      positionMs: Math.max(state.positionMs, line.stopMs),
      repeats: null,
    };
    if (context.autoPause) return holdLine({ ...state, phase: "paused" }, line);
    line = findUnfinishedLine(context.lines, line.stopMs);
  }
  return skipGap(state, context);
};

/** Returns the wall-clock time until an auto mode next has to act, or Infinity. */
export const getAutoModeDelayMs = (
  state: MachineState,
  context: MachineContext,
): number => {
  const elapsedMs = context.nowMs - state.updatedAtMs;
  if (state.phase === "repeatDelay") return context.repeatDelayMs - elapsedMs;

  const line = findUnfinishedLine(context.lines, state.positionMs);
  const hasAutoMode =
    context.autoPause || context.autoRepeat || context.autoSkip;
  if (state.phase !== "playing" || !line || !hasAutoMode) return Infinity;

  const boundaryMs =
    context.autoSkip && state.positionMs < line.skipFromMs
      ? Math.min(line.skipFromMs, line.stopMs)
      : line.stopMs;
  const remainingMs =
    (boundaryMs - state.positionMs) / context.speed - elapsedMs;
  // Aiming at the middle of the tolerance absorbs timer jitter in both directions.
  return remainingMs - BOUNDARY_TOLERANCE_MS / 2;
};
