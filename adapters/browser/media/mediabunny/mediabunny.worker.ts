import { expose, proxy, transfer } from "comlink";

import type { AudioSource } from "@/src/services/mediaToolkit";

import { captureJpeg } from "./captureJpeg";
import { canConvertFile, convertFile, extractAudioRange } from "./convertInput";
import { decodeAudioChunks } from "./decodeAudioChunks";
import { canEncodeRawVideo, encodeRawVideo } from "./encodeRawVideo";
import { disposeInputs, type MediaSource } from "./openInput";
import { probeInput } from "./probeInput";
import { renderClip } from "./renderClip";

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

  /** Returns a function that decodes the next chunk on each call, and returns null after the last. */
  openAudioReader(source: MediaSource, request: AudioSource) {
    const chunks = decodeAudioChunks(source, request);
    return proxy(async (): Promise<Float32Array | null> => {
      const { done, value } = await chunks.next();
      return done ? null : transfer(value, [value.buffer]);
    });
  },
};

export type MediabunnyWorkerApi = typeof mediabunnyWorkerApi;

expose(mediabunnyWorkerApi);
