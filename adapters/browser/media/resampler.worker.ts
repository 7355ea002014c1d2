import { expose } from "comlink";

import {
  convertToDecodedChunks,
  type TimedMonoAudio,
} from "@/src/domain/media/decodedAudio";

import {
  prefetchValues,
  proxyIterator,
  type ValueReader,
} from "../workers/remoteIteration";

const resamplerApi = {
  openChunkReader: (
    readAudio: ValueReader<TimedMonoAudio>,
    startSeconds: number,
  ): ValueReader<Float32Array> =>
    proxyIterator(
      convertToDecodedChunks(prefetchValues(readAudio), startSeconds),
    ),
};

export type ResamplerApi = typeof resamplerApi;

expose(resamplerApi);
