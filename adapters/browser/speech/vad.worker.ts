import {
  configureWasm,
  initWhisperVad,
  type WhisperVadContext,
} from "@fugood/node-whisper-wasm";
import { expose } from "comlink";

import { runSpeechDetection } from "@/adapters/common/speech/whisperContexts";
import type { TimeRange } from "@/src/domain/speech/speechEngine";

let context: WhisperVadContext;

const api = {
  async loadModel(modelUrl: string): Promise<void> {
    // The threaded build would start eight idle workers.
    configureWasm({ threads: false });
    context = await initWhisperVad({ filePath: modelUrl, cacheModel: false });
  },

  detectSpeech: (samples: Int16Array<ArrayBuffer>): Promise<TimeRange[]> =>
    runSpeechDetection(context, samples),
};

export type VadWorkerApi = typeof api;

expose(api);
