import { existsSync } from "node:fs";
import { cp, readFile, writeFile } from "node:fs/promises";
import path from "node:path";

import {
  type FontFamily,
  type FontSubset,
  PDF_FONT_DIRECTORY,
  PDF_FONT_FAMILIES,
  PDF_FONT_MANIFEST_NAME,
} from "@/adapters/browser/pdf/fonts/pdfFontFamilies";

import type { AssetBuilder } from "../buildAssets";

const FONT_STYLES = ["normal", "italic"] as const;

const isVariableFont = (family: FontFamily): boolean => family !== "amiri";

const getPackageDirectory = (family: FontFamily): string => {
  const scope = isVariableFont(family) ? "@fontsource-variable" : "@fontsource";
  return path.dirname(require.resolve(`${scope}/${family}`));
};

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
  const weight = isVariableFont(family) ? "wght" : "400";
  return Object.entries(rangesBySubset)
    .reverse()
    .flatMap(([subsetId, unicodeRanges]) => {
      const name = `${family}-${subsetId.replace(/[[\]]/g, "")}`;
      return FONT_STYLES.map((style) => ({
        family,
        style,
        fileName: `${name}-${weight}-${style}.woff2`,
        ranges: parseUnicodeRanges(unicodeRanges),
      }));
    })
    .filter(({ fileName }) =>
      existsSync(path.join(directory, "files", fileName)),
    );
};

/** Copies HarfBuzz and the PDF fonts, and writes the manifest of the fonts. */
const copyPdfAssets: AssetBuilder = async (publicDirectory) => {
  await cp(
    require.resolve("harfbuzzjs/dist/harfbuzz.wasm"),
    path.join(publicDirectory, "workers", "harfbuzz.wasm"),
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
