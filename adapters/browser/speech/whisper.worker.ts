import { initWhisper, type WhisperContext } from "@fugood/node-whisper-wasm";
import { expose } from "comlink";

import { chooseThreadCount } from "@/adapters/common/speech/chooseThreadCount";
import { runSpeechRecognition } from "@/adapters/common/speech/whisperContexts";
import type { Recognition } from "@/src/domain/speech/speechEngine";

let context: WhisperContext;

const api = {
  async loadModel(modelUrl: string): Promise<void> {
    context = await initWhisper({ filePath: modelUrl, cacheModel: false });
  },

  recognizeSpeech: (
    samples: Int16Array<ArrayBuffer>,
    language: string,
  ): Promise<Recognition> =>
    runSpeechRecognition(context, samples, language, {
      segmentTimeUnitMs: 1,
      // The library uses one thread unless the page is cross-origin isolated.
      maxThreads: chooseThreadCount(navigator.hardwareConcurrency),
    }),
};

export type WhisperWorkerApi = typeof api;

expose(api);
