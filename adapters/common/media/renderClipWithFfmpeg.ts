import type { TaskOptions } from "@/src/domain/cancellation";
import type { FileStore } from "@/src/services/fileStore";
import type { ClipRequest } from "@/src/services/mediaToolkit";

import type { CaptionPainter } from "./captionPainter";
import { createCaptionSequence } from "./captionSequence";
import { buildClipArguments } from "./clipArguments";
import { PRE_ROLL_MS } from "./ffmpegAudio";
import type { FfmpegRunner } from "./ffmpegRunner";
import { getSeekPositionMs } from "./getSeekPositionMs";
import { runFfmpeg } from "./runFfmpeg";
import { tryVideoEncoders } from "./videoEncoding";

/** The fraction of the progress that is assigned to drawing the captions. */
const DRAWING_FRACTION = 0.1;

type Dependencies = {
  files: FileStore;
  runner: FfmpegRunner;
  painter: CaptionPainter;
};

export const renderClipWithFfmpeg = async (
  { runner, ...dependencies }: Dependencies,
  request: ClipRequest,
  { signal, onProgress }: TaskOptions = {},
): Promise<void> => {
  const { startMs, endMs } = request.plan.range;
  const sequence = createCaptionSequence(dependencies, request);
  const seekMs = await getSeekPositionMs(
    runner,
    request.sourceUri,
    Math.max(0, startMs - PRE_ROLL_MS),
  );
  const encodeClip = (encoderOptions: readonly string[]): Promise<void> =>
    runFfmpeg(
      runner,
      buildClipArguments(request, {
        seekMs,
        captionScriptUri: sequence.scriptUri,
        encoderOptions,
      }),
      {
        signal,
        durationMs: endMs - startMs,
        onProgress: (fraction) =>
          onProgress?.(DRAWING_FRACTION + (1 - DRAWING_FRACTION) * fraction),
      },
    );
  // Other devices play the result, so Android's fallback to HEVC is excluded.
  const h264Encoders = runner.videoEncoders.filter(
    (encoderOptions) => !encoderOptions.includes("hevc_mediacodec"),
  );

  try {
    await sequence.writeFiles({
      signal,
      onProgress: (fraction) => onProgress?.(DRAWING_FRACTION * fraction),
    });
    await tryVideoEncoders(h264Encoders, encodeClip, signal);
  } finally {
    await sequence.deleteFiles();
  }
};
