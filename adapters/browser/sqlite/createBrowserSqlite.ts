import type { Sqlite } from "@/src/services/sqlite";

import type { SqliteWorkerApi } from "./sqlite.worker";
import { startWorker } from "../workers/startWorker";
import { WorkerLoadError } from "../workers/workerErrors";

export const createBrowserSqlite = (): Sqlite => ({
  async buildDatabase(script) {
    const worker = startWorker<SqliteWorkerApi>("sqlite");
    try {
      await worker
        .callWorker((api) => api.loadEngine())
        .catch((cause: unknown) => {
          throw new WorkerLoadError({ cause });
        });
      return await worker.callWorker((api) => api.buildDatabase(script));
    } finally {
      worker.terminateWorker();
    }
  },
});
