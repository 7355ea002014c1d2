import { readFileSync } from "node:fs";

import { getButton, pickFiles, pressButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { buildFile, importFiles, openItem } from "./support/library";
import {
  buildNumberedRows,
  buildSrt,
  chooseSubtitleMenuRow,
  closeAllSheets,
  getMediaPositionMs,
  getSheet,
  getSubtitleRow,
  getSubtitleRows,
  openFilm,
  pauseAtStart,
} from "./support/player";
import { getPointIn, performSwipe } from "./support/touch";

test.use({ entry: "release" });

const TWO_TRACKS = {
  trackA: buildNumberedRows("Zeile"),
  trackB: buildNumberedRows("Line"),
};
const LONG_TRACK = { trackA: buildNumberedRows("Zeile", 2000, 40) };
const ONE_LONG_CUE = { trackA: [[0, 90_000, "Guten Morgen"]] };

const chooseRadio = (scope, name) =>
  scope.getByRole("radio", { name, exact: true }).click();

const setListenFirstMode = async (page, mode) => {
  await chooseSubtitleMenuRow(page, "Listen first");
  await chooseRadio(page.getByRole("radiogroup", { name: "Track A" }), mode);
  await closeAllSheets(page);
};

/** Returns the smallest vertical gap between consecutive elements; an overlap is negative. */
const getSmallestGap = async (page, testIds) => {
  const boxes = await Promise.all(
    testIds.map((testId) => page.getByTestId(testId).boundingBox()),
  );
  return Math.min(
    ...boxes
      .slice(1)
      .map((box, index) => box.y - boxes[index].y - boxes[index].height),
  );
};

test("acceptance 2: an attached SRT lists 10 rows and row 5 seeks to its start", async ({
  page,
}) => {
  await openFilm(page);
  await expect(page.getByText("No subtitles yet")).toBeVisible();
  await pickFiles(
    page,
    "Load a file",
    buildFile("lines.srt", buildSrt(buildNumberedRows("Line"))),
  );
  await expect(getSubtitleRows(page)).toHaveCount(10);
  await getSubtitleRow(page, "Line 5").click();
  await expect.poll(() => getMediaPositionMs(page)).toBe(20_000);
});

test("acceptance 3: the tracks chosen as A and B appear together", async ({
  page,
}) => {
  await openFilm(page, TWO_TRACKS);
  await chooseSubtitleMenuRow(page, "Track B");
  await chooseRadio(page, "Off");
  await expect(page.getByTestId("subtitle-b")).toBeHidden();
  await pressButton(page, "Track A");
  await chooseRadio(page, "English");
  await pressButton(page, "Track B");
  await chooseRadio(page, "German");
  await expect(page.getByTestId("subtitle-a")).toHaveText("Line 1");
  await expect(page.getByTestId("subtitle-b")).toHaveText("Zeile 1");
});

test("long lines at 300% cover neither each other nor the controls", async ({
  page,
}) => {
  const track = [
    [
      0,
      90_000,
      "WHATEVER WOMEN MAY WONDER, tomorrow morning we move\nnorthwards with everything that we own",
    ],
  ];
  await openFilm(page, { trackA: track, trackB: track });
  await chooseSubtitleMenuRow(page, "Style");
  const sizeSlider = page.getByRole("slider", { name: "Size" });
  for (const slotLabel of ["Track A", "Track B"]) {
    await chooseRadio(page, slotLabel);
    const { width } = await sizeSlider.boundingBox();
    await sizeSlider.click({ position: { x: width - 1, y: 22 } });
    await expect(sizeSlider).toHaveAttribute("aria-valuetext", "300%");
  }
  await closeAllSheets(page);

  for (const viewport of [
    { width: 390, height: 844 },
    { width: 844, height: 390 },
  ]) {
    await page.setViewportSize(viewport);
    await page.reload();
    await pressButton(page, "Pause");
    await expect
      .poll(() =>
        getSmallestGap(page, [
          "top-controls",
          "subtitle-a",
          "subtitle-b",
          "bottom-controls",
        ]),
      )
      .toBeGreaterThanOrEqual(0);
  }
});

test("each line of a cue has its own direction and italics", async ({
  page,
}) => {
  await openFilm(page, { trackA: [[0, 90_000, "مرحبا!\n<i>Hello!</i>"]] });
  const subtitle = page.getByTestId("subtitle-a");
  await expect(subtitle.getByText("مرحبا!")).toHaveCSS("direction", "rtl");
  await expect(subtitle.getByText("Hello!")).toHaveCSS("direction", "ltr");
  await expect(subtitle.getByText("Hello!")).toHaveCSS("font-style", "italic");
});

test("audio displays its line with the ruby reading above the base", async ({
  page,
}) => {
  await page.goto("/");
  await importFiles(page, [
    buildFile("Talk.mp3", readFileSync("test/fixtures/podcast.mp3")),
    buildFile(
      "Talk.ja.vtt",
      "WEBVTT\n\n00:00.000 --> 00:30.000\n<ruby>東京<rt>とうきょう</rt></ruby>です",
    ),
  ]);
  await openItem(page, "Talk");
  await pauseAtStart(page);
  const subtitle = page.getByTestId("subtitle-a");
  const readingBottom = await getPointIn(
    subtitle.getByText("とうきょう"),
    0.5,
    1,
  );
  const baseTop = await getPointIn(subtitle.getByText("東京"), 0.5, 0);
  expect(
    Math.hypot(readingBottom.x - baseTop.x, readingBottom.y - baseTop.y),
  ).toBeLessThan(2);
});

test("a blurred track is illegible until it is tapped", async ({ page }) => {
  await openFilm(page, ONE_LONG_CUE);
  await setListenFirstMode(page, "Blurred");
  const word = page.getByTestId("subtitle-a").getByText("Guten");
  await expect(word).toHaveCSS("color", "rgba(0, 0, 0, 0)");
  await getButton(page, "Reveal track A").tap();
  await expect(word).toHaveCSS("color", "rgb(255, 255, 255)");
});

test("a track can be displayed only while paused", async ({ page }) => {
  await openFilm(page, ONE_LONG_CUE);
  await setListenFirstMode(page, "While paused");
  await pressButton(page, "Play");
  await expect(page.getByTestId("subtitle-a")).toBeHidden();
  await pressButton(page, "Pause");
  await expect(page.getByTestId("subtitle-a")).toHaveText("Guten Morgen");
});

test("a track's language can be changed", async ({ page }) => {
  await openFilm(page, ONE_LONG_CUE);
  await chooseSubtitleMenuRow(page, "Track A");
  await pressButton(page, "Options for German");
  await pressButton(page, "Language");
  await chooseRadio(page, "Afrikaans");
  await expect(getSheet(page)).toHaveAccessibleName("Afrikaans");
});

test("removing the only track restores the empty state", async ({ page }) => {
  await openFilm(page, ONE_LONG_CUE);
  await chooseSubtitleMenuRow(page, "Track A");
  await pressButton(page, "Options for German");
  await pressButton(page, "Remove track");
  await pressButton(page, "Remove");
  await expect(page.getByText("No subtitles yet")).toBeVisible();
});

test("search matches the paired line and lists it beneath its cue", async ({
  page,
}) => {
  await openFilm(page, TWO_TRACKS);
  await page.getByRole("searchbox", { name: "Search lines" }).fill("LINE 7");
  await expect(getSubtitleRows(page)).toHaveText([/0:30\s*Zeile 7\s*Line 7/]);
});

test("the list follows a seek to a distant line", async ({ page }) => {
  await openFilm(page, LONG_TRACK);
  await page.keyboard.press("ArrowRight");
  await expect(getSubtitleRow(page, "Zeile 126")).toHaveAttribute(
    "aria-current",
    "true",
  );
  await expect(getSubtitleRow(page, "Zeile 126")).toBeInViewport();
});

test("scrolling suspends following until Current line is pressed", async ({
  page,
}) => {
  await openFilm(page, LONG_TRACK);
  await performSwipe(
    page,
    await getPointIn(page.getByTestId("subtitle-list")),
    { y: -100 },
  );
  await expect(getButton(page, "Current line")).toBeVisible();
  await page.keyboard.press("ArrowRight");
  await expect(page.getByTestId("subtitle-a")).toHaveText("Zeile 126");
  await expect(getSubtitleRow(page, "Zeile 126")).not.toBeInViewport();
  await pressButton(page, "Current line");
  await expect(getSubtitleRow(page, "Zeile 126")).toBeInViewport();
});
