import { strFromU8, unzipSync } from "fflate";
import { readFileSync } from "node:fs";

import { CancellationError } from "@/src/domain/cancellation";
import { exportPackage } from "@/test/support/ankiExport";
import {
  createFreeContext,
  createPremiumContext,
} from "@/test/support/premiumContext";
import { seedSavedLine } from "@/test/support/savedLines";

import { ANKI_EXPORT_TASK_KEY, exportToAnki } from "./exportToAnki";

/** Returns the content of each media file by its name in Anki. */
const readPackageMedia = (packagePath) => {
  const {
    media,
    "collection.anki2": _collection,
    ...entries
  } = unzipSync(readFileSync(packagePath));
  const names = JSON.parse(strFromU8(media));
  return Object.fromEntries(
    Object.entries(entries).map(([index, bytes]) => [
      names[index],
      strFromU8(bytes),
    ]),
  );
};

test("a premium learner's package holds the audio and the frame", async () => {
  const context = await createPremiumContext();
  const { audioUri, frameUri } = await seedSavedLine(context);
  expect(readPackageMedia(await exportPackage(context))).toEqual({
    "cuewren-line-1.m4a": audioUri,
    "cuewren-line-1.jpg": frameUri,
  });
});

test("a free learner's package holds no audio", async () => {
  const context = await createFreeContext();
  const { frameUri } = await seedSavedLine(context);
  expect(readPackageMedia(await exportPackage(context))).toEqual({
    "cuewren-line-1.jpg": frameUri,
  });
});

test("names every file correctly across several batches", async () => {
  const context = await createFreeContext();
  const expectedMedia = {};
  for (let index = 0; index < 70; index++) {
    const { frameUri } = await seedSavedLine(context, { id: `line-${index}` });
    expectedMedia[`cuewren-line-${index}.jpg`] = frameUri;
  }
  expect(readPackageMedia(await exportPackage(context))).toEqual(expectedMedia);
});

test("writes media before it has read all files", async () => {
  const context = await createPremiumContext();
  for (let index = 0; index < 40; index++)
    await seedSavedLine(context, { id: `line-${index}` });
  const { files } = context.services;
  const readFile = jest.spyOn(files, "readFile");
  jest.spyOn(files, "openWriter").mockResolvedValue({
    writeBytes: () => Promise.reject(new Error("first write")),
    close: async () => {},
  });
  await expect(exportPackage(context)).rejects.toThrow("first write");
  expect(readFile.mock.calls.length).toBeLessThan(80);
});

test("more than 4 GB of media is refused before any file is read", async () => {
  const context = await createPremiumContext();
  const line = await seedSavedLine(context, { startMs: 0, endMs: 30_000 });
  const { files } = context.services;
  jest.spyOn(files, "getFileSize").mockResolvedValue(250_000);
  const readFile = jest.spyOn(files, "readFile");
  await expect(exportToAnki(context, Array(10_000).fill(line))).rejects.toThrow(
    "up to 4 GB",
  );
  expect(readFile).not.toHaveBeenCalled();
});

test("the package is deleted after it was shared", async () => {
  const context = await createFreeContext();
  await seedSavedLine(context);
  await exportPackage(context);
  expect(await context.services.files.listFiles("temporary")).toEqual([]);
});

test("a cancelled export leaves no file", async () => {
  const context = await createFreeContext();
  await seedSavedLine(context);
  const exporting = exportPackage(context);
  context.tasks.getState()[ANKI_EXPORT_TASK_KEY].cancelTask();
  await expect(exporting).rejects.toThrow(CancellationError);
  expect(await context.services.files.listFiles("temporary")).toEqual([]);
});
