/** Fontsource family ids in fallback order. */
export const PDF_FONT_FAMILIES = [
  "noto-sans",
  // Amiri has one glyph for each letter. Ligatures and separate dot glyphs corrupt copied Arabic text.
  "amiri",
  "noto-sans-hebrew",
  "noto-sans-thai",
  "noto-sans-sc",
  "noto-sans-jp",
  "noto-sans-tc",
  "noto-sans-kr",
  "noto-emoji",
] as const;

/** Relative to the site root. */
export const PDF_FONT_DIRECTORY = "workers/fonts";
export const PDF_FONT_MANIFEST_NAME = "manifest.json";

export type FontFamily = (typeof PDF_FONT_FAMILIES)[number];

/** An entry of the manifest: one font file, which covers a subset of its family's code points. */
export type FontSubset = {
  family: FontFamily;
  /** Shared by the normal and the italic file of a subset. */
  name: string;
  style: "normal" | "italic";
  fileName: string;
  /** Inclusive code point ranges. */
  ranges: [number, number][];
};
