import { listClipFileUris } from "@/src/domain/clips/describeClip";

import type { Database } from "./database";
import type { RecordKey } from "./keys";
import type { Transaction } from "./transaction";

const deleteMediaDependents = (
  database: Database,
  transaction: Transaction,
  mediaId: string,
): string[] => {
  const belongsToItem = (record: { mediaId: string }): boolean =>
    record.mediaId === mediaId;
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
  return clips.flatMap(listClipFileUris);
};

const clearTrackSlots = (
  database: Database,
  transaction: Transaction,
  trackId: string,
): void => {
  for (const prefs of database.listRecords("playerPrefs")) {
    for (const field of ["trackAId", "trackBId"] as const) {
      if (prefs[field] === trackId)
        transaction.updateRecord("playerPrefs", prefs.mediaId, {
          [field]: null,
        });
    }
  }
};

const moveItemsOutOfFolder = (
  database: Database,
  transaction: Transaction,
  folderId: string,
): void => {
  for (const item of database.listRecords("mediaItems")) {
    if (item.folderId === folderId)
      transaction.updateRecord("mediaItems", item.id, { folderId: null });
  }
};

/**
 * Deletes a record, which need not exist, with the records and cues that it owns, and clears the
 * references to it. Returns the URIs of the owned records' files, to delete after the commit.
 */
export const deleteRecordWithDependents = (
  database: Database,
  transaction: Transaction,
  { table, id }: RecordKey,
): string[] => {
  transaction.deleteRecord(table, id);
  // A finished job has the same id as its track, which then owns the cues.
  const ownsCues =
    table === "tracks" ||
    (table === "generationJobs" && !transaction.getRecord("tracks", id));
  if (ownsCues) transaction.deleteCues(id);
  if (table === "tracks") clearTrackSlots(database, transaction, id);
  if (table === "folders") moveItemsOutOfFolder(database, transaction, id);
  return table === "mediaItems"
    ? deleteMediaDependents(database, transaction, id)
    : [];
};
