import sumBy from "lodash/sumBy";

import {
  type BorderStyle,
  PAGE,
  ROW_PADDING,
} from "@/src/domain/export/studySheetStyle";

import type { TextLine } from "./layOutParagraph";

export type TableRow = { cells: TextLine[][]; border: BorderStyle | null };

/** `top` is measured down from the page's edge, in points. */
export type PageContent = {
  lines: { line: TextLine; top: number }[];
  borders: { border: BorderStyle; top: number }[];
};

const CONTENT_BOTTOM = PAGE.height - PAGE.margin;
const CONTENT_HEIGHT = CONTENT_BOTTOM - PAGE.margin;

const measureRowHeight = (cells: readonly TextLine[][]): number =>
  Math.max(...cells.map((lines) => sumBy(lines, (line) => line.height))) +
  2 * ROW_PADDING;

/** Adds the `lines` that fit to `page`, at least one, and returns the others. */
const addFittingLines = (
  page: PageContent,
  lines: readonly TextLine[],
  rowTop: number,
): TextLine[] => {
  let top = rowTop + ROW_PADDING;
  for (const [index, line] of lines.entries()) {
    if (index > 0 && top + line.height > CONTENT_BOTTOM)
      return lines.slice(index);
    page.lines.push({ line, top });
    top += line.height;
  }
  return [];
};

/** Yields each page as soon as it is full. Only a row that is taller than a page is divided. */
export function* paginateRows(rows: Iterable<TableRow>): Iterable<PageContent> {
  let page: PageContent = { lines: [], borders: [] };
  let top = PAGE.margin;
  const finishPage = (): PageContent => {
    const finishedPage = page;
    page = { lines: [], borders: [] };
    top = PAGE.margin;
    return finishedPage;
  };

  for (const { cells, border } of rows) {
    const rowHeight = measureRowHeight(cells);
    const requiredHeight =
      rowHeight > CONTENT_HEIGHT
        ? measureRowHeight(cells.map((lines) => lines.slice(0, 1)))
        : rowHeight;
    if (top + requiredHeight > CONTENT_BOTTOM) yield finishPage();

    let remainingCells = cells;
    while (true) {
      const overflowCells = remainingCells.map((lines) =>
        addFittingLines(page, lines, top),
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
