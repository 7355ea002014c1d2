import type { FontLoader } from "takumi-pdf/no-init";

import type { StudySheet } from "@/src/domain/export/studySheet";

import {
  type FontFamily,
  type FontSubset,
  PDF_FONT_DIRECTORY,
  PDF_FONT_MANIFEST_NAME,
} from "./pdfFontFamilies";
import { getFontStack, selectFontSubsets } from "./selectFonts";

/** Selects the Latin subsets, in which headings, times and page numbers are set. */
const LATIN_SAMPLE = "Aā";

export type SheetFonts = {
  fonts: FontLoader[];
  /** The fallback order of each track. */
  fontStacks: FontFamily[][];
};

const fetchFontFile = async (fileName: string): Promise<Response> => {
  const response = await fetch(`/${PDF_FONT_DIRECTORY}/${fileName}`);
  if (!response.ok)
    throw new Error(`Font file "${fileName}" returned HTTP ${response.status}`);
  return response;
};

const getTrackText = ({ title, rows }: StudySheet, index: number): string =>
  rows
    .flatMap((row) => row.cells[index])
    .flatMap(({ text, rubies = [] }) => [
      text,
      ...rubies.map((ruby) => ruby.reading),
    ])
    .concat(title, LATIN_SAMPLE)
    .join("");

/** Downloads only the font subsets that contain characters of `sheet`. */
export const loadFonts = async (sheet: StudySheet): Promise<SheetFonts> => {
  const manifestResponse = await fetchFontFile(PDF_FONT_MANIFEST_NAME);
  const manifest: FontSubset[] = await manifestResponse.json();
  const tracks = sheet.languages.map((language, index) => {
    const text = getTrackText(sheet, index);
    const fontStack = getFontStack(language, text);
    return { fontStack, subsets: selectFontSubsets(manifest, fontStack, text) };
  });
  const subsets = new Set(tracks.flatMap((track) => track.subsets));
  const fonts = await Promise.all(
    [...subsets].map(async (subset) => ({
      name: subset.name,
      style: subset.style,
      subsetOf: subset.family,
      subsetRank: manifest.findIndex(({ name }) => name === subset.name),
      data: await (await fetchFontFile(subset.fileName)).arrayBuffer(),
    })),
  );
  return { fonts, fontStacks: tracks.map((track) => track.fontStack) };
};
