import { getButton, pressButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import {
  chooseSubtitleMenuRow,
  getMediaPositionMs,
  getSheet,
  openFilm,
  pauseAtStart,
} from "./support/player";
import {
  getPointIn,
  performSwipe,
  startPinch,
  startSwipe,
} from "./support/touch";

test.use({ entry: "release" });

const getReadout = (page) => page.getByTestId("readout");
const getPicturePoint = (page, x, y) =>
  getPointIn(page.getByTestId("picture"), x, y);
const getSubtitleCenter = (page, slot) =>
  getPointIn(page.getByTestId(`subtitle-${slot}`));

test.beforeEach(async ({ page }) => {
  await openFilm(page, {
    trackA: [[0, 4000, "Guten Morgen, wie geht es dir?"]],
    trackB: [[0, 4000, "Good morning, how are you?"]],
  });
});

test("a horizontal swipe seeks 1 s per 10 px", async ({ page }) => {
  const liftFinger = await startSwipe(
    page,
    await getPicturePoint(page, 0.2, 0.3),
    { x: 120 },
  );
  await expect(getReadout(page)).toHaveText("+12 s 0:12");
  await liftFinger();
  await expect.poll(() => getMediaPositionMs(page)).toBe(12_000);
});

test("a vertical swipe on the left dims the picture", async ({ page }) => {
  await startSwipe(page, await getPicturePoint(page, 0.2, 0.1), { y: 100 });
  await expect(getReadout(page)).toHaveText("Brightness 50%");
  await expect(page.getByTestId("brightness-overlay")).toHaveCSS(
    "opacity",
    "0.425",
  );
});

test("a vertical swipe on the right raises the volume to 200% with a warning", async ({
  page,
}) => {
  await pressButton(page, "Hide list");
  await Promise.all([
    expect(page.getByRole("alert")).toContainText("distortion"),
    startSwipe(page, await getPicturePoint(page, 0.8, 0.6), { y: -260 }),
  ]);
  await expect(getReadout(page)).toHaveText("Volume 200%");
});

test("a pinch zooms the picture up to 4×", async ({ page }) => {
  await startPinch(page, await getPicturePoint(page, 0.5, 0.3), 30, 380);
  await expect(getReadout(page)).toHaveText("Zoom 4×");
  expect((await page.locator("video").boundingBox()).width).toBe(4 * 390);
});

test("a pinch on a subtitle resizes it up to 300%", async ({ page }) => {
  const liftFingers = await startPinch(
    page,
    await getSubtitleCenter(page, "a"),
    30,
    380,
  );
  await expect(getReadout(page)).toHaveText("Subtitle size 300%");
  await liftFingers();
  await chooseSubtitleMenuRow(page, "Style");
  await expect(page.getByRole("slider", { name: "Size" })).toHaveAttribute(
    "aria-valuetext",
    "300%",
  );
});

test("a dragged subtitle follows the finger", async ({ page }) => {
  const start = await getSubtitleCenter(page, "a");
  await performSwipe(page, start, { y: -80 });
  await expect
    .poll(async () => (await getSubtitleCenter(page, "a")).y)
    .toBeCloseTo(start.y - 80, -1);
});

test("a subtitle can be dragged past the other track in both directions", async ({
  page,
}) => {
  const isBAboveA = async () =>
    (await getSubtitleCenter(page, "b")).y <
    (await getSubtitleCenter(page, "a")).y;
  await performSwipe(page, await getSubtitleCenter(page, "a"), { y: -60 });
  await performSwipe(page, await getSubtitleCenter(page, "b"), { y: -180 });
  await expect.poll(isBAboveA).toBe(true);
  await startSwipe(page, await getSubtitleCenter(page, "b"), { y: 180 });
  await expect(getReadout(page)).toHaveText("Subtitle position 100%");
  await expect.poll(isBAboveA).toBe(false);
});

test("a swipe that starts on a subtitle completes after its cue has ended", async ({
  page,
}) => {
  const liftFinger = await startSwipe(
    page,
    await getSubtitleCenter(page, "a"),
    { x: 150, y: 100 },
  );
  await page.keyboard.press("ArrowRight");
  await expect(page.getByTestId("subtitle-a")).toBeHidden();
  await liftFinger();
  await expect.poll(() => getMediaPositionMs(page)).toBe(15_000);
});

test("dragging a subtitle with a mouse does not open its sheet", async ({
  page,
}) => {
  const { x, y } = await getSubtitleCenter(page, "a");
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x, y - 60, { steps: 6 });
  await expect(getReadout(page)).toContainText("Subtitle position");
  await page.mouse.up();
  await expect(getReadout(page)).toBeHidden();
  await expect(getSheet(page)).toBeHidden();
});

test("Lock disables gestures until Unlock", async ({ page }) => {
  const start = await getPicturePoint(page, 0.2, 0.3);
  await pressButton(page, "Lock");
  await expect(getButton(page, "Play")).toBeHidden();
  await performSwipe(page, start, { x: 200 });
  await pressButton(page, "Unlock");
  await performSwipe(page, start, { x: 60 });
  await expect.poll(() => getMediaPositionMs(page)).toBe(6000);
});

test("a gesture that is turned off in Settings has no effect", async ({
  page,
}) => {
  const playerUrl = page.url();
  await page.goto("/settings");
  const seekSwitch = page.getByRole("switch", { name: /seek/i });
  await seekSwitch.click();
  await expect(seekSwitch).not.toBeChecked();
  await page.goto(playerUrl);
  await pauseAtStart(page);

  const start = await getPicturePoint(page, 0.2, 0.1);
  await performSwipe(page, start, { x: 120 });
  await startSwipe(page, start, { y: 100 });
  await expect(getReadout(page)).toHaveText("Brightness 50%");
  expect(await getMediaPositionMs(page)).toBe(0);
});
