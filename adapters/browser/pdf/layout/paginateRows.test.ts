import times from "lodash/times";

import { paginateRows } from "./paginateRows";

/** Seven lines fit on a page. */
const LINE_HEIGHT = 100;

const countLinesByPage = (...rowLineCounts) => {
  const rows = rowLineCounts.map((lineCount) => ({
    cells: [times(lineCount, () => ({ height: LINE_HEIGHT }))],
    border: null,
  }));
  return Array.from(
    paginateRows(rows),
    (page) => page.rows.flatMap((row) => row.cells[0]).length,
  );
};

test("moves a row that does not fit to the next page", () => {
  expect(countLinesByPage(3, 3, 2)).toEqual([6, 2]);
});

test("divides a row that is taller than a page", () => {
  expect(countLinesByPage(2, 15)).toEqual([7, 7, 3]);
});

test("continues below the end of a divided row", () => {
  expect(countLinesByPage(8, 6, 1)).toEqual([7, 7, 1]);
});
