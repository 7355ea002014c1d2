import {
  type BorderStyle,
  COLUMN_GAP,
  HEADING_BORDER,
  HEADING_STYLE,
  ROW_BORDER,
  ROW_PADDING,
  type TextStyle,
  TIME_COLUMN_WIDTH,
  TIME_STYLE,
  TITLE_STYLE,
  TRACK_STYLES,
} from "@/src/domain/export/studySheetStyle";

const writeTextStyle = ({
  fontSize,
  fontWeight,
  lineHeight,
  color,
}: TextStyle): string =>
  `font: ${fontWeight} ${fontSize}pt/${lineHeight}pt sans-serif; color: ${color};`;

const writeBorderStyle = ({ width, color }: BorderStyle): string =>
  `border-bottom: ${width}pt solid ${color};`;

export const STUDY_SHEET_CSS = `
body { margin: 0; overflow-wrap: anywhere; -webkit-text-size-adjust: none; }
h1 { margin: ${ROW_PADDING}pt 0; ${writeTextStyle(TITLE_STYLE)} }
p { margin: 0; white-space: pre-wrap; }
.korean { word-break: keep-all; }
.row { display: flex; gap: ${COLUMN_GAP}pt; padding: ${ROW_PADDING}pt 0; break-inside: avoid; ${writeBorderStyle(ROW_BORDER)} }
.time { flex: none; width: ${TIME_COLUMN_WIDTH}pt; ${writeTextStyle(TIME_STYLE)} }
.track { flex: 1; min-width: 0; }
.track-0 { ${writeTextStyle(TRACK_STYLES[0])} }
.track-1 { ${writeTextStyle(TRACK_STYLES[1])} }
.headings { ${writeBorderStyle(HEADING_BORDER)} }
.headings div { ${writeTextStyle(HEADING_STYLE)} }
`;
