import { sql } from "drizzle-orm";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import path from "node:path";

import { runWithConnection } from "./connection";
import { importManifest, type ImportSummary } from "../lessons/importManifest";

const PREPARATION_LOCK_ID = 1;

/** Applies pending migrations, then imports the lesson manifest at `manifestPath`. Idempotent. */
export const prepareDatabase = (
  databaseUrl: string,
  manifestPath: string,
): Promise<ImportSummary> =>
  runWithConnection(databaseUrl, async (database) => {
    // Serialises instances that start together. Closing the connection releases the lock.
    await database.execute(
      sql`select pg_advisory_lock(${PREPARATION_LOCK_ID})`,
    );
    await migrate(database, {
      migrationsFolder: path.join(__dirname, "migrations"),
    });
    return importManifest(database, manifestPath);
  });
