import memoize from "lodash/memoize";
import { existsSync, statSync } from "node:fs";
import path from "node:path";

import {
  getModelFileName,
  type ModelFile,
  type ModelFileId,
} from "@/src/data/speechModel";

import { buildModelFile } from "./buildModelFile";
import { computeChecksums } from "./computeChecksums";
import type { ModelsConfig } from "./modelsConfig";
import {
  ESTIMATED_SIZES_BYTES,
  getPublisherSources,
  type ModelSource,
  type ModelSources,
} from "./modelSources";

export type ModelRepository = {
  getModelPath(id: ModelFileId): string;
  /** Reads local state only. */
  describeModel(id: ModelFileId): Promise<ModelFile>;
  /** Resolves once the file exists. Concurrent calls share one download. */
  prepareModel(id: ModelFileId): Promise<void>;
};

type Preparation = { progress: number; completion: Promise<void> };

export const createModelRepository = (
  directory: string,
  sources: ModelSources,
): ModelRepository => {
  const preparations = new Map<ModelFileId, Preparation>();
  const failedIds = new Set<ModelFileId>();
  const getModelPath = (id: ModelFileId): string =>
    path.resolve(directory, getModelFileName(id));

  // The change time is part of the key, so a file that the operator replaces is hashed again.
  const getChecksums = memoize(
    (modelPath: string, _changeTimeMs: number) => computeChecksums(modelPath),
    (modelPath, changeTimeMs) => `${modelPath}:${changeTimeMs}`,
  );

  const startPreparation = (
    id: ModelFileId,
    source: ModelSource,
  ): Preparation => {
    const preparation: Preparation = {
      progress: 0,
      completion: buildModelFile(source, getModelPath(id), (fraction) => {
        preparation.progress = fraction;
      })
        .catch((error: unknown) => {
          failedIds.add(id);
          throw error;
        })
        .finally(() => preparations.delete(id)),
    };
    failedIds.delete(id);
    preparations.set(id, preparation);
    return preparation;
  };

  const describeMissingModel = (id: ModelFileId): ModelFile => {
    const estimate = { id, sizeBytes: ESTIMATED_SIZES_BYTES[id] };
    const preparation = preparations.get(id);
    if (preparation)
      return {
        ...estimate,
        status: "preparing",
        progress: preparation.progress,
      };
    if (failedIds.has(id)) return { ...estimate, status: "failed" };
    return { ...estimate, status: sources[id] ? "unprepared" : "unavailable" };
  };

  return {
    getModelPath,

    async describeModel(id) {
      const stats = statSync(getModelPath(id), { throwIfNoEntry: false });
      if (!stats?.size) return describeMissingModel(id);
      const checksums = await getChecksums(getModelPath(id), stats.ctimeMs);
      return { id, status: "ready", sizeBytes: stats.size, ...checksums };
    },

    async prepareModel(id) {
      if (existsSync(getModelPath(id))) return;
      const source = sources[id];
      if (!source) throw new Error(`Model file ${getModelPath(id)} is missing`);
      await (preparations.get(id) ?? startPreparation(id, source)).completion;
    },
  };
};

export const openModelRepository = (config: ModelsConfig): ModelRepository =>
  config.SPEECH_MODEL_DIR
    ? createModelRepository(config.SPEECH_MODEL_DIR, {})
    : createModelRepository(
        config.SPEECH_MODEL_CACHE_DIR,
        getPublisherSources(config),
      );
