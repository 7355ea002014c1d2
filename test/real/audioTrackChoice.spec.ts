import { execFileSync } from "node:child_process";

import { pressButton } from "../browser/support/controls";
import { expect, test } from "../browser/support/fixtures";
import { importFiles, openItem } from "../browser/support/library";

test.use({ entry: "release" });

/** Spanish is a 400 Hz tone and English a 1200 Hz tone. */
const writeFilmWithTwoAudioTracks = (filePath) =>
  execFileSync("ffmpeg", [
    ...["-v", "error", "-f", "lavfi", "-i", "color=size=160x90:rate=2"],
    ...["-f", "lavfi", "-i", "sine=400", "-f", "lavfi", "-i", "sine=1200"],
    ...["-map", "0", "-map", "1", "-map", "2", "-t", "90"],
    ...["-metadata:s:a:0", "language=spa", "-metadata:s:a:1", "language=eng"],
    ...[
      "-c:v",
      "libx264",
      "-preset",
      "ultrafast",
      "-c:a",
      "aac",
      "-aac_coder",
      "fast",
      filePath,
    ],
  ]);

/** Returns the dominant frequency of the playing audio, rounded to 100 Hz. */
const measureFrequencyHz = (page) =>
  page.locator("video").evaluate(async (video) => {
    const stream = video.captureStream();
    if (stream.getAudioTracks().length === 0) return 0;
    const context = new AudioContext();
    const analyser = context
      .createMediaStreamSource(stream)
      .connect(context.createAnalyser());
    while (context.currentTime < 0.3) await new Promise(requestAnimationFrame);
    const levels = new Float32Array(analyser.frequencyBinCount);
    analyser.getFloatFrequencyData(levels);
    await context.close();
    const frequencyHz =
      (levels.indexOf(Math.max(...levels)) * context.sampleRate) /
      analyser.fftSize;
    return Math.round(frequencyHz / 100) * 100;
  });

test("the chosen audio track is heard, also after a reload", async ({
  page,
}, testInfo) => {
  const filePath = testInfo.outputPath("Film.mkv");
  writeFilmWithTwoAudioTracks(filePath);
  await page.goto("/");
  await importFiles(page, [filePath]);
  await openItem(page, "Film");
  await expect.poll(() => measureFrequencyHz(page)).toBe(400);

  await pressButton(page, "Sound and picture");
  await page.getByRole("radio", { name: "English" }).click();
  await expect
    .poll(() => measureFrequencyHz(page), { timeout: 60_000 })
    .toBe(1200);

  await page.reload();
  await expect.poll(() => measureFrequencyHz(page)).toBe(1200);
});
