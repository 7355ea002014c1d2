import { findAppUris } from "@/src/domain/files/appUri";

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
