import { UserFacingError } from "@/src/domain/errors";
import type { KeyValueStore } from "@/src/services/keyValueStore";

import { readEntries, writeEntries } from "./entries";
import { type Entries, FORMAT_VERSION_KEY } from "./keys";

/** Reads one format version and returns the entries that turn it into the next. */
export type Migration = (store: KeyValueStore) => Promise<Entries>;

/** `MIGRATIONS[n]` upgrades format version n + 1 to n + 2. Append only. */
export const MIGRATIONS: Migration[] = [];

/** Upgrades `store` to the latest format. Each step commits atomically with its version number. */
export const migrateStorage = async (
  store: KeyValueStore,
  migrations: Migration[],
): Promise<void> => {
  const latestVersion = migrations.length + 1;
  const storedVersion = (await readEntries(store, [FORMAT_VERSION_KEY])).get(
    FORMAT_VERSION_KEY,
  );
  if (!storedVersion) {
    return store.setMany({ [FORMAT_VERSION_KEY]: String(latestVersion) });
  }
  if (Number(storedVersion) > latestVersion) {
    throw new UserFacingError(
      "Your library was saved by a newer Cuewren. Update the app to open it.",
    );
  }
  for (
    let version = Number(storedVersion);
    version < latestVersion;
    version++
  ) {
    const entries = await migrations[version - 1](store);
    await writeEntries(
      store,
      entries.set(FORMAT_VERSION_KEY, String(version + 1)),
    );
  }
};
