import { SYNTHETIC_SENTENCES } from "@/dev/speech/createSyntheticModelDirectory";

import {
  downloadAndGenerate,
  expect,
  test,
  TONE_PATH,
} from "./support/speechFixtures";
import { pressButton } from "../browser/support/controls";
import { getHeading, openGenerateScreen } from "../browser/support/generate";
import { getSubtitleRows } from "../browser/support/player";
import { waitForServiceWorker } from "../browser/support/serviceWorker";

test.use({ entry: "release", serviceWorkers: "allow" });

test("acceptance 5: with the model stored, the release generates track A offline", async ({
  page,
  context,
  backend,
  clip,
}) => {
  await page.goto("/");
  await waitForServiceWorker(page);
  await openGenerateScreen(page, TONE_PATH, "tone");
  await downloadAndGenerate(page);
  await expect(getHeading(page, "No speech found")).toBeVisible();

  await backend.suspend();
  await context.setOffline(true);
  await openGenerateScreen(page, clip.filePath, "clip");
  await pressButton(page, "Generate");
  await expect(getHeading(page, "Subtitles added")).toBeVisible();
  await pressButton(page, "Watch");
  const [firstWord] = SYNTHETIC_SENTENCES[0].split(" ");
  await expect(
    getSubtitleRows(page).filter({ hasText: firstWord }).first(),
  ).toBeVisible();
});
