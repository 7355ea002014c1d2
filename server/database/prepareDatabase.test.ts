import times from "lodash/times";

import {
  createTemporaryDatabase,
  type TemporaryDatabase,
} from "@/dev/server/localDatabases";
import {
  executeSql,
  FIXTURE_MANIFEST_PATH,
} from "@/test/support/server/backends";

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
