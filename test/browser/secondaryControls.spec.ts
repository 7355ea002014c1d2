import { getButton, pressButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import {
  buildNumberedRows,
  chooseSubtitleMenuRow,
  closeAllSheets,
  getMediaPositionMs,
  getSheet,
  openFilm,
  openLineSheet,
} from "./support/player";
import { subscribeToPremium } from "./support/premium";
import { getPointIn, performSwipe } from "./support/touch";

const TEN_LINES = { trackA: buildNumberedRows("Zeile") };

test("Full screen enters and leaves the browser's full screen", async ({
  page,
}) => {
  await openFilm(page);

  await pressButton(page, "Full screen");
  await expect(page.locator(":fullscreen")).toHaveCount(1);

  await pressButton(page, "Exit full screen");
  await expect(page.locator(":fullscreen")).toHaveCount(0);
});

test("media without subtitles steps by 10 s", async ({ page }) => {
  await openFilm(page);

  await pressButton(page, "Forward 10 seconds");
  await pressButton(page, "Forward 10 seconds");
  await expect.poll(() => getMediaPositionMs(page)).toBe(20_000);

  await pressButton(page, "Rewind 10 seconds");
  await expect.poll(() => getMediaPositionMs(page)).toBe(10_000);
});

test("dragging a sheet's header down closes it", async ({ page }) => {
  await page.goto("/settings");
  await pressButton(page, "Translation language");
  const heading = getSheet(page).getByRole("heading");
  // Hovering waits for the end of the entrance animation.
  await heading.hover();

  await performSwipe(page, await getPointIn(heading), { y: 200 });

  await expect(getSheet(page)).toBeHidden();
});

test("Line padding is kept after a reload", async ({ page }) => {
  const slider = page.getByRole("slider", { name: "Line padding" });
  await page.goto("/settings");
  await slider.press("ArrowRight");
  await expect(slider).toHaveAttribute("aria-valuetext", "50 ms");
  // Writes are ordered, and the theme is displayed only once it is stored.
  await page.getByRole("radio", { name: "Dark" }).click();
  await expect(page.getByRole("radio", { name: "Dark" })).toBeChecked();

  await page.reload();

  await expect(slider).toHaveAttribute("aria-valuetext", "50 ms");
});

test("every screen of a deleted item leads to the Library", async ({
  page,
}) => {
  for (const path of [
    "generate",
    "translate",
    "edit/deleted",
    "export",
    "sync",
    "clip/a/0",
    "cast",
  ]) {
    await page.goto(`/watch/deleted/${path}`);
    await expect(getButton(page, "Go to Library"), path).toBeVisible();
  }
});

test.describe("with a stored speech model", () => {
  test.use({ standIns: ["speech"] });

  test("Storage deletes the model", async ({ page }) => {
    await page.goto("/settings/storage");

    await pressButton(page, "Delete the Fast model");
    await pressButton(getSheet(page), "Delete");

    await expect(page.getByText("None. A model is downloaded")).toBeVisible();
  });
});

test.describe("with Premium", () => {
  test.beforeEach(async ({ page }) => {
    await subscribeToPremium(page);
    await openFilm(page, TEN_LINES);
  });

  test("Share text passes the line to the share sheet", async ({ page }) => {
    const sharedTexts = await page.evaluateHandle(() => {
      const texts: string[] = [];
      navigator.canShare = () => true;
      navigator.share = async ({ text }) => void texts.push(text);
      return texts;
    });

    await pressButton(await openLineSheet(page, "Zeile 2"), "Share text");

    await expect.poll(() => sharedTexts.jsonValue()).toEqual(["Zeile 2"]);
  });

  test("Repeat options changes the repeat count", async ({ page }) => {
    await pressButton(page, "Repeat options");
    await pressButton(page, "Increase repeat count");
    await closeAllSheets(page);

    await expect(getButton(page, "Repeat options")).toContainText("×3");
  });

  test("a landscape phone sets the auto modes in a sheet", async ({ page }) => {
    await page.setViewportSize({ width: 844, height: 390 });

    await pressButton(page, "Auto modes");
    await page.getByRole("switch", { name: "Auto pause" }).click();
    await closeAllSheets(page);

    await expect(getButton(page, "Auto modes")).toContainText("Auto · 1");
  });

  test("each tool in the Subtitles menu opens its screen", async ({ page }) => {
    for (const name of [
      "Generate",
      "Translate",
      "Sync",
      "Edit",
      "Export",
      "Clips",
    ]) {
      await chooseSubtitleMenuRow(page, name);
      await expect(page).toHaveURL(new RegExp(`/${name.toLowerCase()}`));
      await pressButton(page, "Back");
    }
  });
});
