import { pressButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import {
  getMediaPositionMs,
  getSubtitleRow,
  pauseAtStart,
} from "./support/player";

test.use({ entry: "release" });

test.beforeEach(async ({ page }) => {
  await page.goto("/learn");
  await pressButton(page, "En el mercado");
});

test("a bundled lesson opens with its original and its translation", async ({
  page,
}) => {
  const originalText = "Un kilo de naranjas, por favor.";
  await pauseAtStart(page);
  await getSubtitleRow(page, originalText).click();
  await expect(page.getByTestId("subtitle-a")).toHaveText(originalText);
  await expect(page.getByTestId("subtitle-b")).toHaveText(
    "A kilo of oranges, please.",
  );
});

test("the video of a bundled lesson plays", async ({ page }) => {
  await expect(page.locator("video")).toHaveJSProperty("videoWidth", 960);
  await expect.poll(() => getMediaPositionMs(page)).toBeGreaterThan(0);
});
