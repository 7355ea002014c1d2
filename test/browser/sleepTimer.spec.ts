import { chooseChapter, openAudiobook } from "./support/audiobook";
import { getButton, pressButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { getMediaPositionMs, getSheet, openFilm } from "./support/player";

test.use({ entry: "release" });

const startFilmCountdown = async (page) => {
  await openFilm(page);
  await pressButton(page, "Sound and picture");
  await pressButton(getSheet(page), "Sleep timer");
  await page.getByRole("radio", { name: "5 minutes", exact: true }).click();
};

test("an audiobook pauses at the end of its chapter", async ({ page }) => {
  await openAudiobook(page);
  await chooseChapter(page, "Nr. 34");
  await pressButton(page, "Sleep timer");
  await page.getByRole("radio", { name: "End of chapter" }).click();

  await pressButton(page, "Play");

  await expect
    .poll(() => getMediaPositionMs(page))
    .toBeGreaterThanOrEqual(20_000);
  await expect(getButton(page, "Play")).toBeVisible();
  await expect(page.locator("video")).toHaveJSProperty("ended", false);
});

test("a film's controls display a running countdown", async ({ page }) => {
  await startFilmCountdown(page);

  await expect(getButton(page, "Sleep timer")).toContainText("5 min");
});

test("a film pauses when its countdown expires", async ({ page }) => {
  await page.clock.install();
  await startFilmCountdown(page);
  await pressButton(page, "Play");
  await expect(getButton(page, "Pause")).toBeVisible();

  await page.clock.fastForward("05:00");

  await expect(page.locator("video")).toHaveJSProperty("paused", true);
  await expect(getButton(page, "Sleep timer")).toBeHidden();
});
