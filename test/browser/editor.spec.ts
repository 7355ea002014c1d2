import AxeBuilder from "@axe-core/playwright";
import type { Page } from "@playwright/test";

import { getButton, pressButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import {
  buildNumberedRows,
  chooseSubtitleMenuRow,
  type CueRow,
  getSheet,
  getSubtitleRow,
  openFilm,
} from "./support/player";
import { subscribeToPremium } from "./support/premium";

test.use({ viewport: { width: 390, height: 844 } });

const getField = (page: Page, name: string) =>
  page.getByRole("textbox", { name, exact: true });

const getForm = (page: Page) =>
  page.getByRole("group", { name: /^Line \d+ of/ });

const getRow = (page: Page, text: string) =>
  page
    .getByTestId("editor-row")
    .filter({ has: page.getByText(text, { exact: true }) });

/** The list's height is an estimate that changes as rows are measured, so one scroll can fall short. */
const scrollToRow = async (page: Page, text: string, distance: number) => {
  await page.getByTestId("editor-list").hover({ position: { x: 4, y: 4 } });
  await expect
    .poll(async () => {
      await page.mouse.wheel(0, distance);
      return getRow(page, text).count();
    })
    .toBe(1);
};

const openPremiumFilm = async (page: Page, trackA: CueRow[]) => {
  await subscribeToPremium(page);
  await openFilm(page, { trackA });
};

const openEditor = async (page: Page, trackA = buildNumberedRows("Zeile")) => {
  await openPremiumFilm(page, trackA);
  await chooseSubtitleMenuRow(page, "Edit");
};

test("acceptance check 10: an end before the start shows an inline error and saves nothing", async ({
  page,
}) => {
  await openEditor(page, [[5000, 8000, "Hallo"]]);

  await getField(page, "End").fill("0:04");
  await pressButton(page, "Save");

  await expect(getForm(page).getByRole("alert")).toHaveText(
    "End must be after start",
  );
  await pressButton(page, "Back");
  await pressButton(page, "Discard changes");
  await chooseSubtitleMenuRow(page, "Track A");
  await expect(getSheet(page).getByRole("radio")).toHaveText([
    /^GermanFile/,
    /^Off/,
  ]);
});

test("saving shows a new revision in the Player and keeps the original", async ({
  page,
}) => {
  await openEditor(page, [[0, 8000, "Hallo"]]);

  await getField(page, "Text").fill("Guten Tag");
  await pressButton(page, "Save");

  await expect(page.getByTestId("subtitle-a")).toHaveText("Guten Tag");
  await chooseSubtitleMenuRow(page, "Track A");
  await expect(getSheet(page).getByRole("radio")).toHaveText([
    /^GermanFile/,
    /^German, revision 2/,
    /^Off/,
  ]);
});

test("Split divides the text at the cursor", async ({ page }) => {
  await openEditor(page, [[0, 8000, "Ja, das stimmt wirklich"]]);

  for (const key of ["Home", "ArrowRight", "ArrowRight", "ArrowRight"])
    await getField(page, "Text").press(key);
  await pressButton(page, "Split");

  await expect(getField(page, "Text")).toHaveValue("Ja,");
  await expect(getRow(page, "das stimmt wirklich")).toBeVisible();
});

test("Hear plays the line and stops at its end", async ({ page }) => {
  await openEditor(page, [[5000, 5550, "Hallo"]]);

  await pressButton(page, "Hear");

  await expect(page.getByTestId("playhead-time")).toHaveText(/^0:05\.5/);
  await expect(getButton(page, "Play")).toBeVisible();
});

test("the end is set from the playhead", async ({ page }) => {
  await openEditor(page, [[5000, 8000, "Hallo"]]);

  await pressButton(page, "5 seconds later");
  await pressButton(page, "Set end from playhead");

  await expect(getField(page, "End")).toHaveValue("0:10.000");
});

test("the editor opens at the line that is playing", async ({ page }) => {
  await openPremiumFilm(page, [
    [0, 4000, "Eins"],
    [5000, 89_000, "Zwei"],
  ]);
  await pressButton(page, "Play");
  await getSubtitleRow(page, "Zwei").click();

  await chooseSubtitleMenuRow(page, "Edit");

  await expect(getField(page, "Text")).toHaveValue("Zwei");
});

test("the editor opens with a line far down the list in view", async ({
  page,
}) => {
  await openPremiumFilm(page, buildNumberedRows("Zeile", 1000, 30));
  await page.keyboard.press("ArrowRight");

  await chooseSubtitleMenuRow(page, "Edit");

  await expect(getField(page, "Text")).toHaveValue(/^Zeile \d{3}$/);
  await expect(getForm(page)).toBeInViewport({ ratio: 0.99 });
});

test("Save scrolls back to the first error in a track of 20,000 lines", async ({
  page,
}) => {
  await openEditor(page, buildNumberedRows("Zeile", 20_000, 4000));
  await scrollToRow(page, "Zeile 20000", 10_000_000);
  await getRow(page, "Zeile 20000").click();
  await getField(page, "Start").fill("-1");
  await scrollToRow(page, "Zeile 1", -10_000_000);
  await getRow(page, "Zeile 1").click();

  await pressButton(page, "Save");

  await expect(getForm(page)).toContainText("Time can't be negative");
  await expect(getForm(page)).toBeInViewport({ ratio: 0.99 });
});

test("the edited row stays visible when a keyboard shortens the window", async ({
  page,
}) => {
  await openEditor(page);
  await getRow(page, "Zeile 3").click();
  await getField(page, "Text").focus();

  await page.setViewportSize({ width: 390, height: 520 });

  await expect(getForm(page)).toBeInViewport({ ratio: 0.99 });
});

test("going back in the browser with changes asks first", async ({ page }) => {
  await openEditor(page);
  await getField(page, "Text").fill("Neu");

  await page.evaluate(() => history.back());
  await pressButton(page, "Keep editing");

  await expect(getField(page, "Text")).toHaveValue("Neu");
});

test.describe("after a reload with unsaved changes", () => {
  const getNotice = (page: Page) =>
    page.getByText("Your unsaved changes are back.");

  const hasStoredDraft = async (page: Page) => {
    const keys = await page.evaluate(() =>
      window.services.keyValueStore.getAllKeys(),
    );
    return keys.some((key) => key.startsWith("document/draft/"));
  };

  test.beforeEach(async ({ page }) => {
    await openEditor(page, [[0, 8000, "Hallo"]]);
    await getField(page, "Text").fill("Guten Tag");
    await expect.poll(() => hasStoredDraft(page)).toBe(true);
    page.on("dialog", (dialog) => dialog.accept());
    await page.reload();
  });

  test("the editor restores them with a notice", async ({ page }) => {
    await expect(getField(page, "Text")).toHaveValue("Guten Tag");
    await expect(getNotice(page)).toBeVisible();
  });

  test("Discard returns to the stored text", async ({ page }) => {
    await pressButton(page, "Discard");

    await expect(getField(page, "Text")).toHaveValue("Hallo");
    await expect(getNotice(page)).toBeHidden();
  });

  test("leaving without saving deletes them", async ({ page }) => {
    const editorUrl = page.url();
    await getField(page, "Text").fill("Guten Abend");
    await pressButton(page, "Back");
    await pressButton(page, "Discard changes");
    await expect.poll(() => hasStoredDraft(page)).toBe(false);

    await page.goto(editorUrl);

    await expect(getField(page, "Text")).toHaveValue("Hallo");
  });
});

test("the editor has no accessibility violations while it shows an error", async ({
  page,
}) => {
  await openEditor(page);
  await getField(page, "End").fill("6");
  await expect(page.getByText("Overlaps line 2")).toBeVisible();

  const { violations } = await new AxeBuilder({ page })
    .withTags(["wcag2a", "wcag2aa"])
    .analyze();

  expect(violations).toEqual([]);
});
