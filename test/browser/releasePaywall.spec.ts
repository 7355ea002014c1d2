import { getButton } from "./support/controls";
import { expect, test } from "./support/fixtures";

test.use({ entry: "release" });

test("the release web build refers to the phone app instead of selling", async ({
  page,
}) => {
  await page.goto("/premium");
  await expect(
    page.getByText("Subscriptions are sold in the phone app"),
  ).toBeVisible();
  await expect(getButton(page, "Subscribe")).toBeHidden();
});
