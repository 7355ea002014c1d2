import { getButton, pressButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import {
  chooseSubtitleMenuRow,
  closeAllSheets,
  getMediaPositionMs,
  getSubtitleRow,
  openFilm,
} from "./support/player";
import { subscribeToPremium } from "./support/premium";

const TRACK_A = [
  [500, 1500, "Eins"],
  [8000, 9000, "Zwei"],
  [9000, 10_000, "Drei"],
];
const TRACK_B = [
  [600, 1700, "One"],
  [8100, 8900, "Two"],
  [8900, 10_000, "Three"],
];

/** The machine corrects any larger overshoot, however loaded the test machine is. */
const STOP_TOLERANCE_MS = 50;

const openFilmAsPremium = async (page) => {
  await subscribeToPremium(page);
  await openFilm(page, { trackA: TRACK_A, trackB: TRACK_B });
};

const enableSwitch = async (page, name) => {
  await page.getByRole("switch", { name }).click();
  await expect(page.getByRole("switch", { name })).toBeChecked();
};

/** Records the media element's own events. Returns a function that lists those of one type. */
const recordMediaEvents = async (page) => {
  const log = await page.locator("video").evaluateHandle((video) => {
    const events = [];
    for (const type of ["play", "pause", "seeking"]) {
      video.addEventListener(type, () =>
        events.push({ type, positionMs: Math.round(video.currentTime * 1000) }),
      );
    }
    return events;
  });
  return async (type) =>
    (await log.jsonValue()).filter((event) => event.type === type);
};

const getPlayedRangesMs = (page) =>
  page
    .locator("video")
    .evaluate(({ played }) =>
      Array.from({ length: played.length }, (_, index) => [
        played.start(index) * 1000,
        played.end(index) * 1000,
      ]),
    );

const expectPausedAt = async (page, expectedMs) => {
  await expect
    .poll(async () => Math.abs((await getMediaPositionMs(page)) - expectedMs))
    .toBeLessThan(STOP_TOLERANCE_MS);
  await expect(getButton(page, "Play")).toBeVisible();
};

test("acceptance check 4: Next line lands on the next cue's start plus the offset", async ({
  page,
}) => {
  await openFilmAsPremium(page);
  await chooseSubtitleMenuRow(page, "Offset");
  await page.getByRole("textbox", { name: "Offset in seconds" }).fill("2");
  await page.keyboard.press("Enter");
  await closeAllSheets(page);
  await expect(getSubtitleRow(page, "Eins")).toContainText("0:02");

  await pressButton(page, "Next line");
  await expect.poll(() => getMediaPositionMs(page)).toBe(2500);
});

test("acceptance check 8: auto repeat plays a cue three times, then continues", async ({
  page,
}) => {
  await openFilmAsPremium(page);
  // Count 2 and a delay of 1000 ms are the defaults.
  await enableSwitch(page, "Auto repeat");
  const getEvents = await recordMediaEvents(page);
  await pressButton(page, "Play");
  await page.waitForFunction(() => {
    const video = document.querySelector("video");
    return !video.paused && video.currentTime > 3.5;
  });

  expect(await getEvents("play")).toHaveLength(3);
  expect(await getEvents("pause")).toHaveLength(2);
  expect(await getEvents("seeking")).toMatchObject([
    { positionMs: 500 },
    { positionMs: 500 },
  ]);
});

test("auto pause between adjacent cues keeps the first line and its translation on screen", async ({
  page,
}) => {
  await openFilmAsPremium(page);
  await enableSwitch(page, "Auto pause");
  await pressButton(page, "Next line");
  await pressButton(page, "Next line");
  await pressButton(page, "Play");

  await expectPausedAt(page, 9000);
  await expect(page.getByTestId("subtitle-a")).toHaveText("Zwei");
  await expect(page.getByTestId("subtitle-b")).toHaveText("Two");

  await pressButton(page, "Play");
  await expectPausedAt(page, 10_000);
});

test("a hidden track A still drives auto pause", async ({ page }) => {
  await openFilmAsPremium(page);
  await enableSwitch(page, "Auto pause");
  await chooseSubtitleMenuRow(page, "Listen first");
  await page.getByRole("radio", { name: "While paused" }).first().click();
  await closeAllSheets(page);

  await pressButton(page, "Play");

  await expectPausedAt(page, 1500);
});

test("auto skip leaves a long gap unplayed", async ({ page }) => {
  await subscribeToPremium(page);
  await openFilm(page, {
    trackA: [
      [0, 1000, "Eins"],
      [60_000, 61_000, "Zwei"],
    ],
  });
  await enableSwitch(page, "Auto skip");
  await pressButton(page, "Play");

  await expect
    .poll(async () => (await getPlayedRangesMs(page)).at(-1)[0])
    .toBe(60_000);
});
