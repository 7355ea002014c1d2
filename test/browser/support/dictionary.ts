import { expect, type Page } from "@playwright/test";

import {
  buildTermRow,
  buildYomitanZip,
} from "@/dev/dictionary/buildYomitanZip";

import { getButton, pickFiles, pressButton } from "./controls";
import { buildFile } from "./library";

/** Covers the line "Wir sprechen über Häuser". */
const GERMAN_ROWS = [
  buildTermRow("Haus", ["house", "home"], { reading: "haʊs" }),
  buildTermRow("Häuser", [["Haus", ["plural"]]]),
  buildTermRow("sprechen", ["to speak"]),
];

export const getDictionaryEntry = (page: Page) =>
  page.getByTestId("dictionary-entry");

export const pickDictionary = (page: Page, archive: Buffer | string) =>
  pickFiles(page, "Import dictionary", buildFile("dictionary.zip", archive));

/** Loads the Dictionaries screen and imports `rows` as a dictionary for any language. Call it before `openFilm`. */
export const importDictionary = async (
  page: Page,
  rows = GERMAN_ROWS,
  indexFields = {},
) => {
  const fields = { title: "Test dictionary", ...indexFields };
  await page.goto("/settings/dictionaries");
  await pickDictionary(page, buildYomitanZip(rows, fields));
  await expect(getButton(page, fields.title)).toBeVisible();
};

/** Taps `word` in the open line sheet and waits for its result. */
export const lookUpWord = async (page: Page, word: string) => {
  const words = page.getByTestId("line-words");
  await pressButton(words, word);
  await expect(getButton(words, word)).toHaveAttribute("aria-expanded", "true");
};
