import { type PDFContext, PDFHexString, type PDFRef } from "@cantoo/pdf-lib";
import chunk from "lodash/chunk";

import { addSmallStream } from "./addStream";
import { formatHexCode } from "./createFontEncoder";
import { type GlyphCluster, UNITS_PER_EM } from "../fonts/shapedText";

/** The CMap format's limit for one `beginbfchar` section. */
const MAX_MAPPINGS_PER_SECTION = 100;
const BYTE_ORDER_MARK_HEX = "FEFF";

const encodeUtf16Hex = (text: string): string =>
  PDFHexString.fromText(text).asString().slice(BYTE_ORDER_MARK_HEX.length);

const writeToUnicodeMap = (clusters: readonly GlyphCluster[]): string => {
  const mappings = clusters.map(
    ({ text }, code) => `<${formatHexCode(code)}> <${encodeUtf16Hex(text)}>`,
  );
  const sections = chunk(mappings, MAX_MAPPINGS_PER_SECTION).map(
    (section) =>
      `${section.length} beginbfchar\n${section.join("\n")}\nendbfchar`,
  );
  return `/CIDInit /ProcSet findresource begin 12 dict begin begincmap
/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def
/CMapName /Adobe-Identity-UCS def /CMapType 2 def
1 begincodespacerange <00> <ff> endcodespacerange
${sections.join("\n")}
endcmap CMapName currentdict /CMap defineresource pop end end`;
};

const writeGlyphProcedure = ({ advance, outline }: GlyphCluster): string => {
  const { path, left, bottom, right, top } = outline;
  return `${advance} 0 ${left} ${bottom} ${right} ${top} d1\n${path ? `${path}f` : ""}`;
};

/**
 * Adds a font in which each cluster is one character. A reordered or stacked syllable therefore maps
 * to its exact text, which a font of separate glyphs cannot express.
 */
export const addType3Font = (
  context: PDFContext,
  clusters: readonly GlyphCluster[],
): PDFRef => {
  const glyphNames = clusters.map((_cluster, code) => `g${code}`);
  const outlines = clusters.map((cluster) => cluster.outline);
  return context.register(
    context.obj({
      Type: "Font",
      Subtype: "Type3",
      FontMatrix: [1 / UNITS_PER_EM, 0, 0, 1 / UNITS_PER_EM, 0, 0],
      FontBBox: [
        Math.min(...outlines.map(({ left }) => left)),
        Math.min(...outlines.map(({ bottom }) => bottom)),
        Math.max(...outlines.map(({ right }) => right)),
        Math.max(...outlines.map(({ top }) => top)),
      ],
      FirstChar: 0,
      LastChar: clusters.length - 1,
      Widths: clusters.map(({ advance }) => advance),
      Encoding: { Differences: [0, ...glyphNames] },
      CharProcs: Object.fromEntries(
        clusters.map((cluster, code) => [
          glyphNames[code],
          addSmallStream(context, writeGlyphProcedure(cluster)),
        ]),
      ),
      ToUnicode: addSmallStream(context, writeToUnicodeMap(clusters)),
    }),
  );
};
