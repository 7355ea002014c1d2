import {
  downloadAndGenerate,
  expect,
  test,
  TONE_PATH,
} from "./support/speechFixtures";
import { pressButton } from "../browser/support/controls";
import {
  getGeneratedLines,
  getHeading,
  openGenerateScreen,
  readStoredValues,
  suspendJobsAfterFirstCues,
} from "../browser/support/generate";

test.beforeEach(({ page, clip }) =>
  openGenerateScreen(page, clip.filePath, "clip"),
);

test("acceptance 6: offline, Cancel stops the engine and keeps nothing", async ({
  page,
  context,
}) => {
  await suspendJobsAfterFirstCues(page);
  await downloadAndGenerate(page);
  await expect(getGeneratedLines(page).first()).toBeVisible();
  await context.setOffline(true);
  await pressButton(page, "Cancel");
  await expect(
    page.getByText("Cancelled. No subtitles were added."),
  ).toBeVisible();
  await expect.poll(() => page.workers()).toEqual([]);
  expect(await readStoredValues(page, "cues/")).toEqual([]);
});

test("after a reload and Resume, every utterance has cues and none overlap", async ({
  page,
  clip,
}) => {
  await suspendJobsAfterFirstCues(page);
  await downloadAndGenerate(page);
  await expect(getGeneratedLines(page).first()).toBeVisible();
  const savedCues = (await readStoredValues(page, "cues/")).flat();
  await page.reload();
  await pressButton(page, "Resume");
  await expect(getHeading(page, "Subtitles added")).toBeVisible();

  const cues = (await readStoredValues(page, "cues/")).flat();
  const hasCue = ({ startMs, endMs }) =>
    cues.some((cue) => cue.startMs < endMs && cue.endMs > startMs);
  expect(cues.length).toBeGreaterThan(savedCues.length);
  expect(cues.slice(0, savedCues.length)).toEqual(savedCues);
  expect(clip.utterances.filter((utterance) => !hasCue(utterance))).toEqual([]);
  expect(
    cues.filter((cue, index) => cue.startMs < cues[index - 1]?.endMs),
  ).toEqual([]);
});

test("a model download resumes after a reload", async ({ page }) => {
  const requestedRanges = [];
  await page.route("**/models/fast/file", async (route) => {
    // The second request stays pending until the reload.
    if (requestedRanges.push(route.request().headers().range) !== 2)
      await route.continue();
  });
  await downloadAndGenerate(page);
  await expect.poll(() => requestedRanges).toHaveLength(2);
  await page.reload();
  await pressButton(page, "Resume");
  await pressButton(page, "Download");
  await expect(
    getGeneratedLines(page).first().or(getHeading(page, "Subtitles added")),
  ).toBeVisible();
  expect(
    requestedRanges.filter((range) => range.startsWith("bytes=0-")),
  ).toHaveLength(1);
});

test("generation works without cross-origin isolation", async ({ page }) => {
  await page.route(page.url(), async (route) => {
    await route.fulfill({
      contentType: "text/html",
      body: await (await route.fetch()).text(),
    });
  });
  await page.reload();
  expect(await page.evaluate(() => crossOriginIsolated)).toBe(false);
  await downloadAndGenerate(page);
  await expect(getHeading(page, "Subtitles added")).toBeVisible();
});

test("a tone yields no track", async ({ page }) => {
  await openGenerateScreen(page, TONE_PATH, "tone");
  await downloadAndGenerate(page);
  await expect(getHeading(page, "No speech found")).toBeVisible();
  expect(await readStoredValues(page, "record/tracks/")).toEqual([]);
});
