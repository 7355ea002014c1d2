import { openDatabaseAsync } from "expo-sqlite";

import { createPhoneSqlite } from "./createPhoneSqlite";

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));

const DATABASE_BYTES = Uint8Array.of(1, 2);
const SCRIPT = {
  schemaSql: "CREATE TABLE words (text)",
  inserts: [{ sql: "INSERT INTO words VALUES (?)", rows: [["it's"], ["b"]] }],
};

const mockDatabase = () => {
  const statement = { executeAsync: jest.fn(), finalizeAsync: jest.fn() };
  const database = {
    execAsync: jest.fn(),
    withTransactionAsync: (operation) => operation(),
    prepareAsync: async () => statement,
    serializeAsync: async () => DATABASE_BYTES,
    closeAsync: jest.fn(),
  };
  jest.mocked(openDatabaseAsync).mockResolvedValue(database);
  return { database, statement };
};

test("returns the bytes of a private in-memory database", async () => {
  mockDatabase();
  expect(await createPhoneSqlite().buildDatabase(SCRIPT)).toBe(DATABASE_BYTES);
  expect(openDatabaseAsync).toHaveBeenCalledWith(":memory:", {
    useNewConnection: true,
  });
});

test("binds each row as parameters", async () => {
  const { statement } = mockDatabase();
  await createPhoneSqlite().buildDatabase(SCRIPT);
  expect(statement.executeAsync.mock.calls).toEqual([[["it's"]], [["b"]]]);
});

test("frees the statement and the database when an insert fails", async () => {
  const { database, statement } = mockDatabase();
  statement.executeAsync.mockRejectedValue(new Error("out of memory"));
  await expect(createPhoneSqlite().buildDatabase(SCRIPT)).rejects.toThrow(
    "out of memory",
  );
  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
  expect(database.closeAsync).toHaveBeenCalledTimes(1);
});
