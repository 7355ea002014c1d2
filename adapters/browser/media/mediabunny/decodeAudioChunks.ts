import { type AudioSample, AudioSampleSink } from "mediabunny";

import {
  convertToDecodedChunks,
  type TimedMonoAudio,
} from "@/src/domain/media/decodedAudio";
import { downmixToMono } from "@/src/domain/media/downmix";
import type { AudioSource } from "@/src/services/mediaToolkit";

import {
  getTimestampSeconds,
  type MediaSource,
  openAudioTrack,
  openInput,
} from "./openInput";

export const copyChannels = (sample: AudioSample): Float32Array[] =>
  Array.from({ length: sample.numberOfChannels }, (_value, planeIndex) => {
    const channel = new Float32Array(sample.numberOfFrames);
    sample.copyTo(channel, { planeIndex, format: "f32-planar" });
    return channel;
  });

async function* downmixSamples(
  samples: AsyncIterable<AudioSample>,
): AsyncGenerator<TimedMonoAudio> {
  for await (const sample of samples) {
    const { timestamp, sampleRate } = sample;
    const mono = downmixToMono(copyChannels(sample));
    sample.close();
    yield { timestampSeconds: timestamp, sampleRate, samples: mono };
  }
}

/** Mediabunny's resampler has no low-pass filter, so only its decoder is used. */
export async function* decodeAudioChunks(
  source: MediaSource,
  { audioTrackIndex, startMs }: AudioSource,
): AsyncGenerator<Float32Array, void> {
  const input = openInput(source);
  const track = await openAudioTrack(input, audioTrackIndex);
  const startSeconds = await getTimestampSeconds(input, startMs);
  const samples = new AudioSampleSink(track).samples(startSeconds);
  yield* convertToDecodedChunks(downmixSamples(samples), startSeconds);
}
