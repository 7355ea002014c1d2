export type SqlStatement = { sql: string; parameters: (string | number)[] };

/** The content of a new SQLite database. */
export type SqlScript = { schemaSql: string; statements: SqlStatement[] };
