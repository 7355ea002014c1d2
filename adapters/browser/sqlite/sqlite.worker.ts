import { expose } from "comlink";
import initSqlJs, { type SqlJsStatic } from "sql.js";

import { buildWithSqlJs } from "@/adapters/common/sqlite/buildWithSqlJs";
import type { SqlScript } from "@/src/domain/sqlScript";

let sqlJs: SqlJsStatic;

const api = {
  async loadEngine(): Promise<void> {
    sqlJs = await initSqlJs({ locateFile: () => "/workers/sqlite.wasm" });
  },

  buildDatabase: (script: SqlScript): Uint8Array =>
    buildWithSqlJs(sqlJs, script),
};

export type SqliteWorkerApi = typeof api;

expose(api);
