import type { AdapterDependencies } from "@/adapters/common/adapterDependencies";
import {
  type ModelFileId,
  type ReadyModelFile,
  SPEECH_MODELS,
  type SpeechModel,
} from "@/src/data/speechModel";
import { UserFacingError } from "@/src/domain/errors";
import type {
  ModelDownloadOptions,
  SpeechModels,
  StoredSpeechModel,
} from "@/src/services/speechModels";

import { downloadModelFile } from "./downloadModelFile";
import { createModelServer, type ModelServer } from "./modelServer";
import {
  deleteStagingFiles,
  getModelUri,
  getStagedBytes,
  isModelFileStored,
} from "./modelStorage";
import { waitForDelay } from "./waitForDelay";

const POLL_INTERVAL_MS = 1000;

const waitUntilReady = async (
  server: ModelServer,
  id: ModelFileId,
  { signal, onStage, onProgress }: ModelDownloadOptions,
): Promise<ReadyModelFile> => {
  let file = await server.requestPreparation(id);
  if (file.status === "preparing") onStage?.("preparing");
  while (file.status === "preparing") {
    onProgress?.(file.progress);
    await waitForDelay(POLL_INTERVAL_MS, signal);
    file = await server.describeFile(id);
  }
  if (file.status !== "ready")
    throw new UserFacingError(
      "The server couldn't prepare this model. Try again later.",
    );
  return file;
};

export const createSpeechModels = ({
  backendUrl,
  files,
}: Pick<AdapterDependencies, "backendUrl" | "files">): SpeechModels => {
  const describeStoredModel = async (
    model: SpeechModel,
  ): Promise<StoredSpeechModel> => {
    const modelBytes = await files.getFileSize(getModelUri(model));
    return {
      model,
      sizeBytes: (modelBytes ?? 0) + (await getStagedBytes(files, model)),
      isComplete:
        modelBytes !== null && (await isModelFileStored(files, "vad")),
    };
  };

  const listStoredModels = async (): Promise<StoredSpeechModel[]> =>
    (await Promise.all(SPEECH_MODELS.map(describeStoredModel))).filter(
      ({ sizeBytes }) => sizeBytes > 0,
    );

  const fetchMissingBytes = async (id: ModelFileId): Promise<number> => {
    if (await isModelFileStored(files, id)) return 0;
    const { sizeBytes } = await createModelServer(backendUrl).describeFile(id);
    return Math.max(0, sizeBytes - (await getStagedBytes(files, id)));
  };

  const downloadIfMissing = async (
    id: ModelFileId,
    options: ModelDownloadOptions,
  ): Promise<void> => {
    if (await isModelFileStored(files, id)) return;
    const server = createModelServer(backendUrl, options.signal);
    const file = await waitUntilReady(server, id, options);
    options.onStage?.("downloading");
    await downloadModelFile({ files, server }, id, file, options);
  };

  return {
    listStoredModels,

    fetchDownloadSize: async (model) =>
      (await fetchMissingBytes(model)) + (await fetchMissingBytes("vad")),

    async downloadModel(model, options = {}) {
      // The detector is about 1% of the download, so it reports no progress.
      await downloadIfMissing("vad", { signal: options.signal });
      await downloadIfMissing(model, options);
    },

    async deleteModel(model) {
      await files.deleteFile(getModelUri(model));
      await deleteStagingFiles(files, model);
      if ((await listStoredModels()).length === 0)
        await files.deleteFile(getModelUri("vad"));
    },

    resolveModelPaths: async (model) => ({
      whisperPath: await files.resolveUri(getModelUri(model)),
      vadPath: await files.resolveUri(getModelUri("vad")),
    }),
  };
};
