import { rmSync } from "node:fs";
import { mkdir, mkdtemp, rename } from "node:fs/promises";
import path from "node:path";

import { convertCheckpoint } from "./convert/convertCheckpoint";
import { downloadPinnedFile } from "./downloadPinnedFile";
import type { CheckpointSource, ModelSource } from "./modelSources";

/** The remaining progress is the conversion. */
const DOWNLOAD_PROGRESS_SHARE = 0.9;

const downloadAndConvert = async (
  source: CheckpointSource,
  outputPath: string,
  onProgress: (fraction: number) => void,
): Promise<void> => {
  const inputPaths = {
    checkpointPath: `${outputPath}.pt`,
    tokenizerPath: `${outputPath}.tiktoken`,
    melFiltersPath: `${outputPath}.npz`,
  };
  await downloadPinnedFile(source.tokenizer, inputPaths.tokenizerPath);
  await downloadPinnedFile(source.melFilters, inputPaths.melFiltersPath);
  await downloadPinnedFile(
    source.checkpoint,
    inputPaths.checkpointPath,
    (fraction) => onProgress(fraction * DOWNLOAD_PROGRESS_SHARE),
  );
  await convertCheckpoint(inputPaths, outputPath);
};

/** Obtains a ggml file from `source`. `modelPath` appears atomically, so processes can share a directory. */
export const buildModelFile = async (
  source: ModelSource,
  modelPath: string,
  onProgress: (fraction: number) => void,
): Promise<void> => {
  await mkdir(path.dirname(modelPath), { recursive: true });
  const stagingDirectory = await mkdtemp(`${modelPath}.staging-`);
  const stagingPath = path.join(stagingDirectory, "model");
  const removeStagingDirectory = (): void =>
    rmSync(stagingDirectory, { recursive: true });
  process.once("exit", removeStagingDirectory);
  try {
    if (source.format === "ggml") {
      await downloadPinnedFile(source.file, stagingPath, onProgress);
    } else {
      await downloadAndConvert(source, stagingPath, onProgress);
    }
    await rename(stagingPath, modelPath);
  } finally {
    process.off("exit", removeStagingDirectory);
    removeStagingDirectory();
  }
};
