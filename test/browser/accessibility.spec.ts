import { AxeBuilder } from "@axe-core/playwright";
import type { Locator, Page } from "@playwright/test";

import { PALETTES, type ThemeName } from "@/src/theme/colors";

import { getButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { buildFile, getLibraryRows } from "./support/library";
import {
  buildNumberedRows,
  buildSrt,
  getMediaPositionMs,
  getSheet,
  getSubtitleRow,
  openFilm,
} from "./support/player";
import { SCREEN_VISITORS } from "./support/screenVisitors";

const MAX_TAB_PRESS_COUNT = 60;

const applyTheme = async (page: Page, themeName: ThemeName) => {
  await page.emulateMedia({ colorScheme: themeName });
  const channels = Buffer.from(PALETTES[themeName].page.slice(1), "hex");
  await expect(
    page.locator(`[style*="rgb(${channels.join(", ")})"]`).first(),
  ).toBeAttached();
};

const findSeriousViolations = async (page: Page) => {
  // Legacy mode analyses the page in place instead of opening a second page for each run.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ["violations"], preload: false })
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
};

const activateByKeyboard = async (control: Locator) => {
  const { keyboard } = control.page();
  for (let count = 0; count < MAX_TAB_PRESS_COUNT; count++) {
    if (await control.evaluate((element) => element.matches(":focus"))) break;
    await keyboard.press("Tab");
  }
  await expect(control).toBeFocused();
  await keyboard.press("Enter");
};

test.describe("axe finds nothing serious in either theme on", () => {
  test.use({ standIns: ["caster", "speech"] });

  for (const [title, visitScreens] of Object.entries(SCREEN_VISITORS)) {
    test(title, ({ page }) =>
      visitScreens(page, async (screenName) => {
        for (const themeName of ["light", "dark"] as const) {
          await applyTheme(page, themeName);
          expect
            .soft(
              await findSeriousViolations(page),
              `${screenName}, ${themeName}`,
            )
            .toEqual([]);
        }
      }),
    );
  }
});

test("a learner imports a film and saves a line by keyboard alone", async ({
  page,
}) => {
  await page.goto("/");
  const fileChooser = page.waitForEvent("filechooser");
  await activateByKeyboard(getButton(page, "Import"));
  await (
    await fileChooser
  ).setFiles([
    buildFile("Film.mp4"),
    buildFile("Film.de.srt", buildSrt(buildNumberedRows("Zeile", 3, 20_000))),
  ]);
  await activateByKeyboard(getButton(getLibraryRows(page), "Film"));
  await activateByKeyboard(getButton(page, "Pause"));

  const row = getSubtitleRow(page, "Zeile 2");
  await activateByKeyboard(row);
  await expect.poll(() => getMediaPositionMs(page)).toBe(20_000);
  await activateByKeyboard(
    row.locator("..").getByRole("button", { name: /^Line actions/ }),
  );
  await activateByKeyboard(getButton(getSheet(page), "Save line"));

  await expect(getButton(getSheet(page), "Saved")).toBeVisible();
});

test("Escape closes a sheet and returns the focus to its button", async ({
  page,
}) => {
  await openFilm(page);
  await activateByKeyboard(getButton(page, "Subtitles"));
  await expect(getSheet(page)).toBeFocused();

  await page.keyboard.press("Escape");

  await expect(getButton(page, "Subtitles")).toBeFocused();
});
