import {
  chooseChapter,
  getChapterButton,
  openAudiobook,
} from "./support/audiobook";
import { pressButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { getMediaPositionMs, openFilm } from "./support/player";

test.use({ entry: "release" });

test("choosing a chapter seeks to its start", async ({ page }) => {
  await openAudiobook(page);

  await chooseChapter(page, "Nr. 34");

  await expect.poll(() => getMediaPositionMs(page)).toBe(18_000);
});

test("the title bar follows playback into the next chapter", async ({
  page,
}) => {
  await openAudiobook(page);
  await chooseChapter(page, "Nr. 34");
  await expect(getChapterButton(page)).toContainText("Nr. 34");

  await pressButton(page, "Play");

  await expect(getChapterButton(page)).toContainText("Im Restaurant");
});

test("a film without chapters has a plain title", async ({ page }) => {
  await openFilm(page);

  await expect(page.getByRole("heading", { name: "Film" })).toBeVisible();
  await expect(getChapterButton(page)).toBeHidden();
});
