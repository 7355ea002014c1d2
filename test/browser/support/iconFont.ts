import { expect, type Page } from "@playwright/test";

/** Stopping the server or advancing the clock while the icon font loads raises an uncaught error. */
export const waitForIconFont = async (page: Page) => {
  const headerButton = page.getByRole("button").first();
  await expect(headerButton).toHaveText(/\S/);
  await page.evaluate(() => document.fonts.ready);
};
