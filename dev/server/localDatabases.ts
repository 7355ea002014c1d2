import { runWithConnection } from "@/server/database/connection";
import { type Name, type SQL, sql } from "drizzle-orm";
import { randomBytes } from "node:crypto";
import os from "node:os";
import { DatabaseError } from "pg";

export type TemporaryDatabase = { url: string; drop(): Promise<void> };

const DEFAULT_DATABASE_URL = "postgresql://127.0.0.1:5432/cuewren_dev";
const MAINTENANCE_DATABASE = "postgres";
const MISSING_DATABASE_CODE = "3D000";

/** Returns `DATABASE_URL`, or the dev database on the local PostgreSQL server. */
export const getDevDatabaseUrl = (): string => {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  // pg falls back to the USER variable, which containers often lack.
  url.username ||= process.env.PGUSER ?? os.userInfo().username;
  return url.href;
};

const replaceDatabaseName = (databaseUrl: string, name: string): string => {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
};

const getDatabaseName = (databaseUrl: string): string =>
  decodeURIComponent(new URL(databaseUrl).pathname.slice(1));

/** Runs a statement about the database at `databaseUrl` while connected to another database. */
export const administerDatabase = async (
  databaseUrl: string,
  buildStatement: (databaseName: Name) => SQL,
): Promise<void> => {
  const statement = buildStatement(
    sql.identifier(getDatabaseName(databaseUrl)),
  );
  await runWithConnection(
    replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE),
    (database) => database.execute(statement),
  );
};

const createDatabase = (databaseUrl: string): Promise<void> =>
  administerDatabase(
    databaseUrl,
    (name) => sql`create database ${name} template template0 encoding 'UTF8'`,
  );

export const createDatabaseIfMissing = async (
  databaseUrl: string,
): Promise<void> => {
  try {
    await runWithConnection(databaseUrl, (database) =>
      database.execute(sql`select 1`),
    );
  } catch (error) {
    const isMissing =
      error instanceof DatabaseError && error.code === MISSING_DATABASE_CODE;
    if (!isMissing) throw error;
    await createDatabase(databaseUrl);
  }
};

/** Creates an empty database with a random name on the dev database's server. */
export const createTemporaryDatabase = async (): Promise<TemporaryDatabase> => {
  const url = replaceDatabaseName(
    getDevDatabaseUrl(),
    `cuewren_test_${randomBytes(8).toString("hex")}`,
  );
  try {
    await createDatabase(url);
  } catch (cause) {
    throw new Error(
      "Cannot create a test database; start PostgreSQL or set DATABASE_URL",
      { cause },
    );
  }
  return {
    url,
    drop: () =>
      administerDatabase(
        url,
        (name) => sql`drop database if exists ${name} with (force)`,
      ),
  };
};
