import { chooseThreadCount } from "@/adapters/common/speech/chooseThreadCount";
import { openNativeEngine } from "@/adapters/common/speech/whisperContexts";
import type { SpeechEngine } from "@/src/domain/speech/speechEngine";
import type { ModelPaths } from "@/src/services/speechModels";
import { initWhisper, initWhisperVad } from "@fugood/whisper.node";
import os from "node:os";

export const openNodeEngine = ({
  whisperPath,
  vadPath,
}: ModelPaths): Promise<SpeechEngine> =>
  openNativeEngine({
    initVad: () =>
      initWhisperVad({ filePath: vadPath, useGpu: false, nThreads: 1 }),
    initWhisper: () => initWhisper({ filePath: whisperPath, useGpu: false }),
    segmentTimeUnitMs: 1,
    maxThreads: chooseThreadCount(os.availableParallelism()),
  });
