import { pressButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import {
  getGeneratedLines,
  getHeading,
  openGenerateScreen,
  readStoredValues,
  suspendJobsAfterFirstCues,
} from "./support/generate";
import { FILM_PATH } from "./support/library";
import { getSubtitleRow, getSubtitleRows } from "./support/player";

test.use({ standIns: ["speech"] });

test.beforeEach(({ page }) => openGenerateScreen(page, FILM_PATH, "film"));

const startSuspendedJob = async (page) => {
  await suspendJobsAfterFirstCues(page);
  await pressButton(page, "Generate");
  await expect(getGeneratedLines(page)).toHaveCount(1);
};

test("acceptance 5: offline, a generated track becomes track A", async ({
  page,
  context,
}) => {
  await context.setOffline(true);
  await pressButton(page, "Generate");
  await pressButton(page, "Watch");
  await expect(getSubtitleRows(page)).toHaveCount(3);
  const [track] = await readStoredValues(page, "record/tracks/");
  expect(await readStoredValues(page, "record/playerPrefs/")).toMatchObject([
    { trackAId: track.id },
  ]);
});

test("acceptance 6: a cancelled job adds no track", async ({ page }) => {
  await startSuspendedJob(page);
  await pressButton(page, "Cancel");
  await expect(
    page.getByText("Cancelled. No subtitles were added."),
  ).toBeVisible();
  expect(await readStoredValues(page, "record/tracks/")).toEqual([]);
});

test("a missing model is downloaded after a size prompt", async ({ page }) => {
  await page.getByRole("radio", { name: "Accurate" }).click();
  await pressButton(page, "Generate");
  await expect(page.getByRole("dialog")).toContainText("264 MB");
  await pressButton(page, "Download");
  await expect(getHeading(page, "Subtitles added")).toBeVisible();
});

test("the chosen language becomes the track's language", async ({ page }) => {
  await pressButton(page, "Spoken language");
  await page.getByRole("radio", { name: "Arabic" }).click();
  await pressButton(page, "Generate");
  await expect(page.getByText("3 lines · Arabic")).toBeVisible();
});

test("the Player shows lines while the job runs", async ({ page }) => {
  await startSuspendedJob(page);
  await pressButton(page, "Watch while lines arrive");
  await expect(getSubtitleRow(page, "First generated line")).toBeVisible();
});

test("a job that a reload interrupted resumes from its checkpoint", async ({
  page,
}) => {
  await startSuspendedJob(page);
  await page.reload();
  await pressButton(page, "Resume");
  await expect(page.getByText("3 lines · English")).toBeVisible();
});

test("a second tab fails a job only after the job's tab has closed", async ({
  page,
  context,
}) => {
  await startSuspendedJob(page);
  const secondPage = await context.newPage();
  await secondPage.goto(page.url());
  await expect
    .poll(() =>
      secondPage.evaluate(async () => (await navigator.locks.query()).pending),
    )
    .toMatchObject([{ name: expect.stringContaining("generation-job") }]);
  await expect(getGeneratedLines(secondPage)).toHaveCount(1);
  await page.close();
  await expect(getHeading(secondPage, "Generation failed")).toBeVisible();
});
