import {
  buildSeries,
  generateAudiobook,
  generateDubbedFilm,
  readSampleAs,
} from "./support/journeyMedia";
import { getButton, pickFiles, pressButton } from "../browser/support/controls";
import { expect, test } from "../browser/support/fixtures";
import {
  chooseItemOption,
  getLibraryRows,
  importFiles,
  openItem,
  submitName,
} from "../browser/support/library";
import {
  closeAllSheets,
  getMediaPositionMs,
  getSubtitleRow,
  getSubtitleRows,
  pauseAtStart,
} from "../browser/support/player";
import { subscribeToPremium } from "../browser/support/premium";
import { startStreamServer } from "../browser/support/streamServer";

test("a Spanish film with two audio tracks takes a downloaded SRT and keeps its line when the audio changes", async ({
  page,
}) => {
  const title = "Lágrimas de acero (2012)";
  await page.goto("/");
  await importFiles(page, [generateDubbedFilm(`${title}.mkv`)]);
  await openItem(page, title);
  await pauseAtStart(page);
  await pickFiles(
    page,
    "Load a file",
    readSampleAs(
      "Tears.of.Steel.720p.BluRay-Spanish.srt",
      "films/tears-of-steel/tears-of-steel.es.srt",
    ),
  );
  await getSubtitleRows(page).filter({ hasText: "0:23" }).click();
  await expect(page.getByTestId("subtitle-a")).toContainText("Thom");

  await pressButton(page, "Sound and picture");
  const spanishSource = await page.locator("video").getAttribute("src");
  await page.getByRole("radio", { name: "English" }).click();
  await expect(page.locator("video[src]")).not.toHaveAttribute(
    "src",
    spanishSource,
  );
  await closeAllSheets(page);

  await expect.poll(() => getMediaPositionMs(page)).toBe(23_000);
  await expect(page.getByTestId("subtitle-a")).toContainText("Thom");
});

test("twelve episodes get their own ASS files, whose signs cause no auto pause", async ({
  page,
}) => {
  await subscribeToPremium(page);
  await importFiles(page, buildSeries());
  await page.getByRole("searchbox").fill("12");
  await expect(getLibraryRows(page)).toHaveCount(1);
  await openItem(page, "[Wren] Kinyoubi no Monogatari - 12 [1080p]");
  await pauseAtStart(page);
  await expect(page.getByTestId("picture")).toContainText("第12話");

  await page.getByRole("switch", { name: "Auto pause" }).click();
  await expect(page.getByRole("switch", { name: "Auto pause" })).toBeChecked();
  await pressButton(page, "Play");

  await expect.poll(() => getMediaPositionMs(page)).toBeGreaterThan(1500);
  await expect(getButton(page, "Play")).toBeVisible();
  await expect(page.getByTestId("subtitle-a")).toHaveText("今日は何曜日？");
});

test("a ten-hour audiobook reopens at a line that was found by search", async ({
  page,
}) => {
  await page.goto("/");
  await importFiles(page, generateAudiobook("Der Zauberberg"));
  await openItem(page, "Der Zauberberg");
  await pressButton(page, "Pause");
  await page.getByRole("searchbox").fill("Satz 7000");
  await getSubtitleRow(page, "Satz 7000").click();
  await expect(page.getByTestId("subtitle-a")).toHaveText("Satz 7000");
  await pressButton(page, "Back");
  await expect(getLibraryRows(page)).toContainText("9:43:15");

  await page.reload();
  await openItem(page, "Der Zauberberg");

  await expect(getSubtitleRow(page, "Satz 7002")).toBeInViewport();
});

test("an Arabic podcast at an address without an extension plays as audio and keeps its subtitles as a favourite", async ({
  page,
}) => {
  const line = "طاحنات الرؤوس...";
  const server = await startStreamServer();
  try {
    await page.goto("/stream");
    await page
      .getByRole("textbox", { name: "Web address" })
      .fill(`${server.url}/episode`);
    await pressButton(page, "Play");
    await pressButton(page, "Pause");
    await pressButton(page, "Sound and picture");
    await expect(page.getByRole("slider", { name: "Volume" })).toBeVisible();
    await expect(page.getByRole("slider", { name: "Zoom" })).toBeHidden();
    await closeAllSheets(page);
    await pickFiles(
      page,
      "Load a file",
      readSampleAs(
        "episode.ar.vtt",
        "films/elephants-dream/elephants-dream.ar.vtt",
      ),
    );
    await getSubtitleRow(page, line).click();
    await expect(page.getByTestId("subtitle-a").getByText(line)).toHaveCSS(
      "direction",
      "rtl",
    );

    await pressButton(page, "Back");
    await pressButton(page, "Star episode");
    await chooseItemOption(page, "episode", "Rename");
    await submitName(page, "بودكاست");
    await pressButton(page.getByTestId("favourite-row"), "بودكاست");

    await expect(getSubtitleRow(page, line)).toBeVisible();
  } finally {
    server.stop();
  }
});
