import { utf8toStringLoose } from "@exodus/bytes/utf8.js";

/** Reads a big-endian integer. Bytes past the end count as 0, so truncated input cannot throw. */
export const readUnsigned = (
  bytes: Uint8Array,
  offset: number,
  length: number,
): number => {
  let value = 0;
  for (let index = offset; index < offset + length; index++)
    value = value * 256 + (bytes[index] ?? 0);
  return value;
};

export const decodeNullTerminatedText = (bytes: Uint8Array): string => {
  const terminatorIndex = bytes.indexOf(0);
  return utf8toStringLoose(
    terminatorIndex === -1 ? bytes : bytes.subarray(0, terminatorIndex),
  );
};

const MAX_NAME_BYTES = 256;

export const decodeName = (bytes: Uint8Array): string =>
  decodeNullTerminatedText(bytes.subarray(0, MAX_NAME_BYTES));
