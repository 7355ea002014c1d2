import { Float16Array } from "@petamoriken/float16";
import once from "lodash/once";

import type { TensorLayout } from "./parseCheckpointPickle";

/** Maps each float16 bit pattern to its value. Indexing the Float16Array ponyfill is far slower. */
const getFloat16Table = once(() => {
  const bitPatterns = Uint16Array.from({ length: 2 ** 16 }, (_, bits) => bits);
  return Float32Array.from(new Float16Array(bitPatterns.buffer));
});

const decodeFloat16 = (buffer: ArrayBuffer): Float32Array => {
  const table = getFloat16Table();
  const bitPatterns = new Uint16Array(buffer);
  const values = new Float32Array(bitPatterns.length);
  for (let index = 0; index < values.length; index++)
    values[index] = table[bitPatterns[index]];
  return values;
};

export const countElements = (shape: readonly number[]): number =>
  shape.reduce((count, size) => count * size, 1);

/** Returns a tensor's values in row-major order. PyTorch saves a transposed tensor as a strided view. */
export const decodeTensor = (
  { storage, offset, shape, strides }: TensorLayout,
  storageBuffer: ArrayBuffer,
): Float32Array => {
  const storageValues =
    storage.dtype === "float16"
      ? decodeFloat16(storageBuffer)
      : new Float32Array(storageBuffer);
  const values = new Float32Array(countElements(shape));
  let outputIndex = 0;

  const copyAxis = (axis: number, axisOffset: number): void => {
    const isLastAxis = axis === shape.length - 1;
    for (let index = 0; index < shape[axis]; index++) {
      const storageIndex = axisOffset + index * strides[axis];
      if (isLastAxis) values[outputIndex++] = storageValues[storageIndex];
      else copyAxis(axis + 1, storageIndex);
    }
  };
  copyAxis(0, offset);
  return values;
};
