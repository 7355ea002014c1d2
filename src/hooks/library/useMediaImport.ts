import { useState } from "react";

import {
  IMPORT_TASK_KEY,
  pickAndImportFiles,
} from "@/src/actions/library/importFiles";
import type { ImportProblem } from "@/src/actions/library/importProblem";
import { showError } from "@/src/actions/toasts";
import { StoragePermissionError } from "@/src/domain/files/storagePermissionError";
import type { RunningTask } from "@/src/storage/taskStore";

import { useAppContext } from "../useAppContext";
import { useTask } from "../useTask";

export type MediaImport = {
  task: RunningTask | undefined;
  /** The problems of the most recent import, until they are dismissed. */
  problems: ImportProblem[];
  isPermissionDenied: boolean;
  startImport(): void;
  dismissResult(): void;
};

/** Imports the files that the learner picks into the folder `folderId`. */
export const useMediaImport = (folderId: string | null): MediaImport => {
  const context = useAppContext();
  const task = useTask(IMPORT_TASK_KEY);
  const [problems, setProblems] = useState<ImportProblem[]>([]);
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);

  const dismissResult = (): void => {
    setProblems([]);
    setIsPermissionDenied(false);
  };

  const startImport = (): void => {
    dismissResult();
    pickAndImportFiles(context, {
      folderId,
      onProblem: (problem) => setProblems((current) => [...current, problem]),
    }).catch((error: unknown) => {
      if (error instanceof StoragePermissionError) setIsPermissionDenied(true);
      else showError(context, error);
    });
  };

  return { task, problems, isPermissionDenied, startImport, dismissResult };
};
