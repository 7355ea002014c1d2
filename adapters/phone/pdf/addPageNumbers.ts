import { PDFDocument, StandardFonts } from "@cantoo/pdf-lib";

import { PAGE, PAGE_NUMBER_STYLE } from "@/src/domain/export/studySheetStyle";

/** Draws `page / count` in each bottom margin, because WebKit has no CSS page margin boxes. */
export const addPageNumbers = async (
  pdfBytes: Uint8Array,
): Promise<Uint8Array> => {
  const document = await PDFDocument.load(pdfBytes, { updateMetadata: false });
  const font = await document.embedFont(StandardFonts.Helvetica);
  const size = PAGE_NUMBER_STYLE.fontSize;
  const pages = document.getPages();
  pages.forEach((page, index) => {
    const text = `${index + 1} / ${pages.length}`;
    const x = (page.getWidth() - font.widthOfTextAtSize(text, size)) / 2;
    page.drawText(text, { x, y: PAGE.margin / 2, font, size });
  });
  return document.save();
};
