import { CancellationError } from "@/src/domain/cancellation";
import { UserFacingError } from "@/src/domain/errors";
import { StoragePermissionError } from "@/src/domain/files/storagePermissionError";
import type { PickedFile } from "@/src/services/filePicker";

import type { TaskControls } from "../runTask";

export type ImportProblem = {
  fileName: string;
  message: string;
  /** "error" when the file was not imported, "notice" when it was imported in part or skipped as a duplicate. */
  severity: "error" | "notice";
};

export type ImportOptions = {
  /** The folder that receives new items. */
  folderId: string | null;
  onProblem(problem: ImportProblem): void;
};

/** The state that all files of one import share. */
export type ImportBatch = ImportOptions & {
  controls: TaskControls;
  addedAt: string;
};

/** Reports a failure of `operation` as a problem with `file` and returns null, so that the batch continues. */
export const reportFileFailure = async <Result>(
  { controls, onProblem }: ImportBatch,
  file: PickedFile,
  operation: () => Promise<Result>,
): Promise<Result | null> => {
  try {
    return await operation();
  } catch (error) {
    if (controls.signal.aborted) throw new CancellationError();
    if (error instanceof StoragePermissionError) throw error;
    const isExpected = error instanceof UserFacingError;
    if (!isExpected) console.error(error);
    onProblem({
      fileName: file.name,
      message: isExpected ? error.message : "This file couldn't be read",
      severity: "error",
    });
    return null;
  }
};
