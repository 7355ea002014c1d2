import sum from "lodash/sum";

import type { ConversionPlan } from "./conversionPlan";
import type { MediaProbe } from "./mediaProbe";

type FrameSize = { width: number; height: number };

export const MAXIMUM_FRAME_DIMENSION = 1920;
/** Line steps seek constantly, and a seek decodes from the preceding keyframe. */
export const KEYFRAME_INTERVAL_SECONDS = 2;
export const AAC_SAMPLE_RATE = 48_000;
export const AAC_BITRATE_PER_CHANNEL = 80_000;

const VIDEO_BITRATE_PER_PIXEL = 3;
const MINIMUM_VIDEO_BITRATE = 500_000;
const CONTAINER_OVERHEAD_FACTOR = 1.05;

export const getAacChannelCount = (sourceChannelCount: number): 1 | 2 =>
  sourceChannelCount === 1 ? 1 : 2;

/** Fits `size` within MAXIMUM_FRAME_DIMENSION. 4:2:0 requires even dimensions. */
export const getEncodedFrameSize = ({
  width,
  height,
}: FrameSize): FrameSize => {
  const scale = Math.min(1, MAXIMUM_FRAME_DIMENSION / Math.max(width, height));
  const scaleToEven = (length: number): number =>
    Math.max(2, 2 * Math.floor(Math.round(length * scale) / 2));
  return { width: scaleToEven(width), height: scaleToEven(height) };
};

export const getVideoBitrate = (sourceSize: FrameSize): number => {
  const { width, height } = getEncodedFrameSize(sourceSize);
  return Math.max(
    MINIMUM_VIDEO_BITRATE,
    width * height * VIDEO_BITRATE_PER_PIXEL,
  );
};

/** An upper estimate: containers rarely state a track's size, so copied tracks count as the whole source. */
export const estimateConvertedBytes = (
  probe: MediaProbe,
  plan: ConversionPlan,
  sourceBytes: number,
): number => {
  const videoBitrate =
    probe.videoTrack && plan.videoAction === "transcode"
      ? getVideoBitrate(probe.videoTrack)
      : 0;
  const audioBitrates = probe.audioTracks.map(({ channelCount }, index) =>
    plan.audioActions[index] === "transcode"
      ? getAacChannelCount(channelCount) * AAC_BITRATE_PER_CHANNEL
      : 0,
  );
  const encodedBytes =
    ((videoBitrate + sum(audioBitrates)) / 8) * (probe.durationMs / 1000);
  const hasCopiedTrack = [plan.videoAction, ...plan.audioActions].includes(
    "copy",
  );
  return Math.ceil(
    (encodedBytes + (hasCopiedTrack ? sourceBytes : 0)) *
      CONTAINER_OVERHEAD_FACTOR,
  );
};
