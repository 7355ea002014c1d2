import type { SqlJsStatic } from "sql.js";

import type { SqlScript } from "@/src/domain/sqlScript";

export const buildWithSqlJs = (
  sqlJs: SqlJsStatic,
  { schemaSql, inserts }: SqlScript,
): Uint8Array => {
  const database = new sqlJs.Database();
  try {
    database.run(schemaSql);
    database.run("BEGIN");
    for (const { sql, rows } of inserts) {
      const statement = database.prepare(sql);
      for (const row of rows) statement.run(row);
    }
    database.run("COMMIT");
    return database.export();
  } finally {
    // Closing also frees the prepared statements.
    database.close();
  }
};
