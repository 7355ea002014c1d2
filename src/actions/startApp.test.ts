import { createMemoryKeyValueStore } from "@/test/support/createMemoryKeyValueStore";
import { createTestServices } from "@/test/support/createTestContext";

import { runTask } from "./runTask";
import { startApp } from "./startApp";
import { runStartupActions } from "./startup/runStartupActions";

jest.mock("./startup/runStartupActions");

beforeEach(() => jest.clearAllMocks());

test("a second start returns the running context", async () => {
  const services = createTestServices();
  expect(await startApp(services)).toBe(await startApp(services));
});

test("a second start does not repeat the start-up actions", async () => {
  const services = createTestServices();
  await Promise.all([startApp(services), startApp(services)]);
  expect(runStartupActions).toHaveBeenCalledTimes(1);
});

test("a failed start can be repeated", async () => {
  const services = createTestServices({
    keyValueStore: createMemoryKeyValueStore({ "format-version": "99" }),
  });
  await expect(startApp(services)).rejects.toThrow(/newer Cuewren/);
  services.keyValueStore = createMemoryKeyValueStore();
  expect((await startApp(services)).services).toBe(services);
});

test("a task of the started app is background work", async () => {
  const setWork = jest.fn();
  const context = await startApp(
    createTestServices({ backgroundExecution: { setWork } }),
  );
  await runTask(context, { key: "import", label: "Importing" }, async () => {});
  expect(setWork.mock.calls[0][0].title).toBe("Importing");
});
