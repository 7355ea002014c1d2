import {
  findAppUris,
  RECORD_OWNED_DIRECTORIES,
} from "@/src/domain/files/appUri";

import type { AppContext } from "../appContext";
import { deletePrivateFiles } from "../library/mediaFiles";

/** Deletes the private files that an interrupted import, render or deletion left without a record. */
export const deleteOrphanFiles = async (context: AppContext): Promise<void> => {
  const { services, database, tasks } = context;
  const { files, instanceCoordinator } = services;
  const storedUris = (
    await Promise.all(RECORD_OWNED_DIRECTORIES.map(files.listFiles))
  ).flat();
  const isOnlyInstance = await instanceCoordinator.isOnlyInstance();
  const quarantinedValues = await database.loadQuarantinedValues();

  // Work in progress, here or in another instance, has files whose records are not committed yet.
  if (!isOnlyInstance || Object.keys(tasks.getState()).length > 0) return;

  // A transaction also sees the last commit of an instance that has just closed.
  const recordValues = await database.runTransaction(() =>
    Object.values(database.records.getState()).map((table) =>
      JSON.stringify([...table.values()]),
    ),
  );
  const referencedUris = new Set(
    [...recordValues, ...quarantinedValues].flatMap(findAppUris),
  );
  await deletePrivateFiles(
    context,
    storedUris.filter((uri) => !referencedUris.has(uri)),
  );
};
