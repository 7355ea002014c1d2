import { expose, transfer } from "comlink";

import type { StudySheet } from "@/src/domain/export/studySheet";

import {
  type ProgressCallback,
  throttleProgress,
} from "../workers/throttleProgress";
import { WorkerLoadError } from "../workers/workerErrors";

const workerApi = {
  async renderStudySheet(
    sheet: StudySheet,
    onProgress: ProgressCallback,
  ): Promise<Uint8Array> {
    // harfbuzzjs downloads its WebAssembly in a top-level await, during which a worker loses messages.
    const { renderStudySheet } = await import("./renderStudySheet").catch(
      (cause: unknown) => {
        throw new WorkerLoadError({ cause });
      },
    );
    const bytes = await renderStudySheet(sheet, throttleProgress(onProgress));
    return transfer(bytes, [bytes.buffer]);
  },
};

export type PdfWorkerApi = typeof workerApi;

expose(workerApi);
