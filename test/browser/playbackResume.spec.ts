import { getButton, pressButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { openItem } from "./support/library";
import { getMediaPositionMs, openFilm } from "./support/player";
import { startStreamServer } from "./support/streamServer";

test.use({ entry: "release" });

/** Seeks as the system's media controls do. */
const seekMediaElement = (page, positionSeconds) =>
  page.locator("video").evaluate((video, seconds) => {
    video.currentTime = seconds;
  }, positionSeconds);

const getPlaybackStartSeconds = async (page) => {
  await page.waitForFunction(
    () => document.querySelector("video")?.played.length > 0,
  );
  return page.locator("video").evaluate((video) => video.played.start(0));
};

test("a film resumes where the learner left it", async ({ page }) => {
  await openFilm(page);
  await pressButton(page, "Play");
  await seekMediaElement(page, 10);
  await expect.poll(() => getMediaPositionMs(page)).toBeGreaterThan(10_000);
  await pressButton(page, "Back");
  await expect(page.locator("video")).toHaveCount(0);
  await openItem(page, "Film");
  expect(await getPlaybackStartSeconds(page)).toBeGreaterThanOrEqual(10);
});

test("a stalled stream is reported, and Retry continues from the same position", async ({
  page,
}) => {
  const streamServer = await startStreamServer();
  try {
    await page.goto("/stream");
    await page.getByRole("textbox").fill(`${streamServer.url}/stall/film.mp4`);
    await pressButton(page, "Play");
    await expect(getButton(page, "Pause")).toBeVisible();
    await seekMediaElement(page, 70);
    await expect(page.getByText("Can't reach stream")).toBeVisible({
      timeout: 60_000,
    });

    streamServer.restoreService();
    await pressButton(page, "Retry");
    expect(await getPlaybackStartSeconds(page)).toBe(70);
  } finally {
    streamServer.stop();
  }
});
