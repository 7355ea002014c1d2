import { setFloat16 } from "@petamoriken/float16";

const BLOCK_LENGTH = 32;
const SCALE_SIZE_BYTES = 2;
const BLOCK_SIZE_BYTES = SCALE_SIZE_BYTES + BLOCK_LENGTH;
const MAX_INT8 = 127;

/**
 * Encodes ggml's q8_0: for each 32 values, a float16 scale and 32 signed bytes. Like ggml, it
 * computes in float32 and rounds halves away from zero, so the output is identical.
 */
export const quantizeQ8 = (values: Float32Array): Uint8Array => {
  if (values.length % BLOCK_LENGTH !== 0) {
    throw new Error(
      `values.length must be a multiple of ${BLOCK_LENGTH}, received ${values.length}`,
    );
  }
  const blockCount = values.length / BLOCK_LENGTH;
  const output = new DataView(new ArrayBuffer(blockCount * BLOCK_SIZE_BYTES));

  for (let blockIndex = 0; blockIndex < blockCount; blockIndex++) {
    const inputOffset = blockIndex * BLOCK_LENGTH;
    const outputOffset = blockIndex * BLOCK_SIZE_BYTES;
    let maxMagnitude = 0;
    for (let index = 0; index < BLOCK_LENGTH; index++)
      maxMagnitude = Math.max(
        maxMagnitude,
        Math.abs(values[inputOffset + index]),
      );
    if (maxMagnitude === 0) continue;

    const scale = Math.fround(maxMagnitude / MAX_INT8);
    const inverseScale = Math.fround(1 / scale);
    setFloat16(output, outputOffset, scale, true);
    for (let index = 0; index < BLOCK_LENGTH; index++) {
      const scaled = Math.fround(values[inputOffset + index] * inverseScale);
      output.setInt8(
        outputOffset + SCALE_SIZE_BYTES + index,
        Math.sign(scaled) * Math.round(Math.abs(scaled)),
      );
    }
  }
  return new Uint8Array(output.buffer);
};
