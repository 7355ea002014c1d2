import { openDatabaseAsync } from "expo-sqlite";

import type { Sqlite } from "@/src/services/sqlite";

export const createPhoneSqlite = (): Sqlite => ({
  async buildDatabase({ schemaSql, statements }) {
    // By default expo-sqlite shares one connection, and so one in-memory database, among callers.
    const database = await openDatabaseAsync(":memory:", {
      useNewConnection: true,
    });
    try {
      await database.execAsync(schemaSql);
      for (const { sql, parameters } of statements)
        await database.runAsync(sql, parameters);
      return await database.serializeAsync();
    } finally {
      await database.closeAsync();
    }
  },
});
