import { PALETTES } from "@/src/theme/colors";

// Every length in this file is in PostScript points.

export type TextStyle = {
  fontSize: number;
  fontWeight: number;
  lineHeight: number;
  color: string;
};

export type BorderStyle = { width: number; color: string };

const { brand, divider, textPrimary, textSecondary } = PALETTES.light;

/** A4. */
export const PAGE = { width: 595, height: 842, margin: 48 };
export const ROW_PADDING = 6;
export const COLUMN_GAP = 16;
export const TIME_COLUMN_WIDTH = 40;

const CUE_STYLE: TextStyle = {
  fontSize: 11.25,
  fontWeight: 400,
  lineHeight: 16.25,
  color: textPrimary,
};

export const TITLE_STYLE: TextStyle = {
  fontSize: 20,
  fontWeight: 700,
  lineHeight: 26,
  color: textPrimary,
};
export const TIME_STYLE: TextStyle = {
  ...CUE_STYLE,
  fontSize: 9,
  color: textSecondary,
};
export const HEADING_STYLE: TextStyle = {
  ...TIME_STYLE,
  fontWeight: 700,
  color: brand,
};
export const PAGE_NUMBER_STYLE: TextStyle = {
  ...TIME_STYLE,
  color: textPrimary,
};
/** By track index. */
export const TRACK_STYLES: TextStyle[] = [
  CUE_STYLE,
  { ...CUE_STYLE, color: textSecondary },
];

export const HEADING_BORDER: BorderStyle = { width: 1.5, color: brand };
export const ROW_BORDER: BorderStyle = { width: 0.75, color: divider };
