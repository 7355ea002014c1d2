import difference from "lodash/difference";
import omit from "lodash/omit";

import type { MediaItem } from "@/src/data/mediaItem";
import { listItemFileUris } from "@/src/domain/library/itemFileUris";

import type { AppContext } from "../appContext";
import { prepareMedia } from "../media/prepareMedia";
import type { TaskControls } from "../runTask";
import { deletePrivateFiles } from "./mediaFiles";

/** Prepares `item` again from `source`, then deletes whichever files, old or new, ended up unused. */
export const refreshMediaItem = async (
  context: AppContext,
  item: MediaItem,
  source: Pick<MediaItem, "uri" | "originalFile">,
  controls: TaskControls,
): Promise<void> => {
  const { database } = context;
  const candidateUris = [source.uri, ...listItemFileUris(item)];
  try {
    const prepared = await prepareMedia(
      context,
      { mediaId: item.id, sourceUri: source.uri },
      controls,
    );
    const changes = {
      ...source,
      ...omit(prepared, "timelineOffsetMs"),
      audioTrackCopy: null,
    };
    candidateUris.push(...listItemFileUris(changes));
    await database.runTransaction((transaction) => {
      // The record can change during the conversion.
      const currentItem = transaction.getRecord("mediaItems", item.id);
      if (!currentItem) return;
      candidateUris.push(...listItemFileUris(currentItem));
      transaction.updateRecord("mediaItems", item.id, {
        ...changes,
        lastPositionMs: Math.min(
          currentItem.lastPositionMs,
          prepared.durationMs,
        ),
      });
    });
  } finally {
    const storedItem = database.getRecord("mediaItems", item.id);
    await deletePrivateFiles(
      context,
      difference(candidateUris, storedItem ? listItemFileUris(storedItem) : []),
    );
  }
};
