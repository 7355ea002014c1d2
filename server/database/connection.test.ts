import {
  createTemporaryDatabase,
  type TemporaryDatabase,
} from "@/dev/server/localDatabases";

import {
  openDatabasePool,
  type PooledDatabase,
  runPooledTransaction,
} from "./connection";
import { createLogger } from "../logging";

let temporaryDatabase: TemporaryDatabase;
let database: PooledDatabase;

beforeEach(async () => {
  temporaryDatabase = await createTemporaryDatabase();
  database = openDatabasePool(temporaryDatabase.url, createLogger("silent"));
});
afterEach(async () => {
  await database.$client.end();
  await temporaryDatabase.drop();
});

test("discards a connection that drops during a transaction", async () => {
  const result = runPooledTransaction(database, (transaction) =>
    transaction.execute("select pg_terminate_backend(pg_backend_pid())"),
  );

  await expect(result).rejects.toThrow();
  expect(database.$client.totalCount).toBe(0);
});

test("discards a connection that drops before a transaction begins", async () => {
  database.$client.once("acquire", (client) =>
    client.connection.stream.destroy(),
  );

  await expect(runPooledTransaction(database, async () => {})).rejects.toThrow(
    "begin",
  );
  expect(database.$client.totalCount).toBe(0);
});
