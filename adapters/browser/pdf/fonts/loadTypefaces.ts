import memoize from "lodash/memoize";
import decompressWoff2 from "woff2-encoder/decompress";

import { UserFacingError } from "@/src/domain/errors";

import { createTypeface, type Typeface } from "./createTypeface";
import { getFallbackOrder } from "./getFallbackOrder";
import {
  type FontSubset,
  PDF_FONT_DIRECTORY,
  PDF_FONT_MANIFEST_NAME,
} from "./pdfFontFamilies";
import { needsGlyph } from "./printableText";
import { WorkerLoadError } from "../../workers/workerErrors";

/** Selects the basic Latin subset, which supplies spaces to every script. */
const LATIN_SAMPLE = "a";

const downloadFontFile = async (fileName: string): Promise<ArrayBuffer> => {
  try {
    const response = await fetch(`/${PDF_FONT_DIRECTORY}/${fileName}`);
    if (!response.ok)
      throw new Error(
        `Font file "${fileName}" returned HTTP ${response.status}`,
      );
    return await response.arrayBuffer();
  } catch (error) {
    throw new WorkerLoadError({ cause: error });
  }
};

const loadManifest = memoize(async (): Promise<FontSubset[]> =>
  JSON.parse(
    new TextDecoder().decode(await downloadFontFile(PDF_FONT_MANIFEST_NAME)),
  ),
);

const loadTypeface = memoize(async (subset: FontSubset): Promise<Typeface> =>
  createTypeface(
    subset,
    await decompressWoff2(await downloadFontFile(subset.fileName)),
  ),
);

const declaresCharacter = (
  { ranges }: FontSubset,
  character: string,
): boolean => {
  const codePoint = character.codePointAt(0) ?? 0;
  return ranges.some(
    ([first, last]) => first <= codePoint && codePoint <= last,
  );
};

/**
 * Downloads only the font subsets that `text` needs and returns them in fallback order. Rejects with
 * a UserFacingError when no font has one of its characters.
 */
export const loadTypefaces = async (
  text: string,
  language: string,
): Promise<Typeface[]> => {
  const manifest = await loadManifest();
  const typefaces: Typeface[] = [];
  let missingCharacters = [
    ...new Set(LATIN_SAMPLE + text.normalize("NFC")),
  ].filter(needsGlyph);
  // Sequential, because a subset declares whole blocks of which it may have only some glyphs.
  for (const family of getFallbackOrder(language, text)) {
    const subsets = manifest.filter(
      (subset) =>
        subset.family === family &&
        missingCharacters.some((character) =>
          declaresCharacter(subset, character),
        ),
    );
    typefaces.push(
      ...(await Promise.all(subsets.map((subset) => loadTypeface(subset)))),
    );
    missingCharacters = missingCharacters.filter(
      (character) =>
        !typefaces.some((typeface) => typeface.hasGlyph(character)),
    );
    if (missingCharacters.length === 0) return typefaces;
  }
  throw new UserFacingError(
    `Can't print “${missingCharacters[0]}” in a PDF from a browser. Export as TXT instead.`,
  );
};
