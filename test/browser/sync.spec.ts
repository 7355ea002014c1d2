import type { Page } from "@playwright/test";

import {
  createRandom,
  distortCues,
  generateDialogue,
} from "@/dev/sync/syntheticTracks";
import type { CueContent } from "@/src/data/cue";

import { getButton, pressButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import {
  chooseSubtitleMenuRow,
  type CueRow,
  openFilm,
  openLineSheet,
} from "./support/player";

test.use({ entry: "release" });

/** Its first line is on screen at position 0, where `openFilm` pauses. */
const DIALOGUE = [
  { startMs: 0, endMs: 2000, text: "Hallo" },
  ...generateDialogue(40, createRandom(1)),
];
const MISTIMED_DIALOGUE = distortCues(DIALOGUE, {
  offsetMs: 48_000,
  scale: 25 / 24,
  breaks: [{ atMs: 60_000, durationMs: 120_000 }],
});

const convertToRows = (cues: CueContent[]) =>
  cues.map(({ startMs, endMs, text }): CueRow => [startMs, endMs, text]);

const openSync = async (page: Page, cues: CueContent[]) => {
  await openFilm(page, {
    trackA: convertToRows(cues),
    trackB: convertToRows(DIALOGUE),
  });
  await chooseSubtitleMenuRow(page, "Sync");
};

const getHeading = (page: Page, name: string) =>
  page.getByRole("heading", { name });

const getFirstLineOverlay = (page: Page) =>
  page.getByTestId("subtitle-a").getByText("Hallo");

test("one tap syncs a track to the other one and says what was wrong", async ({
  page,
}) => {
  await openSync(page, MISTIMED_DIALOGUE);
  await pressButton(page, "Sync to English");

  await expect(page.getByText("Started 50 s too late")).toBeVisible();
  await expect(page.getByText("Drifted 2 min 30 s an hour")).toBeVisible();
  await expect(page.getByText("1 break or cut scene")).toBeVisible();
  await pressButton(page, "Keep watching");
  await expect(getFirstLineOverlay(page)).toBeVisible();
});

test("Undo brings back the original track", async ({ page }) => {
  await openSync(page, MISTIMED_DIALOGUE);
  await pressButton(page, "Sync to English");
  await pressButton(page, "Undo");

  await expect(
    page.getByRole("group", { name: "Subtitles to fix" }),
  ).toContainText("File · Film.de.srt");
});

test("audio without speech gives no confident match and nothing to undo", async ({
  page,
}) => {
  await openSync(page, MISTIMED_DIALOGUE);
  await pressButton(page, "Sync to the speech");

  await expect(getHeading(page, "No confident match")).toBeVisible();
  await expect(getButton(page, "Undo")).toBeHidden();
});

test("This line starts now moves a track by more than 30 s, until Undo", async ({
  page,
}) => {
  await openFilm(page, { trackA: [[50_000, 52_000, "Hallo"]] });
  await pressButton(await openLineSheet(page, "Hallo"), "This line starts now");
  await expect(getFirstLineOverlay(page)).toBeVisible();

  await pressButton(page, "Undo");
  await expect(getFirstLineOverlay(page)).toBeHidden();
});
