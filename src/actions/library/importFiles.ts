import partition from "lodash/partition";
import sortBy from "lodash/sortBy";

import type { MediaItem } from "@/src/data/mediaItem";
import { throwIfCancelled } from "@/src/domain/cancellation";
import { UserFacingError } from "@/src/domain/errors";
import { matchSubtitleFiles } from "@/src/domain/library/matchSubtitleFiles";
import { createNaturalSortKey } from "@/src/domain/library/naturalSortKey";
import { isSubtitleFileName } from "@/src/domain/subtitles/subtitleFileName";
import type { PickedFile } from "@/src/services/filePicker";

import type { AppContext } from "../appContext";
import { runTask, type TaskControls } from "../runTask";
import { importMediaFile } from "./importMediaFile";
import {
  type ImportBatch,
  type ImportOptions,
  reportFileFailure,
} from "./importProblem";
import { importSubtitleFiles } from "./importSubtitleFiles";
import { releaseUnusedFiles } from "./mediaFiles";

export const IMPORT_TASK_KEY = "import";

/** Chooses among the library items with a subtitle file's name, preferring those in `folderId`. */
const selectMatchingItem = (
  items: MediaItem[],
  folderId: string | null,
): MediaItem => {
  if (items.length === 0) {
    throw new UserFacingError(
      "No media has this name. Use Attach subtitle in an item's options.",
    );
  }
  const candidates =
    items.length > 1 && folderId
      ? items.filter((item) => item.folderId === folderId)
      : items;
  if (candidates.length !== 1) {
    throw new UserFacingError(
      "Several items have this name. Use Attach subtitle in an item's options.",
    );
  }
  return candidates[0];
};

/** Resets the progress and returns controls whose labels keep naming the current file. */
const startFileProgress = (
  controls: TaskControls,
  fileName: string,
  counter: string,
): TaskControls => {
  const setLabel = (stage: string): void =>
    controls.setLabel(`${stage}${counter}: ${fileName}`);
  setLabel("Importing");
  controls.onProgress(0);
  return { ...controls, setLabel };
};

const importFiles = async (
  context: AppContext,
  batch: ImportBatch,
  files: PickedFile[],
): Promise<void> => {
  const [subtitleFiles, otherFiles] = partition(files, (file) =>
    isSubtitleFileName(file.name),
  );
  const mediaFiles = sortBy(otherFiles, (file) =>
    createNaturalSortKey(file.name),
  );
  const localItems = context.database
    .listRecords("mediaItems")
    .filter((item) => item.source === "local");
  const matches = matchSubtitleFiles(subtitleFiles, mediaFiles, localItems);

  for (const [index, file] of mediaFiles.entries()) {
    throwIfCancelled(batch.controls.signal);
    const counter =
      mediaFiles.length > 1 ? ` (${index + 1} of ${mediaFiles.length})` : "";
    const controls = startFileProgress(batch.controls, file.name, counter);
    const sidecarFiles = matches
      .filter((match) => match.mediaFiles.includes(file))
      .map((match) => match.subtitleFile);
    await reportFileFailure(batch, file, () =>
      importMediaFile(context, { ...batch, controls }, file, sidecarFiles),
    );
  }

  for (const { subtitleFile, items } of matches.filter(
    (match) => match.mediaFiles.length === 0,
  )) {
    await reportFileFailure(batch, subtitleFile, () =>
      importSubtitleFiles(
        context,
        batch,
        selectMatchingItem(items, batch.folderId),
        [subtitleFile],
      ),
    );
  }
};

/** Imports the media and subtitle files that the learner picks. Cancelling keeps the finished items. */
export const pickAndImportFiles = async (
  context: AppContext,
  options: ImportOptions,
): Promise<void> => {
  const files = await context.services.filePicker.pickMediaFiles();
  if (files.length === 0) return;
  // With one timestamp for the batch, sorting by date added keeps a season in episode order.
  const addedAt = new Date().toISOString();
  try {
    await runTask(
      context,
      { key: IMPORT_TASK_KEY, label: "Importing" },
      (controls) =>
        importFiles(context, { ...options, controls, addedAt }, files),
    );
  } finally {
    await releaseUnusedFiles(
      context,
      files.map((file) => file.uri),
    );
  }
};
