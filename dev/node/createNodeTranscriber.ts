import { createTranscriber } from "@/adapters/common/speech/createTranscriber";
import type { ModelRepository } from "@/server/models/modelRepository";
import type { SpeechModel } from "@/src/data/speechModel";
import type { ModelPaths } from "@/src/services/speechModels";
import type { Transcriber } from "@/src/services/transcriber";

import { createNodeFileStore } from "./createNodeFileStore";
import { createNodeMediaToolkit } from "./createNodeMediaToolkit";
import { openNodeEngine } from "./openNodeEngine";

/** The app's pipeline on the system's FFmpeg, with the backend's model files. A media URI is a file path. */
export const createNodeTranscriber = (
  repository: ModelRepository,
  workingDirectory: string,
): Transcriber => {
  const resolveModelPaths = async (model: SpeechModel): Promise<ModelPaths> => {
    await repository.prepareModel("vad");
    await repository.prepareModel(model);
    return {
      whisperPath: repository.getModelPath(model),
      vadPath: repository.getModelPath("vad"),
    };
  };
  const media = createNodeMediaToolkit(createNodeFileStore(workingDirectory));
  return createTranscriber(
    { media, speechModels: { resolveModelPaths } },
    openNodeEngine,
  );
};
