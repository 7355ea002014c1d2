import type { AdapterDependencies } from "@/adapters/common/adapterDependencies";
import type { PdfRenderer } from "@/src/services/pdfRenderer";

export const createBrowserPdfRenderer = (
  _dependencies: AdapterDependencies,
): PdfRenderer => ({}) as PdfRenderer;
