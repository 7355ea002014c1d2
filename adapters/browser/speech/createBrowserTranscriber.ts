import {
  createTranscriber,
  type TranscriberDependencies,
} from "@/adapters/common/speech/createTranscriber";
import type { SpeechEngine } from "@/src/domain/speech/speechEngine";
import type { ModelPaths } from "@/src/services/speechModels";
import type { Transcriber } from "@/src/services/transcriber";

import type { VadWorkerApi } from "./vad.worker";
import type { WhisperWorkerApi } from "./whisper.worker";
import { startWorker } from "../workers/startWorker";

/** WebAssembly calls block their thread, so detection has a worker of its own and overlaps recognition. */
const openBrowserEngine = async (
  { whisperPath, vadPath }: ModelPaths,
  signal?: AbortSignal,
): Promise<SpeechEngine> => {
  const vad = startWorker<VadWorkerApi>("vad", signal);
  const whisper = startWorker<WhisperWorkerApi>("whisper", signal);
  const engine: SpeechEngine = {
    detectSpeech: (samples) =>
      vad.callWorker((api) => api.detectSpeech(samples)),
    recognizeSpeech: (samples, language) =>
      whisper.callWorker((api) => api.recognizeSpeech(samples, language)),
    async release() {
      vad.terminateWorker();
      whisper.terminateWorker();
    },
  };
  try {
    await Promise.all([
      vad.callWorker((api) => api.loadModel(vadPath)),
      whisper.callWorker((api) => api.loadModel(whisperPath)),
    ]);
    return engine;
  } catch (error) {
    await engine.release();
    throw error;
  }
};

export const createBrowserTranscriber = (
  dependencies: TranscriberDependencies,
): Transcriber => createTranscriber(dependencies, openBrowserEngine);
