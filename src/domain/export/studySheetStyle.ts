import { PALETTES } from "@/src/theme/colors";

/** A4, in PostScript points. */
export const PAGE_POINTS = { width: 595, height: 842, margin: 48 };
export const PAGE_NUMBER_FONT_POINTS = 9;

const { brand, divider, textPrimary, textSecondary } = PALETTES.light;

/** Uses only the CSS that WebKit, Android's WebView and takumi-pdf all implement. */
export const STUDY_SHEET_CSS = `
.sheet { color: ${textPrimary}; font-size: 15px; line-height: 1.45; overflow-wrap: anywhere; }
h1 { margin: 0 0 14pt; font-size: 20pt; font-weight: 700; line-height: 1.3; }
p { margin: 0; white-space: pre-wrap; }
.korean { word-break: keep-all; }
.row { display: flex; gap: 16pt; padding: 6pt 0; border-bottom: 1px solid ${divider}; break-inside: avoid; }
.time { flex: none; width: 40pt; padding-top: 1.5pt; color: ${textSecondary}; font-size: 9pt; }
.track { flex: 1; min-width: 0; }
.track-1 { color: ${textSecondary}; }
.headings { border-bottom: 2px solid ${brand}; }
.headings div { padding-top: 0; color: ${brand}; font-size: 9pt; font-weight: 700; }
`;
