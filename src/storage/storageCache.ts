import { createStore, type StoreApi } from "zustand/vanilla";

import type { KeyValueStore } from "@/src/services/keyValueStore";

import { createCueStore, type CueStore } from "./cueStore";
import { readEntries } from "./entries";
import { type Entries, parseRecordKey, QUARANTINE_KEY_PREFIX } from "./keys";
import {
  applyRecordEntries,
  createRecordStore,
  type RecordStore,
} from "./recordStore";

/** What one instance holds in memory: all keys, all records and recently used cues. */
type StorageCache = {
  records: RecordStore;
  cueStore: CueStore;
  /** The serialized values that failed their schema and are not in quarantine yet, by key. */
  invalidValues: Map<string, string>;
  /** Incremented whenever a quarantine key changes. */
  quarantineVersion: StoreApi<number>;
  hasKey(key: string): boolean;
  listKeys(prefix: string): string[];
  /** `entries` must already be in the storage. */
  applyEntries(entries: Entries): void;
  /** Reads all keys and records again. An unchanged record keeps its object identity. */
  reloadAll(): Promise<void>;
};

export const createStorageCache = (store: KeyValueStore): StorageCache => {
  let storedKeys = new Set<string>();
  const hasKey = (key: string): boolean => storedKeys.has(key);
  const records = createRecordStore();
  const cueStore = createCueStore(store, hasKey);
  const invalidValues = new Map<string, string>();
  const quarantineVersion = createStore(() => 0);

  const applyEntries = (entries: Entries): void => {
    for (const [key, json] of entries) {
      if (json === null) storedKeys.delete(key);
      else storedKeys.add(key);
      invalidValues.delete(key);
    }
    cueStore.invalidateEntries(entries);
    for (const [key, json] of applyRecordEntries(records, entries))
      invalidValues.set(key, json);
    if (
      [...entries.keys()].some((key) => key.startsWith(QUARANTINE_KEY_PREFIX))
    )
      quarantineVersion.setState((version) => version + 1);
  };

  const serializeCachedRecord = (key: string): string | null => {
    const recordKey = parseRecordKey(key);
    const record =
      recordKey && records.getState()[recordKey.table].get(recordKey.id);
    return record ? JSON.stringify(record) : null;
  };

  return {
    records,
    cueStore,
    invalidValues,
    quarantineVersion,
    hasKey,
    listKeys: (prefix) =>
      [...storedKeys].filter((key) => key.startsWith(prefix)),
    applyEntries,

    async reloadAll() {
      const keys = new Set(await store.getAllKeys());
      const recordEntries = await readEntries(
        store,
        [...keys].filter(parseRecordKey),
      );
      const changedEntries: Entries = new Map(
        [...recordEntries].filter(
          ([key, json]) => json !== serializeCachedRecord(key),
        ),
      );
      for (const key of storedKeys) {
        if (!keys.has(key)) changedEntries.set(key, null);
      }
      storedKeys = keys;
      applyEntries(changedEntries);
    },
  };
};
