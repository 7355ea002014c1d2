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
import type { FfmpegArgument } from "./ffmpegRunner";
import { buildRateControlOptions } from "./videoEncoding";

const VIDEO_FILTERS = [
  "yadif=deint=interlaced",
  `scale=w='min(iw,${MAXIMUM_FRAME_DIMENSION})':h='min(ih,${MAXIMUM_FRAME_DIMENSION})':force_original_aspect_ratio=decrease:force_divisible_by=2`,
].join(",");

/** "V" excludes cover art. */
export const VIDEO_MAP_OPTIONS = ["-map", "0:V:0"];
export const VIDEO_FILTER_OPTIONS = formatOptions({
  vf: VIDEO_FILTERS,
  fps_mode: "vfr",
});

/** AVI and MPEG-PS omit timestamps that the output containers require. */
export const buildSourceArguments = (sourceUri: string): FfmpegArgument[] => [
  ...["-fflags", "+genpts"],
  ...buildInputArguments(sourceUri),
];

const buildVideoOptions = (
  { probe: { videoTrack }, plan }: ConversionRequest,
  encoderOptions: readonly string[],
): string[] => {
  if (!videoTrack || plan.videoAction === "discard") return [];
  if (plan.videoAction === "copy") {
    // FFmpeg's default tag for HEVC is hev1, which Apple's players refuse.
    const tagOptions =
      videoTrack.codec === "hevc" && plan.container === "mp4"
        ? ["-tag:v", "hvc1"]
        : [];
    return [...VIDEO_MAP_OPTIONS, "-c:v", "copy", ...tagOptions];
  }
  return [
    ...VIDEO_MAP_OPTIONS,
    ...VIDEO_FILTER_OPTIONS,
    ...buildRateControlOptions(getVideoBitrate(videoTrack)),
    ...encoderOptions,
  ];
};

export const buildAudioOptions = ({
  probe,
  plan,
}: ConversionRequest): string[] =>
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

/** Without `strict`, the MP4 muxer refuses MP3 below 16 kHz and, before FFmpeg 6, FLAC. */
export const buildMuxerOptions = (container: string): string[] =>
  formatOptions({ map_chapters: -1, strict: "experimental", f: container });

export const buildConversionArguments = (
  request: ConversionRequest,
  encoderOptions: readonly string[],
): FfmpegArgument[] => [
  ...buildSourceArguments(request.sourceUri),
  ...buildVideoOptions(request, encoderOptions),
  ...buildAudioOptions(request),
  ...buildMuxerOptions(request.plan.container),
  { uri: request.outputUri, access: "write" },
];
