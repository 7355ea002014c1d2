import { initWhisper, initWhisperVad } from "whisper.rn/index";

import {
  CENTISECOND_MS,
  openNativeEngine,
} from "@/adapters/common/speech/whisperContexts";
import type { SpeechEngine } from "@/src/domain/speech/speechEngine";
import type { ModelPaths } from "@/src/services/speechModels";

/** whisper.rn chooses the thread count and aborts a running job on release. */
export const openPhoneEngine = ({
  whisperPath,
  vadPath,
}: ModelPaths): Promise<SpeechEngine> =>
  openNativeEngine({
    // Silero's graph is too small to gain from a GPU or from threads.
    initVad: () =>
      initWhisperVad({ filePath: vadPath, useGpu: false, nThreads: 1 }),
    // iOS fails the Metal commands of a hidden app, after which whisper.cpp refuses all further work.
    // Core ML would need an encoder file that the backend does not provide.
    initWhisper: () =>
      initWhisper({
        filePath: whisperPath,
        useGpu: false,
        useCoreMLIos: false,
      }),
    segmentTimeUnitMs: CENTISECOND_MS,
  });
