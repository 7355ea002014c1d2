import { expect, type Page } from "@playwright/test";

import { pressButton } from "./controls";

export const getPaywallHeading = (page: Page) =>
  page.getByRole("heading", { name: "Cuewren Premium" });

/** Subscribes on the open Paywall and waits until it has returned to the previous screen. */
export const completePurchase = async (page: Page) => {
  await pressButton(page, "Subscribe");
  await expect(getPaywallHeading(page)).toBeHidden();
};

/** Loads the app, subscribes through the dev store and ends on the Library. Premium survives `page.goto`. */
export const subscribeToPremium = async (page: Page) => {
  await page.goto("/premium");
  await completePurchase(page);
};
