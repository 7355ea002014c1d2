import { pressButton } from "./support/controls";
import { downloadMedia } from "./support/downloadMedia";
import { expect, test } from "./support/fixtures";
import { openFilm, openLineSheet } from "./support/player";
import { completePurchase, getPaywallHeading } from "./support/premium";

test("Share audio opens the Paywall, and after a purchase shares the line as AAC", async ({
  page,
}) => {
  await openFilm(page, { trackA: [[3000, 5000, "Hallo"]] });
  await pressButton(await openLineSheet(page, "Hallo"), "Share audio");
  await expect(getPaywallHeading(page)).toBeVisible();
  await completePurchase(page);

  const extract = await downloadMedia(page, "Share audio");

  expect(extract).toMatchObject({ fileName: "Film 0.03.m4a", codecs: ["aac"] });
  expect(Math.abs(extract.durationMs - 2150)).toBeLessThan(100);
});
