import type { Page } from "@playwright/test";

import { getButton, pickFiles, pressButton } from "./support/controls";
import { test as base, expect } from "./support/fixtures";
import { buildFile, listStoredFiles } from "./support/library";
import {
  buildSrt,
  getSheet,
  openLineSheet,
  pauseAtStart,
} from "./support/player";
import { FIRST_LINE } from "./support/savedLines";
import { startStreamServer } from "./support/streamServer";

const test = base.extend<{ streamOrigin: string }>({
  async streamOrigin({ page }, provideFixture) {
    const server = await startStreamServer();
    await page.goto("/stream");
    await provideFixture(server.url);
    server.stop();
  },
});

test.use({ entry: "release" });

const saveStreamLine = async (page: Page, url: string) => {
  await page.getByRole("textbox", { name: "Web address" }).fill(url);
  await pressButton(page, "Play");
  await pauseAtStart(page);
  await pickFiles(
    page,
    "Load a file",
    buildFile("film.de.srt", buildSrt([[0, 1000, FIRST_LINE]])),
  );
  await pressButton(await openLineSheet(page, FIRST_LINE), "Save line");
};

test("a readable stream's line is saved with its audio and frame", async ({
  page,
  streamOrigin,
}) => {
  await saveStreamLine(page, `${streamOrigin}/cors/film.mp4`);
  await expect(getButton(getSheet(page), "Saved")).toBeVisible();
  expect(await listStoredFiles(page, "saved-lines")).toHaveLength(2);
});

test("a playback-only stream's line is saved as text, and the learner is told", async ({
  page,
  streamOrigin,
}) => {
  await saveStreamLine(page, `${streamOrigin}/film.mp4`);
  await expect(
    page.getByText("The text is saved, but not the sound."),
  ).toBeVisible();
  await expect(getButton(page, "Saved without sound")).toBeVisible();
  await page.goto("/saved/review");
  await expect(page.getByTestId("review-card")).toContainText(FIRST_LINE);
});
