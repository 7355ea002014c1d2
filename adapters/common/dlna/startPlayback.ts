import type { TransportReport } from "@/src/domain/dlna/transportReport";

import type { AvTransport, TransportSource } from "./createAvTransport";
import { pollUntil } from "./pollUntil";

const START_TIMEOUT_MS = 20_000;
const SEEK_TIMEOUT_MS = 2500;
const SEEK_ATTEMPT_COUNT = 3;
const POSITION_RESOLUTION_MS = 1000;
/** A renderer may land on the keyframe before the target. */
const KEYFRAME_TOLERANCE_MS = 10_000;

/** PLAYING alone proves nothing: it is also reported, with the previous media's times, for a dead URL. */
const isDecoding = (
  report: TransportReport,
  baseline: TransportReport,
): boolean =>
  report.state === "playing" &&
  (report.positionMs === null ||
    report.positionMs !== baseline.positionMs ||
    report.durationMs !== baseline.durationMs);

const startDecoding = async (transport: AvTransport): Promise<void> => {
  const baseline = await transport.fetchReport();
  await transport.play();
  const hasStarted = await pollUntil(async () => {
    const report = await transport.fetchReport();
    // A renderer refuses Play while it is still opening the source.
    if (report.state === "stopped") await transport.play();
    return isDecoding(report, baseline);
  }, START_TIMEOUT_MS);
  if (!hasStarted)
    throw new Error(`Renderer did not start within ${START_TIMEOUT_MS} ms`);
};

/** Returns whether the renderer has reached `startMs`. */
const seekToStart = async (
  transport: AvTransport,
  startMs: number,
): Promise<boolean> => {
  const minimumMs = Math.max(
    POSITION_RESOLUTION_MS,
    startMs - KEYFRAME_TOLERANCE_MS,
  );
  for (let index = 0; index < SEEK_ATTEMPT_COUNT; index++) {
    const isAccepted = await transport.seekTo(startMs);
    const hasReachedStart = await pollUntil(async () => {
      const { positionMs } = await transport.fetchReport();
      return positionMs === null ? isAccepted : positionMs >= minimumMs;
    }, SEEK_TIMEOUT_MS);
    if (hasReachedStart) return true;
  }
  // A renderer that merely cannot seek has advanced from the beginning by now.
  if ((await transport.fetchReport()).positionMs === 0)
    throw new Error(
      `Renderer remains at position 0 after seeking to startMs ${startMs}`,
    );
  return false;
};

/** Resolves once the renderer plays `source`. The seek comes last, since an earlier one is ignored. */
export const startPlayback = async (
  transport: AvTransport,
  source: TransportSource,
  startMs: number,
): Promise<{ hasReachedStart: boolean }> => {
  await transport.stop();
  await transport.setSource(source);
  await startDecoding(transport);
  return {
    hasReachedStart:
      startMs < POSITION_RESOLUTION_MS ||
      (await seekToStart(transport, startMs)),
  };
};
