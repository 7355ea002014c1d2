import AxeBuilder from "@axe-core/playwright";
import type { Page } from "@playwright/test";

import { getButton, pressButton } from "./support/controls";
import { importDictionary, lookUpWord } from "./support/dictionary";
import { expect, test } from "./support/fixtures";
import { chooseItemOption, listStoredFiles } from "./support/library";
import {
  closeAllSheets,
  getMediaPositionMs,
  getSheet,
  openFilm,
} from "./support/player";
import {
  FIRST_LINE,
  openTwoLineFilm,
  saveLines,
  saveListedLines,
  SECOND_LINE,
} from "./support/savedLines";

const getSavedLines = (page: Page) => page.getByTestId("saved-line");
const getReviewCard = (page: Page) => page.getByTestId("review-card");

const gradeLine = async (page: Page, gradeLabel: string) => {
  await pressButton(page, "Show answer");
  await pressButton(page, gradeLabel);
};

/** Presses `buttonName`, waits until a sound has played to its end, and measures that sound. */
const measurePlayedSound = async (page: Page, buttonName: string) => {
  const observation = await page.evaluateHandle(() => ({
    endedUrl: new Promise<string>((resolve) => {
      const { play } = HTMLAudioElement.prototype;
      HTMLAudioElement.prototype.play = function () {
        const url = this.src;
        this.addEventListener("timeupdate", () => this.ended && resolve(url));
        return play.call(this);
      };
    }),
  }));
  await pressButton(page, buttonName);
  return observation.evaluate(async ({ endedUrl }) => {
    const bytes = await (await fetch(await endedUrl)).arrayBuffer();
    const sound = await new OfflineAudioContext(1, 1, 8000).decodeAudioData(
      bytes,
    );
    return {
      durationSeconds: sound.duration,
      peak: Math.max(...sound.getChannelData(0)),
    };
  });
};

test.use({ entry: "release" });

test("a line saved with a word is reviewed with its sound after the film is deleted", async ({
  page,
}) => {
  await importDictionary(page);
  await openTwoLineFilm(page);
  await page.getByTestId("subtitle-a").click();
  await lookUpWord(page, "Häuser");
  await expect(getButton(page, "Save line")).toContainText("With “Haus”");
  await pressButton(page, "Save line");
  await expect(getButton(getSheet(page), "Saved")).toBeVisible();
  await closeAllSheets(page);
  await pressButton(page, "Back");
  await chooseItemOption(page, "Film", "Delete");
  await pressButton(
    page.getByRole("dialog", { name: "Delete “Film”?" }),
    "Delete",
  );
  await expect.poll(() => listStoredFiles(page, "media")).toEqual([]);

  await page.reload();
  await pressButton(page, "Saved");
  const sound = await measurePlayedSound(page, "Review");
  expect(sound.durationSeconds).toBeCloseTo(1.15, 0);
  expect(sound.peak).toBeGreaterThan(0.01);
  await expect(getReviewCard(page)).not.toContainText(FIRST_LINE);

  await pressButton(page, "Show answer");
  await expect(getReviewCard(page)).toContainText(
    /Häuser\.We talk about houses\.Haus.*house; home.*Film · 0:00/,
  );
  await expect(getReviewCard(page).locator("img")).toHaveJSProperty(
    "naturalWidth",
    320,
  );
});

test("a finished review shows the next due time, which survives a restart", async ({
  page,
}) => {
  await saveLines(page, [FIRST_LINE, SECOND_LINE]);
  await expect(page.getByText("2 lines due")).toBeVisible();
  await pressButton(page, "Review");
  await gradeLine(page, "Easy, 8 days");
  await gradeLine(page, "Easy, 8 days");
  await expect(
    page.getByText("You reviewed 2 lines. Next review in 8 days."),
  ).toBeVisible();
  await page.goto("/saved");
  await expect(
    page.getByText("2 lines saved · Next review in 8 days"),
  ).toBeVisible();
});

test("a line graded Again can be continued after its interval", async ({
  page,
}) => {
  await saveLines(page, [FIRST_LINE]);
  await page.clock.install();
  await page.goto("/saved/review");
  await gradeLine(page, "Again, 1 min");
  await expect(getButton(page, "Done")).toBeVisible();
  await page.clock.fastForward("01:30");
  await pressButton(page, "Continue");
  await expect(getButton(page, "Show answer")).toBeVisible();
});

test("Undo returns to the line with its earlier intervals", async ({
  page,
}) => {
  await saveLines(page, [FIRST_LINE]);
  await pressButton(page, "Review");
  await gradeLine(page, "Easy, 8 days");
  await pressButton(page, "Undo last answer");
  await pressButton(page, "Show answer");
  await expect(getButton(page, "Good, 10 min")).toBeVisible();
});

test("a line found by its translation plays from the list", async ({
  page,
}) => {
  await saveLines(page, [FIRST_LINE, SECOND_LINE]);
  await page
    .getByRole("searchbox", { name: "Search saved lines" })
    .fill("tomorrow");
  await expect(getSavedLines(page)).toHaveText([/Bis morgen!/]);
  const sound = await measurePlayedSound(page, `Play ${SECOND_LINE}`);
  expect(sound.peak).toBeGreaterThan(0.01);
});

test("Delete removes the line and its files after confirmation", async ({
  page,
}) => {
  await saveLines(page, [FIRST_LINE]);
  await pressButton(page, `Delete ${FIRST_LINE}`);
  await pressButton(getSheet(page), "Delete");
  await expect(page.getByText("No saved lines yet")).toBeVisible();
  await expect.poll(() => listStoredFiles(page, "saved-lines")).toEqual([]);
});

test("Storage shows the space of saved lines", async ({ page }) => {
  await saveLines(page, [FIRST_LINE]);
  await page.goto("/settings/storage");
  await expect(
    page.getByText("Saved lines", { exact: true }).locator(".."),
  ).toContainText(/\d kB/);
});

test("Saved and Review have no accessibility violations", async ({ page }) => {
  const findViolations = async () =>
    (await new AxeBuilder({ page }).withTags(["wcag2a", "wcag2aa"]).analyze())
      .violations;
  await saveLines(page, [FIRST_LINE]);
  expect(await findViolations()).toEqual([]);
  await pressButton(page, "Review");
  await pressButton(page, "Show answer");
  expect(await findViolations()).toEqual([]);
});

test("the search text is still displayed after a review", async ({ page }) => {
  await saveLines(page, [FIRST_LINE]);
  await page.getByRole("searchbox").fill("absent");
  await expect(page.getByText("No saved lines match")).toBeVisible();

  await pressButton(page, "Review");
  await pressButton(page, "Back");

  await expect(page.getByRole("searchbox")).toHaveValue("absent");
});

test("a saved line opens its film at that line", async ({ page }) => {
  await openFilm(page, { trackA: [[60_000, 61_000, FIRST_LINE]] });
  await saveListedLines(page, [FIRST_LINE]);
  await getSavedLines(page).getByText(FIRST_LINE).click();

  await pressButton(page, "Open in Player");

  await expect(getButton(page, "Pause")).toBeVisible();
  expect(await getMediaPositionMs(page)).toBeGreaterThanOrEqual(60_000);
});
