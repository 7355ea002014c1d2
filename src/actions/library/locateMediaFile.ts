import type { MediaItem } from "@/src/data/mediaItem";
import { UserFacingError } from "@/src/domain/errors";
import type { PickedFile } from "@/src/services/filePicker";

import type { AppContext } from "../appContext";
import { runTask, type TaskControls } from "../runTask";
import { persistMediaFile, releaseUnusedFiles } from "./mediaFiles";
import { getRestoreTaskKey } from "./mediaFileStatus";
import { refreshMediaItem } from "./refreshMediaItem";

/** Points `item` at `file`. Its title, tracks, preferences and clips are kept. */
export const replaceMediaFile = async (
  context: AppContext,
  item: MediaItem,
  file: PickedFile,
  controls: TaskControls,
): Promise<void> => {
  const uri = await persistMediaFile(context, file, controls);
  const originalFile = { name: file.name, sizeBytes: file.sizeBytes };
  await refreshMediaItem(context, item, { uri, originalFile }, controls);
  await releaseUnusedFiles(context, [item.uri]);
};

/** Asks the learner for the new location of an item's file. */
export const locateMediaFile = async (
  context: AppContext,
  mediaId: string,
): Promise<void> => {
  const files = await context.services.filePicker.pickMediaFiles();
  const item = context.database.getRecord("mediaItems", mediaId);
  try {
    if (!item || files.length === 0) return;
    if (files.length > 1) throw new UserFacingError("Choose just one file");
    await runTask(
      context,
      {
        key: getRestoreTaskKey(mediaId),
        label: `Opening ${files[0].name}`,
        mediaId,
      },
      (controls) => replaceMediaFile(context, item, files[0], controls),
    );
  } finally {
    await releaseUnusedFiles(
      context,
      files.map((file) => file.uri),
    );
  }
};
