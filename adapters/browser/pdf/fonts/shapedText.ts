/** Every length in this file is in glyph units, with y pointing up from the baseline. */
export const UNITS_PER_EM = 1000;

/** `path` holds PDF path operators. The other fields bound it and the origin. */
export type Outline = {
  path: string;
  left: number;
  bottom: number;
  right: number;
  top: number;
};

/** The glyphs of `text`, which shaping does not divide further: a letter, a ligature or a syllable. */
export type GlyphCluster = { text: string; advance: number; outline: Outline };

/** `clusters` run from left to right. */
export type ShapedText = {
  clusters: GlyphCluster[];
  advance: number;
  top: number;
  bottom: number;
};

export const joinClusters = (clusters: GlyphCluster[]): ShapedText => {
  const shapedText = { clusters, advance: 0, top: 0, bottom: 0 };
  for (const { advance, outline } of clusters) {
    shapedText.advance += advance;
    shapedText.top = Math.max(shapedText.top, outline.top);
    shapedText.bottom = Math.min(shapedText.bottom, outline.bottom);
  }
  return shapedText;
};
