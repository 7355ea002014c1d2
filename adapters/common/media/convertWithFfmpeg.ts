import type { TaskOptions } from "@/src/domain/cancellation";
import type { ConversionRequest } from "@/src/services/mediaToolkit";

import { buildConversionArguments } from "./conversionArguments";
import type { FfmpegRunner } from "./ffmpegRunner";
import { runFfmpeg } from "./runFfmpeg";
import { tryVideoEncoders } from "./videoEncoding";

export const convertWithFfmpeg = (
  runner: FfmpegRunner,
  request: ConversionRequest,
  options: TaskOptions = {},
): Promise<void> => {
  const runConversion = (encoderOptions: readonly string[]): Promise<void> =>
    runFfmpeg(runner, buildConversionArguments(request, encoderOptions), {
      ...options,
      durationMs: request.probe.durationMs,
    });
  return request.plan.videoAction === "transcode"
    ? tryVideoEncoders(runner.videoEncoders, runConversion, options.signal)
    : runConversion([]);
};
