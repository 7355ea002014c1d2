import { listClipFileUris } from "@/src/domain/clips/describeClip";
import { listItemFileUris } from "@/src/domain/library/itemFileUris";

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
  const belongsToItem = (record: { mediaId: string }): boolean =>
    record.mediaId === mediaId;

  const fileUris = await database.runTransaction((transaction) => {
    const item = transaction.getRecord("mediaItems", mediaId);
    if (!item) return { ownedUris: [], pickedUris: [] };
    transaction.deleteRecord("mediaItems", mediaId);
    transaction.deleteRecord("playerPrefs", mediaId);
    transaction.deleteRecord("streamEntries", mediaId);
    for (const table of ["tracks", "generationJobs"] as const) {
      for (const { id } of database.listRecords(table).filter(belongsToItem)) {
        transaction.deleteRecord(table, id);
        transaction.deleteCues(id);
      }
    }
    const clips = database.listRecords("clips").filter(belongsToItem);
    for (const clip of clips) transaction.deleteRecord("clips", clip.id);
    return {
      ownedUris: [
        ...listItemFileUris(item),
        ...clips.flatMap(listClipFileUris),
      ],
      pickedUris: item.source === "local" ? [item.uri] : [],
    };
  });

  await deletePrivateFiles(context, fileUris.ownedUris);
  await releaseUnusedFiles(context, fileUris.pickedUris);
};
