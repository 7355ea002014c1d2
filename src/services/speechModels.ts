import type { SpeechModel } from "@/src/data/speechModel";
import type { TaskOptions } from "@/src/domain/cancellation";

export type StoredSpeechModel = {
  model: SpeechModel;
  sizeBytes: number;
  /** False for an interrupted download, which `downloadModel` resumes. */
  isComplete: boolean;
};

/** During "preparing" the backend obtains the model; during "downloading" the device does. */
export type ModelDownloadStage = "preparing" | "downloading";

export type ModelDownloadOptions = TaskOptions & {
  /** `onProgress` restarts from 0 in each stage. */
  onStage?: (stage: ModelDownloadStage) => void;
};

/** Locations that the platform's speech engine can load. */
export type ModelPaths = { whisperPath: string; vadPath: string };

/** Downloads and stores speech recognition models. */
export type SpeechModels = {
  /** Lists the models that occupy storage on the device. It makes no request. */
  listStoredModels(): Promise<StoredSpeechModel[]>;
  /** Asks the backend for the number of bytes that `downloadModel` would transfer. */
  fetchDownloadSize(model: SpeechModel): Promise<number>;
  downloadModel(
    model: SpeechModel,
    options?: ModelDownloadOptions,
  ): Promise<void>;
  /** Also deletes an interrupted download. */
  deleteModel(model: SpeechModel): Promise<void>;
  resolveModelPaths(model: SpeechModel): Promise<ModelPaths>;
};
