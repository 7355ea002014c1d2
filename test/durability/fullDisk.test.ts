import { setImmediate as flushMicrotasks } from "node:timers/promises";

import { deleteClip } from "@/src/actions/clips/deleteClip";
import { deleteMediaItem } from "@/src/actions/library/deleteMediaItem";
import { createMemoryKeyValueStore } from "@/test/support/createMemoryKeyValueStore";

import { disableIntervals, launchApp, openApp } from "./support/launchApp";
import {
  createPopulatedDisk,
  generateFilmTrack,
  getFilm,
} from "./support/learnerActions";

let disk;

beforeEach(async () => {
  disableIntervals();
  disk = await createPopulatedDisk();
});

test("an app that starts on a full disk can delete an item", async () => {
  const keyValueStore = createMemoryKeyValueStore(
    Object.fromEntries(disk.entries),
  );
  keyValueStore.setMany = () => Promise.reject(new Error("SQLITE_FULL"));
  const { context } = await openApp(disk, { keyValueStore });
  await deleteMediaItem(context, getFilm(context).id);
  expect(getFilm(context)).toBeUndefined();
});

test("a damaged record does not block a deletion on a full disk", async () => {
  disk.entries.set("record/folders/damaged", "{");
  const { context, faults } = await openApp(disk);
  faults.injectFault({ type: "diskFull", writeIndex: 0 });
  await deleteMediaItem(context, getFilm(context).id);
  expect(getFilm(context)).toBeUndefined();
});

test("a job that a full disk stopped becomes resumable when the learner frees space", async () => {
  const { context, faults } = await launchApp(disk);
  faults.injectFault({ type: "diskFull", writeIndex: 4 });
  await expect(generateFilmTrack(context)).rejects.toThrow("free storage");
  await flushMicrotasks();

  faults.injectFault(null);
  await deleteClip(context, context.database.listRecords("clips")[0]);
  await flushMicrotasks();
  expect(context.database.listRecords("generationJobs")).toMatchObject([
    { state: "failed" },
  ]);
});
