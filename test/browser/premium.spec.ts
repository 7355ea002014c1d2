import { getButton, pressButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { getPaywallHeading, subscribeToPremium } from "./support/premium";

const EIGHT_DAYS_MS = 8 * 24 * 60 * 60 * 1000;
const VERIFY_URL = "**/entitlement/verify";

test.afterEach(({ backend }) => backend.resume());

test("the Paywall lists the requested feature first, with the price", async ({
  page,
}) => {
  await page.goto("/premium?feature=export");
  await expect(page.getByRole("listitem")).toHaveCount(9);
  await expect(page.getByRole("listitem").first()).toContainText("Export");
  await expect(page.getByText("$4.99 every month")).toBeVisible();
});

test("the Paywall links to the privacy policy", async ({ page }) => {
  await page.goto("/premium");
  await page.getByRole("link", { name: "Privacy policy" }).click();
  await expect(page).toHaveURL("/settings/privacy");
});

test("a subscription survives a restart without verification", async ({
  page,
}) => {
  await subscribeToPremium(page);
  await page.route(VERIFY_URL, (route) => route.abort());
  await page.goto("/premium");
  await expect(page.getByText("You have Premium")).toBeVisible();
});

test("a pending payment is explained on the Paywall", async ({ page }) => {
  await page.goto("/premium");
  await page.evaluate(() => {
    window.services.billing.purchase = async () => ({ status: "pending" });
  });
  await pressButton(page, "Subscribe");
  await expect(page.getByText("waiting for approval")).toBeVisible();
});

test("Restore completes a purchase that the server could not verify", async ({
  page,
  backend,
}) => {
  await page.goto("/premium");
  await backend.suspend();
  await pressButton(page, "Subscribe");
  await expect(
    page.getByText("Your purchase isn't confirmed yet"),
  ).toBeVisible();

  await backend.resume();
  await pressButton(page, "Restore");
  await expect(getPaywallHeading(page)).toBeHidden();
});

test.describe("after 8 days offline in an open app", () => {
  test.beforeEach(async ({ page }) => {
    await page.clock.install();
    await subscribeToPremium(page);
    await page.route(VERIFY_URL, (route) => route.abort());
    await page.goto("/premium");
    await expect(page.getByText("You have Premium")).toBeVisible();
    await page.clock.fastForward(EIGHT_DAYS_MS);
  });

  test("premium lapses", async ({ page }) => {
    await expect(
      page.getByText("Go online to confirm your subscription"),
    ).toBeVisible();
  });

  test("turning the clock back does not revive premium", async ({ page }) => {
    await expect(getButton(page, "Subscribe")).toBeVisible();
    await page.clock.setSystemTime(Date.now());
    await page.reload();
    await expect(
      page.getByText("Go online to confirm your subscription"),
    ).toBeVisible();
  });

  test("going online revives premium", async ({ page }) => {
    await expect(getButton(page, "Retry")).toBeVisible();
    await page.unroute(VERIFY_URL);
    await pressButton(page, "Retry");
    await expect(page.getByText("You have Premium")).toBeVisible();
  });
});
