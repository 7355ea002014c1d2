import { existsSync } from "node:fs";
import { cp, readFile, writeFile } from "node:fs/promises";
import path from "node:path";

import {
  type FontFamily,
  type FontSubset,
  PDF_FONT_DIRECTORY,
  PDF_FONT_FAMILIES,
  PDF_FONT_MANIFEST_NAME,
} from "@/adapters/browser/pdf/pdfFontFamilies";

import type { AssetBuilder } from "../buildAssets";

const FONT_STYLES = ["normal", "italic"] as const;

const getPackageDirectory = (family: FontFamily): string =>
  path.dirname(
    {
      amiri: require.resolve("@fontsource/amiri"),
      "noto-emoji": require.resolve("@fontsource-variable/noto-emoji"),
      "noto-sans": require.resolve("@fontsource-variable/noto-sans"),
      "noto-sans-hebrew":
        require.resolve("@fontsource-variable/noto-sans-hebrew"),
      "noto-sans-jp": require.resolve("@fontsource-variable/noto-sans-jp"),
      "noto-sans-kr": require.resolve("@fontsource-variable/noto-sans-kr"),
      "noto-sans-sc": require.resolve("@fontsource-variable/noto-sans-sc"),
      "noto-sans-tc": require.resolve("@fontsource-variable/noto-sans-tc"),
      "noto-sans-thai": require.resolve("@fontsource-variable/noto-sans-thai"),
    }[family],
  );

/** Parses a CSS `unicode-range` value such as `U+0000-00FF,U+0131`. */
const parseUnicodeRanges = (value: string): FontSubset["ranges"] =>
  value.split(",").map((range) => {
    const [first, last = first] = range.trim().slice("U+".length).split("-");
    return [parseInt(first, 16), parseInt(last, 16)];
  });

/** Lists the subsets in priority order. In CSS, and so in `unicode.json`, the last one has priority. */
const listSubsets = async (family: FontFamily): Promise<FontSubset[]> => {
  const directory = getPackageDirectory(family);
  const rangesBySubset: Record<string, string> = JSON.parse(
    await readFile(path.join(directory, "unicode.json"), "utf8"),
  );
  const weight = family === "amiri" ? "400" : "wght";
  return Object.entries(rangesBySubset)
    .reverse()
    .flatMap(([subsetId, unicodeRanges]) => {
      const name = `${family}-${subsetId.replace(/[[\]]/g, "")}`;
      return FONT_STYLES.map((style) => ({
        family,
        name,
        style,
        fileName: `${name}-${weight}-${style}.woff2`,
        ranges: parseUnicodeRanges(unicodeRanges),
      }));
    })
    .filter(({ fileName }) =>
      existsSync(path.join(directory, "files", fileName)),
    );
};

/** Copies the PDF renderer's WebAssembly module and fonts, and writes the manifest of the fonts. */
const copyPdfAssets: AssetBuilder = async (publicDirectory) => {
  await cp(
    require.resolve("takumi-pdf/takumi_pdf_wasm_bg.wasm"),
    path.join(publicDirectory, "workers", "takumi-pdf.wasm"),
  );
  const fontDirectory = path.join(publicDirectory, PDF_FONT_DIRECTORY);
  const manifest = (
    await Promise.all(PDF_FONT_FAMILIES.map(listSubsets))
  ).flat();
  await Promise.all(
    manifest.map(({ family, fileName }) =>
      cp(
        path.join(getPackageDirectory(family), "files", fileName),
        path.join(fontDirectory, fileName),
      ),
    ),
  );
  await writeFile(
    path.join(fontDirectory, PDF_FONT_MANIFEST_NAME),
    JSON.stringify(manifest),
  );
};

export default copyPdfAssets;
