import { countElements } from "@/server/models/convert/decodeTensor";
import { type Tensor, writeGgmlFile } from "@/server/models/convert/ggmlFile";
import range from "lodash/range";

import {
  createTokenScript,
  type TokenScript,
  VOCABULARY_SIZE,
} from "./tokenScript";

export type ModelSize = { width: number; layerCount: number };

export const MINIMAL_SIZE: ModelSize = { width: 64, layerCount: 1 };
/** The dimensions, and therefore the computational cost, of Whisper base. */
export const BASE_SIZE: ModelSize = { width: 512, layerCount: 6 };

const AUDIO_CONTEXT_LENGTH = 1500;
const TEXT_CONTEXT_LENGTH = 448;
const HEAD_WIDTH = 64;
const MEL_COUNT = 80;
const FFT_BIN_COUNT = 201;
/** Gives the scripted token a probability of almost 1. */
const NEXT_TOKEN_LOGIT = 32;

type Shapes = Record<string, number[]>;

const getLayerShapes = (name: string, ...weightShape: number[]): Shapes => ({
  [`${name}.weight`]: weightShape,
  [`${name}.bias`]: [weightShape[0]],
});

const getAttentionShapes = (name: string, width: number): Shapes => ({
  ...getLayerShapes(`${name}_ln`, width),
  ...getLayerShapes(`${name}.query`, width, width),
  [`${name}.key.weight`]: [width, width],
  ...getLayerShapes(`${name}.value`, width, width),
  ...getLayerShapes(`${name}.out`, width, width),
});

const getBlockShapes = (name: string, width: number): Shapes => ({
  ...getAttentionShapes(`${name}.attn`, width),
  ...getLayerShapes(`${name}.mlp_ln`, width),
  ...getLayerShapes(`${name}.mlp.0`, 4 * width, width),
  ...getLayerShapes(`${name}.mlp.2`, width, 4 * width),
});

const getModelShapes = ({ width, layerCount }: ModelSize): Shapes =>
  Object.assign(
    {
      "encoder.positional_embedding": [AUDIO_CONTEXT_LENGTH, width],
      ...getLayerShapes("encoder.conv1", width, MEL_COUNT, 3),
      ...getLayerShapes("encoder.conv2", width, width, 3),
      ...getLayerShapes("encoder.ln_post", width),
      "decoder.positional_embedding": [TEXT_CONTEXT_LENGTH, width],
      "decoder.token_embedding.weight": [VOCABULARY_SIZE, width],
      ...getLayerShapes("decoder.ln", width),
    },
    ...range(layerCount).flatMap((index) => [
      getBlockShapes(`encoder.blocks.${index}`, width),
      getBlockShapes(`decoder.blocks.${index}`, width),
      getAttentionShapes(`decoder.blocks.${index}.cross_attn`, width),
    ]),
  );

/**
 * The nth token of the script is embedded as the nth unit vector. The decoder's first MLP adds a
 * larger multiple of the next unit vector, which the tied output projection turns into the next
 * token. All other weights are zero, so the output depends on neither the audio nor the prompt.
 */
const createTensor = (
  name: string,
  shape: number[],
  { tokenIds }: TokenScript,
): Tensor => {
  const values = new Float32Array(countElements(shape));
  const setWeight = (row: number, column: number): void => {
    values[row * shape[1] + column] = 1;
  };
  switch (name) {
    case "decoder.token_embedding.weight":
      tokenIds.forEach((tokenId, index) => setWeight(tokenId, index));
      break;
    case "decoder.blocks.0.mlp_ln.weight":
      values.fill(1);
      break;
    case "decoder.blocks.0.mlp.0.weight":
      range(tokenIds.length).forEach((index) => setWeight(index, index));
      break;
    case "decoder.blocks.0.mlp.2.weight":
      range(tokenIds.length - 1).forEach((index) =>
        setWeight(index + 1, index),
      );
      break;
    case "decoder.ln.weight":
      // Layer normalization scales a unit vector by about the square root of the width.
      values.fill(NEXT_TOKEN_LOGIT / Math.sqrt(values.length));
      break;
  }
  return { name, shape, values };
};

function* createTensors(
  size: ModelSize,
  script: TokenScript,
): Iterable<Tensor> {
  for (const [name, shape] of Object.entries(getModelShapes(size)))
    yield createTensor(name, shape, script);
}

/**
 * Writes a valid Whisper model that recognises nothing: for any audio it detects Spanish and emits
 * `sentences`, evenly spaced over the 30 s window, until its timestamps pass the end of the audio.
 */
export const writeSyntheticModel = (
  outputPath: string,
  size: ModelSize,
  sentences: string[],
): Promise<void> => {
  const { width, layerCount } = size;
  const script = createTokenScript(sentences);
  if (script.tokenIds.length > width) {
    throw new Error(
      `sentences need ${script.tokenIds.length} tokens, but size.width is ${width}`,
    );
  }
  return writeGgmlFile(
    {
      dimensions: {
        n_vocab: VOCABULARY_SIZE,
        n_audio_ctx: AUDIO_CONTEXT_LENGTH,
        n_audio_state: width,
        n_audio_head: width / HEAD_WIDTH,
        n_audio_layer: layerCount,
        n_text_ctx: TEXT_CONTEXT_LENGTH,
        n_text_state: width,
        n_text_head: width / HEAD_WIDTH,
        n_text_layer: layerCount,
        n_mels: MEL_COUNT,
      },
      melFilters: {
        shape: [MEL_COUNT, FFT_BIN_COUNT],
        values: new Float32Array(MEL_COUNT * FFT_BIN_COUNT),
      },
      vocabulary: script.vocabulary.map((token) => Buffer.from(token)),
      tensors: createTensors(size, script),
    },
    outputPath,
  );
};
