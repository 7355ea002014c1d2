import { openDatabaseAsync } from "expo-sqlite";

import { createPhoneSqlite } from "./createPhoneSqlite";

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));

const DATABASE_BYTES = Uint8Array.of(1, 2);
const SCRIPT = {
  schemaSql: "CREATE TABLE words (text)",
  statements: [{ sql: "INSERT INTO words VALUES (?)", parameters: ["it's"] }],
};

const mockDatabase = () => {
  const database = {
    execAsync: jest.fn(),
    runAsync: jest.fn(),
    serializeAsync: async () => DATABASE_BYTES,
    closeAsync: jest.fn(),
  };
  jest.mocked(openDatabaseAsync).mockResolvedValue(database);
  return database;
};

test("returns the bytes of a private in-memory database", async () => {
  mockDatabase();
  expect(await createPhoneSqlite().buildDatabase(SCRIPT)).toBe(DATABASE_BYTES);
  expect(openDatabaseAsync).toHaveBeenCalledWith(":memory:", {
    useNewConnection: true,
  });
});

test("binds the parameters of a statement", async () => {
  const database = mockDatabase();
  await createPhoneSqlite().buildDatabase(SCRIPT);
  expect(database.runAsync.mock.calls).toEqual([
    ["INSERT INTO words VALUES (?)", ["it's"]],
  ]);
});

test("closes the database when a statement fails", async () => {
  const database = mockDatabase();
  database.runAsync.mockRejectedValue(new Error("out of memory"));
  await expect(createPhoneSqlite().buildDatabase(SCRIPT)).rejects.toThrow(
    "out of memory",
  );
  expect(database.closeAsync).toHaveBeenCalledTimes(1);
});
