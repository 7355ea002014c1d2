import { readFile } from "node:fs/promises";
import path from "node:path";
import { parse as parseNpy } from "npyjs";

import { decodeTensor } from "./decodeTensor";
import { type Tensor, type WhisperModel, writeGgmlFile } from "./ggmlFile";
import {
  parseCheckpointPickle,
  type TensorLayout,
} from "./parseCheckpointPickle";
import { readZipArchive, type ZipArchive } from "./zipArchive";

type InputPaths = {
  checkpointPath: string;
  tokenizerPath: string;
  melFiltersPath: string;
};

/** Each line of a tiktoken file is `<base64 bytes> <token id>`, in order of id. */
const readVocabulary = async (tokenizerPath: string): Promise<Uint8Array[]> =>
  (await readFile(tokenizerPath, "utf8"))
    .trimEnd()
    .split("\n")
    .map((line) => Buffer.from(line.split(" ")[0], "base64"));

const readMelFilters = (
  melFiltersPath: string,
  melCount: number,
): Promise<WhisperModel["melFilters"]> =>
  readZipArchive(melFiltersPath, async (archive) => {
    const bytes = await archive.readEntry(`mel_${melCount}.npy`);
    const { shape, data } = parseNpy(bytes.buffer);
    return { shape, values: data as Float32Array };
  });

async function* readTensors(
  archive: ZipArchive,
  rootDirectory: string,
  tensorLayouts: Map<string, TensorLayout>,
): AsyncIterable<Tensor> {
  for (const [name, layout] of tensorLayouts) {
    const bytes = await archive.readEntry(
      `${rootDirectory}/data/${layout.storage.key}`,
    );
    yield {
      name,
      shape: layout.shape,
      values: decodeTensor(layout, bytes.buffer),
    };
  }
}

/** Converts one of OpenAI's PyTorch Whisper checkpoints to a ggml file, one tensor at a time. */
export const convertCheckpoint = (
  { checkpointPath, tokenizerPath, melFiltersPath }: InputPaths,
  outputPath: string,
): Promise<void> =>
  readZipArchive(checkpointPath, async (archive) => {
    const pickleName = archive.entryNames.find((name) =>
      name.endsWith("/data.pkl"),
    );
    if (!pickleName) throw new Error(`${checkpointPath} has no data.pkl entry`);
    const { dimensions, tensorLayouts } = parseCheckpointPickle(
      await archive.readEntry(pickleName),
    );
    await writeGgmlFile(
      {
        dimensions,
        melFilters: await readMelFilters(melFiltersPath, dimensions.n_mels),
        vocabulary: await readVocabulary(tokenizerPath),
        tensors: readTensors(
          archive,
          path.posix.dirname(pickleName),
          tensorLayouts,
        ),
      },
      outputPath,
    );
  });
