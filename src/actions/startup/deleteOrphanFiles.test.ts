import { createMemoryKeyValueStore } from "@/test/support/createMemoryKeyValueStore";
import {
  createTestContext,
  seedMediaItem,
} from "@/test/support/createTestContext";

import { runTask } from "../runTask";
import { deleteOrphanFiles } from "./deleteOrphanFiles";

const FILE_URI = "app://media/media-1.mp4";

const createContextWithFile = async (serviceOverrides?) => {
  const context = await createTestContext(serviceOverrides);
  await context.services.files.writeFile(FILE_URI, new Uint8Array(1));
  return context;
};

test("deletes a file that no record refers to", async () => {
  const context = await createContextWithFile();
  await deleteOrphanFiles(context);
  expect(await context.services.files.listFiles("media")).toEqual([]);
});

test("keeps a file that a record refers to", async () => {
  const context = await createContextWithFile();
  await seedMediaItem(context, { uri: FILE_URI });
  await deleteOrphanFiles(context);
  expect(await context.services.files.listFiles("media")).toEqual([FILE_URI]);
});

test("keeps the file of a quarantined record", async () => {
  const keyValueStore = createMemoryKeyValueStore({
    "record/mediaItems/media-1": `{"uri":"${FILE_URI}"}`,
  });
  const context = await createContextWithFile({ keyValueStore });
  await deleteOrphanFiles(context);
  expect(await context.services.files.listFiles("media")).toEqual([FILE_URI]);
});

test("keeps files while a task is running", async () => {
  const context = await createContextWithFile();
  await runTask(context, { key: "import", label: "Importing" }, () =>
    deleteOrphanFiles(context),
  );
  expect(await context.services.files.listFiles("media")).toEqual([FILE_URI]);
});

test("keeps files while another instance is open", async () => {
  const context = await createContextWithFile();
  jest
    .spyOn(context.services.instanceCoordinator, "isOnlyInstance")
    .mockResolvedValue(false);
  await deleteOrphanFiles(context);
  expect(await context.services.files.listFiles("media")).toEqual([FILE_URI]);
});
