import { getButton, pickFiles, pressButton } from "./support/controls";
import { test as base, expect } from "./support/fixtures";
import {
  buildSubtitleFile,
  chooseItemOption,
  submitName,
} from "./support/library";
import { getMediaPositionMs } from "./support/player";
import { startStreamServer } from "./support/streamServer";

const test = base.extend({
  async server({ page }, provideFixture) {
    const server = await startStreamServer();
    await page.goto("/stream");
    await provideFixture(server);
    server.stop();
  },
});

test.use({ entry: "release" });

const playAddress = async (page, address) => {
  await page.getByRole("textbox", { name: "Web address" }).fill(address);
  await pressButton(page, "Play");
};

const expectPlaybackBeyond = (page, positionMs) =>
  expect.poll(() => getMediaPositionMs(page)).toBeGreaterThan(positionMs);

const visitAddress = async (page, address) => {
  await playAddress(page, address);
  await expectPlaybackBeyond(page, 0);
  await pressButton(page, "Back");
};

const seekForwardTo = (page, positionMs) =>
  expect
    .poll(
      async () => {
        await page.keyboard.press("ArrowRight");
        return getMediaPositionMs(page);
      },
      { intervals: [100] },
    )
    .toBeGreaterThanOrEqual(positionMs);

test("acceptance 9: a starred and renamed stream is listed under Favourites", async ({
  page,
  server,
}) => {
  await visitAddress(page, `${server.url}/film.mp4`);
  await pressButton(page, "Star film");
  await chooseItemOption(page, "film", "Rename");
  await submitName(page, "News");
  await expect(page.getByRole("heading", { name: "Favourites" })).toBeVisible();
  await expect(page.getByTestId("favourite-row")).toHaveText([/^News/]);
});

test("an invalid address is rejected beside the field", async ({ page }) => {
  await page.goto("/stream");
  await playAddress(page, "film.mp4");
  await expect(page.getByRole("alert")).toHaveText(
    "Enter a valid http(s) address",
  );
});

for (const [description, urlPath] of [
  ["an address with surrounding spaces", "/film.mp4  "],
  ["a redirect", "/redirect"],
  ["a server without Range support", "/no-range/film.mp4"],
  ["HLS", "/hls/index.m3u8"],
]) {
  test(`plays ${description}`, async ({ page, server }) => {
    await playAddress(page, ` ${server.url}${urlPath}`);
    await expectPlaybackBeyond(page, 300);
    await expect(page.locator("video")).toHaveJSProperty("videoWidth", 320);
  });
}

test("a 404 shows Can't reach stream, and Retry plays once the file is back", async ({
  page,
  server,
}) => {
  await playAddress(page, `${server.url}/unavailable/film.mp4`);
  await expect(page.getByText("Can't reach stream")).toBeVisible();
  server.restoreService();
  await pressButton(page, "Retry");
  await expectPlaybackBeyond(page, 0);
});

test("a web page shows Can't reach stream", async ({ page, server }) => {
  await playAddress(page, `${server.url}/page`);
  await expect(page.getByText("Can't reach stream")).toBeVisible();
});

test("a stall shows Can't reach stream, and Retry continues from there", async ({
  page,
  server,
}) => {
  await playAddress(page, `${server.url}/stall/film.mp4`);
  await expectPlaybackBeyond(page, 0);
  await seekForwardTo(page, 35_000);
  await expect(page.getByText("Can't reach stream")).toBeVisible({
    timeout: 60_000,
  });
  server.restoreService();
  await pressButton(page, "Retry");
  await expectPlaybackBeyond(page, 45_000);
});

test("a stream keeps its subtitles and position when its address is entered again", async ({
  page,
  server,
}) => {
  await playAddress(page, `${server.url}/film.mp4`);
  await pressButton(page, "Pause");
  await seekForwardTo(page, 30_000);
  await pressButton(page, "Back");
  await expect(getButton(page, "film")).toContainText("Stopped at 0:3");
  await pressButton(page, "Options for film");
  await pickFiles(page, "Attach subtitle", [
    buildSubtitleFile("film.srt", "Hola"),
  ]);
  await expect(page.getByText("Subtitles added")).toBeVisible();

  await page.reload();
  await playAddress(page, `${server.url}/film.mp4`);

  await expect(page.getByTestId("subtitle-a")).toHaveText("Hola");
  await expectPlaybackBeyond(page, 29_000);
});

test("the history lists the most recently opened stream first", async ({
  page,
  server,
}) => {
  for (const fileName of ["film.mp4", "podcast.mp3", "film.mp4"])
    await visitAddress(page, `${server.url}/${fileName}`);
  await page.reload();
  await expect(page.getByTestId("history-row")).toHaveText([
    /^film/,
    /^podcast/,
  ]);
});

test("deleting the only stream empties the history", async ({
  page,
  server,
}) => {
  await visitAddress(page, `${server.url}/film.mp4`);
  await chooseItemOption(page, "film", "Delete");
  await pressButton(page, "Delete");
  await expect(page.getByText("No streams yet")).toBeVisible();
});

test("the tab shows a banner while offline", async ({ page, context }) => {
  await page.goto("/stream");
  await expect(page.getByText("No streams yet")).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByRole("alert")).toContainText("You're offline");
});
