import type { Page } from "@playwright/test";
import { strFromU8, unzipSync } from "fflate";
import { readFileSync } from "node:fs";
import path from "node:path";

import { pressButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { getSheet } from "./support/player";
import { completePurchase } from "./support/premium";
import { downloadPackage, FIRST_LINE, saveLines } from "./support/savedLines";

const listExportedExtensions = async (page: Page) => {
  const { media } = unzipSync(readFileSync(await downloadPackage(page)));
  return Object.values<string>(JSON.parse(strFromU8(media))).map(path.extname);
};

test.beforeEach(async ({ page }) => {
  await saveLines(page, [FIRST_LINE]);
  await pressButton(page, "Export to Anki");
});

test("a free learner exports without sound and is told so", async ({
  page,
}) => {
  await expect(getSheet(page)).toContainText(
    "Sound is included only with Premium.",
  );
  expect(await listExportedExtensions(page)).toEqual([".jpg"]);
});

test("subscribing from the export sheet adds the sound", async ({ page }) => {
  await pressButton(page, "Get Premium");
  await completePurchase(page);
  await expect(getSheet(page)).toContainText("Sound is included.");
  expect(await listExportedExtensions(page)).toEqual([".m4a", ".jpg"]);
});
