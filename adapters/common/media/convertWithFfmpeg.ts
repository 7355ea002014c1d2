import { type TaskOptions, throwIfCancelled } from "@/src/domain/cancellation";
import { UserFacingError } from "@/src/domain/errors";
import {
  getAacChannelCount,
  getVideoBitrate,
  KEYFRAME_INTERVAL_SECONDS,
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

/** Hardware encoders ignore forced keyframes, so the interval is given in frames at a typical rate. */
const KEYFRAME_INTERVAL_FRAMES = KEYFRAME_INTERVAL_SECONDS * 25;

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
  const bitrate = getVideoBitrate(videoTrack);
  return [
    ...mapOptions,
    ...formatOptions({
      vf: VIDEO_FILTERS,
      fps_mode: "vfr",
      g: KEYFRAME_INTERVAL_FRAMES,
      "b:v": bitrate,
      "maxrate:v": bitrate,
      "bufsize:v": 2 * bitrate,
    }),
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

/** Calls `encodeVideo` with each encoder until one succeeds. Some Android encoders reject valid settings. */
const tryVideoEncoders = async (
  { videoEncoders }: FfmpegRunner,
  encodeVideo: (encoderOptions: readonly string[]) => Promise<void>,
  signal?: AbortSignal,
): Promise<void> => {
  for (const [index, encoderOptions] of videoEncoders.entries()) {
    try {
      return await encodeVideo(encoderOptions);
    } catch (error) {
      throwIfCancelled(signal);
      const isLastEncoder = index === videoEncoders.length - 1;
      if (isLastEncoder || error instanceof UserFacingError) throw error;
    }
  }
};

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
    ? tryVideoEncoders(runner, runConversion, options.signal)
    : runConversion([]);
};
