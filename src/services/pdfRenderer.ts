/** Renders the study sheet as PDF. */
export type PdfRenderer = object;
