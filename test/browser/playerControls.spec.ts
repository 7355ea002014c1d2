import { getButton, pressButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import {
  buildNumberedRows,
  chooseSubtitleMenuRow,
  closeAllSheets,
  getMediaPositionMs,
  getSheet,
  getSubtitleRow,
  getSubtitleRows,
  openFilm,
  openLineSheet,
} from "./support/player";
import { getPaywallHeading, subscribeToPremium } from "./support/premium";
import {
  installRenderRecorder,
  takeRenderedComponents,
} from "./support/renderRecorder";

const TEN_LINES = { trackA: buildNumberedRows("Zeile") };
const ONE_LONG_CUE = { trackA: [[0, 90_000, "Guten Morgen"]] };

const getSwitch = (page, name) => page.getByRole("switch", { name });

test("acceptance 7: Auto pause opens the Paywall for a free learner", async ({
  page,
}) => {
  await openFilm(page, TEN_LINES);
  await expect(
    getSwitch(page, "Auto pause").getByTestId("premium-lock"),
  ).toBeVisible();
  await getSwitch(page, "Auto pause").click();
  await expect(getPaywallHeading(page)).toBeVisible();
});

for (const buttonName of ["Close", "Subscribe"]) {
  test(`${buttonName} on the Paywall returns to the same position`, async ({
    page,
  }) => {
    await openFilm(page, TEN_LINES);
    await getSubtitleRow(page, "Zeile 2").click();
    await getSwitch(page, "Auto pause").click();

    await pressButton(page, buttonName);

    await expect(getButton(page, "Play")).toBeVisible();
    expect(await getMediaPositionMs(page)).toBe(5000);
  });
}

test("speed, study modes, offset and style survive a reload", async ({
  page,
}) => {
  await subscribeToPremium(page);
  await openFilm(page, TEN_LINES);
  await pressButton(page, "Speed");
  await page.getByRole("radio", { name: "0.75×" }).click();
  await closeAllSheets(page);
  await chooseSubtitleMenuRow(page, "Style");
  await page.getByRole("radio", { name: "Green" }).click();
  await closeAllSheets(page);
  await chooseSubtitleMenuRow(page, "Offset");
  await page.getByRole("textbox", { name: "Offset in seconds" }).fill("2");
  await closeAllSheets(page);
  await getSwitch(page, "Auto repeat").click();
  await expect(getSwitch(page, "Auto repeat")).toBeChecked();

  await page.reload();
  await pressButton(page, "Pause");
  await getSubtitleRow(page, "Zeile 2").click();
  await expect.poll(() => getMediaPositionMs(page)).toBe(7000);
  await expect(page.locator("video")).toHaveJSProperty("playbackRate", 0.75);
  await expect(getSwitch(page, "Auto repeat")).toBeChecked();
  await expect(page.getByTestId("subtitle-a").getByText("Zeile 2")).toHaveCSS(
    "color",
    "rgb(168, 240, 180)",
  );
});

test("the line sheet pauses playback until it is closed", async ({ page }) => {
  await openFilm(page, ONE_LONG_CUE);
  await pressButton(page, "Play");
  await page.getByTestId("subtitle-a").tap();
  await expect(getSheet(page)).toContainText("Guten Morgen");
  await expect(page.locator("video")).toHaveJSProperty("paused", true);
  await closeAllSheets(page);
  await expect(page.locator("video")).toHaveJSProperty("paused", false);
});

test("Copy copies the selected part of a line", async ({ page, context }) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await subscribeToPremium(page);
  await openFilm(page, ONE_LONG_CUE);
  const sheet = await openLineSheet(page, "Guten Morgen");
  await sheet
    .getByRole("textbox", { name: "Line text" })
    .dblclick({ position: { x: 10, y: 15 } });
  await pressButton(sheet, "Copy");
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe("Guten");
});

test("controls over the picture hide while playing and return on pause", async ({
  page,
}) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await openFilm(page, ONE_LONG_CUE);
  await page.keyboard.press("k");
  await expect(getButton(page, "Subtitles")).toBeHidden();
  await page.keyboard.press("k");
  await expect(getButton(page, "Play")).toBeVisible();
});

test("the line keys step through lines", async ({ page }) => {
  await subscribeToPremium(page);
  await openFilm(page, TEN_LINES);
  await page.keyboard.type("ddda");
  await expect.poll(() => getMediaPositionMs(page)).toBe(10_000);
});

test("Space plays after a row was clicked", async ({ page }) => {
  await openFilm(page, TEN_LINES);
  await getSubtitleRow(page, "Zeile 2").click();
  await page.keyboard.press("Space");
  await expect(page.locator("video")).toHaveJSProperty("paused", false);
});

test("shortcuts are inactive while typing, under a sheet and on another screen", async ({
  page,
}) => {
  await openFilm(page, TEN_LINES);
  await page.keyboard.press("?");
  await expect(getSheet(page)).toHaveAccessibleName("Keyboard shortcuts");
  await page.keyboard.press("ArrowRight");
  await closeAllSheets(page);

  await page.keyboard.press("d");
  await expect(getPaywallHeading(page)).toBeVisible();
  await page.keyboard.press("ArrowRight");
  await pressButton(page, "Close");

  await page
    .getByRole("searchbox", { name: "Search lines" })
    .press("ArrowRight");
  expect(await getMediaPositionMs(page)).toBe(0);
});

test("playback within a line re-renders only the seek bar", async ({
  page,
}) => {
  await installRenderRecorder(page);
  await openFilm(page, ONE_LONG_CUE);
  await pressButton(page, "Play");
  await expect.poll(() => getMediaPositionMs(page)).toBeGreaterThan(1000);
  await takeRenderedComponents(page);
  const startMs = await getMediaPositionMs(page);
  await expect
    .poll(() => getMediaPositionMs(page))
    .toBeGreaterThan(startMs + 1500);

  const componentNames = await takeRenderedComponents(page);
  expect(componentNames).toContain("SeekBar");
  for (const name of [
    "PlayerView",
    "PlayerPane",
    "Picture",
    "SubtitleOverlay",
    "SubtitleList",
    "TransportControls",
  ]) {
    expect(componentNames).not.toContain(name);
  }
});

test("a change of line re-renders only its two list rows", async ({ page }) => {
  await installRenderRecorder(page);
  await openFilm(page, { trackA: buildNumberedRows("Zeile", 5) });
  await expect(getSubtitleRows(page)).toHaveCount(5);
  await takeRenderedComponents(page);
  await page.keyboard.press("ArrowRight");
  await expect(getSubtitleRow(page, "Zeile 2")).toHaveAttribute(
    "aria-current",
    "true",
  );

  const componentNames = await takeRenderedComponents(page);
  expect(componentNames.filter((name) => name === "SubtitleRow")).toHaveLength(
    2,
  );
});

test("playing and pausing do not re-render the list", async ({ page }) => {
  await installRenderRecorder(page);
  await openFilm(page, ONE_LONG_CUE);
  await expect(getSubtitleRows(page)).toHaveAttribute("aria-current", "true");
  await takeRenderedComponents(page);
  await pressButton(page, "Play");
  await pressButton(page, "Pause");
  await expect(getButton(page, "Play")).toBeVisible();

  const componentNames = await takeRenderedComponents(page);
  expect(componentNames).toContain("PlayPauseButton");
  expect(componentNames).not.toContain("SubtitleList");
});

test("a link to a deleted item leads back to the Library", async ({ page }) => {
  await page.goto("/watch/unknown-id");
  await pressButton(page, "Go to Library");
  await expect(page.getByText("No media yet")).toBeVisible();
});
