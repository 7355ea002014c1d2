import { colorString, colorToComponents } from "@cantoo/pdf-lib";
import memoize from "lodash/memoize";

import { PAGE } from "@/src/domain/export/studySheetStyle";

import type { FontEncoder } from "./createFontEncoder";
import type { PageContent, PositionedLine } from "../layout/paginateRows";

const roundOperand = (value: number): number => Math.round(value * 100) / 100;

const writeFillColor = memoize(
  (color: string): string =>
    `${colorToComponents(colorString(color).rgb).map(roundOperand).join(" ")} rg`,
);

/** Writes only the state that changes, so a typical line is one `Tm` and one `Tj` operator. */
const writeLines = (lines: PositionedLine[], encoder: FontEncoder): string => {
  const state = { color: "", fontName: "", fontSize: 0, x: 0, y: 0 };
  let operators = "";
  let hexCodes = "";
  const appendOperator = (operator: string): void => {
    operators += hexCodes ? `<${hexCodes}>Tj\n${operator} ` : `${operator} `;
    hexCodes = "";
  };

  appendOperator("BT");
  for (const { line, top } of lines) {
    if (line.color !== state.color) appendOperator(writeFillColor(line.color));
    state.color = line.color;
    for (const { text, left, rise } of line.texts) {
      const y = PAGE.height - top - line.ascent + rise;
      if (left !== state.x || y !== state.y)
        appendOperator(`1 0 0 1 ${roundOperand(left)} ${roundOperand(y)} Tm`);
      state.x = left + text.width;
      state.y = y;
      for (const cluster of text.shapedText.clusters) {
        const { fontName, hexCode } = encoder.encodeCluster(cluster);
        if (fontName !== state.fontName || text.fontSize !== state.fontSize) {
          appendOperator(`/${fontName} ${roundOperand(text.fontSize)} Tf`);
          state.fontName = fontName;
          state.fontSize = text.fontSize;
        }
        hexCodes += hexCode;
      }
    }
  }
  appendOperator("ET");
  return operators;
};

const writeBorder = ({ border, top }: PageContent["borders"][number]): string =>
  `${writeFillColor(border.color)} ${PAGE.margin} ${roundOperand(PAGE.height - top)} ${PAGE.width - 2 * PAGE.margin} ${-border.width} re f\n`;

/** Screen readers skip an artifact. */
const markArtifact = (operators: string): string =>
  `/Artifact BMC ${operators}EMC\n`;

/**
 * Returns the PDF operators that draw a page. PDF measures y up from the bottom of the page.
 * A cell's MCID, by which the structure tree refers to it, is its index on the page.
 */
export const writeBodyStream = (
  { rows, borders }: PageContent,
  encoder: FontEncoder,
): string => {
  const cellOperators = rows
    .flatMap(({ cellTag, cells }) => cells.map((lines) => ({ cellTag, lines })))
    .map(
      ({ cellTag, lines }, index) =>
        `/${cellTag}<</MCID ${index}>>BDC ${writeLines(lines, encoder)}EMC\n`,
    );
  return (
    cellOperators.join("") + markArtifact(borders.map(writeBorder).join(""))
  );
};

export const writeFooterStream = (
  footer: PositionedLine,
  encoder: FontEncoder,
): string => markArtifact(writeLines([footer], encoder));
