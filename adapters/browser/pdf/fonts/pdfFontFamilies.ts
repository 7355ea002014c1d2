/** Fontsource family ids in fallback order. */
export const PDF_FONT_FAMILIES = [
  "noto-sans",
  // Amiri has one glyph for each letter. PDF readers reverse the letters of a copied right-to-left ligature.
  "amiri",
  "noto-sans-sc",
  "noto-sans-jp",
  "noto-sans-tc",
  "noto-sans-kr",
  "noto-emoji",
  "noto-sans-armenian",
  "noto-sans-bengali",
  "noto-sans-ethiopic",
  "noto-sans-georgian",
  "noto-sans-gujarati",
  "noto-sans-gurmukhi",
  "noto-sans-hebrew",
  "noto-sans-kannada",
  "noto-sans-khmer",
  "noto-sans-lao",
  "noto-sans-malayalam",
  "noto-sans-myanmar",
  "noto-sans-oriya",
  "noto-sans-sinhala",
  "noto-sans-tamil",
  "noto-sans-telugu",
  "noto-sans-thaana",
  "noto-sans-thai",
  "noto-serif-tibetan",
] as const;

/** Relative to the site root. */
export const PDF_FONT_DIRECTORY = "workers/fonts";
export const PDF_FONT_MANIFEST_NAME = "manifest.json";

export type FontFamily = (typeof PDF_FONT_FAMILIES)[number];

/** An entry of the manifest: one font file, which covers a subset of its family's code points. */
export type FontSubset = {
  family: FontFamily;
  style: "normal" | "italic";
  fileName: string;
  /** Inclusive code point ranges. */
  ranges: [number, number][];
};
