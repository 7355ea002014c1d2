import once from "lodash/once";
import {
  AudioSample,
  canEncodeAudio,
  type ConversionAudioOptions,
  type InputAudioTrack,
  Quality,
} from "mediabunny";

import { concatenateSamples } from "@/src/domain/media/concatenateSamples";
import { downmixToStereo } from "@/src/domain/media/downmix";
import {
  AAC_BITRATE_PER_CHANNEL,
  AAC_SAMPLE_RATE,
  getAacChannelCount,
} from "@/src/domain/media/encodingSettings";

import { copyChannels } from "./decodeAudioChunks";

/** The rates that every AAC encoder accepts. */
const ENCODABLE_SAMPLE_RATES = [44_100, AAC_SAMPLE_RATE];

/** Mediabunny's own downmix drops the centre channel, which carries the dialogue, from layouts other than 5.1. */
const downmixSample = (sample: AudioSample): AudioSample =>
  new AudioSample({
    data: concatenateSamples(downmixToStereo(copyChannels(sample))),
    format: "f32-planar",
    numberOfChannels: 2,
    sampleRate: sample.sampleRate,
    timestamp: sample.timestamp,
  });

const buildEncodingOptions = async (
  track: InputAudioTrack,
  codec: "aac" | "opus",
): Promise<ConversionAudioOptions> => {
  const channelCount = await track.getNumberOfChannels();
  const sampleRate = await track.getSampleRate();
  return {
    codec,
    forceTranscode: true,
    quality: new Quality({
      bitrate: getAacChannelCount(channelCount) * AAC_BITRATE_PER_CHANNEL,
    }),
    sampleRate: ENCODABLE_SAMPLE_RATES.includes(sampleRate)
      ? sampleRate
      : AAC_SAMPLE_RATE,
    ...(channelCount > 2 && {
      process: downmixSample,
      processedNumberOfChannels: 2,
    }),
  };
};

/** The first result is kept, because `canEncodeAudio` also counts a registered WebAssembly encoder. */
const hasNativeAacEncoder = once(() => canEncodeAudio("aac"));

/** Loads an AAC encoder if the browser has none, and returns the options that transcode `track` with it. */
export const prepareAacEncoding = async (
  track: InputAudioTrack,
): Promise<ConversionAudioOptions> => {
  if (!(await hasNativeAacEncoder()))
    (await import("@mediabunny/aac-encoder")).registerAacEncoder();
  return buildEncodingOptions(track, "aac");
};

/** For a copy that is not shared. A browser without an AAC encoder encodes Opus far faster than WebAssembly encodes AAC. */
export const preparePlaybackEncoding = async (
  track: InputAudioTrack,
): Promise<ConversionAudioOptions> =>
  !(await hasNativeAacEncoder()) && (await canEncodeAudio("opus"))
    ? buildEncodingOptions(track, "opus")
    : prepareAacEncoding(track);
