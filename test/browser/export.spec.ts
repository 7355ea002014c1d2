import { PDFDocument } from "@cantoo/pdf-lib";
import type { Page } from "@playwright/test";

import { pressButton } from "./support/controls";
import { downloadExport } from "./support/export";
import { expect, test } from "./support/fixtures";
import { chooseSubtitleMenuRow, getSheet, openFilm } from "./support/player";
import { subscribeToPremium } from "./support/premium";

const openExport = async (page: Page, text = "Hallo") => {
  await subscribeToPremium(page);
  await openFilm(page, {
    trackA: [[1000, 3000, text]],
    trackB: [[1000, 3000, "Hello"]],
  });
  await chooseSubtitleMenuRow(page, "Export");
};

test("acceptance check 11: the share sheet offers a file that begins with WEBVTT", async ({
  page,
}) => {
  await openExport(page);
  // Chromium on Linux has no share sheet.
  const sharing = await page.evaluateHandle(() => ({
    sharedData: new Promise<ShareData>((share) =>
      Object.assign(navigator, { canShare: () => true, share }),
    ),
  }));

  await pressButton(page, "VTT");

  expect(
    await sharing.evaluate(async ({ sharedData }) => {
      const [file] = (await sharedData).files;
      return [file.name, file.type, await file.text()];
    }),
  ).toEqual([
    "Film.de.vtt",
    "text/vtt",
    "WEBVTT\n\n00:00:01.000 --> 00:00:03.000\nHallo\n\n",
  ]);
});

test("choosing the second track as the first swaps them in a TXT download", async ({
  page,
}) => {
  await openExport(page);
  await pressButton(page, "German");
  await getSheet(page).getByRole("radio", { name: "English" }).click();

  const { fileName, bytes } = await downloadExport(page, "TXT");

  expect(fileName).toBe("Film.en.de.txt");
  expect(bytes.toString()).toBe("Film\n\n[0:01]\nHello\nHallo\n");
});

test("PDF downloads a document with the item's title", async ({ page }) => {
  await openExport(page);

  const { bytes } = await downloadExport(page, "PDF");

  expect((await PDFDocument.load(bytes)).getTitle()).toBe("Film");
});

test("a script without a font gets a message instead of a PDF", async ({
  page,
}) => {
  await openExport(page, "ᎣᏏᏲ");

  await pressButton(page, "PDF");

  await expect(page.getByText("Can't print “Ꭳ” in a PDF")).toBeVisible();
});

test("a free learner who follows a link to Export sees the lock", async ({
  page,
}) => {
  const mediaId = await openFilm(page);

  await page.goto(`/watch/${mediaId}/export`);

  await expect(page.getByText("This is part of Premium")).toBeVisible();
});
