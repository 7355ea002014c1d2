import { chooseChapter, openAudiobook } from "./support/audiobook";
import { castToTv, expectPaused, pauseTv, seekTv, test } from "./support/cast";
import { getButton, pressButton } from "./support/controls";
import { expect } from "./support/fixtures";
import {
  buildFile,
  buildSubtitleFile,
  importFiles,
  openItem,
} from "./support/library";
import {
  buildNumberedRows,
  getMediaPositionMs,
  getSheet,
  getSubtitleRow,
  openFilm,
} from "./support/player";
import { getPaywallHeading, subscribeToPremium } from "./support/premium";

const TRACKS = {
  trackA: buildNumberedRows("Zeile", 60, 1000),
  trackB: buildNumberedRows("Line", 60, 1000),
};

test.describe("a premium learner on Cuewren for TV", () => {
  test.beforeEach(async ({ page, tv }) => {
    await subscribeToPremium(page);
    await openFilm(page, TRACKS);
    await castToTv(page, tv);
    await pauseTv(page, tv);
    await page.getByRole("slider", { name: "Seek" }).press("Home");
    await getSubtitleRow(page, "Zeile 3").click();
    await expect.poll(() => getMediaPositionMs(tv)).toBe(2000);
  });

  test("auto repeat plays a line three times, then continues", async ({
    page,
    tv,
  }) => {
    await page.getByRole("switch", { name: "Auto repeat" }).click();
    await expect(tv.getByText("Auto repeat ×2")).toBeVisible();
    const observation = await tv
      .locator("video")
      .evaluateHandle((video: HTMLVideoElement) => ({
        playCount: new Promise((resolve) => {
          let count = 0;
          video.addEventListener("play", () => count++);
          video.addEventListener(
            "timeupdate",
            () => video.currentTime > 3 && resolve(count),
          );
        }),
      }));
    await pressButton(page, "Play");
    expect(await observation.evaluate(({ playCount }) => playCount)).toBe(3);
  });

  test("auto pause keeps both lines on the TV", async ({ page, tv }) => {
    await page.getByRole("switch", { name: "Auto pause" }).click();
    await expect(tv.locator("#info-bar")).toBeHidden();
    await pressButton(page, "Play");
    await expect.poll(() => getMediaPositionMs(tv)).toBeGreaterThan(2700);
    await expectPaused(tv, true);
    await expect(tv.getByTestId("subtitle-a")).toHaveText("Zeile 3");
    await expect(tv.getByTestId("subtitle-b")).toHaveText("Line 3");
  });

  test("line steps work from the phone and from the TV's remote", async ({
    page,
    tv,
  }) => {
    await pressButton(page, "Next line");
    await expect(tv.getByTestId("subtitle-a")).toHaveText("Zeile 4");
    await tv.keyboard.press("ArrowRight");
    await expect(page.getByRole("slider", { name: "Seek" })).toHaveAttribute(
      "aria-valuenow",
      "4000",
    );
  });

  test("the speed reaches the TV", async ({ page, tv }) => {
    await pressButton(page, "Speed");
    await getSheet(page).getByText("0.75×").click();
    await expect(tv.locator("video")).toHaveJSProperty("playbackRate", 0.75);
  });

  test("turning track B off removes it from the TV", async ({ page, tv }) => {
    await pressButton(page, "Subtitles");
    await getSheet(page).getByRole("button", { name: "Track B" }).click();
    await getSheet(page).getByRole("radio", { name: "Off" }).click();
    await expect(tv.getByTestId("subtitle-b")).toHaveCount(0);
    await expect(tv.getByTestId("subtitle-a")).toHaveText("Zeile 3");
  });
});

test.describe("a TV with limitations", () => {
  test.use({ standIns: ["caster"] });

  test.beforeEach(async ({ page }) => {
    await openFilm(page, TRACKS);
    await pressButton(page, "Cast");
    await page.getByRole("button", { name: "Bedroom TV" }).click();
    await expect(getButton(page, "Disconnect")).toBeVisible();
  });

  test("its unsupported controls are disabled with a reason", async ({
    page,
  }) => {
    await expect(getButton(page, "Speed")).toBeDisabled();
    await expect(
      page.getByRole("switch", { name: "Auto pause" }),
    ).toBeDisabled();
    await pressButton(page, "Missing subtitles or controls?");
    await expect(page.getByText("This TV plays at one speed.")).toBeVisible();
  });

  test("the remote says when the TV could not seek to the learner's position", async ({
    page,
  }) => {
    await page.evaluate(() =>
      window.services.caster.tv.reportStatus({ missedStartMs: 42_000 }),
    );
    await expect(page.getByText("This TV can't jump to 0:42")).toBeVisible();
  });

  test("a line step opens the Paywall for a free learner", async ({ page }) => {
    await pressButton(page, "Next line");
    await expect(getPaywallHeading(page)).toBeVisible();
  });
});

test("the Cast screen says when the search has no connection", async ({
  page,
}) => {
  await openFilm(page, TRACKS);
  await page.route("**/receivers", (route) => route.abort());
  await pressButton(page, "Cast");
  await expect(page.getByText("Finding TVs needs a connection")).toBeVisible();
});

test("Play next casts the next episode, and the remote follows it", async ({
  page,
  tv,
}) => {
  await page.goto("/");
  await importFiles(page, [
    buildFile("Ep 1.mp4"),
    buildFile("Ep 2.mp4"),
    buildSubtitleFile("Ep 1.es.srt", "Primer episodio"),
    buildSubtitleFile("Ep 2.es.srt", "Segundo episodio"),
  ]);
  await openItem(page, "Ep 1");
  await castToTv(page, tv);
  await seekTv(tv, 89.5);

  await pressButton(page, "Play next");

  await expect(tv.getByTestId("subtitle-a")).toHaveText("Segundo episodio");
  await expect(getSubtitleRow(page, "Segundo episodio")).toBeVisible();
  await expect(getButton(page, "Disconnect")).toBeVisible();
});

test("the remote seeks the TV to a chapter", async ({ page, tv }) => {
  await openAudiobook(page);
  await castToTv(page, tv);
  await pauseTv(page, tv);

  await chooseChapter(page, "Im Restaurant");

  await expect.poll(() => getMediaPositionMs(tv)).toBe(20_000);
});
