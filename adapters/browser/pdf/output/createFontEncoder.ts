import type { GlyphCluster } from "../fonts/shapedText";

export type CharacterCode = { fontName: string; hexCode: string };

export type FontEncoding = {
  name: string;
  /** By character code. */
  clusters: GlyphCluster[];
};

export type FontEncoder = {
  encodings: FontEncoding[];
  /** Assigns `cluster` a code on its first use. */
  encodeCluster(cluster: GlyphCluster): CharacterCode;
};

/** A Type 3 font has one-byte character codes. */
const MAX_CODE_COUNT = 256;

/** Poppler derives a Type 3 font's size from its first glyph, which it assumes to be half an em wide. */
const REFERENCE_CLUSTER: GlyphCluster = {
  text: " ",
  advance: 500,
  outline: { path: "", left: 0, bottom: 0, right: 0, top: 0 },
};

export const formatHexCode = (code: number): string =>
  code.toString(16).padStart(2, "0");

/** Distributes the clusters of a document among as many fonts as they need. */
export const createFontEncoder = (): FontEncoder => {
  const encodings: FontEncoding[] = [];
  const codes = new Map<GlyphCluster, CharacterCode>();

  const assignCode = (cluster: GlyphCluster): CharacterCode => {
    if (
      encodings.length === 0 ||
      encodings[encodings.length - 1].clusters.length === MAX_CODE_COUNT
    )
      encodings.push({
        name: `F${encodings.length}`,
        clusters: [REFERENCE_CLUSTER],
      });
    const { name, clusters } = encodings[encodings.length - 1];
    const code = { fontName: name, hexCode: formatHexCode(clusters.length) };
    clusters.push(cluster);
    codes.set(cluster, code);
    return code;
  };

  return {
    encodings,
    encodeCluster: (cluster) => codes.get(cluster) ?? assignCode(cluster),
  };
};
