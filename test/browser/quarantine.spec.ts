import { readFileSync } from "node:fs";

import { getButton, pressButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { buildFile, importFiles, listStoredFiles } from "./support/library";

test.beforeEach(async ({ page }) => {
  await page.goto("/");
  await importFiles(page, [buildFile("Sintel.mp4")]);
  await page.evaluate(async () => {
    const { keyValueStore } = window.services;
    const key = (await keyValueStore.getAllKeys()).find((storedKey) =>
      storedKey.startsWith("record/mediaItems/"),
    );
    const item = JSON.parse((await keyValueStore.getMany([key]))[key]);
    await keyValueStore.setMany({
      [key]: JSON.stringify({ ...item, durationMs: "invalid" }),
    });
  });
  await page.goto("/settings");
  await pressButton(page, "Unreadable data");
});

test("Settings names a quarantined record", async ({ page }) => {
  await expect(page.getByRole("dialog")).toContainText("1 library itemSintel");
});

test("the shared file holds the record", async ({ page }) => {
  const download = page.waitForEvent("download");
  await pressButton(page, "Share as a file");

  const { entries } = JSON.parse(
    readFileSync(await (await download).path(), "utf8"),
  );
  expect(Object.values(entries).map((json) => JSON.parse(json))).toMatchObject([
    { title: "Sintel", durationMs: "invalid" },
  ]);
});

test("deleting the record frees its file and hides the row", async ({
  page,
}) => {
  await pressButton(page, "Delete");
  await pressButton(page, "Delete for good");

  await expect.poll(() => listStoredFiles(page, "media")).toEqual([]);
  await expect(getButton(page, "Unreadable data")).toBeHidden();
});
