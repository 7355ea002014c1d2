import sumBy from "lodash/sumBy";

import {
  type BorderStyle,
  PAGE,
  ROW_PADDING,
} from "@/src/domain/export/studySheetStyle";

import type { TextLine } from "./layOutParagraph";

/** The PDF structure type of a row's cells: the title, column headings or data. */
type CellTag = "H1" | "TH" | "TD";

export type TableRow = {
  cellTag: CellTag;
  cells: TextLine[][];
  border: BorderStyle | null;
};

/** `top` is measured down from the page's edge, in points. */
export type PositionedLine = { line: TextLine; top: number };

export type PageContent = {
  rows: { cellTag: CellTag; cells: PositionedLine[][] }[];
  borders: { border: BorderStyle; top: number }[];
};

const CONTENT_BOTTOM = PAGE.height - PAGE.margin;
const CONTENT_HEIGHT = CONTENT_BOTTOM - PAGE.margin;

const measureRowHeight = (cells: readonly TextLine[][]): number =>
  Math.max(...cells.map((lines) => sumBy(lines, (line) => line.height))) +
  2 * ROW_PADDING;

/** Positions the `lines` that fit on the page, at least one. */
const positionFittingLines = (
  lines: readonly TextLine[],
  rowTop: number,
): PositionedLine[] => {
  const fittingLines: PositionedLine[] = [];
  let top = rowTop + ROW_PADDING;
  for (const line of lines) {
    if (fittingLines.length > 0 && top + line.height > CONTENT_BOTTOM) break;
    fittingLines.push({ line, top });
    top += line.height;
  }
  return fittingLines;
};

/** Yields each page as soon as it is full. Only a row that is taller than a page is divided. */
export function* paginateRows(rows: Iterable<TableRow>): Iterable<PageContent> {
  let page: PageContent = { rows: [], borders: [] };
  let top = PAGE.margin;
  const finishPage = (): PageContent => {
    const finishedPage = page;
    page = { rows: [], borders: [] };
    top = PAGE.margin;
    return finishedPage;
  };

  for (const { cellTag, cells, border } of rows) {
    const rowHeight = measureRowHeight(cells);
    const requiredHeight =
      rowHeight > CONTENT_HEIGHT
        ? measureRowHeight(cells.map((lines) => lines.slice(0, 1)))
        : rowHeight;
    if (top + requiredHeight > CONTENT_BOTTOM) yield finishPage();

    let remainingCells = cells;
    while (true) {
      const fittingCells = remainingCells.map((lines) =>
        positionFittingLines(lines, top),
      );
      page.rows.push({ cellTag, cells: fittingCells });
      const overflowCells = remainingCells.map((lines, index) =>
        lines.slice(fittingCells[index].length),
      );
      if (overflowCells.every((lines) => lines.length === 0)) break;
      yield finishPage();
      remainingCells = overflowCells;
    }
    top += measureRowHeight(remainingCells);
    if (border) {
      page.borders.push({ border, top });
      top += border.width;
    }
  }
  yield page;
}
