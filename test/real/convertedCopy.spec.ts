import { execFileSync } from "node:child_process";

import { pressButton } from "../browser/support/controls";
import { expect, test } from "../browser/support/fixtures";
import {
  FILM_PATH,
  importFiles,
  listStoredFiles,
  openItem,
} from "../browser/support/library";

test.use({ entry: "release" });

test("an item opens again after its converted copy is deleted", async ({
  page,
}, testInfo) => {
  const aviPath = testInfo.outputPath("film.avi");
  execFileSync("ffmpeg", [
    "-v",
    "error",
    "-i",
    FILM_PATH,
    "-t",
    "4",
    "-c:v",
    "mpeg4",
    "-c:a",
    "libmp3lame",
    aviPath,
  ]);
  await page.goto("/");
  await importFiles(page, [aviPath]);
  await page.goto("/settings/storage");
  await pressButton(page, "Delete the converted copy of film");
  await pressButton(page, "Delete");
  await expect.poll(() => listStoredFiles(page, "converted")).toEqual([]);

  await page.goto("/");
  await openItem(page, "film");
  await pressButton(page, "Convert and open");

  await expect(page.locator("video")).toHaveJSProperty("videoWidth", 320, {
    timeout: 120_000,
  });
});
