import { writeFileSync } from "node:fs";

import { generateMedia } from "@/dev/fixtures/generateMedia";

import { expect, test } from "../browser/support/fixtures";
import { FILM_PATH, importFiles, openItem } from "../browser/support/library";

test.use({ entry: "release" });

for (const [extension, codec] of [
  ["mkv", "ass"],
  ["mp4", "mov_text"],
]) {
  test(`the two text tracks of an ${extension} file become tracks A and B`, async ({
    page,
  }, testInfo) => {
    const inputOptions = ["¿Qué tal?", "How are you?"].map((text, index) => {
      const subtitlePath = testInfo.outputPath(`${index}.srt`);
      writeFileSync(
        subtitlePath,
        `1\n00:00:00,000 --> 00:01:00,000\n${text}\n`,
      );
      return `-i ${subtitlePath}`;
    });
    const filmPath = generateMedia(
      `-i ${FILM_PATH} ${inputOptions.join(" ")} -map 0 -map 1 -map 2 -c copy -c:s ${codec} -avoid_negative_ts disabled`,
      testInfo.outputPath(`Film.${extension}`),
    );

    await page.goto("/");
    await importFiles(page, [filmPath]);
    await openItem(page, "Film");

    await expect(page.getByTestId("subtitle-a")).toHaveText("¿Qué tal?");
    await expect(page.getByTestId("subtitle-b")).toHaveText("How are you?");
  });
}
