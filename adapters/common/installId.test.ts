import { createMemoryKeyValueStore } from "@/test/support/createMemoryKeyValueStore";

import { createInstallIdGetter } from "./installId";

test("the install id survives a restart", async () => {
  const store = createMemoryKeyValueStore();
  await createInstallIdGetter(store, "first")();
  expect(await createInstallIdGetter(store, "second")()).toBe("first");
});

test("the install id is read from storage once", async () => {
  const store = createMemoryKeyValueStore();
  const getMany = jest.spyOn(store, "getMany");
  const getInstallId = createInstallIdGetter(store, "first");
  await getInstallId();
  await getInstallId();
  expect(getMany).toHaveBeenCalledTimes(1);
});
