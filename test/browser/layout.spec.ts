import { getButton, pickFiles, pressButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import {
  buildFile,
  buildSubtitleFile,
  getLibraryRows,
  importFiles,
  openItem,
} from "./support/library";
import {
  buildNumberedRows,
  chooseSubtitleMenuRow,
  getSubtitleRows,
  openFilm,
} from "./support/player";

const RELEASE_TITLE = "[Wren] Kinyoubi no Monogatari - 12";

test("the Player's title keeps the episode number at its end", async ({
  page,
}) => {
  await page.goto("/");
  await importFiles(page, [buildFile(`${RELEASE_TITLE}.mp4`)]);
  await openItem(page, RELEASE_TITLE);

  const isTruncated = await page
    .getByRole("heading", { name: RELEASE_TITLE })
    .evaluate(
      (title) =>
        title.scrollWidth > title.clientWidth ||
        title.scrollHeight > title.clientHeight,
    );
  expect(isTruncated).toBe(false);
});

test.describe("on a small phone", () => {
  test.use({
    viewport: { width: 320, height: 568 },
    contextOptions: { reducedMotion: "reduce" },
  });

  test("three library rows with long titles fit", async ({ page }) => {
    await page.goto("/");
    await importFiles(
      page,
      ["a", "b", "c"].map((suffix) =>
        buildFile(`${RELEASE_TITLE}${suffix}.mp4`),
      ),
    );

    await expect(getLibraryRows(page).nth(2)).toBeInViewport({ ratio: 1 });
  });

  test("the first import has room for Cancel", async ({ page }) => {
    await page.setViewportSize({ width: 568, height: 320 });
    await page.goto("/");
    await page.evaluate(() => {
      window.services.media.probeMedia = () => new Promise(() => {});
    });

    await pickFiles(page, "Import", buildFile("Film.mp4"));

    await expect(getButton(page, "Cancel")).toBeInViewport({ ratio: 0.5 });
  });

  test("a long file name wraps inside its row", async ({ page }) => {
    const fileName = "Tears.of.Steel.2012.1080p.BluRay.x264.DTS.es.srt";
    await openFilm(page);
    await pickFiles(page, "Load a file", buildSubtitleFile(fileName));

    await chooseSubtitleMenuRow(page, "Track A");

    await expect(page.getByText(fileName)).toBeInViewport({ ratio: 1 });
  });

  test("the list follows the start of a row that is taller than it", async ({
    page,
  }) => {
    await openFilm(page, {
      trackA: [
        [0, 4000, "Zeile ".repeat(20)],
        [5000, 9000, "Zeile ".repeat(60)],
      ],
    });

    await page.keyboard.press("ArrowRight");

    await expect(getSubtitleRows(page).getByText("0:05")).toBeInViewport();
  });

  test("the empty subtitle list has room for Generate", async ({ page }) => {
    await openFilm(page);

    await expect(getButton(page, "Generate")).toBeInViewport({ ratio: 1 });
  });
});

test.describe("on a phone in landscape", () => {
  test.use({ viewport: { width: 844, height: 390 } });
  test.beforeEach(({ page }) =>
    openFilm(page, { trackA: buildNumberedRows("Zeile") }),
  );

  test("the offset sheet is beside the line that it moves", async ({
    page,
  }) => {
    await chooseSubtitleMenuRow(page, "Offset");

    const lineBounds = await page.getByTestId("subtitle-a").boundingBox();
    const headingBounds = await page
      .getByRole("heading", { name: "Subtitle offset" })
      .boundingBox();
    expect(headingBounds.x).toBeGreaterThan(lineBounds.x + lineBounds.width);
  });

  test("the Subtitles menu displays its tools without scrolling", async ({
    page,
  }) => {
    await pressButton(page, "Subtitles");

    await expect(getButton(page, "Translate")).toBeInViewport();
  });
});
