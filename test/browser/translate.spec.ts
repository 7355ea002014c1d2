import type { Page } from "@playwright/test";

import { getButton, pressButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import {
  buildNumberedRows,
  chooseSubtitleMenuRow,
  getSubtitleRow,
  openFilm,
  openLineSheet,
} from "./support/player";
import { completePurchase, subscribeToPremium } from "./support/premium";

// Each line has 48 or 49 characters, so ten lines fill a batch.
const ROWS = buildNumberedRows(
  "Dies ist ein recht langer Satz mit der Nummer:",
  40,
  2000,
);
const LINES = ROWS.map(([, , text]) => text);

const isTranslateUrl = (url: URL) => url.pathname === "/translate";

/** Returns the batches that are sent from now on. `handleRequest` runs before each, with its index. */
const recordBatches = async (
  page: Page,
  handleRequest?: (index: number) => unknown,
) => {
  const batches: string[][] = [];
  await page.route(isTranslateUrl, async (route) => {
    batches.push(route.request().postDataJSON().texts);
    await handleRequest?.(batches.length - 1);
    await route.continue();
  });
  return batches;
};

const stallAfterFirstBatch = (page: Page) =>
  recordBatches(page, (index) => index > 0 && new Promise(() => {}));

const startTranslation = async (page: Page) => {
  await chooseSubtitleMenuRow(page, "Translate");
  await page.waitForURL(/translate$/);
  await pressButton(page, "Translate");
};

test.afterEach(({ backend }) => backend.resume());

test("a free learner who follows a link to Translate can subscribe and continue", async ({
  page,
}) => {
  const mediaId = await openFilm(page, { trackA: ROWS });
  await page.goto(`/watch/${mediaId}/translate`);
  await pressButton(page, "See Premium");
  await completePurchase(page);
  await expect(getButton(page, "Translate")).toBeEnabled();
});

test.describe("with Premium", () => {
  test.beforeEach(async ({ page }) => {
    await subscribeToPremium(page);
    await openFilm(page, { trackA: ROWS });
  });

  test("a track is translated into a language found by its own name", async ({
    page,
  }) => {
    await chooseSubtitleMenuRow(page, "Translate");
    await pressButton(
      page.getByRole("group", { name: "Translate into" }),
      "English",
    );
    await page.getByLabel("Search languages").fill("日本");
    await page.getByRole("radio", { name: "Japanese" }).click();
    await pressButton(page, "Translate");
    await expect(getSubtitleRow(page, `[ja] ${LINES[0]}`)).toBeVisible();
    await expect(page.getByTestId("subtitle-b")).toHaveText(`[ja] ${LINES[0]}`);
  });

  test("translation starts at the playhead", async ({ page }) => {
    const batches = await recordBatches(page);
    await getSubtitleRow(page, LINES[2]).click();
    await startTranslation(page);
    await expect.poll(() => batches[0]).toEqual(LINES.slice(2, 12));
  });

  test("after the server stops, Retry sends only the missing lines", async ({
    page,
    backend,
  }) => {
    await recordBatches(page, (index) => index > 0 && backend.suspend());
    await startTranslation(page);
    await expect(
      page.getByText("Translation needs a connection"),
    ).toBeVisible();
    await expect(page.getByText("10 of 40 lines are translated")).toBeVisible();

    await backend.resume();
    const retriedBatches = await recordBatches(page);
    await pressButton(page, "Retry");
    await expect(getSubtitleRow(page, `[en] ${LINES[0]}`)).toBeVisible();
    expect(retriedBatches.flat().sort()).toEqual(LINES.slice(10));
  });

  test("the first lines can be watched while the rest is translated", async ({
    page,
  }) => {
    await stallAfterFirstBatch(page);
    await startTranslation(page);
    await pressButton(page, "Keep watching");
    await expect(getSubtitleRow(page, `[en] ${LINES[0]}`)).toBeVisible();
  });

  test("Cancel leaves no translated track", async ({ page }) => {
    await stallAfterFirstBatch(page);
    await startTranslation(page);
    await expect(page.getByText("25%")).toBeVisible();
    await pressButton(page, "Cancel");
    await expect(getButton(page, "Translate")).toBeVisible();
    await pressButton(page, "Back");
    await expect(page.getByTestId("subtitle-a")).toBeVisible();
    await expect(page.getByTestId("subtitle-b")).toBeHidden();
  });

  test("a refusal shows its message", async ({ page }) => {
    await page.route(isTranslateUrl, (route) =>
      route.fulfill({
        status: 429,
        json: { message: "Today's limit is used up" },
      }),
    );
    await startTranslation(page);
    await expect(page.getByRole("alert")).toHaveText(
      "Today's limit is used up",
    );
  });

  test("the line sheet translates its line", async ({ page }) => {
    const sheet = await openLineSheet(page, LINES[0]);
    await pressButton(sheet, "Translate");
    await expect(sheet.getByText(`[en] ${LINES[0]}`)).toBeVisible();
  });

  test("the line sheet translates a selection", async ({ page }) => {
    const sheet = await openLineSheet(page, LINES[0]);
    await sheet.getByRole("textbox").dblclick({ position: { x: 30, y: 15 } });
    await pressButton(sheet, "Translate selection");
    await expect(sheet.getByText("[en] Dies", { exact: true })).toBeVisible();
  });
});
