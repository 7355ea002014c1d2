import { listItemFileUris } from "@/src/domain/library/itemFileUris";
import { deleteRecordWithDependents } from "@/src/storage/deleteRecordWithDependents";

import type { AppContext } from "../appContext";
import { deletePrivateFiles, releaseUnusedFiles } from "./mediaFiles";

/**
 * Deletes a library item or stream with everything derived from it. The learner's own file and
 * saved lines stay. The transaction only removes keys, so it also succeeds on a full disk.
 */
export const deleteMediaItem = async (
  context: AppContext,
  mediaId: string,
): Promise<void> => {
  const { database } = context;
  const fileUris = await database.runTransaction((transaction) => {
    const item = transaction.getRecord("mediaItems", mediaId);
    if (!item) return { ownedUris: [], pickedUris: [] };
    const clipUris = deleteRecordWithDependents(database, transaction, {
      table: "mediaItems",
      id: mediaId,
    });
    return {
      ownedUris: [...listItemFileUris(item), ...clipUris],
      pickedUris: item.source === "local" ? [item.uri] : [],
    };
  });

  await deletePrivateFiles(context, fileUris.ownedUris);
  await releaseUnusedFiles(context, fileUris.pickedUris);
};
