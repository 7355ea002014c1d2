import { getModelFileName, type ModelFileId } from "@/src/data/speechModel";
import { copyFile, link, mkdtemp } from "node:fs/promises";
import os from "node:os";
import path from "node:path";

import { getSamplePath } from "../samples";
import {
  MINIMAL_SIZE,
  type ModelSize,
  writeSyntheticModel,
} from "./writeSyntheticModel";

export const SYNTHETIC_SENTENCES = [
  "Mañana iremos juntos al mercado.",
  "¿Quieres venir con nosotros?",
  "Sí, pero tengo que trabajar.",
  "Entonces nos vemos por la tarde.",
  "El tren sale a las ocho.",
  "No olvides traer el paraguas.",
];

/** Creates a temporary SPEECH_MODEL_DIR with the real detector and synthetic Whisper weights. The caller deletes it. */
export const createSyntheticModelDirectory = async (
  size: ModelSize = MINIMAL_SIZE,
  sentences: string[] = SYNTHETIC_SENTENCES,
): Promise<string> => {
  const vadPath = getSamplePath("models/silero-v6.2.0-ggml.bin");
  const directory = await mkdtemp(path.join(os.tmpdir(), "cuewren-models-"));
  const getPath = (id: ModelFileId): string =>
    path.join(directory, getModelFileName(id));
  await copyFile(vadPath, getPath("vad"));
  await writeSyntheticModel(getPath("fast"), size, sentences);
  await link(getPath("fast"), getPath("accurate"));
  return directory;
};
