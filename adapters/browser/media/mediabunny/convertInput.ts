import {
  canEncodeVideo,
  type ConversionVideoOptions,
  type InputVideoTrack,
  MkvOutputFormat,
  Mp4OutputFormat,
} from "mediabunny";

import type { ConversionPlan } from "@/src/domain/media/conversionPlan";
import {
  getEncodedFrameSize,
  getVideoBitrate,
} from "@/src/domain/media/encodingSettings";
import type {
  AudioExtractRequest,
  ConversionRequest,
} from "@/src/services/mediaToolkit";

import { prepareAacEncoding, preparePlaybackEncoding } from "./audioEncoding";
import { canIdentifyAllTracks } from "./canIdentifyAllTracks";
import { executeConversion } from "./executeConversion";
import { getH264Settings } from "./h264Encoding";
import {
  getTimestampSeconds,
  loadAudioDecoder,
  type MediaSource,
  openAudioTrack,
  openInput,
} from "./openInput";

const buildH264Options = async (
  track: InputVideoTrack,
): Promise<ConversionVideoOptions> => {
  const size = getEncodedFrameSize({
    width: await track.getDisplayWidth(),
    height: await track.getDisplayHeight(),
  });
  return {
    ...size,
    ...getH264Settings(getVideoBitrate(size)),
    fit: "fill",
    forceTranscode: true,
  };
};

/** Tells whether Mediabunny has the demuxer, decoders and encoder that `plan` needs. */
export const canConvertFile = async (
  file: Blob,
  plan: ConversionPlan,
): Promise<boolean> => {
  const input = openInput(file);
  if (!(await canIdentifyAllTracks(input, file))) return false;
  if (plan.videoAction === "transcode") {
    const [track] = await input.getVideoTracks();
    if (!(await track.canDecode()) || !(await canEncodeVideo("avc")))
      return false;
  }
  for (const [index, track] of (await input.getAudioTracks()).entries()) {
    if (plan.audioActions[index] !== "transcode") continue;
    await loadAudioDecoder(track);
    if (!(await track.canDecode())) return false;
  }
  return true;
};

export const convertFile = (
  file: Blob,
  { plan, outputUri }: ConversionRequest,
  onProgress: (fraction: number) => void,
): Promise<void> =>
  executeConversion({
    input: openInput(file),
    format:
      plan.container === "mp4"
        ? new Mp4OutputFormat({ fastStart: false })
        : new MkvOutputFormat(),
    outputUri,
    onProgress,
    // `track.number` counts the tracks of one type from 1.
    video(track) {
      if (track.number > 1 || plan.videoAction === "discard")
        return { discard: true };
      return plan.videoAction === "transcode" ? buildH264Options(track) : {};
    },
    async audio(track) {
      const action = plan.audioActions[track.number - 1];
      if (action !== "transcode") return { discard: action === "discard" };
      await loadAudioDecoder(track);
      return preparePlaybackEncoding(track);
    },
  });

export const extractAudioRange = async (
  source: MediaSource,
  { audioTrackIndex, startMs, endMs, outputUri }: AudioExtractRequest,
  onProgress: (fraction: number) => void,
): Promise<void> => {
  const input = openInput(source);
  const selectedTrack = await openAudioTrack(input, audioTrackIndex);
  await executeConversion({
    input,
    format: new Mp4OutputFormat({ fastStart: "in-memory" }),
    outputUri,
    onProgress,
    trim: {
      start: await getTimestampSeconds(input, startMs),
      end: await getTimestampSeconds(input, endMs),
    },
    // An extract is shared, so it omits the source's tags, such as the recording's location.
    tags: {},
    video: { discard: true },
    audio: (track) =>
      track === selectedTrack ? prepareAacEncoding(track) : { discard: true },
  });
};
