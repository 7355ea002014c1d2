import { proxy } from "comlink";

import { UserFacingError } from "@/src/domain/errors";
import type { PdfRenderer } from "@/src/services/pdfRenderer";

import type { PdfWorkerApi } from "./pdf.worker";
import { runInWorker } from "../workers/startWorker";

const USER_FACING_ERROR_NAMES = ["UserFacingError", "WorkerLoadError"];

/** An error keeps its name but loses its class when it crosses the worker boundary. */
const rethrowWorkerError = (error: Error): never => {
  throw USER_FACING_ERROR_NAMES.includes(error.name)
    ? new UserFacingError(error.message, { cause: error })
    : error;
};

/** A page cannot save its print output as a file, so a worker typesets the sheet. */
export const createBrowserPdfRenderer = (): PdfRenderer => ({
  renderStudySheet: (sheet, { signal, onProgress } = {}) =>
    runInWorker<PdfWorkerApi, Uint8Array>("pdf", signal, (api) =>
      api.renderStudySheet(
        sheet,
        proxy((fraction: number) => onProgress?.(fraction)),
      ),
    ).catch(rethrowWorkerError),
});
