import PQueue from "p-queue";
import type { z } from "zod";
import type { StoreApi } from "zustand/vanilla";

import type { Cue } from "@/src/data/cue";
import { UserFacingError } from "@/src/domain/errors";
import type { Services } from "@/src/services/services";

import type { CueStore } from "./cueStore";
import {
  parseEntry,
  readEntries,
  removeTombstones,
  writeEntries,
} from "./entries";
import {
  DOCUMENT_KEY_PREFIX,
  type Entries,
  LAST_WRITER_KEY,
  QUARANTINE_KEY_PREFIX,
} from "./keys";
import { migrateStorage, MIGRATIONS } from "./migrations";
import {
  createQuarantineKey,
  parseQuarantineEntries,
  type QuarantinedValue,
} from "./quarantine";
import type { RecordStore } from "./recordStore";
import { createStorageCache } from "./storageCache";
import type { TableName, TableRecord } from "./tables";
import {
  createTransaction,
  type RecordReader,
  type Transaction,
} from "./transaction";

export type Database = RecordReader & {
  records: RecordStore;
  cueVersions: CueStore["versions"];
  quarantineVersion: StoreApi<number>;
  listRecords<Table extends TableName>(table: Table): TableRecord<Table>[];
  loadCues(ownerId: string): Promise<Cue[]>;
  /** Returns undefined when the document is missing or fails `schema`. */
  loadDocument<Value>(
    name: string,
    schema: z.ZodType<Value>,
  ): Promise<Value | undefined>;
  /** `loadDocument` for each of `names`, in one read. */
  loadDocuments<Value>(
    names: string[],
    schema: z.ZodType<Value>,
  ): Promise<(Value | undefined)[]>;
  listDocumentNames(prefix: string): string[];
  /** Returns the serialized values that failed their schema and are not in quarantine yet. */
  listInvalidValues(): string[];
  loadQuarantinedValues(): Promise<QuarantinedValue[]>;
  /** Moves the values that failed their schema to quarantine keys. */
  quarantineInvalidValues(): Promise<void>;
  /**
   * Commits the changes made by the synchronous `applyChanges` atomically. Transactions run one at
   * a time across all instances, and each reads the records that the earlier ones committed. The
   * stores change only after the write has succeeded.
   */
  runTransaction<Result>(
    applyChanges: (transaction: Transaction) => Result,
  ): Promise<Result>;
};

type DatabaseServices = Pick<
  Services,
  "keyValueStore" | "instanceCoordinator" | "system"
>;

const throwWriteError = (cause: unknown): never => {
  throw new UserFacingError(
    "Couldn't save that change. Check that your device has free storage.",
    { cause },
  );
};

export const openDatabase = async ({
  keyValueStore,
  instanceCoordinator,
  system,
}: DatabaseServices): Promise<Database> => {
  const instanceId = system.createId();
  const queue = new PQueue({ concurrency: 1 });
  const cache = createStorageCache(keyValueStore);
  const { records, cueStore, invalidValues } = cache;

  // On a full disk the key is removed instead, which also makes the other instances reload.
  const registerAsLastWriter = (): Promise<void> =>
    keyValueStore
      .setMany({ [LAST_WRITER_KEY]: instanceId })
      .catch(() => keyValueStore.removeMany([LAST_WRITER_KEY]));

  /** The write lock can arrive before the notification of another instance's last commit. */
  const reloadStaleCache = async (): Promise<void> => {
    const values = await keyValueStore.getMany([LAST_WRITER_KEY]);
    if (values[LAST_WRITER_KEY] === instanceId) return;
    // Rejects when the other instance is a newer release that has upgraded the format.
    await migrateStorage(keyValueStore, MIGRATIONS);
    await cache.reloadAll();
    await registerAsLastWriter().catch(throwWriteError);
  };

  const runExclusively = <Result>(
    operation: () => Promise<Result>,
  ): Promise<Result> =>
    queue.add(() => instanceCoordinator.runWithWriteLock(operation));

  /** An invalid value that `changedEntries` replaces moves to quarantine in the same write. */
  const commitEntries = async (changedEntries: Entries): Promise<void> => {
    if (changedEntries.size === 0) return;
    const entries = new Map(changedEntries);
    for (const [key, json] of invalidValues) {
      if (entries.has(key)) entries.set(createQuarantineKey(key), json);
    }
    await writeEntries(keyValueStore, entries).catch(throwWriteError);
    instanceCoordinator.broadcastChangedKeys([...entries.keys()]);
    cache.applyEntries(entries);
  };

  const loadDocuments: Database["loadDocuments"] = (names, schema) =>
    queue.add(async () => {
      const keys = names.map((name) => DOCUMENT_KEY_PREFIX + name);
      const entries = await readEntries(
        keyValueStore,
        keys.filter(cache.hasKey),
      );
      return keys.map((key) => {
        const json = entries.get(key);
        if (!json) return undefined;
        const value = parseEntry(json, schema);
        if (value === undefined) invalidValues.set(key, json);
        return value;
      });
    });

  const initialLoad = runExclusively(async () => {
    // The library must open on a full disk, so the two housekeeping writes are allowed to fail.
    await removeTombstones(keyValueStore).catch(console.warn);
    await migrateStorage(keyValueStore, MIGRATIONS);
    await cache.reloadAll();
    await registerAsLastWriter().catch(console.warn);
  });
  instanceCoordinator.addChangedKeysListener((keys) => {
    queue
      .add(async () =>
        cache.applyEntries(await readEntries(keyValueStore, keys)),
      )
      .catch(console.error);
  });
  await initialLoad;

  return {
    records,
    cueVersions: cueStore.versions,
    quarantineVersion: cache.quarantineVersion,
    getRecord: (table, id) => records.getState()[table].get(id),
    listRecords: (table) => [...records.getState()[table].values()],
    loadCues: (ownerId) => queue.add(() => cueStore.loadCues(ownerId)),

    loadDocuments,
    loadDocument: async (name, schema) =>
      (await loadDocuments([name], schema))[0],

    listDocumentNames: (prefix) =>
      cache
        .listKeys(DOCUMENT_KEY_PREFIX + prefix)
        .map((key) => key.slice(DOCUMENT_KEY_PREFIX.length)),

    listInvalidValues: () => [...invalidValues.values()],

    loadQuarantinedValues: () =>
      queue.add(async () =>
        parseQuarantineEntries(
          await readEntries(
            keyValueStore,
            cache.listKeys(QUARANTINE_KEY_PREFIX),
          ),
        ),
      ),

    quarantineInvalidValues: () =>
      runExclusively(async () => {
        await reloadStaleCache();
        await commitEntries(
          new Map([...invalidValues.keys()].map((key) => [key, null])),
        );
      }),

    runTransaction: (applyChanges) =>
      runExclusively(async () => {
        await reloadStaleCache();
        const { transaction, entries } = createTransaction(
          records.getState(),
          cache.hasKey,
        );
        const result = applyChanges(transaction);
        await commitEntries(entries);
        return result;
      }),
  };
};
