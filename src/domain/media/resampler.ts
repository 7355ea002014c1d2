export type Resampler = {
  /** Returns the output samples that the input so far fully determines. */
  pushSamples(samples: Float32Array): Float32Array;
  /** Returns the remaining output. The resampler cannot be used afterwards. */
  flushSamples(): Float32Array;
};

/** Zero crossings of the sinc on each side of its centre. */
const ZERO_CROSSING_COUNT = 16;
/** The -6 dB point, as a fraction of the lower of the two Nyquist frequencies. */
const CUTOFF_FRACTION = 0.92;

const getGreatestCommonDivisor = (first: number, second: number): number =>
  second === 0 ? first : getGreatestCommonDivisor(second, first % second);

/** Builds a Blackman-windowed sinc with unity gain, centred `fraction` of a sample after tap `radius - 1`. */
const buildKernel = (
  radius: number,
  cutoff: number,
  fraction: number,
): Float64Array => {
  const kernel = Float64Array.from({ length: 2 * radius }, (_value, tap) => {
    const distance = tap - (radius - 1) - fraction;
    const sincAngle = Math.PI * cutoff * distance;
    const windowAngle = (Math.PI * distance) / radius;
    const window =
      0.42 + 0.5 * Math.cos(windowAngle) + 0.08 * Math.cos(2 * windowAngle);
    return (sincAngle === 0 ? 1 : Math.sin(sincAngle) / sincAngle) * window;
  });
  const gain = kernel.reduce((total, value) => total + value);
  return kernel.map((value) => value / gain);
};

/** Four independent sums let the processor overlap the additions. `kernel.length` is a multiple of 4. */
const applyKernel = (
  input: Float64Array,
  offset: number,
  kernel: Float64Array,
): number => {
  let sum0 = 0;
  let sum1 = 0;
  let sum2 = 0;
  let sum3 = 0;
  for (let tap = 0; tap < kernel.length; tap += 4) {
    const index = offset + tap;
    sum0 += input[index] * kernel[tap];
    sum1 += input[index + 1] * kernel[tap + 1];
    sum2 += input[index + 2] * kernel[tap + 2];
    sum3 += input[index + 3] * kernel[tap + 3];
  }
  return sum0 + sum1 + sum2 + sum3;
};

/** A streaming polyphase low-pass resampler without delay: output 0 coincides with input 0. */
export const createResampler = (
  inputRate: number,
  outputRate: number,
): Resampler => {
  if (inputRate === outputRate) {
    return {
      pushSamples: (samples) => samples,
      flushSamples: () => new Float32Array(0),
    };
  }

  const divisor = getGreatestCommonDivisor(inputRate, outputRate);
  const phaseCount = outputRate / divisor;
  const phasesPerOutput = inputRate / divisor;
  const cutoff = CUTOFF_FRACTION * Math.min(1, outputRate / inputRate);
  const radius = 2 * Math.ceil(ZERO_CROSSING_COUNT / cutoff / 2);
  const kernels = Array.from({ length: phaseCount }, (_value, phase) =>
    buildKernel(radius, cutoff, phase / phaseCount),
  );

  // With 32-bit arrays, converting each operand to a double would dominate the inner loop.
  let history = new Float64Array(radius - 1);
  let startPhase = 0;

  const pushSamples = (samples: Float32Array): Float32Array => {
    const input = new Float64Array(history.length + samples.length);
    input.set(history);
    input.set(samples, history.length);
    // Positions are integers in units of 1/phaseCount input samples, so no rounding error accumulates.
    const endPosition = (input.length - 2 * radius + 1) * phaseCount;
    const output = new Float32Array(
      Math.max(0, Math.ceil((endPosition - startPhase) / phasesPerOutput)),
    );
    let position = startPhase;
    for (let index = 0; index < output.length; index++) {
      const kernel = kernels[position % phaseCount];
      const offset = Math.floor(position / phaseCount);
      output[index] = applyKernel(input, offset, kernel);
      position += phasesPerOutput;
    }
    history = input.slice(Math.floor(position / phaseCount));
    startPhase = position % phaseCount;
    return output;
  };

  return {
    pushSamples,
    flushSamples: () => pushSamples(new Float32Array(radius)),
  };
};
