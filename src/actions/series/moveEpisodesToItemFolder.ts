import type { MediaItem } from "@/src/data/mediaItem";

import type { AppContext } from "../appContext";

/** Moves `episodes` to the folder that holds the item `mediaId`. Deleted items are skipped. */
export const moveEpisodesToItemFolder = (
  { database }: AppContext,
  episodes: readonly MediaItem[],
  mediaId: string,
): Promise<void> =>
  database.runTransaction((transaction) => {
    const item = transaction.getRecord("mediaItems", mediaId);
    if (!item) return;
    for (const { id } of episodes)
      transaction.updateRecord("mediaItems", id, { folderId: item.folderId });
  });
