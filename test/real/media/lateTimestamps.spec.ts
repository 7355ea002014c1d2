import { writeFileSync } from "node:fs";

import { generateMedia } from "@/dev/fixtures/generateMedia";
import { pressButton } from "@/test/browser/support/controls";
import { expect } from "@/test/browser/support/fixtures";
import { importFiles, openItem } from "@/test/browser/support/library";
import {
  buildSrt,
  getMediaPositionMs,
  getSubtitleRow,
} from "@/test/browser/support/player";

import {
  buildOnset,
  buildPictureInput,
  buildSoundInput,
  findOnsetMs,
  H264_OPTIONS,
} from "./mediaSignals";
import { test } from "./toolkitFixture";

for (const [engine, videoOptions] of [
  ["Mediabunny", H264_OPTIONS],
  ["ffmpeg.wasm", "-c:v mpeg4"],
]) {
  test(`after ${engine} converts a film that starts at 5,000 s, an embedded cue starts with its sound`, async ({
    page,
    toolkit,
  }, testInfo) => {
    const subtitlePath = testInfo.outputPath("tone.srt");
    writeFileSync(subtitlePath, buildSrt([[3000, 4000, "Tone"]]));
    const filmPath = generateMedia(
      `${buildPictureInput(20)} ${buildSoundInput(buildOnset(3), 20)} -i ${subtitlePath}
       ${videoOptions} -c:a flac -output_ts_offset 5000`,
      testInfo.outputPath("Film.mkv"),
    );
    await importFiles(page, [filmPath]);
    await openItem(page, "Film");
    await pressButton(page, "Pause");

    await getSubtitleRow(page, "Tone").click();

    await expect.poll(() => getMediaPositionMs(page)).toBe(3000);
    const [sourceUri] = await toolkit.evaluate(({ files }) =>
      files.listFiles("converted"),
    );
    expect(findOnsetMs(await toolkit.decodeSamples({ sourceUri }))).toBeCloseTo(
      3000,
      -1,
    );
  });
}
