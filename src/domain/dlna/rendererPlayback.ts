import type { TransportReport } from "./transportReport";
import type { CastStatus } from "../cast/castStatus";
import type { Line } from "../playback/lines";
import { findCurrentLineIndex } from "../playback/lineSteps";

/** After acknowledging a seek, a renderer may report its old position for this long. */
const SEEK_TIMEOUT_MS = 3000;

/** A renderer that stops this close to the duration has reached the end. */
const END_TOLERANCE_MS = 3000;

/** The phone's model of playback on a renderer. */
export type RendererPlayback = Pick<CastStatus, "missedStartMs"> & {
  /** "stopped" means by the TV's own remote or by another controller. */
  phase: "playing" | "paused" | "ended" | "stopped";
  isBuffering: boolean;
  positionMs: number;
  durationMs: number;
  /** The media's URI as the renderer spells it. */
  trackUri: string;
  updatedAtMs: number;
  /** `acknowledgedAtMs` is Infinity until the renderer responds to the seek. */
  lastSeek: { targetMs: number; acknowledgedAtMs: number } | null;
};

const estimatePositionMs = (
  { phase, positionMs, updatedAtMs, lastSeek }: RendererPlayback,
  reportedMs: number | null,
  nowMs: number,
): number => {
  if (reportedMs === null)
    return phase === "playing" ? positionMs + nowMs - updatedAtMs : positionMs;
  if (!lastSeek) return reportedMs;

  const { targetMs, acknowledgedAtMs } = lastSeek;
  const elapsedMs = nowMs - acknowledgedAtMs;
  // A step to a line at 10.6 s is reported as 10 s, which still counts as that line.
  const isRoundedTarget = reportedMs === Math.floor(targetMs / 1000) * 1000;
  const isReachable =
    reportedMs >= targetMs && reportedMs <= targetMs + elapsedMs;
  const isStale = !isReachable && elapsedMs < SEEK_TIMEOUT_MS;
  return isRoundedTarget || isStale ? targetMs : reportedMs;
};

export const applyReport = (
  playback: RendererPlayback,
  report: TransportReport,
  nowMs: number,
): RendererPlayback => {
  const { durationMs, positionMs, trackUri } = playback;
  const updated = { ...playback, updatedAtMs: nowMs, isBuffering: false };
  if (trackUri && report.trackUri && report.trackUri !== trackUri)
    return { ...updated, phase: "stopped" };
  if (report.state === "transitioning")
    return { ...updated, isBuffering: true };
  // A stopped renderer reports position 0, which must not replace the learner's position.
  if (report.state === "stopped")
    return durationMs > 0 && durationMs - positionMs <= END_TOLERANCE_MS
      ? { ...updated, phase: "ended", positionMs: durationMs }
      : { ...updated, phase: "stopped" };
  // A paused renderer may not report the result of a seek until it plays again.
  if (report.state === "paused" && positionMs === playback.lastSeek?.targetMs)
    return {
      ...updated,
      phase: "paused",
      lastSeek: { targetMs: positionMs, acknowledgedAtMs: nowMs },
    };
  return {
    ...updated,
    phase: report.state,
    positionMs: estimatePositionMs(playback, report.positionMs, nowMs),
    durationMs: durationMs || report.durationMs,
  };
};

/** The renderer has loaded the media at its beginning, and could not seek to `playback.positionMs`. */
export const applyMissedStart = (
  playback: RendererPlayback,
): RendererPlayback => ({
  ...playback,
  positionMs: 0,
  lastSeek: null,
  missedStartMs: Math.max(playback.positionMs, playback.missedStartMs ?? 0),
});

export const getCastStatus = (
  {
    phase,
    isBuffering,
    positionMs,
    durationMs,
    missedStartMs,
  }: RendererPlayback,
  lines: readonly Line[],
): CastStatus => {
  const line =
    lines[findCurrentLineIndex(lines, { positionMs, isHoldingLine: false })];
  return {
    isPlaying: phase === "playing",
    hasEnded: phase === "ended",
    isBuffering,
    positionMs,
    durationMs,
    missedStartMs,
    isSeekable: durationMs > 0 && missedStartMs === undefined,
    currentCueIndex: line?.cues.at(-1)?.index ?? null,
    isRepeatPending: false,
    isAutoplayBlocked: false,
  };
};
