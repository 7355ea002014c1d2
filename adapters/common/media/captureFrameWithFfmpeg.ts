import { concatBytes } from "@noble/hashes/utils.js";

import type { FrameRequest } from "@/src/services/mediaToolkit";

import {
  buildInputArguments,
  formatOptions,
  formatSeconds,
} from "./ffmpegArguments";
import type { FfmpegRunner } from "./ffmpegRunner";
import { getSeekPositionMs } from "./getSeekPositionMs";
import { streamFfmpegOutput } from "./runFfmpeg";

/** Returns JPEG bytes. FFmpeg applies rotation metadata itself, and selects cover art only when there is no video. */
export const captureFrameWithFfmpeg = async (
  runner: FfmpegRunner,
  { sourceUri, positionMs, maximumWidth }: FrameRequest,
  signal?: AbortSignal,
): Promise<Uint8Array> => {
  const seekMs = await getSeekPositionMs(runner, sourceUri, positionMs);
  const outputOptions = formatOptions({
    ...(seekMs < positionMs && { ss: formatSeconds(positionMs - seekMs) }),
    "frames:v": 1,
    fps_mode: "passthrough",
    vf: `scale=w='min(iw*sar,${maximumWidth})':h='round(ow/dar)',setsar=1`,
    pix_fmt: "yuvj420p",
    "q:v": 4,
    f: "mjpeg",
  });
  // An accurate seek past the last frame's start yields nothing; an inaccurate one yields the last keyframe.
  for (const seekMode of ["-accurate_seek", "-noaccurate_seek"]) {
    const inputArgs = buildInputArguments(sourceUri, seekMs);
    const args = [seekMode, ...inputArgs, ...outputOptions, "pipe:1"];
    const chunks: Uint8Array[] = [];
    for await (const bytes of streamFfmpegOutput(runner, args, signal))
      chunks.push(bytes);
    if (chunks.length > 0) return concatBytes(...chunks);
  }
  throw new Error(`No frame was decoded at positionMs ${positionMs}`);
};
