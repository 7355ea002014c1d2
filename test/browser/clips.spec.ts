import { getButton, pressButton } from "./support/controls";
import { downloadMedia } from "./support/downloadMedia";
import { expect, test } from "./support/fixtures";
import { listStoredFiles } from "./support/library";
import {
  buildNumberedRows,
  getSheet,
  getSubtitleRow,
  openFilm,
  openLineSheet,
} from "./support/player";
import { startStreamServer } from "./support/streamServer";

test.use({ entry: "release" });

const LIMIT_MESSAGE = "Clips can be up to 60 seconds long. Choose fewer lines.";

const openClipScreen = async (page, tracks) => {
  await openFilm(page, tracks);
  await pressButton(await openLineSheet(page, "Zeile 1"), "Make clip");
  await expect(getButton(page, "Render")).toBeVisible();
};

test("acceptance 12: a range longer than 60 s disables Render and shows the limit", async ({
  page,
}) => {
  await openClipScreen(page, { trackA: buildNumberedRows("Zeile", 4, 20_000) });
  await expect(getButton(page, "Render")).toBeEnabled();

  await pressButton(page, "End line");
  await getSheet(page).locator(getSubtitleRow(page, "Zeile 4")).click();

  await expect(getButton(page, "Render")).toBeDisabled();
  await expect(page.getByText(LIMIT_MESSAGE)).toBeVisible();
});

test("the preview plays the chosen lines of the chosen track", async ({
  page,
}) => {
  await openClipScreen(page, {
    trackA: buildNumberedRows("Zeile", 2),
    trackB: buildNumberedRows("Line", 2),
  });
  await pressButton(page, "End one line later");
  await expect(page.getByTestId("clip-subtitle-b")).toHaveText("Line 2");

  await page.getByRole("switch", { name: "Track B" }).click();
  await pressButton(page, "Preview");

  await expect(page.getByTestId("clip-subtitle-a")).toHaveText("Zeile 1");
  await expect(page.getByTestId("clip-subtitle-b")).toBeHidden();
});

test("a 0.6 s line is rendered as 1 s, shared, listed and deleted", async ({
  page,
}) => {
  await openClipScreen(page, { trackA: [[2500, 3100, "Zeile 1"]] });
  await pressButton(page, "Render");
  await getButton(page, "Share").waitFor();
  await pressButton(page, "Clips");
  await expect(page.getByTestId("clip-row")).toContainText("Zeile 1");

  const clip = await downloadMedia(page, "Share Film at 0:02");
  expect(clip).toMatchObject({
    fileName: "Film 0.02.mp4",
    codecs: ["avc", "aac"],
  });
  expect(Math.abs(clip.durationMs - 1000)).toBeLessThan(100);

  await pressButton(page, "Delete Film at 0:02");
  await pressButton(getSheet(page), "Delete");
  await expect(page.getByText("No clips yet")).toBeVisible();
  await expect.poll(() => listStoredFiles(page, "clips")).toEqual([]);
});

test("a listed clip plays its rendered file", async ({ page }) => {
  await openClipScreen(page, { trackA: [[2500, 3100, "Zeile 1"]] });
  await pressButton(page, "Render");
  await getButton(page, "Share").waitFor();
  await pressButton(page, "Clips");

  await pressButton(page, "Play Film at 0:02");

  const getPlayedFraction = () =>
    getSheet(page)
      .locator("video")
      .evaluate(
        (video: HTMLVideoElement) => video.currentTime / video.duration,
      );
  await expect.poll(getPlayedFraction).toBeGreaterThan(0.8);
});

test("Cancel leaves no clip", async ({ page }) => {
  await openClipScreen(page, { trackA: [[0, 60_000, "Zeile 1"]] });
  await pressButton(page, "Render");
  await pressButton(page, "Cancel");
  await getButton(page, "Render").waitFor();
  expect(await listStoredFiles(page, "clips")).toEqual([]);
});

test("too little free space disables Render", async ({ page }) => {
  await openFilm(page, { trackA: buildNumberedRows("Zeile", 1) });
  await page.evaluate(() => {
    navigator.storage.estimate = async () => ({ quota: 1000, usage: 0 });
  });
  await pressButton(await openLineSheet(page, "Zeile 1"), "Make clip");
  await expect(page.getByText("Not enough storage")).toBeVisible();
  await expect(getButton(page, "Render")).toBeDisabled();
});

test("a stream without CORS headers says why it cannot be clipped", async ({
  page,
}) => {
  const server = await startStreamServer();
  try {
    await page.goto("/stream");
    await page
      .getByRole("textbox", { name: "Web address" })
      .fill(`${server.url}/film.mp4`);
    await pressButton(page, "Play");
    await getButton(page, "Pause").waitFor();
    await page.goto(`${page.url()}/clip/a/0`);
    await page.getByRole("heading", { name: "Can't make a clip" }).waitFor();
    await expect(
      page.getByText("some sites allow playback only"),
    ).toBeVisible();
  } finally {
    server.stop();
  }
});
