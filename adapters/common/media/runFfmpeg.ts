import { type TaskOptions, throwIfCancelled } from "@/src/domain/cancellation";
import { StorageFullError } from "@/src/domain/errors";
import { UnreadableStreamError } from "@/src/domain/media/mediaErrors";
import { isRemoteUri } from "@/src/domain/media/remoteUri";

import type {
  FfmpegArgument,
  FfmpegResult,
  FfmpegRunner,
} from "./ffmpegRunner";

const GLOBAL_OPTIONS = ["-nostdin", "-nostats", "-v", "error", "-y"];

/** FFmpeg can exit with 0 after a failed read or trailer write, so the log is checked too. */
const assertSucceeded = (
  { exitCode, log }: FfmpegResult,
  args: FfmpegArgument[],
): void => {
  const cause = new Error(`ffmpeg exited with code ${exitCode}: ${log}`);
  if (log.includes("No space left on device"))
    throw new StorageFullError({ cause });
  const hasRemoteInput = args.some(
    (argument) => typeof argument === "string" && isRemoteUri(argument),
  );
  // A read that fails despite reconnecting is logged as "URL: reason".
  const hasReadError = log.split("\n").some(isRemoteUri);
  if (hasRemoteInput && (exitCode !== 0 || hasReadError))
    throw new UnreadableStreamError({ cause });
  if (exitCode !== 0) throw cause;
};

/** Yields what FFmpeg writes to `pipe:1`. FFmpeg has exited by the time the iteration ends. */
export async function* streamFfmpegOutput(
  runner: FfmpegRunner,
  args: FfmpegArgument[],
  signal?: AbortSignal,
): AsyncGenerator<Uint8Array> {
  throwIfCancelled(signal);
  const ffmpeg = await runner.startFfmpeg([...GLOBAL_OPTIONS, ...args]);
  signal?.addEventListener("abort", ffmpeg.stopProcess);
  try {
    while (!signal?.aborted) {
      const bytes = await ffmpeg.readOutput();
      if (!bytes) break;
      yield bytes;
    }
    throwIfCancelled(signal);
    assertSucceeded(await ffmpeg.waitForExit(), args);
  } catch (error) {
    // Stopping FFmpeg makes a pending read fail.
    throwIfCancelled(signal);
    throw error;
  } finally {
    signal?.removeEventListener("abort", ffmpeg.stopProcess);
    ffmpeg.stopProcess();
    await ffmpeg.waitForExit();
  }
}

/** Runs a command that writes files. Progress is the output's timestamp divided by `durationMs`. */
export const runFfmpeg = async (
  runner: FfmpegRunner,
  args: FfmpegArgument[],
  { signal, onProgress, durationMs }: TaskOptions & { durationMs?: number },
): Promise<void> => {
  const decoder = new TextDecoder();
  const progressArgs = ["-progress", "pipe:1", ...args];
  for await (const bytes of streamFfmpegOutput(runner, progressArgs, signal)) {
    const match = /out_time_us=(\d+)\n/.exec(decoder.decode(bytes));
    if (match && durationMs)
      onProgress?.(Math.min(1, Number(match[1]) / 1000 / durationMs));
  }
  onProgress?.(1);
};
