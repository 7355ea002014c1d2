import { expose } from "comlink";

import type { AudioSource } from "@/src/services/mediaToolkit";

import { captureJpeg } from "./captureJpeg";
import { canConvertFile, convertFile, extractAudioRange } from "./convertInput";
import { decodeAudioChunks } from "./decodeAudioChunks";
import { canEncodeRawVideo, encodeRawVideo } from "./encodeRawVideo";
import { disposeInputs, type MediaSource } from "./openInput";
import { probeInput } from "./probeInput";
import { renderClip } from "./renderClip";
import { proxyIterator, type ValueReader } from "../../workers/remoteIteration";

const mediabunnyWorkerApi = {
  canConvertFile,
  canEncodeRawVideo,
  captureJpeg,
  convertFile,
  disposeInputs,
  encodeRawVideo,
  extractAudioRange,
  probeInput,
  renderClip,

  openAudioReader: (
    source: MediaSource,
    request: AudioSource,
  ): ValueReader<Float32Array> =>
    proxyIterator(decodeAudioChunks(source, request)),
};

export type MediabunnyWorkerApi = typeof mediabunnyWorkerApi;

expose(mediabunnyWorkerApi);
