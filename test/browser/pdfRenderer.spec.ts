import { buildStudySheet } from "@/src/domain/export/studySheet";

import { expect, test } from "./support/fixtures";
import { buildNumberedRows } from "./support/player";
import { buildLoadedTrack } from "../support/records";

const SHEET = buildStudySheet("Film", [
  buildLoadedTrack(buildNumberedRows("Zeile", 2000, 1000)),
]);

test.beforeEach(({ page }) => page.goto("/"));

test("reports increasing progress", async ({ page }) => {
  const fractions = await page.evaluate(async (sheet) => {
    const reports: number[] = [];
    await window.services.pdfRenderer.renderStudySheet(sheet, {
      onProgress: (fraction) => reports.push(fraction),
    });
    return reports;
  }, SHEET);

  expect(fractions.at(-1)).toBeGreaterThan(fractions[0]);
});

test("rejects when it is cancelled during layout", async ({ page }) => {
  const errorName = await page.evaluate((sheet) => {
    const controller = new AbortController();
    return window.services.pdfRenderer
      .renderStudySheet(sheet, {
        signal: controller.signal,
        onProgress: () => controller.abort(),
      })
      .catch((error) => error.name);
  }, SHEET);

  expect(errorName).toBe("CancellationError");
});

for (const filePattern of ["harfbuzz.wasm", "*.woff2"]) {
  test(`asks to check the connection when ${filePattern} cannot be downloaded`, async ({
    page,
  }) => {
    await page.context().route(`**/${filePattern}`, (route) => route.abort());

    const message = await page.evaluate(
      (sheet) =>
        window.services.pdfRenderer
          .renderStudySheet(sheet)
          .catch((error) => error.message),
      SHEET,
    );

    expect(message).toContain("Check your connection");
  });
}
