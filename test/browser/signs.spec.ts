import type { Page } from "@playwright/test";

import { castToTv, pauseTv, test } from "./support/cast";
import { expect } from "./support/fixtures";
import { buildFile, importFiles, openItem } from "./support/library";
import { getSheet } from "./support/player";

const SCRIPT = String.raw`[Script Info]
[Events]
Format: Start, End, Style, Text
Dialogue: 0:00:00.00,0:01:30.00,Default,おはよう
Dialogue: 0:00:00.00,0:01:30.00,Sign,{\pos(320,40)}職員室
`;

const getSign = (page: Page) => page.getByTestId("subtitle-sign-a");

test.beforeEach(async ({ page }) => {
  await page.goto("/");
  await importFiles(page, [
    buildFile("Film.mp4"),
    buildFile("Film.ja.ass", SCRIPT),
  ]);
  await openItem(page, "Film");
});

test("the Player displays a sign at the top of the picture", async ({
  page,
}) => {
  await expect(page.getByTestId("subtitle-a")).toHaveText("おはよう");

  const pictureBounds = await page.getByTestId("picture").boundingBox();
  const signBounds = await getSign(page).boundingBox();
  expect(signBounds.y - pictureBounds.y).toBeLessThan(
    pictureBounds.height / 10,
  );
});

test("a tap on a sign opens its line sheet", async ({ page }) => {
  await page.getByRole("button", { name: "職員室", exact: true }).click();

  await expect(getSheet(page)).toContainText("職員室");
});

test("the TV displays a sign between its info bar and the dialogue", async ({
  page,
  tv,
}) => {
  await castToTv(page, tv);
  await pauseTv(page, tv);

  await expect(tv.getByTestId("subtitle-a")).toHaveText("おはよう");
  const barBounds = await tv.locator("#info-bar").boundingBox();
  await expect
    .poll(async () => (await getSign(tv).boundingBox())?.y)
    .toBeGreaterThan(barBounds.y + barBounds.height);
});
