import { isRemoteUri } from "@/src/domain/media/remoteUri";

import { buildInputArguments, formatOptions } from "./ffmpegArguments";
import type { FfmpegRunner } from "./ffmpegRunner";

/**
 * Returns `positionMs`, or 0 for a source that has to be read from its start: after a seek in HLS with
 * MP4 segments, FFmpeg 5 and 6 output nothing and report success.
 */
export const getSeekPositionMs = async (
  runner: FfmpegRunner,
  sourceUri: string,
  positionMs: number,
): Promise<number> => {
  if (positionMs === 0 || !isRemoteUri(sourceUri)) return positionMs;
  const report = await runner.runFfprobe([
    ...formatOptions({
      v: "error",
      show_entries: "format=format_name:stream=codec_tag_string",
    }),
    ...buildInputArguments(sourceUri),
  ]);
  // MP4 tags a codec with a lower-case FourCC; MPEG-TS has a number there.
  const hasMp4Segments =
    /^format_name=hls$/m.test(report) &&
    /^codec_tag_string=[a-z][\w-]{3}$/m.test(report);
  return hasMp4Segments ? 0 : positionMs;
};
