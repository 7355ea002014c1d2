import clamp from "lodash/clamp";
import {
  CanvasSource,
  type ConversionVideoOptions,
  type InputVideoTrack,
  Mp4OutputFormat,
  type Output,
} from "mediabunny";

import { CLIP_FRAME_RATE } from "@/src/domain/clips/clipFormat";
import type { ClipPlan } from "@/src/domain/clips/clipPlan";
import type { ClipRequest } from "@/src/services/mediaToolkit";

import { prepareAacEncoding } from "./audioEncoding";
import { createCanvasComposer } from "./createCanvasComposer";
import { canComposeInYuv, createYuvComposer } from "./createYuvComposer";
import { executeConversion, type TrackWriter } from "./executeConversion";
import { getH264Settings } from "./h264Encoding";
import {
  getTimestampSeconds,
  type MediaSource,
  openAudioTrack,
  openInput,
} from "./openInput";

const FRAME_RATE_SAMPLE_PACKET_COUNT = 50;

const buildVideoOptions = async (
  track: InputVideoTrack,
  plan: ClipPlan,
): Promise<ConversionVideoOptions> => {
  const composeOnCanvas = createCanvasComposer(plan);
  const composeInYuv = createYuvComposer(plan);
  const { averagePacketRate } = await track.computePacketStats(
    FRAME_RATE_SAMPLE_PACKET_COUNT,
  );
  const { minimum, maximum } = CLIP_FRAME_RATE;
  const frameRate = clamp(averagePacketRate, minimum, maximum);
  return {
    ...getH264Settings(plan.videoBitrate),
    ...(frameRate !== averagePacketRate && { frameRate }),
    allowTransformationMetadata: false,
    process: (sample) =>
      canComposeInYuv(sample, plan)
        ? composeInYuv(sample)
        : composeOnCanvas(sample.timestamp, sample),
    processedWidth: plan.frameSize.width,
    processedHeight: plan.frameSize.height,
  };
};

const addCardTrack = (output: Output, plan: ClipPlan): TrackWriter => {
  const frameRate = CLIP_FRAME_RATE.minimum;
  const durationSeconds = (plan.range.endMs - plan.range.startMs) / 1000;
  const frameCount = Math.round(durationSeconds * frameRate);
  const composeOnCanvas = createCanvasComposer(plan);
  const source = new CanvasSource(
    composeOnCanvas(0),
    getH264Settings(plan.videoBitrate),
  );
  output.addVideoTrack(source, { frameRate });

  return async (onProgress) => {
    for (let index = 0; index < frameCount; index++) {
      composeOnCanvas(index / frameRate);
      await source.add(index / frameRate, 1 / frameRate);
      onProgress(index / frameCount);
    }
    source.close();
  };
};

export const renderClip = async (
  source: MediaSource,
  { plan, outputUri }: ClipRequest,
  onProgress: (fraction: number) => void,
): Promise<void> => {
  const input = openInput(source);
  const audioTrack =
    plan.audioTrackIndex === null
      ? null
      : await openAudioTrack(input, plan.audioTrackIndex);
  await executeConversion({
    input,
    format: new Mp4OutputFormat({ fastStart: "in-memory" }),
    outputUri,
    onProgress,
    trim: {
      start: await getTimestampSeconds(input, plan.range.startMs),
      end: await getTimestampSeconds(input, plan.range.endMs),
    },
    video: (track) =>
      track.number === 1 ? buildVideoOptions(track, plan) : { discard: true },
    audio: (track) =>
      track === audioTrack ? prepareAacEncoding(track) : { discard: true },
    // A clip is shared, so it omits the source's tags. A conversion with an added track copies none.
    ...(plan.cardColor
      ? { addTrack: (output) => addCardTrack(output, plan) }
      : { tags: {} }),
  });
};
