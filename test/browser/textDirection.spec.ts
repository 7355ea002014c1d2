import type { Locator } from "@playwright/test";

import { castToTv, test } from "./support/cast";
import { expect } from "./support/fixtures";
import {
  chooseSubtitleMenuRow,
  getSubtitleRows,
  openFilm,
} from "./support/player";
import { subscribeToPremium } from "./support/premium";

const ARABIC_LINE = "مرحبا!";

const expectRightToLeft = (locator: Locator) =>
  expect(locator).toHaveCSS("direction", "rtl");

test.beforeEach(async ({ page }) => {
  await subscribeToPremium(page);
  await openFilm(page, { trackA: [[0, 90_000, ARABIC_LINE]] });
});

test("an Arabic line is right-to-left in the list", async ({ page }) => {
  await expectRightToLeft(getSubtitleRows(page).getByText(ARABIC_LINE));
});

test("an Arabic line is right-to-left in the editor", async ({ page }) => {
  await chooseSubtitleMenuRow(page, "Edit");

  await expectRightToLeft(page.getByRole("textbox", { name: "Text" }));
});

test("an Arabic line is right-to-left on the TV", async ({ page, tv }) => {
  await castToTv(page, tv);

  await expectRightToLeft(tv.getByText(ARABIC_LINE));
});
