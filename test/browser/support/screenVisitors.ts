import { expect, type Page } from "@playwright/test";

import { FAKE_TV_CODE } from "@/dev/stand-ins/createFakeCaster";

import { getChapterButton, openAudiobook } from "./audiobook";
import { submitTvCode } from "./cast";
import { getButton, pressButton } from "./controls";
import { getDictionaryEntry, importDictionary, lookUpWord } from "./dictionary";
import {
  buildNumberedRows,
  chooseSubtitleMenuRow,
  closeAllSheets,
  getSheet,
  openFilm,
  openLineSheet,
} from "./player";
import { subscribeToPremium } from "./premium";
import { FIRST_LINE, openTwoLineFilm, saveLines } from "./savedLines";

/** Called while the screen or sheet named `name` is displayed. */
type ScreenCallback = (name: string) => Promise<void>;
type ScreenVisitor = (page: Page, onScreen: ScreenCallback) => Promise<void>;

const waitForButton = (page: Page, name: string) =>
  expect(getButton(page, name)).toBeVisible();

const visitEmptyHome: ScreenVisitor = async (page, onScreen) => {
  await page.goto("/");
  await waitForButton(page, "Import");
  await onScreen("Empty library");
  await page.getByRole("tab", { name: "Stream" }).click();
  await pressButton(page, "Play");
  await onScreen("Stream");
  await page.getByRole("tab", { name: "Practice" }).click();
  await waitForButton(page, "En el mercado");
  await onScreen("Practice");
  await page.goto("/premium");
  await waitForButton(page, "Subscribe");
  await onScreen("Paywall");
};

const visitSettings: ScreenVisitor = async (page, onScreen) => {
  await page.goto("/settings");
  await waitForButton(page, "Storage");
  await onScreen("Settings");
  for (const name of ["Default subtitle style", "Translation language"]) {
    await pressButton(page, name);
    await onScreen(name);
    await closeAllSheets(page);
  }
  for (const name of ["Dictionaries", "Storage", "Privacy", "Licences"]) {
    await pressButton(page, name);
    await onScreen(name);
    await pressButton(page, "Back");
  }
};

const visitPlayer: ScreenVisitor = async (page, onScreen) => {
  await importDictionary(page);
  await openTwoLineFilm(page);
  await onScreen("Player");
  await openLineSheet(page, FIRST_LINE);
  await lookUpWord(page, "Häuser");
  await expect(getDictionaryEntry(page)).toBeVisible();
  await onScreen("Line sheet");
  for (const name of ["Speed", "Sound and picture", "Subtitles"]) {
    await closeAllSheets(page);
    await pressButton(page, name);
    await onScreen(name);
  }
  for (const name of ["Track A", "Offset", "Style", "Listen first"]) {
    await pressButton(getSheet(page), name);
    await onScreen(name);
    await pressButton(getSheet(page), "Close");
  }
};

const visitAudiobook: ScreenVisitor = async (page, onScreen) => {
  await openAudiobook(page);
  await onScreen("Audiobook");
  await getChapterButton(page).click();
  await onScreen("Chapters");
  await closeAllSheets(page);
  await pressButton(page, "Sleep timer");
  await onScreen("Sleep timer");
};

const visitSubtitleTools: ScreenVisitor = async (page, onScreen) => {
  await subscribeToPremium(page);
  await openFilm(page, { trackA: buildNumberedRows("Zeile") });
  await onScreen("Premium player");
  for (const name of ["Generate", "Translate", "Sync", "Edit", "Export"]) {
    await chooseSubtitleMenuRow(page, name);
    await onScreen(name);
    await pressButton(page, "Back");
  }
};

const visitClipsAndCast: ScreenVisitor = async (page, onScreen) => {
  await openTwoLineFilm(page);
  await pressButton(await openLineSheet(page, FIRST_LINE), "Make clip");
  await waitForButton(page, "Render");
  await onScreen("Clip");
  await pressButton(page, "Render");
  await waitForButton(page, "Share");
  await pressButton(page, "Clips");
  await onScreen("Clips");
  await pressButton(page, "Play Film at 0:00");
  await onScreen("Clip player");
  await closeAllSheets(page);
  await pressButton(page, "Back");
  await pressButton(page, "Back");
  await pressButton(page, "Cast");
  await onScreen("Cast");
  await submitTvCode(page, FAKE_TV_CODE);
  await waitForButton(page, "Speed");
  await onScreen("Remote");
};

const visitSavedAndLibrary: ScreenVisitor = async (page, onScreen) => {
  await saveLines(page, [FIRST_LINE]);
  await onScreen("Saved");
  await pressButton(page, "Review");
  await onScreen("Review");
  await page.goto("/");
  await waitForButton(page, "Options for Film");
  await onScreen("Library");
  await pressButton(page, "Options for Film");
  await onScreen("Item menu");
  await pressButton(page, "Rename");
  await onScreen("Rename");
};

/** Together these open every screen and main sheet. They need the `caster` and `speech` stand-ins. */
export const SCREEN_VISITORS = {
  "the empty home tabs and the Paywall": visitEmptyHome,
  "Settings and its screens": visitSettings,
  "the Player and its sheets": visitPlayer,
  "an audiobook and its sheets": visitAudiobook,
  "the subtitle tools": visitSubtitleTools,
  "Clip, Clips and Cast": visitClipsAndCast,
  "Saved, Review and the Library": visitSavedAndLibrary,
};
