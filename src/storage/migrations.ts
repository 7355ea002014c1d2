import { z } from "zod";

import { UserFacingError } from "@/src/domain/errors";
import type { KeyValueStore } from "@/src/services/keyValueStore";

import { parseEntry, writeEntries } from "./entries";
import { type Entries, FORMAT_VERSION_KEY } from "./keys";

/**
 * Reads one format version and returns the entries that turn it into the next. It must skip values
 * that are already upgraded, because a missing or damaged version number counts as 1.
 */
export type Migration = (store: KeyValueStore) => Promise<Entries>;

/** `MIGRATIONS[n]` upgrades format version n + 1 to n + 2. Append only. */
export const MIGRATIONS: Migration[] = [];

/** Upgrades `store` to the latest format. Each step commits atomically with its version number. */
export const migrateStorage = async (
  store: KeyValueStore,
  migrations: Migration[],
): Promise<void> => {
  const latestVersion = migrations.length + 1;
  const { [FORMAT_VERSION_KEY]: json } = await store.getMany([
    FORMAT_VERSION_KEY,
  ]);
  const storedVersion = parseEntry(json ?? "", z.int().positive());
  if (storedVersion === undefined) {
    const isFreshInstall = (await store.getAllKeys()).length === 0;
    await store.setMany({
      [FORMAT_VERSION_KEY]: String(isFreshInstall ? latestVersion : 1),
    });
    if (isFreshInstall) return;
  } else if (storedVersion > latestVersion) {
    throw new UserFacingError(
      "Your library was saved by a newer Cuewren. Update the app to open it.",
    );
  }
  for (let version = storedVersion ?? 1; version < latestVersion; version++) {
    const entries = await migrations[version - 1](store);
    await writeEntries(
      store,
      entries.set(FORMAT_VERSION_KEY, String(version + 1)),
    );
  }
};
