import type { Page } from "@playwright/test";

import { getButton, pressButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import {
  getMediaPositionMs,
  getSheet,
  getSubtitleRow,
  pauseAtStart,
} from "./support/player";

test.use({
  entry: "release",
  backendOptions: { lessonManifestPath: "test/fixtures/lessons/manifest.json" },
});

const COFFEE_LESSON = "Ordering coffee";
const TRAIN_LESSON = "At the station";
const OFFLINE_MESSAGE = "Practice needs a connection";

const selectOption = (page: Page, name: string) =>
  page.getByRole("radio", { name, exact: true }).click();

test.beforeEach(async ({ page }) => {
  await page.goto("/learn");
  await expect(getButton(page, COFFEE_LESSON)).toBeVisible();
});

test.afterEach(({ backend }) => backend.resume());

test("a lesson opens with its original and the learner's language", async ({
  page,
}) => {
  await pressButton(page, "My language: English");
  await selectOption(page, "German");
  await pressButton(page, COFFEE_LESSON);
  await pauseAtStart(page);
  await expect(page.getByTestId("subtitle-a")).toHaveText(
    "Un café, por favor.",
  );
  await expect(page.getByTestId("subtitle-b")).toHaveText(
    "Einen Kaffee, bitte.",
  );
});

test("a reopened lesson resumes at its position", async ({ page }) => {
  await pressButton(page, COFFEE_LESSON);
  await pauseAtStart(page);
  await getSubtitleRow(page, "¿Con leche?").click();
  await expect.poll(() => getMediaPositionMs(page)).toBe(3000);
  await pressButton(page, "Back");

  await pressButton(page, COFFEE_LESSON);
  const getFirstPlayedSecond = () =>
    page
      .locator("video")
      .evaluate(
        ({ played }: HTMLVideoElement) =>
          played.length > 0 && Math.round(played.start(0)),
      );
  await expect.poll(getFirstPlayedSecond).toBe(3);
});

test("level and topic narrow the grid", async ({ page }) => {
  await selectOption(page, "B1");
  await expect(getButton(page, COFFEE_LESSON)).toBeHidden();
  await expect(getButton(page, TRAIN_LESSON)).toBeVisible();

  await selectOption(page, "Food");
  await expect(page.getByText("No lessons match")).toBeVisible();

  await pressButton(page, "Show all lessons");
  await expect(getButton(page, COFFEE_LESSON)).toBeVisible();
});

test("the spoken language narrows the grid", async ({ page }) => {
  await pressButton(page, "Spoken in: Any language");
  await selectOption(page, "Spanish");
  await expect(getButton(page, COFFEE_LESSON)).toBeVisible();
  await expect(getButton(page, TRAIN_LESSON)).toBeHidden();
});

test("a lesson shows its credit and licence", async ({ page }) => {
  await pressButton(page, `Credit and licence of ${COFFEE_LESSON}`);
  await expect(getSheet(page)).toContainText("Test fixture");
  await expect(getSheet(page)).toContainText("CC0 1.0");
});

test("Practice follows the device going offline and online", async ({
  page,
  context,
}) => {
  await context.setOffline(true);
  await expect(page.getByText(OFFLINE_MESSAGE)).toBeVisible();
  await context.setOffline(false);
  await expect(getButton(page, COFFEE_LESSON)).toBeVisible();
});

test("Retry loads the catalogue after a server outage", async ({
  page,
  backend,
}) => {
  await page.goto("/");
  await backend.suspend();
  await page.getByRole("tab", { name: "Practice" }).click();
  await expect(page.getByText(OFFLINE_MESSAGE)).toBeVisible();

  await backend.resume();
  await pressButton(page, "Retry");
  await expect(getButton(page, COFFEE_LESSON)).toBeVisible();
});

test("Retry opens a lesson after a server outage", async ({
  page,
  backend,
}) => {
  await backend.suspend();
  await pressButton(page, COFFEE_LESSON);
  await expect(page.getByText(OFFLINE_MESSAGE)).toBeVisible();

  await backend.resume();
  await pressButton(page, "Retry");
  await expect(getSubtitleRow(page, "¿Con leche?")).toBeVisible();
});
