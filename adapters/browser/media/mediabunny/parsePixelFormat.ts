import type { PixelFormat } from "@/src/domain/media/mediaProbe";

const EIGHT_BIT_PATTERNS = [
  /^avc[13]\.(42|4d|58|64)/i, // Baseline, Main, Extended and High
  /^(hev|hvc)1\.1\./, // Main
  /^vp8$/,
  /^vp09\.00\./,
  /^av01\.0\.\w+\.08/,
];

const TEN_BIT_PATTERNS = [
  /^avc[13]\.6e/i, // High 10
  /^(hev|hvc)1\.2\./, // Main 10
  /^vp09\.02\.\d+\.10/,
  /^av01\.0\.\w+\.10/,
];

/** Derives the pixel format from the profile in an RFC 6381 codec string. */
export const parsePixelFormat = (codecString: string): PixelFormat => {
  const isMatch = (pattern: RegExp): boolean => pattern.test(codecString);
  if (EIGHT_BIT_PATTERNS.some(isMatch)) return "8-bit";
  return TEN_BIT_PATTERNS.some(isMatch) ? "10-bit" : "other";
};
