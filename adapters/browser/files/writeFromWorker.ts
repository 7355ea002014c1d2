import { proxy } from "comlink";

import { writeOutputFile } from "@/adapters/common/media/writeOutputFile";
import type { TaskOptions } from "@/src/domain/cancellation";
import type { FileStore } from "@/src/services/fileStore";

import { waitForFileUnlock } from "./outputFile";
import type { ProgressCallback } from "../workers/throttleProgress";

/** Passes `writeFile` a progress callback that a worker can call, and deletes a partial `outputUri`. */
export const writeFromWorker = (
  files: Pick<FileStore, "deleteFile">,
  outputUri: string,
  { onProgress }: TaskOptions,
  writeFile: (reportProgress: ProgressCallback) => Promise<void>,
): Promise<void> =>
  writeOutputFile(files, outputUri, async () => {
    // Progress travels on its own channel, so a report can arrive after the result.
    let isRunning = true;
    try {
      await writeFile(
        proxy((fraction: number) => {
          if (isRunning) onProgress?.(fraction);
        }),
      );
      onProgress?.(1);
    } finally {
      isRunning = false;
      await waitForFileUnlock(outputUri);
    }
  });
