import type { PlayerPrefs } from "@/src/data/playerPrefs";

import type { Line } from "./lines";

export type LineStep = "previous" | "repeat" | "next";

export type AutoModes = Pick<
  PlayerPrefs,
  "autoPause" | "autoRepeat" | "autoSkip" | "repeatCount" | "repeatDelayMs"
>;

/** The inputs of a transition other than the state and the event. */
export type MachineContext = AutoModes & {
  /** The lines of track A. */
  lines: readonly Line[];
  speed: number;
  /** Monotonic wall-clock time. */
  nowMs: number;
};

export type MachineState = {
  phase: "playing" | "paused" | "repeatDelay" | "ended";
  /** Never decreases between seeks, so each stop is crossed once. */
  positionMs: number;
  /** The wall-clock time of `positionMs`. In a repeat delay, it is the start of the delay. */
  updatedAtMs: number;
  /** True while an auto mode keeps playback at the stop of a line. */
  isHoldingLine: boolean;
  /** True from a seek command until the transport reports a position that is consistent with it. */
  isSeekPending: boolean;
  /** How often the line that starts with cue `cueId` has been repeated in this pass. */
  repeats: { cueId: string; count: number } | null;
};

/** What a transport reports. */
export type TransportEvent =
  | { type: "position"; positionMs: number }
  /** The transport started or stopped, for any reason but buffering. */
  | { type: "playingChanged"; isPlaying: boolean }
  /** A seek from outside the app, such as the system's media controls. Reporting it is optional. */
  | { type: "externalSeek"; positionMs: number }
  | { type: "ended" };

export type MachineEvent =
  | TransportEvent
  | { type: "play" }
  | { type: "pause" }
  | { type: "seek"; positionMs: number }
  | { type: "step"; step: LineStep };

export type TransportCommand =
  { type: "play" } | { type: "pause" } | { type: "seek"; positionMs: number };

export type Transition = { state: MachineState; commands: TransportCommand[] };

export const createMachineState = (
  positionMs: number,
  nowMs: number,
): MachineState => ({
  phase: "paused",
  positionMs,
  updatedAtMs: nowMs,
  isHoldingLine: false,
  isSeekPending: false,
  repeats: null,
});
