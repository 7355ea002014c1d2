import { Float16Array } from "@petamoriken/float16";
import { createWriteStream } from "node:fs";
import { pipeline } from "node:stream/promises";
import { z } from "zod";

import { quantizeQ8 } from "./quantizeQ8";

/** In the order of the ggml header. */
const DIMENSION_NAMES = [
  "n_vocab",
  "n_audio_ctx",
  "n_audio_state",
  "n_audio_head",
  "n_audio_layer",
  "n_text_ctx",
  "n_text_state",
  "n_text_head",
  "n_text_layer",
  "n_mels",
] as const;

export const whisperDimensionsSchema = z.record(
  z.enum(DIMENSION_NAMES),
  z.int().positive(),
);

export type WhisperDimensions = z.infer<typeof whisperDimensionsSchema>;

/** `values` is in row-major order. */
export type Tensor = { name: string; shape: number[]; values: Float32Array };

export type WhisperModel = {
  dimensions: WhisperDimensions;
  melFilters: Omit<Tensor, "name">;
  /** The bytes of each token, indexed by token id. */
  vocabulary: Uint8Array[];
  tensors: Iterable<Tensor> | AsyncIterable<Tensor>;
};

const GGML_MAGIC = 0x67676d6c;
/** Quantization version 2, times 1000, plus GGML_FTYPE_MOSTLY_Q8_0. */
const FILE_TYPE_Q8_0 = 2007;
/** Encoding this many values blocks the event loop for a few milliseconds. */
const SLICE_LENGTH = 2 ** 19;

const encodeInt32 = (...values: number[]): Uint8Array =>
  new Uint8Array(Int32Array.from(values).buffer);
const encodeFloat32 = (values: Float32Array): Uint8Array =>
  new Uint8Array(values.buffer, values.byteOffset, values.byteLength);
const encodeFloat16 = (values: Float32Array): Uint8Array =>
  new Uint8Array(new Float16Array(values).buffer);

type TensorType = {
  id: number;
  encodeValues(values: Float32Array): Uint8Array;
};

const FLOAT32: TensorType = { id: 0, encodeValues: encodeFloat32 };
const FLOAT16: TensorType = { id: 1, encodeValues: encodeFloat16 };
const Q8_0: TensorType = { id: 8, encodeValues: quantizeQ8 };

/** whisper.cpp derives each tensor's type from the file type, and rejects any other. */
const getTensorType = ({ name, shape }: Tensor): TensorType => {
  if (shape.length === 1 || name.endsWith("positional_embedding"))
    return FLOAT32;
  return shape.length === 2 ? Q8_0 : FLOAT16;
};

function* encodeTensor(tensor: Tensor): Iterable<Uint8Array> {
  const type = getTensorType(tensor);
  const name = Buffer.from(tensor.name);
  const isConvolutionBias = /^encoder\.conv\d\.bias$/.test(tensor.name);
  const shape = isConvolutionBias ? [...tensor.shape, 1] : tensor.shape;
  yield encodeInt32(
    shape.length,
    name.length,
    type.id,
    ...[...shape].reverse(),
  );
  yield name;
  for (let start = 0; start < tensor.values.length; start += SLICE_LENGTH)
    yield type.encodeValues(
      tensor.values.subarray(start, start + SLICE_LENGTH),
    );
}

async function* encodeModel({
  dimensions,
  melFilters,
  vocabulary,
  tensors,
}: WhisperModel): AsyncIterable<Uint8Array> {
  yield encodeInt32(
    GGML_MAGIC,
    ...DIMENSION_NAMES.map((name) => dimensions[name]),
    FILE_TYPE_Q8_0,
  );
  yield encodeInt32(...melFilters.shape);
  yield encodeFloat32(melFilters.values);
  yield encodeInt32(vocabulary.length);
  yield Buffer.concat(
    vocabulary.flatMap((token) => [encodeInt32(token.length), token]),
  );
  for await (const tensor of tensors) yield* encodeTensor(tensor);
}

/** Writes `model` in whisper.cpp's ggml format with q8_0 weights. */
export const writeGgmlFile = (
  model: WhisperModel,
  outputPath: string,
): Promise<void> => pipeline(encodeModel(model), createWriteStream(outputPath));
