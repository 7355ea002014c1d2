import {
  findAppUris,
  RECORD_OWNED_DIRECTORIES,
} from "@/src/domain/files/appUri";

import type { AppContext } from "../appContext";
import { deletePrivateFiles } from "../library/mediaFiles";

/** Deletes the private files among `uris` that no record, valid or not, refers to. */
export const deleteUnreferencedFiles = async (
  context: AppContext,
  uris: readonly string[],
): Promise<void> => {
  const { database } = context;
  // A value moves from invalid to quarantined to restored, so reading in this order misses none.
  const invalidValues = database.listInvalidValues();
  const quarantinedValues = await database.loadQuarantinedValues();
  // A transaction also sees the last commit of an instance that has just closed.
  const recordValues = await database.runTransaction(() =>
    Object.values(database.records.getState()).map((table) =>
      JSON.stringify([...table.values()]),
    ),
  );
  const referencedUris = new Set(
    [
      ...invalidValues,
      ...quarantinedValues.map(({ json }) => json),
      ...recordValues,
    ].flatMap(findAppUris),
  );
  await deletePrivateFiles(
    context,
    uris.filter((uri) => !referencedUris.has(uri)),
  );
};

/** Deletes the private files that an interrupted import, render or deletion left without a record. */
export const deleteOrphanFiles = async (context: AppContext): Promise<void> => {
  const { files, instanceCoordinator } = context.services;
  const storedUris = (
    await Promise.all(RECORD_OWNED_DIRECTORIES.map(files.listFiles))
  ).flat();
  const isOnlyInstance = await instanceCoordinator.isOnlyInstance();

  // Work in progress, here or in another instance, has files whose records are not committed yet.
  if (!isOnlyInstance || Object.keys(context.tasks.getState()).length > 0)
    return;
  await deleteUnreferencedFiles(context, storedUris);
};
