import { createStore, type StoreApi } from "zustand/vanilla";

import { parseEntry } from "./entries";
import { type Entries, parseRecordKey } from "./keys";
import { TABLE_SCHEMAS, type TableName, type Tables } from "./tables";

export type RecordStore = StoreApi<Tables>;

export const createRecordStore = (): RecordStore => {
  const emptyTables = Object.keys(TABLE_SCHEMAS).map((table) => [
    table,
    new Map(),
  ]);
  return createStore<Tables>(() => Object.fromEntries(emptyTables));
};

/** Publishes the records among `entries` in one update and returns the entries that fail their schema. */
export const applyRecordEntries = (
  store: RecordStore,
  entries: Entries,
): Map<string, string> => {
  const changedTables: Partial<Record<TableName, Map<string, unknown>>> = {};
  const invalidEntries = new Map<string, string>();

  for (const [key, json] of entries) {
    const recordKey = parseRecordKey(key);
    if (!recordKey) continue;
    const { table, id } = recordKey;
    const records = (changedTables[table] ??= new Map<string, unknown>(
      store.getState()[table],
    ));
    const record =
      json === null
        ? undefined
        : parseEntry<unknown>(json, TABLE_SCHEMAS[table]);
    if (record !== undefined) {
      records.set(id, record);
      continue;
    }
    records.delete(id);
    if (json !== null) invalidEntries.set(key, json);
  }

  if (Object.keys(changedTables).length > 0)
    store.setState(changedTables as Partial<Tables>);
  return invalidEntries;
};
