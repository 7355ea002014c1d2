import { listClipFileUris } from "@/src/domain/clips/describeClip";
import { UserFacingError } from "@/src/domain/errors";
import { listConvertedUris } from "@/src/domain/library/itemFileUris";

import type { AppContext } from "../appContext";

/**
 * `convertedUri` stays in the record: it marks the original as unplayable, and
 * `getMediaFileStatus` reports the missing file so that it is converted again on demand.
 */
export const deleteConvertedCopies = async (
  { database, services }: AppContext,
  mediaId: string,
): Promise<void> => {
  const item = database.getRecord("mediaItems", mediaId);
  if (!item) return;
  if (
    item.source === "local" &&
    (await services.files.getFileSize(item.uri)) === null
  ) {
    throw new UserFacingError(
      "The original file is gone, so this is your only copy. To remove it, delete the item from your library.",
    );
  }
  // The files go first because the record update needs free space.
  for (const uri of listConvertedUris(item))
    await services.files.deleteFile(uri);
  await database.runTransaction((transaction) =>
    transaction.updateRecord("mediaItems", mediaId, { audioTrackCopy: null }),
  );
};

export const deleteItemClips = async (
  { database, services }: AppContext,
  mediaId: string,
): Promise<void> => {
  const clips = database
    .listRecords("clips")
    .filter((clip) => clip.mediaId === mediaId);
  await database.runTransaction((transaction) => {
    for (const clip of clips) transaction.deleteRecord("clips", clip.id);
  });
  for (const uri of clips.flatMap(listClipFileUris))
    await services.files.deleteFile(uri);
};
