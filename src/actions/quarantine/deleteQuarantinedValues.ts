import { findAppUris } from "@/src/domain/files/appUri";
import type { Database } from "@/src/storage/database";
import { deleteRecordWithDependents } from "@/src/storage/deleteRecordWithDependents";
import type { QuarantinedValue } from "@/src/storage/quarantine";
import type { Transaction } from "@/src/storage/transaction";

import type { AppContext } from "../appContext";
import { deleteUnreferencedFiles } from "../startup/deleteUnreferencedFiles";

/** Returns the URIs of the files that `value` and its dependents refer to. */
const deleteValue = (
  database: Database,
  transaction: Transaction,
  value: QuarantinedValue,
): string[] => {
  const { recordKey, json } = value;
  transaction.deleteQuarantinedValue(value);
  // A newer record with the same key owns the dependents.
  if (!recordKey || transaction.getRecord(recordKey.table, recordKey.id))
    return findAppUris(json);
  return [
    ...findAppUris(json),
    ...deleteRecordWithDependents(database, transaction, recordKey),
  ];
};

/** Deletes `values` with the records, cues and private files that belong to them alone. */
export const deleteQuarantinedValues = async (
  context: AppContext,
  values: readonly QuarantinedValue[],
): Promise<void> => {
  const { database } = context;
  const fileUris = await database.runTransaction((transaction) =>
    values.flatMap((value) => deleteValue(database, transaction, value)),
  );
  await deleteUnreferencedFiles(context, fileUris);
};
