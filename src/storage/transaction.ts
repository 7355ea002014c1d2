import type { CueContent } from "@/src/data/cue";

import { listCuePageKeys, serializeCuePages } from "./cuePages";
import {
  createCuePageKey,
  createDraftNamePrefix,
  createRecordKey,
  DOCUMENT_KEY_PREFIX,
  type Entries,
} from "./keys";
import { listPageKeys } from "./pages";
import type { QuarantinedValue } from "./quarantine";
import {
  TABLE_SCHEMAS,
  type TableName,
  type TableRecord,
  type Tables,
} from "./tables";

export type RecordReader = {
  getRecord<Table extends TableName>(
    table: Table,
    id: string,
  ): TableRecord<Table> | undefined;
};

/** Collects changes that commit together. `getRecord` sees the transaction's earlier changes. */
export type Transaction = RecordReader & {
  putRecord<Table extends TableName>(
    table: Table,
    id: string,
    record: TableRecord<Table>,
  ): void;
  /** Does nothing when the record does not exist. */
  updateRecord<Table extends TableName>(
    table: Table,
    id: string,
    changes: Partial<TableRecord<Table>>,
  ): void;
  /** Deleting a track also deletes its draft. */
  deleteRecord(table: TableName, id: string): void;
  /** `ownerId` is the id of a track or of a generation job. */
  appendCues(ownerId: string, cues: readonly CueContent[]): void;
  deleteCues(ownerId: string): void;
  /** Deletes the documents that hold the editor's unsaved changes to a track. */
  deleteDraft(trackId: string): void;
  /** A document is a JSON value under 1 MB that is read on demand instead of at start-up. */
  putDocument(name: string, value: unknown): void;
  deleteDocument(name: string): void;
  deleteQuarantinedValue(value: QuarantinedValue): void;
};

export const createTransaction = (
  tables: Tables,
  hasStoredKey: (key: string) => boolean,
): { transaction: Transaction; entries: Entries } => {
  const entries: Entries = new Map();
  const hasKey = (key: string): boolean =>
    entries.has(key) ? entries.get(key) !== null : hasStoredKey(key);

  const transaction: Transaction = {
    getRecord(table, id) {
      const json = entries.get(createRecordKey(table, id));
      if (json === undefined) return tables[table].get(id);
      return json === null ? undefined : JSON.parse(json);
    },
    putRecord(table, id, record) {
      entries.set(
        createRecordKey(table, id),
        JSON.stringify(TABLE_SCHEMAS[table].parse(record)),
      );
    },
    updateRecord(table, id, changes) {
      const record = transaction.getRecord(table, id);
      if (record) transaction.putRecord(table, id, { ...record, ...changes });
    },
    deleteRecord(table, id) {
      entries.set(createRecordKey(table, id), null);
      if (table === "tracks") transaction.deleteDraft(id);
    },
    appendCues(ownerId, cues) {
      const pageCount = listCuePageKeys(ownerId, hasKey).length;
      serializeCuePages(cues).forEach((page, index) =>
        entries.set(createCuePageKey(ownerId, pageCount + index), page),
      );
    },
    deleteCues(ownerId) {
      for (const key of listCuePageKeys(ownerId, hasKey))
        entries.set(key, null);
    },
    deleteDraft(trackId) {
      const createPageKey = (pageIndex: number): string =>
        DOCUMENT_KEY_PREFIX + createDraftNamePrefix(trackId) + pageIndex;
      for (const key of listPageKeys(createPageKey, hasKey))
        entries.set(key, null);
    },
    putDocument(name, value) {
      entries.set(DOCUMENT_KEY_PREFIX + name, JSON.stringify(value));
    },
    deleteDocument(name) {
      entries.set(DOCUMENT_KEY_PREFIX + name, null);
    },
    deleteQuarantinedValue({ key }) {
      entries.set(key, null);
    },
  };

  return { transaction, entries };
};
