declare module "fourier-transform" {
  /** Writes the magnitudes of the first `input.length / 2` frequency bins to `output` and returns it. */
  export default function rfft(
    input: Float64Array,
    output: Float64Array,
  ): Float64Array;
}
