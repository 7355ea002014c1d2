import {
  legacyHookDecode,
  normalizeEncoding,
  TextDecoder,
} from "@exodus/bytes/encoding.js";
import { analyse } from "chardet";

/** Detection is slow on Hermes, so it reads a sample around the first non-ASCII byte. */
const SAMPLE_RADIUS_BYTES = 16 * 1024;

/** The sample may end inside a character, so its last character is not checked. */
const canDecode = (sample: Uint8Array, label: string): boolean =>
  normalizeEncoding(label) !== null &&
  !legacyHookDecode(sample, label).slice(0, -1).includes("\uFFFD");

const detectEncoding = (bytes: Uint8Array): string => {
  const sampleCenter = bytes.findIndex((byte) => byte > 0x7f);
  const sample = bytes.subarray(
    Math.max(0, sampleCenter - SAMPLE_RADIUS_BYTES),
    sampleCenter + SAMPLE_RADIUS_BYTES,
  );
  const labels = analyse(sample).map(({ name }) => name);
  return labels.find((label) => canDecode(sample, label)) ?? "latin1";
};

/** Valid UTF-8 is UTF-8. Other text is decoded by its byte order mark or its detected encoding. */
export const decodeText = (bytes: Uint8Array): string => {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    return legacyHookDecode(bytes, detectEncoding(bytes));
  }
};
