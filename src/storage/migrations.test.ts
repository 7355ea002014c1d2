import { createMemoryKeyValueStore } from "@/test/support/createMemoryKeyValueStore";

import { migrateStorage } from "./migrations";

const createRenameMigration = (oldKey, newKey) => async (store) =>
  new Map([
    [oldKey, null],
    [newKey, store.entries.get(oldKey)],
  ]);

test("a fresh install starts at the latest version without migrating", async () => {
  const store = createMemoryKeyValueStore();
  await migrateStorage(store, [createRenameMigration("a", "b")]);
  expect(Object.fromEntries(store.entries)).toEqual({ "format-version": "2" });
});

test("runs the pending migrations in order", async () => {
  const store = createMemoryKeyValueStore({
    "format-version": "1",
    a: "value",
  });
  await migrateStorage(store, [
    createRenameMigration("a", "b"),
    createRenameMigration("b", "c"),
  ]);
  expect(Object.fromEntries(store.entries)).toEqual({
    "format-version": "3",
    c: "value",
  });
});

test("a failed migration leaves the last complete version", async () => {
  const store = createMemoryKeyValueStore({
    "format-version": "1",
    a: "value",
  });
  const migrations = [
    createRenameMigration("a", "b"),
    () => Promise.reject(new Error("killed")),
  ];
  await expect(migrateStorage(store, migrations)).rejects.toThrow("killed");
  expect(Object.fromEntries(store.entries)).toEqual({
    "format-version": "2",
    b: "value",
  });
});

test.each([undefined, "", "abc", "0", "-1", "1.5"])(
  "data with the format version %p is migrated from version 1",
  async (version) => {
    const store = createMemoryKeyValueStore({ a: "value" });
    if (version !== undefined) store.entries.set("format-version", version);
    await migrateStorage(store, [createRenameMigration("a", "b")]);
    expect(Object.fromEntries(store.entries)).toEqual({
      "format-version": "2",
      b: "value",
    });
  },
);
