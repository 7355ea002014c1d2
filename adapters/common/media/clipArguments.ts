import { CLIP_FRAME_RATE } from "@/src/domain/clips/clipFormat";
import type { ClipPlan } from "@/src/domain/clips/clipPlan";
import { AAC_SAMPLE_RATE } from "@/src/domain/media/encodingSettings";
import type { ClipRequest } from "@/src/services/mediaToolkit";

import {
  buildAacOptions,
  buildInputArguments,
  formatOptions,
  formatSeconds,
} from "./ffmpegArguments";
import { buildAudioTrimFilter } from "./ffmpegAudio";
import type { FfmpegArgument } from "./ffmpegRunner";
import { buildRateControlOptions } from "./videoEncoding";

type ClipInputs = {
  /** The position at which the source is opened, at or before the start of the clip. */
  seekMs: number;
  captionScriptUri: string;
  encoderOptions: readonly string[];
};

/** FFmpeg applies rotation metadata before these filters. */
const buildPictureFilter = (
  { cardColor, frameSize: { width, height } }: ClipPlan,
  skippedMs: number,
): string => {
  const { minimum, maximum } = CLIP_FRAME_RATE;
  if (cardColor)
    return `color=color=${cardColor}:size=${width}x${height}:rate=${minimum}`;
  return [
    // "V" excludes cover art.
    "[0:V:0]yadif=deint=interlaced",
    `fps=fps='min(max(source_fps,${minimum}),${maximum})':start_time=${formatSeconds(skippedMs)}`,
    "setpts=PTS-STARTPTS",
    `scale=${width}:${height}`,
    "setsar=1",
  ].join(",");
};

/** No subtitle text is among the arguments: it reaches FFmpeg as images. */
export const buildClipArguments = (
  { sourceUri, plan, outputUri }: ClipRequest,
  { seekMs, captionScriptUri, encoderOptions }: ClipInputs,
): FfmpegArgument[] => {
  const { range, audioTrackIndex, videoBitrate } = plan;
  const skippedMs = range.startMs - seekMs;
  const audioOptions = [
    ...formatOptions({
      map: `0:a:${audioTrackIndex}`,
      af: buildAudioTrimFilter(skippedMs, AAC_SAMPLE_RATE),
    }),
    ...buildAacOptions(0, 2),
  ];
  return [
    ...buildInputArguments(sourceUri, seekMs),
    // Safe mode refuses the script's "option" directives.
    ...formatOptions({ protocol_whitelist: "file", f: "concat", safe: 0 }),
    ...["-i", { uri: captionScriptUri, access: "read" } as const],
    ...formatOptions({
      filter_complex: `${buildPictureFilter(plan, skippedMs)}[picture];[picture][1:v]overlay[clip]`,
      map: "[clip]",
    }),
    ...buildRateControlOptions(videoBitrate),
    ...encoderOptions,
    ...(audioTrackIndex === null ? [] : audioOptions),
    ...formatOptions({
      t: formatSeconds(range.endMs - range.startMs),
      // A clip is shared, so it omits the source's tags, such as the recording's location.
      map_metadata: -1,
      map_chapters: -1,
      movflags: "+faststart",
      f: "mp4",
    }),
    { uri: outputUri, access: "write" },
  ];
};
