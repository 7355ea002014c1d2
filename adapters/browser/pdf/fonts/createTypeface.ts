import {
  Blob,
  Buffer,
  ClusterLevel,
  Direction,
  Face,
  Font,
  shape,
  Variation,
} from "harfbuzzjs";
import memoize from "lodash/memoize";

import type { FontFamily, FontSubset } from "./pdfFontFamilies";
import { type GlyphCluster, UNITS_PER_EM } from "./shapedText";
import { type PositionedGlyph, traceOutline } from "./traceOutline";

export type ShapingOptions = {
  language: string;
  fontWeight: number;
  isRtl: boolean;
};

export type Typeface = {
  isItalic: boolean;
  hasGlyph(character: string): boolean;
  /** Returns clusters from left to right. Equal clusters are the same object. */
  shapeText(text: string, options: ShapingOptions): GlyphCluster[];
};

type GlyphGroup = {
  textIndex: number;
  advance: number;
  glyphs: PositionedGlyph[];
};

type ClusterVariant = { font: Font; group: GlyphGroup; cluster: GlyphCluster };

/** These are small for their nominal size. */
const SCALE_BY_FAMILY: Partial<Record<FontFamily, number>> = {
  amiri: 1.15,
  "noto-sans-thaana": 1.3,
};

const buffer = new Buffer();

const shapeGlyphGroups = (
  font: Font,
  text: string,
  { language, isRtl }: ShapingOptions,
): GlyphGroup[] => {
  buffer.reset();
  buffer.addText(text);
  buffer.setDirection(isRtl ? Direction.RTL : Direction.LTR);
  buffer.setLanguage(language);
  // PDF readers reverse copied right-to-left text by character, so a mark needs its own cluster.
  if (isRtl) buffer.setClusterLevel(ClusterLevel.MONOTONE_CHARACTERS);
  buffer.guessSegmentProperties();
  shape(font, buffer);

  const positions = buffer.getGlyphPositions();
  const groups: GlyphGroup[] = [];
  buffer
    .getGlyphInfos()
    .forEach(({ codepoint: glyphId, cluster: textIndex }, index) => {
      if (groups.at(-1)?.textIndex !== textIndex)
        groups.push({ textIndex, advance: 0, glyphs: [] });
      const group = groups[groups.length - 1];
      const { xAdvance, xOffset, yOffset } = positions[index];
      group.glyphs.push({ glyphId, x: group.advance + xOffset, y: yOffset });
      group.advance += xAdvance;
    });
  return groups;
};

const isSameGroup = (first: GlyphGroup, second: GlyphGroup): boolean =>
  first.advance === second.advance &&
  first.glyphs.length === second.glyphs.length &&
  first.glyphs.every(({ glyphId, x, y }, index) => {
    const other = second.glyphs[index];
    return glyphId === other.glyphId && x === other.x && y === other.y;
  });

/** `fontBytes` is an uncompressed OpenType file. */
export const createTypeface = (
  { family, style }: FontSubset,
  fontBytes: Uint8Array,
): Typeface => {
  const face = new Face(new Blob(fontBytes));
  const codePoints = new Set(face.collectUnicodes());

  const getFont = memoize((fontWeight: number): Font => {
    const font = new Font(face);
    const scale = Math.round(UNITS_PER_EM * (SCALE_BY_FAMILY[family] ?? 1));
    font.setScale(scale, scale);
    font.setVariations([new Variation("wght", fontWeight)]);
    return font;
  });

  // Kerning and contextual forms give one text several clusters.
  const variantsByText = new Map<string, ClusterVariant[]>();
  const getCluster = (
    text: string,
    font: Font,
    group: GlyphGroup,
  ): GlyphCluster => {
    const variants = variantsByText.get(text) ?? [];
    const knownVariant = variants.find(
      (variant) => variant.font === font && isSameGroup(variant.group, group),
    );
    if (knownVariant) return knownVariant.cluster;
    const cluster = {
      text,
      advance: group.advance,
      outline: traceOutline(font, group.glyphs),
    };
    variantsByText.set(text, [...variants, { font, group, cluster }]);
    return cluster;
  };

  return {
    isItalic: style === "italic",
    hasGlyph: (character) => codePoints.has(character.codePointAt(0) ?? 0),
    shapeText(text, options) {
      const font = getFont(options.fontWeight);
      const groups = shapeGlyphGroups(font, text, options);
      return groups.map((group, index) => {
        const nextGroup: GlyphGroup | undefined =
          groups[options.isRtl ? index - 1 : index + 1];
        return getCluster(
          text.slice(group.textIndex, nextGroup?.textIndex),
          font,
          group,
        );
      });
    },
  };
};
