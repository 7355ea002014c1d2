import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { generateMedia } from "@/dev/fixtures/generateMedia";
import { pressButton } from "@/test/browser/support/controls";
import { expect } from "@/test/browser/support/fixtures";
import {
  getLibraryRows,
  importFiles,
  openItem,
} from "@/test/browser/support/library";

import { describeHandling, FORMAT_CASES, TONE_FREQUENCY } from "./formatCases";
import {
  buildPictureInput,
  buildSoundInput,
  buildTone,
  H264_OPTIONS,
} from "./mediaSignals";
import { observePlayback } from "./observePlayback";
import { getTestUri, test } from "./toolkitFixture";

const FILM = `${buildPictureInput()} ${buildSoundInput(buildTone(TONE_FREQUENCY))}`;

/** Returns a handle to the array of plans that the app passes to `convertMedia`. */
const recordConversionPlans = (page) =>
  page.evaluateHandle(() => {
    const { media } = window.services;
    const { convertMedia } = media;
    const plans = [];
    media.convertMedia = (request, options) => {
      plans.push(request.plan);
      return convertMedia(request, options);
    };
    return plans;
  });

const importAndOpen = async (page, filePath) => {
  await importFiles(page, [filePath]);
  expect(await page.getByTestId("import-problems").allInnerTexts()).toEqual([]);
  await openItem(page, path.parse(filePath).name);
};

test.describe("importing", () => {
  test.beforeEach(({ page }) => page.goto("/"));

  for (const {
    fileName,
    generateFile,
    hasVideo,
    expectedHandling,
  } of FORMAT_CASES) {
    test(`${fileName} plays (${expectedHandling.browser})`, async ({
      page,
    }, testInfo) => {
      const plans = await recordConversionPlans(page);
      await importAndOpen(page, generateFile(testInfo.outputPath()));

      expect(describeHandling((await plans.jsonValue())[0])).toBe(
        expectedHandling.browser,
      );
      await expect.poll(await observePlayback(page)).toEqual({
        frequency: expect.closeTo(TONE_FREQUENCY, -1),
        hasPicture: hasVideo,
      });
    });
  }

  for (const fileName of ["dubbed.mp4", "dubbed.mkv"]) {
    test(`the chosen audio track of ${fileName} is the one that plays`, async ({
      page,
    }, testInfo) => {
      // The default flag is on neither of the tracks that are played.
      const options = `${FILM} ${buildSoundInput(buildTone(660))} ${buildSoundInput(buildTone(880))}
        -map 0 -map 1 -map 2 -map 3 ${H264_OPTIONS} -c:a aac
        -disposition:a:0 0 -disposition:a:1 default -metadata:s:a:2 language=ger`;
      await importAndOpen(
        page,
        generateMedia(options, testInfo.outputPath(fileName)),
      );
      const measureOutput = await observePlayback(page);
      await expect.poll(measureOutput).toEqual({
        frequency: expect.closeTo(TONE_FREQUENCY, -1),
        hasPicture: true,
      });

      // The controls stay visible only while playback is paused.
      await page
        .locator("video")
        .evaluate((video: HTMLVideoElement) => video.pause());
      await pressButton(page, "Sound and picture");
      await page.getByRole("radio", { name: "German" }).click();
      await expect
        .poll(measureOutput)
        .toEqual({ frequency: expect.closeTo(880, -1), hasPicture: true });
    });
  }

  test("a file with an unknown codec is refused by the codec's name", async ({
    page,
  }, testInfo) => {
    const filePath = generateMedia(
      `${FILM} -c:v msmpeg4v2`,
      testInfo.outputPath("film.avi"),
    );
    writeFileSync(
      filePath,
      readFileSync(filePath, "latin1").replaceAll("MP42", "QX99"),
      "latin1",
    );
    await importFiles(page, [filePath]);
    await expect(page.getByTestId("import-problems")).toContainText(
      "This file's QX99 video can't be played",
    );
    await expect(getLibraryRows(page)).toHaveCount(0);
  });

  test("a preallocated download with an intact index but no content is refused", async ({
    page,
  }, testInfo) => {
    const bytes = readFileSync("test/fixtures/film.mp4");
    writeFileSync(
      testInfo.outputPath("film.mp4"),
      bytes.fill(0, bytes.indexOf("mdat") + 4),
    );
    await importFiles(page, [testInfo.outputPath("film.mp4")]);
    await expect(page.getByTestId("import-problems")).toContainText(
      "The file may be damaged",
    );
    await expect(getLibraryRows(page)).toHaveCount(0);
  });
});

for (const [engine, fileName] of [
  ["Mediabunny", "film.mkv"],
  ["ffmpeg.wasm", "film.avi"],
]) {
  test(`a disk that fills during a conversion by ${engine} is reported and leaves no file`, async ({
    toolkit,
    page,
    context,
    baseURL,
  }) => {
    const sourceUri = await toolkit.generateSource(
      fileName,
      `${FILM} ${H264_OPTIONS} -c:a ac3`,
    );
    const request = {
      ...(await toolkit.buildConversionRequest(sourceUri)),
      outputUri: getTestUri("converted.mp4"),
    };
    const { usage } = await page.evaluate(() => navigator.storage.estimate());
    const session = await context.newCDPSession(page);
    await session.send("Storage.overrideQuotaForOrigin", {
      origin: baseURL,
      quotaSize: usage + 5000,
    });

    await expect(toolkit.callToolkit("convertMedia", request)).rejects.toThrow(
      "Not enough storage",
    );
    expect(
      await toolkit.evaluate(
        ({ files }, uri) => files.getFileSize(uri),
        request.outputUri,
      ),
    ).toBeNull();
  });
}
