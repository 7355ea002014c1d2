import { getSamplePath } from "@/dev/samples";

import { pressButton } from "../browser/support/controls";
import { expect, test } from "../browser/support/fixtures";
import { importFiles, openItem } from "../browser/support/library";
import { pauseAtStart } from "../browser/support/player";

test.use({ entry: "release" });

/** The cues of friday.en.vtt after the first, which is already displayed at position 0. */
const EXPECTED_CUES = [
  { startMs: 1000, endMs: 1499, text: "How are you?" },
  {
    startMs: 1500,
    endMs: 2999,
    text: "Tell me, is the lord of the universe in?",
  },
  { startMs: 3000, endMs: 4299, text: "Yes, he's in - in a bad humor" },
  {
    startMs: 4300,
    endMs: 6000,
    text: "Somebody must've stolen the crown jewels",
  },
];

/** One video frame. */
const EARLY_TOLERANCE_MS = 33;

/** Records each new text of track A with the media position at which it appeared. */
const observeSubtitleChanges = (page) =>
  page.evaluateHandle(() => {
    const getText = () =>
      document.querySelector("[data-testid=subtitle-a]")?.textContent;
    const changes = [];
    let previousText = getText();
    new MutationObserver(() => {
      const text = getText();
      if (!text || text === previousText) return;
      previousText = text;
      changes.push({
        text,
        positionMs: document.querySelector("video").currentTime * 1000,
      });
    }).observe(document.body, {
      subtree: true,
      childList: true,
      characterData: true,
    });
    return changes;
  });

test("the sample film plays in step with its subtitles after a reload", async ({
  page,
}) => {
  await page.goto("/");
  await importFiles(page, [
    getSamplePath("films/friday/friday.mp4"),
    getSamplePath("films/friday/friday.en.vtt"),
  ]);
  await openItem(page, "friday");
  await page.reload();
  await pauseAtStart(page);
  await expect(page.getByTestId("subtitle-a")).toHaveText("Hildy!");

  const observation = await observeSubtitleChanges(page);
  await pressButton(page, "Play");
  await expect(page.locator("video")).toHaveJSProperty("ended", true);

  const changes = await observation.jsonValue();
  expect(changes.map(({ text }) => text)).toEqual(
    EXPECTED_CUES.map(({ text }) => text),
  );
  EXPECTED_CUES.forEach(({ startMs, endMs }, index) => {
    expect(changes[index].positionMs).toBeGreaterThan(
      startMs - EARLY_TOLERANCE_MS,
    );
    expect(changes[index].positionMs).toBeLessThan(endMs);
  });
});
