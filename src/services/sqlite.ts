import type { SqlScript } from "@/src/domain/sqlScript";

export type Sqlite = {
  /** Runs `script` in an empty in-memory database and returns the bytes of its database file. */
  buildDatabase(script: SqlScript): Promise<Uint8Array>;
};
