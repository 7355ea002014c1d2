export const concatenateSamples = (
  chunks: readonly Float32Array[],
): Float32Array => {
  const samples = new Float32Array(
    chunks.reduce((total, chunk) => total + chunk.length, 0),
  );
  let offset = 0;
  for (const chunk of chunks) {
    samples.set(chunk, offset);
    offset += chunk.length;
  }
  return samples;
};
