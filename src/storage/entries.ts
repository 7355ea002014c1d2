import chunk from "lodash/chunk";
import { z } from "zod";

import type { KeyValueStore } from "@/src/services/keyValueStore";

import { type Entries, TOMBSTONE_INDEX_KEY } from "./keys";

/** Marks a removed key, so that writes and removals can share one atomic `setMany`. */
const TOMBSTONE = "";

/** Each key is one SQL parameter, and the SQLite of Android 11 and earlier accepts 999. */
const MAX_KEYS_PER_READ = 999;

export const readEntries = async (
  store: KeyValueStore,
  keys: string[],
): Promise<Entries> => {
  const entries: Entries = new Map();
  for (const batch of chunk(keys, MAX_KEYS_PER_READ)) {
    const values = await store.getMany(batch);
    for (const key of batch)
      entries.set(key, values[key] === TOMBSTONE ? null : values[key]);
  }
  return entries;
};

/** Applies all of `entries` or none of them. */
export const writeEntries = async (
  store: KeyValueStore,
  entries: Entries,
): Promise<void> => {
  const removedKeys = [...entries.keys()].filter(
    (key) => entries.get(key) === null,
  );
  if (removedKeys.length === entries.size) {
    // A pure removal needs no free space, so it succeeds on a full disk.
    return store.removeMany(removedKeys);
  }
  const values = Object.fromEntries(
    [...entries].map(([key, value]) => [key, value ?? TOMBSTONE]),
  );
  if (removedKeys.length === 0) return store.setMany(values);

  await store.setMany({
    ...values,
    [TOMBSTONE_INDEX_KEY]: JSON.stringify(removedKeys),
  });
  // The change is committed at this point: a remaining tombstone reads as an absent key.
  await store
    .removeMany([...removedKeys, TOMBSTONE_INDEX_KEY])
    .catch(console.warn);
};

/** Returns undefined when `json` is malformed or does not match `schema`. */
export const parseEntry = <Value>(
  json: string,
  schema: z.ZodType<Value>,
): Value | undefined => {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
};

/** Removes the tombstones of a `writeEntries` call that was interrupted after its commit. */
export const removeTombstones = async (store: KeyValueStore): Promise<void> => {
  const { [TOMBSTONE_INDEX_KEY]: json } = await store.getMany([
    TOMBSTONE_INDEX_KEY,
  ]);
  if (!json) return;
  const keys = parseEntry(json, z.array(z.string())) ?? [];
  const values = await store.getMany(keys);
  await store.removeMany([
    ...keys.filter((key) => values[key] === TOMBSTONE),
    TOMBSTONE_INDEX_KEY,
  ]);
};
