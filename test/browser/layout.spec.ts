import { getButton, pressButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import {
  buildFile,
  getLibraryRows,
  importFiles,
  openItem,
} from "./support/library";
import {
  buildNumberedRows,
  chooseSubtitleMenuRow,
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
  test.use({ viewport: { width: 320, height: 568 } });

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
