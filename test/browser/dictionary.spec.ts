import AxeBuilder from "@axe-core/playwright";
import type { Page } from "@playwright/test";

import {
  buildTermRow,
  buildYomitanZip,
} from "@/dev/dictionary/buildYomitanZip";

import { getButton, pressButton } from "./support/controls";
import {
  getDictionaryEntry,
  importDictionary,
  lookUpWord,
  pickDictionary,
} from "./support/dictionary";
import { expect, test } from "./support/fixtures";
import { listStoredFiles } from "./support/library";
import { getSheet, openFilm, openLineSheet } from "./support/player";

const LINE = "Wir sprechen über Häuser.";

const openLine = async (page: Page, text = LINE) => {
  await openFilm(page, { trackA: [[0, 4000, text]] });
  return openLineSheet(page, text);
};

test.use({ entry: "release" });

test("a free learner taps an inflected word and reads its entry offline", async ({
  page,
  context,
}) => {
  await importDictionary(page);
  await openLine(page);
  await context.setOffline(true);
  await lookUpWord(page, "Häuser");
  await expect(getDictionaryEntry(page).getByRole("heading")).toHaveText(
    "Haus",
  );
  await expect(getDictionaryEntry(page)).toContainText(
    /haʊs.*Häuser: plural.*house.*home/,
  );
});

test("without a dictionary the sheet leads to the import and then offers the words", async ({
  page,
}) => {
  const sheet = await openLine(page);
  await expect(sheet).toContainText("with a free German dictionary");
  await pressButton(sheet, "Get one");
  await pickDictionary(page, buildYomitanZip([buildTermRow("wir", ["we"])]));
  await expect(getButton(page, "Test dictionary")).toBeVisible();
  await pressButton(page, "Back");
  await lookUpWord(page, "Wir");
  await expect(getDictionaryEntry(page)).toContainText("we");
});

test("a word without an entry says so", async ({ page }) => {
  await importDictionary(page);
  const sheet = await openLine(page);
  await lookUpWord(page, "über");
  await expect(sheet).toContainText("“über” isn't in your dictionaries.");
});

test("markup in a dictionary is displayed as text", async ({ page }) => {
  const markup = "<img src=x onerror=alert(1)><b>we</b>";
  const link = { tag: "a", href: "javascript:alert(1)", content: markup };
  await importDictionary(page, [
    buildTermRow("wir", [{ type: "structured-content", content: link }]),
  ]);
  await openLine(page);
  await lookUpWord(page, "Wir");
  await expect(getDictionaryEntry(page)).toContainText(markup);
  await expect(getDictionaryEntry(page).locator("a, b, img")).toHaveCount(0);
});

test("a right-to-left line runs from the right and keeps a Latin name in order", async ({
  page,
}) => {
  await importDictionary(page);
  await openLine(page, "أنا في New York الآن");
  const buttons = page.getByTestId("line-words").getByRole("button");
  await expect(buttons).toHaveCount(5);
  const wordsFromLeft = await buttons.evaluateAll((elements) =>
    elements
      .sort(
        (first, second) =>
          first.getBoundingClientRect().x - second.getBoundingClientRect().x,
      )
      .map((element) => element.textContent),
  );
  expect(wordsFromLeft).toEqual(["الآن", "New", "York", "في", "أنا"]);
});

test("an entry with several matches has no accessibility violations", async ({
  page,
}) => {
  await importDictionary(page, [
    buildTermRow("sprechen", ["to speak"]),
    buildTermRow("sprechen über", ["to discuss"]),
  ]);
  await openLine(page);
  await lookUpWord(page, "sprechen");
  await page.getByRole("radio", { name: "sprechen über" }).click();
  await expect(getDictionaryEntry(page)).toContainText("to discuss");
  const { violations } = await new AxeBuilder({ page })
    .include("[role=dialog]")
    .withTags(["wcag2a", "wcag2aa"])
    .analyze();
  expect(violations).toEqual([]);
});

test("a dictionary applies to a track once its language is changed to match", async ({
  page,
}) => {
  await importDictionary(page, undefined, { sourceLanguage: "nl" });
  await pressButton(page, "Test dictionary");
  await pressButton(getSheet(page), "Language");
  await page.getByRole("radio", { name: "Any language" }).click();
  await expect(page.getByTestId("dictionary-list")).toContainText(
    "Any language · 3 entries",
  );
  await openLine(page);
  await lookUpWord(page, "sprechen");
  await expect(getDictionaryEntry(page)).toContainText("to speak");
});

test("deleting a dictionary removes its file", async ({ page }) => {
  await importDictionary(page);
  await pressButton(page, "Test dictionary");
  await pressButton(getSheet(page), "Delete");
  await pressButton(
    page.getByRole("dialog", { name: "Delete this dictionary?" }),
    "Delete",
  );
  await expect(page.getByText("Look up any word, offline")).toBeVisible();
  await expect.poll(() => listStoredFiles(page, "dictionaries")).toEqual([]);
});

test("a file that is not a dictionary is refused", async ({ page }) => {
  await page.goto("/settings/dictionaries");
  await pickDictionary(page, "plain text");
  await expect(page.getByText("That isn't a Yomitan dictionary")).toBeVisible();
});
