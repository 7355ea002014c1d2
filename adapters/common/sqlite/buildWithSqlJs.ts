import type { SqlJsStatic } from "sql.js";

import type { SqlScript } from "@/src/domain/sqlScript";

export const buildWithSqlJs = (
  sqlJs: SqlJsStatic,
  { schemaSql, statements }: SqlScript,
): Uint8Array => {
  const database = new sqlJs.Database();
  try {
    database.run(schemaSql);
    for (const { sql, parameters } of statements) database.run(sql, parameters);
    return database.export();
  } finally {
    database.close();
  }
};
