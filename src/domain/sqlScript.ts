export type SqlRow = (string | number)[];

/** The content of a new SQLite database. */
export type SqlScript = {
  schemaSql: string;
  /** Each statement runs once for each of its `rows`, which are bound as positional parameters. */
  inserts: { sql: string; rows: SqlRow[] }[];
};
