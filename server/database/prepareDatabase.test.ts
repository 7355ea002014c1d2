import { migrate } from "drizzle-orm/node-postgres/migrator";
import times from "lodash/times";
import { randomUUID } from "node:crypto";
import { cpSync, writeFileSync } from "node:fs";
import path from "node:path";

import {
  createTemporaryDatabase,
  type TemporaryDatabase,
} from "@/dev/server/localDatabases";
import {
  executeSql,
  FIXTURE_MANIFEST_PATH,
  startInstance,
} from "@/test/support/server/backends";
import {
  FUTURE_TIMESTAMP,
  PAST_TIMESTAMP,
  postTranslation,
} from "@/test/support/server/requests";
import { createTemporaryDirectory } from "@/test/support/temporaryDirectory";

import { runWithConnection } from "./connection";
import journal from "./migrations/meta/_journal.json";
import { prepareDatabase } from "./prepareDatabase";

let database: TemporaryDatabase;

beforeEach(async () => {
  database = await createTemporaryDatabase();
});
afterEach(() => database.drop());

test("instances that prepare an empty database concurrently seed each lesson once", async () => {
  await Promise.all(
    times(3, () => prepareDatabase(database.url, FIXTURE_MANIFEST_PATH)),
  );

  expect(
    await executeSql(database.url, "select id from lessons order by id"),
  ).toEqual([{ id: "fixture_coffee" }, { id: "fixture_train" }]);
});

describe("a database of release 1.0.0", () => {
  const RELEASED_MIGRATION_COUNT = 2;

  beforeEach(() => {
    const directory = createTemporaryDirectory();
    cpSync(path.join(__dirname, "migrations"), directory, { recursive: true });
    const entries = journal.entries.slice(0, RELEASED_MIGRATION_COUNT);
    writeFileSync(
      path.join(directory, "meta/_journal.json"),
      JSON.stringify({ ...journal, entries }),
    );
    return runWithConnection(database.url, (connection) =>
      migrate(connection, { migrationsFolder: directory }),
    );
  });

  test.each([
    ["an active", FUTURE_TIMESTAMP, 200],
    ["an expired", PAST_TIMESTAMP, 403],
  ])(
    "keeps the state of %s subscription",
    async (_state, expiresAt, expectedStatus) => {
      const installId = randomUUID();
      await executeSql(
        database.url,
        `insert into subscriptions values ('1', '${expiresAt}');
       insert into subscription_installs values ('1', '${installId}', now())`,
      );

      await prepareDatabase(database.url, FIXTURE_MANIFEST_PATH);

      const instance = await startInstance(database.url);
      expect((await postTranslation(instance, installId)).status).toBe(
        expectedStatus,
      );
    },
  );
});
