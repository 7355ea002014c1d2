import { expect, type Page } from "@playwright/test";

import { getButton, pressButton } from "./controls";
import { buildFile, importFiles, openItem } from "./library";

export type CueRow = [startMs: number, endMs: number, text: string];

const formatSrtTime = (timeMs: number) =>
  new Date(timeMs).toISOString().slice(11, 23).replace(".", ",");

export const buildSrt = (rows: CueRow[]) =>
  rows
    .map(
      ([startMs, endMs, text], index) =>
        `${index + 1}\n${formatSrtTime(startMs)} --> ${formatSrtTime(endMs)}\n${text}\n`,
    )
    .join("\n");

/** Row `index` reads "`prefix` `index + 1`", starts at `index * intervalMs` and lasts 80% of the interval. */
export const buildNumberedRows = (
  prefix: string,
  count = 10,
  intervalMs = 5000,
) =>
  Array.from({ length: count }, (_, index): CueRow => [
    index * intervalMs,
    index * intervalMs + intervalMs * 0.8,
    `${prefix} ${index + 1}`,
  ]);

export const getSubtitleRows = (page: Page) => page.getByTestId("subtitle-row");

/** Rows are recycled, so their DOM order is not their list order. */
export const getSubtitleRow = (page: Page, text: string) =>
  getSubtitleRows(page).filter({ has: page.getByText(text, { exact: true }) });

export const getSheet = (page: Page) => page.getByRole("dialog");

/** Reads the position from the media element itself. */
export const getMediaPositionMs = (page: Page) =>
  page
    .locator("video")
    .evaluate((video: HTMLVideoElement) =>
      Math.round(video.currentTime * 1000),
    );

/** Waits for autoplay, pauses it and seeks to 0. */
export const pauseAtStart = async (page: Page) => {
  await pressButton(page, "Pause");
  await expect(getButton(page, "Play")).toBeVisible();
  await expect
    .poll(async () => {
      await page.keyboard.press("ArrowLeft");
      return getMediaPositionMs(page);
    })
    .toBe(0);
};

/**
 * Loads the app, imports the 90 s fixture film with `trackA` (German) and `trackB` (English), and
 * opens it paused at 0. Returns the media id.
 */
export const openFilm = async (
  page: Page,
  { trackA, trackB }: { trackA?: CueRow[]; trackB?: CueRow[] } = {},
) => {
  await page.goto("/");
  await importFiles(page, [
    buildFile("Film.mp4"),
    ...(trackA ? [buildFile("Film.de.srt", buildSrt(trackA))] : []),
    ...(trackB ? [buildFile("Film.en.srt", buildSrt(trackB))] : []),
  ]);
  await openItem(page, "Film");
  await pauseAtStart(page);
  return new URL(page.url()).pathname.split("/")[2];
};

/** Opens the sheet of the visible list row that contains exactly `text`. */
export const openLineSheet = async (page: Page, text: string) => {
  await getSubtitleRow(page, text)
    .locator("..")
    .getByRole("button", { name: /^Line actions/ })
    .click();
  return page.getByRole("dialog", { name: /^Line at/ });
};

/** Opens the Subtitles menu and presses its row named `rowName`, such as "Offset" or "Export". */
export const chooseSubtitleMenuRow = async (page: Page, rowName: string) => {
  await pressButton(page, "Subtitles");
  await pressButton(getSheet(page), rowName);
};

export const closeAllSheets = async (page: Page) => {
  while ((await getSheet(page).count()) > 0)
    await pressButton(getSheet(page), "Close");
};
