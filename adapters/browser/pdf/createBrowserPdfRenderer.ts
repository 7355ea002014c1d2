import { UserFacingError } from "@/src/domain/errors";
import type { PdfRenderer } from "@/src/services/pdfRenderer";

import type { PdfWorkerApi } from "./pdf.worker";
import { startWorker } from "../media/startWorker";
import { WorkerLoadError } from "../media/workerErrors";

/** takumi-pdf reports a missing glyph only through the message of a plain Error. */
const MISSING_GLYPH_MESSAGE = /^No registered font covers (.)/u;

const convertToUserFacingError = (error: Error): Error => {
  if (error.name === "WorkerLoadError")
    return new WorkerLoadError({ cause: error });
  const character = MISSING_GLYPH_MESSAGE.exec(error.message)?.[1];
  if (character === undefined) return error;
  return new UserFacingError(
    `Can't print “${character}” in a PDF from a browser. Export as TXT instead.`,
    { cause: error },
  );
};

/** A page cannot save its print output as a file, so a WebAssembly renderer prints the HTML. */
export const createBrowserPdfRenderer = (): PdfRenderer => ({
  async renderStudySheet(sheet, options) {
    const worker = startWorker<PdfWorkerApi>("pdf", options?.signal);
    try {
      return await worker.callWorker((api) => api.renderStudySheet(sheet));
    } catch (error) {
      throw convertToUserFacingError(error as Error);
    } finally {
      worker.terminateWorker();
    }
  },
});
