import { UserFacingError } from "@/src/domain/errors";
import type { Database } from "@/src/storage/database";
import { deleteRecordWithDependents } from "@/src/storage/deleteRecordWithDependents";
import type { RecordReader, Transaction } from "@/src/storage/transaction";

import type { AppContext } from "../appContext";

const assertNameIsUnused = (
  database: Database,
  folderId: string,
  name: string,
): void => {
  const isNameUsed = database
    .listRecords("folders")
    .some(
      (folder) =>
        folder.id !== folderId &&
        folder.name.toLowerCase() === name.toLowerCase(),
    );
  if (isNameUsed)
    throw new UserFacingError("You already have a folder with this name");
};

const setFolderId = (
  transaction: Transaction,
  mediaIds: readonly string[],
  folderId: string | null,
): void => {
  for (const mediaId of mediaIds)
    transaction.updateRecord("mediaItems", mediaId, { folderId });
};

/** Creates a folder and moves the items `mediaIds` into it. */
export const createFolder = (
  { database, services }: AppContext,
  name: string,
  mediaIds: readonly string[] = [],
): Promise<void> =>
  database.runTransaction((transaction) => {
    const id = services.system.createId();
    assertNameIsUnused(database, id, name);
    transaction.putRecord("folders", id, {
      id,
      name,
      createdAt: new Date().toISOString(),
    });
    setFolderId(transaction, mediaIds, id);
  });

export const renameFolder = (
  { database }: AppContext,
  folderId: string,
  name: string,
): Promise<void> =>
  database.runTransaction((transaction) => {
    assertNameIsUnused(database, folderId, name);
    transaction.updateRecord("folders", folderId, { name });
  });

/** The folder's items stay in the library. */
export const deleteFolder = (
  { database }: AppContext,
  folderId: string,
): Promise<void> =>
  database.runTransaction((transaction) => {
    deleteRecordWithDependents(database, transaction, {
      table: "folders",
      id: folderId,
    });
  });

/** Returns null, the top level of the library, when the folder has been deleted. */
export const resolveFolderId = (
  reader: RecordReader,
  folderId: string | null,
): string | null =>
  folderId !== null && reader.getRecord("folders", folderId) ? folderId : null;

export const moveItemsToFolder = (
  { database }: AppContext,
  mediaIds: readonly string[],
  folderId: string | null,
): Promise<void> =>
  database.runTransaction((transaction) =>
    setFolderId(transaction, mediaIds, resolveFolderId(transaction, folderId)),
  );
