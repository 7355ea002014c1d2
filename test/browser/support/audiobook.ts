import type { Page } from "@playwright/test";
import path from "node:path";

import { importFiles, openItem } from "./library";
import { pauseAtStart } from "./player";

const AUDIOBOOK_PATH = path.join(__dirname, "../../fixtures/audiobook.m4b");

/** Opens the 30 s fixture, paused at 0. Its chapters start at 0, 18 and 20 s. */
export const openAudiobook = async (page: Page) => {
  await page.goto("/");
  await importFiles(page, [AUDIOBOOK_PATH]);
  await openItem(page, "audiobook");
  await pauseAtStart(page);
};

export const getChapterButton = (page: Page) =>
  page.getByRole("button", { name: /^Chapters/ });

export const chooseChapter = async (page: Page, title: string) => {
  await getChapterButton(page).click();
  await page.getByRole("radio", { name: title }).click();
};
