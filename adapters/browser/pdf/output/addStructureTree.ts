import {
  type PDFArray,
  type PDFDocument,
  PDFHexString,
  PDFName,
  PDFNumber,
  type PDFPage,
  type PDFRef,
} from "@cantoo/pdf-lib";
import once from "lodash/once";

import type { PageContent } from "../layout/paginateRows";

type Container = { ref: PDFRef; children: PDFArray };

/** Appends the cells of `page` to the tree. Pages are passed in order. */
type PageTagger = (page: PDFPage, content: PageContent) => void;

/** Tags `document` as a title and a table, so that a screen reader reads each track in its language. */
export const addStructureTree = (
  { catalog, context }: PDFDocument,
  trackLanguages: readonly string[],
): PageTagger => {
  const addContainer = (parent: Container, tag: string): Container => {
    const children = context.obj([]);
    const ref = context.register(
      context.obj({ S: tag, P: parent.ref, K: children }),
    );
    parent.children.push(ref);
    return { ref, children };
  };

  const rootChildren = context.obj([]);
  const cellsByPageIndex = context.obj([]);
  const rootRef = context.register(
    context.obj({
      Type: "StructTreeRoot",
      K: rootChildren,
      ParentTree: { Nums: cellsByPageIndex },
    }),
  );
  catalog.set(PDFName.of("StructTreeRoot"), rootRef);
  catalog.set(PDFName.of("MarkInfo"), context.obj({ Marked: true }));
  const body = addContainer(
    { ref: rootRef, children: rootChildren },
    "Document",
  );
  // The table follows the title, so it is added with its first row.
  const getTable = once(() => addContainer(body, "Table"));
  // The first column holds the times.
  const columnLanguages = [
    undefined,
    ...trackLanguages.map((language) => PDFHexString.fromText(language)),
  ];
  let pageCount = 0;

  return (page, { rows }) => {
    const pageCells = context.obj([]);
    for (const { cellTag, cells } of rows) {
      const parent = cellTag === "H1" ? body : addContainer(getTable(), "TR");
      for (const columnIndex of cells.keys()) {
        const cellRef = context.register(
          context.obj({
            S: cellTag,
            P: parent.ref,
            Pg: page.ref,
            K: pageCells.size(),
            Lang: cellTag === "TD" ? columnLanguages[columnIndex] : undefined,
          }),
        );
        parent.children.push(cellRef);
        pageCells.push(cellRef);
      }
    }
    const pageIndex = PDFNumber.of(pageCount++);
    page.node.set(PDFName.of("StructParents"), pageIndex);
    cellsByPageIndex.push(pageIndex);
    cellsByPageIndex.push(pageCells);
  };
};
