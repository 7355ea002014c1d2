import { expect, type Page } from "@playwright/test";

import { getButton, pressButton } from "./controls";
import { closeAllSheets, openFilm, openLineSheet } from "./player";

export const FIRST_LINE = "Wir sprechen über Häuser.";
export const SECOND_LINE = "Bis morgen!";

export const openTwoLineFilm = (page: Page) =>
  openFilm(page, {
    trackA: [
      [0, 1000, FIRST_LINE],
      [5000, 6000, SECOND_LINE],
    ],
    trackB: [
      [0, 1000, "We talk about houses."],
      [5000, 6000, "See you tomorrow!"],
    ],
  });

/** Saves the lines with `texts` from the open Player and ends on the Saved screen. */
export const saveListedLines = async (page: Page, texts: string[]) => {
  for (const text of texts) {
    const sheet = await openLineSheet(page, text);
    await pressButton(sheet, "Save line");
    await expect(getButton(sheet, "Saved")).toBeVisible();
    await closeAllSheets(page);
  }
  await pressButton(page, "Back");
  await pressButton(page, "Saved");
};

/** `saveListedLines` on a newly imported two-line film. */
export const saveLines = async (page: Page, texts: string[]) => {
  await openTwoLineFilm(page);
  await saveListedLines(page, texts);
};

/** Presses Export in the open export sheet and returns the path of the download. */
export const downloadPackage = async (page: Page) => {
  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: /^Export \d+ line/ }).click();
  return (await download).path();
};
