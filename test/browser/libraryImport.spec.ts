import { readFileSync } from "node:fs";

import { getButton, pickFiles } from "./support/controls";
import { expect, test } from "./support/fixtures";
import {
  buildFile,
  buildSubtitleFile,
  FILM_PATH,
  getLibraryRows,
  importFiles,
  listStoredFiles,
  openItem,
} from "./support/library";

test.use({ entry: "release" });

test.beforeEach(({ page }) => page.goto("/"));

test("acceptance 1: an imported MP4 replaces the empty state with one row", async ({
  page,
}) => {
  await expect(page.getByText("No media yet")).toBeVisible();
  await importFiles(page, [FILM_PATH]);
  await expect(getLibraryRows(page)).toHaveText([/1:30.*film/]);
  await expect(page.getByText("No media yet")).toBeHidden();
});

test("subtitles attach to the episode with their name", async ({ page }) => {
  await importFiles(page, [
    buildFile("Ep 10.mp4"),
    buildSubtitleFile("Ep 2.es.srt"),
    buildFile("Ep 2.mp4"),
    buildSubtitleFile("Ep 10.fr.srt"),
  ]);
  await expect(getLibraryRows(page)).toHaveText([/Ep 2.*ES/, /Ep 10.*FR/]);
});

test("the thumbnail, media and tracks survive a reload", async ({ page }) => {
  await importFiles(page, [
    buildFile("film.mp4"),
    buildSubtitleFile("film.es.srt", "Hola"),
    buildSubtitleFile("film.en.srt", "Hello"),
  ]);
  await page.reload();
  await expect(getLibraryRows(page).locator("img")).not.toHaveJSProperty(
    "naturalWidth",
    0,
  );
  await openItem(page, "film");
  await expect(page.locator("video")).toHaveJSProperty("videoWidth", 320);
  await expect(page.getByTestId("subtitle-a")).toHaveText("Hola");
  await expect(page.getByTestId("subtitle-b")).toHaveText("Hello");
});

test("empty and truncated files are explained and do not stop the import", async ({
  page,
}) => {
  const truncatedFilm = readFileSync(FILM_PATH).subarray(0, 100_000);
  await importFiles(page, [
    buildFile("a.mp4", ""),
    buildFile("b.mp4", truncatedFilm),
    buildFile("complete.mp4"),
  ]);
  await expect(page.getByTestId("import-problems")).toContainText(
    /a\.mp4This file is empty.*b\.mp4.*incomplete/,
  );
  await expect(getLibraryRows(page)).toHaveText([/complete/]);
  expect(await listStoredFiles(page, "media")).toHaveLength(1);
});

test("a full disk is explained and leaves the library unchanged", async ({
  page,
  baseURL,
}) => {
  await importFiles(page, [buildFile("first.mp4")]);
  const session = await page.context().newCDPSession(page);
  const { usage } = await session.send("Storage.getUsageAndQuota", {
    origin: baseURL,
  });
  await session.send("Storage.overrideQuotaForOrigin", {
    origin: baseURL,
    quotaSize: usage + 100_000,
  });

  await importFiles(page, [buildFile("second.mp4")]);

  await expect(page.getByTestId("import-problems")).toContainText(
    "second.mp4Not enough storage",
  );
  expect(await listStoredFiles(page, "media")).toHaveLength(1);
  await page.reload();
  await expect(getLibraryRows(page)).toHaveText([/first/]);
});

test("two tabs import at once without overwriting each other", async ({
  page,
  context,
}) => {
  const otherPage = await context.newPage();
  await otherPage.goto("/");
  await Promise.all([
    importFiles(page, [buildFile("first.mp4")]),
    importFiles(otherPage, [buildFile("second.mp4")]),
  ]);
  await expect(getLibraryRows(otherPage)).toHaveCount(2);
  await page.reload();
  await expect(getLibraryRows(page)).toHaveCount(2);
});

test("Locate file restores a missing file and keeps its tracks", async ({
  page,
}) => {
  await importFiles(page, [
    buildFile("film.mp4"),
    buildSubtitleFile("film.srt", "Hola"),
  ]);
  await page.evaluate(async () =>
    (await navigator.storage.getDirectory()).removeEntry("media", {
      recursive: true,
    }),
  );
  await openItem(page, "film");
  await pickFiles(page, "Locate file", [buildFile("moved.mp4")]);
  await expect(page.locator("video")).toHaveJSProperty("videoWidth", 320);
  await expect(page.getByTestId("subtitle-a")).toHaveText("Hola");
});

test("denied storage is explained with Retry", async ({ page }) => {
  await page.evaluate(() => {
    navigator.storage.getDirectory = () =>
      Promise.reject(new DOMException("Denied", "SecurityError"));
  });
  await pickFiles(page, "Import", [FILM_PATH]);
  await expect(
    getButton(
      page.getByRole("dialog", { name: "Allow access to storage" }),
      "Retry",
    ),
  ).toBeVisible();
});
