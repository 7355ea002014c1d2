import { pressButton } from "./support/controls";
import { expect, test } from "./support/fixtures";

test.use({ entry: "release" });

test("the home screen has the three tabs", async ({ page }) => {
  await page.goto("/");
  await expect(page.getByRole("tab")).toHaveText([
    "Library",
    "Stream",
    "Practice",
  ]);
});

test("Back leads home from a screen that was opened by its address", async ({
  page,
}) => {
  await page.goto("/settings");
  await pressButton(page, "Back");
  await expect(
    page.getByRole("tab", { name: "Library", selected: true }),
  ).toBeVisible();
});
