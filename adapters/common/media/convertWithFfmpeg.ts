import type { TaskOptions } from "@/src/domain/cancellation";
import {
  getAacChannelCount,
  getVideoBitrate,
  MAXIMUM_FRAME_DIMENSION,
} from "@/src/domain/media/encodingSettings";
import type { ConversionRequest } from "@/src/services/mediaToolkit";

import {
  buildAacOptions,
  buildInputArguments,
  formatOptions,
} from "./ffmpegArguments";
import type { FfmpegArgument, FfmpegRunner } from "./ffmpegRunner";
import { runFfmpeg } from "./runFfmpeg";
import { buildRateControlOptions, tryVideoEncoders } from "./videoEncoding";

const VIDEO_FILTERS = [
  "yadif=deint=interlaced",
  `scale=w='min(iw,${MAXIMUM_FRAME_DIMENSION})':h='min(ih,${MAXIMUM_FRAME_DIMENSION})':force_original_aspect_ratio=decrease:force_divisible_by=2`,
].join(",");

const buildVideoOptions = (
  { probe: { videoTrack }, plan }: ConversionRequest,
  encoderOptions: readonly string[],
): string[] => {
  if (!videoTrack || plan.videoAction === "discard") return [];
  // "V" excludes cover art.
  const mapOptions = ["-map", "0:V:0"];
  if (plan.videoAction === "copy") {
    // FFmpeg's default tag for HEVC is hev1, which Apple's players refuse.
    const tagOptions =
      videoTrack.codec === "hevc" && plan.container === "mp4"
        ? ["-tag:v", "hvc1"]
        : [];
    return [...mapOptions, "-c:v", "copy", ...tagOptions];
  }
  return [
    ...mapOptions,
    ...formatOptions({ vf: VIDEO_FILTERS, fps_mode: "vfr" }),
    ...buildRateControlOptions(getVideoBitrate(videoTrack)),
    ...encoderOptions,
  ];
};

const buildAudioOptions = ({ probe, plan }: ConversionRequest): string[] =>
  plan.audioActions
    .map((action, inputIndex) => ({ action, inputIndex }))
    .filter(({ action }) => action !== "discard")
    .flatMap(({ action, inputIndex }, outputIndex) => {
      const { channelCount } = probe.audioTracks[inputIndex];
      const codecOptions =
        action === "copy"
          ? [`-c:a:${outputIndex}`, "copy"]
          : buildAacOptions(outputIndex, getAacChannelCount(channelCount));
      const streamOptions = formatOptions({
        map: `0:a:${inputIndex}`,
        [`disposition:a:${outputIndex}`]: outputIndex === 0 ? "default" : 0,
      });
      return [...streamOptions, ...codecOptions];
    });

const buildConversionArguments = (
  request: ConversionRequest,
  encoderOptions: readonly string[],
): FfmpegArgument[] => [
  // AVI and MPEG-PS omit timestamps that the output containers require.
  ...["-fflags", "+genpts"],
  ...buildInputArguments(request.sourceUri),
  ...buildVideoOptions(request, encoderOptions),
  ...buildAudioOptions(request),
  ...formatOptions({ map_chapters: -1, f: request.plan.container }),
  { uri: request.outputUri, access: "write" },
];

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
