import { RECORD_OWNED_DIRECTORIES } from "@/src/domain/files/appUri";

import type { AppContext } from "../appContext";
import { deleteUnreferencedFiles } from "./deleteUnreferencedFiles";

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
