/** Returns the CRC-32 of `bytes` as a signed or unsigned 32-bit integer. */
export type ComputeCrc32 = (bytes: Uint8Array) => number;
