import once from "lodash/once";
import { AudioSampleSink } from "mediabunny";

import type { AudioSource } from "@/src/services/mediaToolkit";

import { downmixSamples } from "./downmixSamples";
import {
  getTimestampSeconds,
  type MediaSource,
  openAudioTrack,
  openInput,
} from "./openInput";
import { prefetchValues, proxyIterator } from "../../workers/remoteIteration";
import { startWorker } from "../../workers/startWorker";
import type { ResamplerApi } from "../resampler.worker";

/** Resampling takes as long as decoding, so it runs in a nested worker, which ends with this one. */
const getResampler = once(() => startWorker<ResamplerApi>("resampler"));

/** Mediabunny's resampler has no low-pass filter, so only its decoder is used. */
export async function* decodeAudioChunks(
  source: MediaSource,
  { audioTrackIndex, startMs }: AudioSource,
): AsyncGenerator<Float32Array, void> {
  const resampler = getResampler();
  const input = openInput(source);
  const track = await openAudioTrack(input, audioTrackIndex);
  const startSeconds = await getTimestampSeconds(input, startMs);
  const samples = new AudioSampleSink(track).samples(startSeconds);
  const readChunk = await resampler.callWorker((api) =>
    api.openChunkReader(proxyIterator(downmixSamples(samples)), startSeconds),
  );
  yield* prefetchValues(() => resampler.callWorker(() => readChunk()));
}
