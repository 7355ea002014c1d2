import partition from "lodash/partition";

import { UserFacingError } from "@/src/domain/errors";
import { parseEntry } from "@/src/storage/entries";
import {
  type QuarantinedValue,
  readStringField,
} from "@/src/storage/quarantine";
import {
  TABLE_SCHEMAS,
  type TableName,
  type TableRecord,
} from "@/src/storage/tables";
import type { Transaction } from "@/src/storage/transaction";

import type { AppContext } from "../appContext";
import { showToast } from "../toasts";

/** Returns false when `value` is still invalid, its key is in use or its media item is missing. */
const restoreRecord = (
  transaction: Transaction,
  value: QuarantinedValue,
): boolean => {
  if (!value.recordKey) return false;
  const { table, id } = value.recordKey;
  const record = parseEntry<TableRecord<TableName>>(
    value.json,
    TABLE_SCHEMAS[table],
  );
  if (!record || transaction.getRecord(table, id)) return false;
  const mediaId = readStringField(value, "mediaId");
  if (mediaId && !transaction.getRecord("mediaItems", mediaId)) return false;

  transaction.putRecord(table, id, record);
  transaction.deleteQuarantinedValue(value);
  return true;
};

/** Resolves to the number of records restored. */
const restoreValidRecords = async ({
  database,
}: AppContext): Promise<number> => {
  const values = await database.loadQuarantinedValues();
  if (values.length === 0) return 0;
  const [mediaItems, otherValues] = partition(
    values,
    ({ recordKey }) => recordKey?.table === "mediaItems",
  );
  return database.runTransaction((transaction) => {
    let restoredCount = 0;
    for (const value of [...mediaItems, ...otherValues]) {
      if (restoreRecord(transaction, value)) restoredCount++;
    }
    return restoredCount;
  });
};

/**
 * Restores the quarantined records that this release's schemas accept, and quarantines the records
 * that they reject. The next start-up finds neither, so each message appears once.
 */
export const updateQuarantine = async (context: AppContext): Promise<void> => {
  const { database } = context;
  const hasInvalidValues = database.listInvalidValues().length > 0;
  if ((await restoreValidRecords(context)) > 0)
    showToast(
      context,
      "Saved data that was set aside is back in your library.",
    );
  if (!hasInvalidValues) return;

  await database.quarantineInvalidValues();
  throw new UserFacingError(
    "Some saved data couldn't be read and was set aside in Settings. The rest of your library is intact.",
  );
};
