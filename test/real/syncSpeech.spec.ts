import { readFileSync } from "node:fs";

import { writeAudioFile } from "@/dev/speech/composeAudio";
import {
  composeSoundtrack,
  decodeUtterances,
} from "@/dev/sync/composeSoundtrack";
import { createRandom, distortCues } from "@/dev/sync/syntheticTracks";
import { writeSrt } from "@/src/domain/export/writeSrt";

import { pressButton } from "../browser/support/controls";
import { expect, test } from "../browser/support/fixtures";
import { buildFile, importFiles, openItem } from "../browser/support/library";
import { chooseSubtitleMenuRow } from "../browser/support/player";

test.use({ entry: "release" });

test("the browser syncs subtitles to recorded speech", async ({
  page,
}, testInfo) => {
  test.setTimeout(240_000);
  const { samples, cues } = composeSoundtrack(
    decodeUtterances(),
    createRandom(103),
  );
  const audioPath = testInfo.outputPath("Talk.flac");
  writeAudioFile(samples, audioPath);
  await page.goto("/");
  await importFiles(page, [
    buildFile("Talk.flac", readFileSync(audioPath)),
    buildFile("Talk.en.srt", writeSrt(distortCues(cues, { offsetMs: 95_000 }))),
  ]);
  await openItem(page, "Talk");
  await pressButton(page, "Pause");

  await chooseSubtitleMenuRow(page, "Sync");
  await pressButton(page, "Sync to the speech");

  await expect(page.getByText("Started 1 min 35 s too late")).toBeVisible({
    timeout: 120_000,
  });
});
