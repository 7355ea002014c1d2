import {
  drizzle,
  type NodePgDatabase,
  type NodePgQueryResultHKT,
} from "drizzle-orm/node-postgres";
import type { PgDatabase } from "drizzle-orm/pg-core";
import noop from "lodash/noop";
import { Client, Pool } from "pg";
import type { Logger } from "pino";

/** A pool, a single connection or a transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;
export type PooledDatabase = NodePgDatabase & { $client: Pool };

const CONNECTION_TIMEOUT_MS = 10_000;
const QUERY_TIMEOUT_MS = 10_000;
const DRIZZLE_OPTIONS = { casing: "snake_case" } as const;

/** Opens a pool that replaces dropped connections on demand. */
export const openDatabasePool = (
  databaseUrl: string,
  logger: Logger,
): PooledDatabase => {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    keepAlive: true,
  });
  // An "error" event without a listener ends the process. The pool emits it for an idle client.
  // A checked-out client emits it itself, and its queries reject with the same failure.
  pool.on("error", (error) =>
    logger.warn({ err: error }, "Idle database connection dropped"),
  );
  pool.on("connect", (client) => client.on("error", noop));
  return drizzle(pool, DRIZZLE_OPTIONS);
};

/** Replaces `database.transaction`, which never releases its client when BEGIN fails on a dropped connection. */
export const runPooledTransaction = async <Result>(
  database: PooledDatabase,
  operation: (transaction: Database) => Promise<Result>,
): Promise<Result> => {
  const client = await database.$client.connect();
  try {
    const result = await drizzle(client, DRIZZLE_OPTIONS).transaction(
      operation,
    );
    client.release();
    return result;
  } catch (error) {
    // After a query timeout the transaction may still be open, so the client is not reused.
    client.release(true);
    throw error;
  }
};

/** Runs `operation` on a dedicated connection that has no query timeout. */
export const runWithConnection = async <Result>(
  databaseUrl: string,
  operation: (database: NodePgDatabase) => Promise<Result>,
): Promise<Result> => {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  client.on("error", noop);
  await client.connect();
  try {
    return await operation(drizzle(client, DRIZZLE_OPTIONS));
  } finally {
    await client.end();
  }
};
