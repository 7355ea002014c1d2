import type { Page } from "@playwright/test";

import { getButton, pressButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import {
  buildFile,
  buildSubtitleFile,
  chooseItemOption,
  getLibraryRows,
  importFiles,
  openItem,
  submitName,
} from "./support/library";
import { chooseSubtitleMenuRow, closeAllSheets } from "./support/player";

const buildEpisodeFiles = (title: string) => [
  buildFile(`${title}.mp4`),
  buildSubtitleFile(`${title}.en.srt`, `${title} in English`),
  buildSubtitleFile(`${title}.es.srt`, `${title} en español`),
];

const playNextEpisode = async (page: Page) => {
  await page
    .locator("video")
    .evaluate((video: HTMLVideoElement) => (video.currentTime = 89.5));
  await pressButton(page, "Play next");
  await expect(page.getByRole("heading", { name: "Ep 2" })).toBeVisible();
  await expect(page.locator("video")).toHaveJSProperty("paused", false);
};

test.beforeEach(async ({ page }) => {
  await page.goto("/");
  await importFiles(page, ["Ep 1", "Ep 2"].flatMap(buildEpisodeFiles));
  await openItem(page, "Ep 1");
  await getButton(page, "Pause").waitFor();
});

test("Play next keeps the language of track A", async ({ page }) => {
  await chooseSubtitleMenuRow(page, "Track A");
  await page.getByRole("radio", { name: "Spanish" }).click();
  await expect(page.getByRole("dialog", { name: "Subtitles" })).toBeVisible();
  await closeAllSheets(page);

  await playNextEpisode(page);

  await expect(page.getByTestId("subtitle-a")).toHaveText("Ep 2 en español");
});

test("Play next stays in full screen", async ({ page }) => {
  await pressButton(page, "Full screen");

  await playNextEpisode(page);

  await expect(getButton(page, "Exit full screen")).toBeVisible();
});

test("an episode opened from the Library inherits the speed", async ({
  page,
}) => {
  await pressButton(page, "Speed");
  await page.getByRole("radio", { name: "0.75×" }).click();
  await closeAllSheets(page);
  await pressButton(page, "Back");

  await openItem(page, "Ep 2");

  await expect(page.locator("video")).toHaveJSProperty("playbackRate", 0.75);
});

test("a whole series moves to a new folder", async ({ page }) => {
  await pressButton(page, "Back");
  await chooseItemOption(page, "Ep 1", "Move to folder");

  await page.getByRole("switch", { name: "Move the whole series" }).click();
  await pressButton(page, "New folder");
  await submitName(page, "Evenings");

  await expect(getLibraryRows(page)).toContainText(["Evenings", "Evenings"]);
});
