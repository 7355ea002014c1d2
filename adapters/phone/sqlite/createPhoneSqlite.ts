import { openDatabaseAsync } from "expo-sqlite";

import type { Sqlite } from "@/src/services/sqlite";

export const createPhoneSqlite = (): Sqlite => ({
  async buildDatabase({ schemaSql, inserts }) {
    // By default expo-sqlite shares one connection, and so one in-memory database, among callers.
    const database = await openDatabaseAsync(":memory:", {
      useNewConnection: true,
    });
    try {
      await database.execAsync(schemaSql);
      await database.withTransactionAsync(async () => {
        for (const { sql, rows } of inserts) {
          const statement = await database.prepareAsync(sql);
          try {
            for (const row of rows) await statement.executeAsync(row);
          } finally {
            await statement.finalizeAsync();
          }
        }
      });
      return await database.serializeAsync();
    } finally {
      await database.closeAsync();
    }
  },
});
