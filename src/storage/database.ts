import PQueue from "p-queue";
import type { z } from "zod";

import type { Cue } from "@/src/data/cue";
import { UserFacingError } from "@/src/domain/errors";
import type { Services } from "@/src/services/services";

import { createCueStore, type CueStore } from "./cueStore";
import { parseEntry, readEntries, writeEntries } from "./entries";
import {
  createRecordKey,
  DOCUMENT_KEY_PREFIX,
  type Entries,
  parseRecordKey,
  QUARANTINE_KEY_PREFIX,
} from "./keys";
import { migrateStorage, MIGRATIONS } from "./migrations";
import {
  applyRecordEntries,
  createRecordStore,
  type RecordStore,
} from "./recordStore";
import type { TableName, TableRecord } from "./tables";
import {
  createTransaction,
  type RecordReader,
  type Transaction,
} from "./transaction";

export type Database = RecordReader & {
  records: RecordStore;
  cueVersions: CueStore["versions"];
  /** The number of records that failed their schema when the database was opened. */
  invalidRecordCount: number;
  listRecords<Table extends TableName>(table: Table): TableRecord<Table>[];
  /** Reads a record from storage again, ahead of a pending notification from another instance. */
  reloadRecord(table: TableName, id: string): Promise<void>;
  loadCues(ownerId: string): Promise<Cue[]>;
  /** Returns undefined when the document is missing or fails `schema`. */
  loadDocument<Value>(
    name: string,
    schema: z.ZodType<Value>,
  ): Promise<Value | undefined>;
  listDocumentNames(prefix: string): string[];
  /** Returns the serialized values that failed their schema, now or earlier. */
  loadQuarantinedValues(): Promise<string[]>;
  /**
   * Commits the changes made by the synchronous `applyChanges` atomically. Transactions run one at
   * a time, and the stores change only after the write has succeeded.
   */
  runTransaction<Result>(
    applyChanges: (transaction: Transaction) => Result,
  ): Promise<Result>;
};

type DatabaseServices = Pick<Services, "keyValueStore" | "instanceCoordinator">;

export const openDatabase = async ({
  keyValueStore,
  instanceCoordinator,
}: DatabaseServices): Promise<Database> => {
  const queue = new PQueue({ concurrency: 1 });
  const storedKeys = new Set<string>();
  const hasKey = (key: string): boolean => storedKeys.has(key);
  const listKeys = (prefix: string): string[] =>
    [...storedKeys].filter((key) => key.startsWith(prefix));
  const records = createRecordStore();
  const cueStore = createCueStore(keyValueStore, hasKey);

  // Moves of invalid values to quarantine keys. They commit with the next write, which therefore
  // cannot overwrite an invalid value without preserving it.
  const pendingQuarantine: Entries = new Map();
  const quarantineEntry = (key: string, json: string): void => {
    pendingQuarantine
      .set(`${QUARANTINE_KEY_PREFIX}${Date.now()}/${key}`, json)
      .set(key, null);
  };

  const publishEntries = (entries: Entries): number => {
    for (const [key, json] of entries) {
      if (json === null) storedKeys.delete(key);
      else storedKeys.add(key);
      pendingQuarantine.delete(key);
    }
    cueStore.invalidateEntries(entries);
    const invalidEntries = applyRecordEntries(records, entries);
    for (const [key, json] of invalidEntries) quarantineEntry(key, json);
    return invalidEntries.size;
  };

  const commitEntries = async (changedEntries: Entries): Promise<void> => {
    const entries = new Map([...pendingQuarantine, ...changedEntries]);
    if (entries.size === 0) return;
    try {
      await instanceCoordinator.runWithWriteLock(() =>
        writeEntries(keyValueStore, entries),
      );
    } catch (cause) {
      throw new UserFacingError(
        "Couldn't save that change. Check that your device has free storage.",
        { cause },
      );
    }
    publishEntries(entries);
    instanceCoordinator.broadcastChangedKeys([...entries.keys()]);
  };

  const initialLoad = queue.add(async () => {
    await instanceCoordinator.runWithWriteLock(() =>
      migrateStorage(keyValueStore, MIGRATIONS),
    );
    const keys = await keyValueStore.getAllKeys();
    for (const key of keys) storedKeys.add(key);
    return publishEntries(
      await readEntries(keyValueStore, keys.filter(parseRecordKey)),
    );
  });
  const reloadKeys = (keys: string[]): Promise<void> =>
    queue.add(async () => {
      publishEntries(await readEntries(keyValueStore, keys));
    });
  instanceCoordinator.addChangedKeysListener((keys) => {
    reloadKeys(keys).catch(console.error);
  });

  return {
    records,
    cueVersions: cueStore.versions,
    invalidRecordCount: await initialLoad,
    getRecord: (table, id) => records.getState()[table].get(id),
    listRecords: (table) => [...records.getState()[table].values()],
    reloadRecord: (table, id) => reloadKeys([createRecordKey(table, id)]),
    loadCues: (ownerId) => queue.add(() => cueStore.loadCues(ownerId)),

    loadDocument: (name, schema) =>
      queue.add(async () => {
        const key = DOCUMENT_KEY_PREFIX + name;
        const json = hasKey(key)
          ? (await readEntries(keyValueStore, [key])).get(key)
          : null;
        if (!json) return undefined;
        const value = parseEntry(json, schema);
        if (value === undefined) quarantineEntry(key, json);
        return value;
      }),

    listDocumentNames: (prefix) =>
      listKeys(DOCUMENT_KEY_PREFIX + prefix).map((key) =>
        key.slice(DOCUMENT_KEY_PREFIX.length),
      ),

    loadQuarantinedValues: () =>
      queue.add(async () => {
        const entries = await readEntries(
          keyValueStore,
          listKeys(QUARANTINE_KEY_PREFIX),
        );
        return [...entries.values(), ...pendingQuarantine.values()].filter(
          (json) => json !== null,
        );
      }),

    runTransaction: (applyChanges) =>
      queue.add(async () => {
        const { transaction, entries } = createTransaction(
          records.getState(),
          hasKey,
        );
        const result = applyChanges(transaction);
        await commitEntries(entries);
        return result;
      }),
  };
};
