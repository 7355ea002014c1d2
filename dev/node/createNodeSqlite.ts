import { buildWithSqlJs } from "@/adapters/common/sqlite/buildWithSqlJs";
import type { Sqlite } from "@/src/services/sqlite";
import initSqlJs from "sql.js";

export const createNodeSqlite = (): Sqlite => ({
  buildDatabase: async (script) => buildWithSqlJs(await initSqlJs(), script),
});
