import { throwIfCancelled } from "@/src/domain/cancellation";
import { StorageFullError } from "@/src/domain/errors";
import { KEYFRAME_INTERVAL_SECONDS } from "@/src/domain/media/encodingSettings";

import { formatOptions } from "./ffmpegArguments";
import type { FfmpegRunner } from "./ffmpegRunner";

/** Hardware encoders ignore forced keyframes, so the interval is given in frames at a typical rate. */
const KEYFRAME_INTERVAL_FRAMES = KEYFRAME_INTERVAL_SECONDS * 25;

export const buildRateControlOptions = (bitrate: number): string[] =>
  formatOptions({
    g: KEYFRAME_INTERVAL_FRAMES,
    "b:v": bitrate,
    "maxrate:v": bitrate,
    "bufsize:v": 2 * bitrate,
  });

/** Calls `encodeVideo` with each encoder until one succeeds. Some Android encoders reject valid settings. */
export const tryVideoEncoders = async (
  videoEncoders: FfmpegRunner["videoEncoders"],
  encodeVideo: (encoderOptions: readonly string[]) => Promise<void>,
  signal?: AbortSignal,
): Promise<void> => {
  for (const [index, encoderOptions] of videoEncoders.entries()) {
    try {
      return await encodeVideo(encoderOptions);
    } catch (error) {
      throwIfCancelled(signal);
      const isLastEncoder = index === videoEncoders.length - 1;
      if (isLastEncoder || error instanceof StorageFullError) throw error;
    }
  }
};
