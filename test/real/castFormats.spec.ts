import type { Page } from "@playwright/test";
import { statSync } from "node:fs";

import { generateMedia } from "@/dev/fixtures/generateMedia";

import { castToTv, seekTv, test } from "../browser/support/cast";
import { expect } from "../browser/support/fixtures";
import { importFiles, openItem } from "../browser/support/library";
import { getMediaPositionMs } from "../browser/support/player";

test.use({ entry: "release" });

const PICTURE = "-f lavfi -i testsrc2=size=160x90:rate=12";
const SOUND = "-f lavfi -i anoisesrc=sample_rate=48000";
const H264 = "-c:v libx264 -preset veryfast -g 24 -pix_fmt yuv420p";

const ENCODINGS = {
  mp4: `${PICTURE} ${SOUND} ${H264} -c:a aac`,
  mkv: `${PICTURE} ${SOUND} ${H264} -c:a aac`,
  webm: `${PICTURE} ${SOUND} -c:v libvpx -g 24 -c:a libvorbis`,
  m4a: `${SOUND} -c:a aac -b:a 192k`,
  mp3: `${SOUND} -b:a 192k`,
};
const DURATION_SECONDS = 1800;
const SEEK_TARGET_SECONDS = 1500;

const generateLongMedia = (extension: string, encoding: string) => {
  const loopPath = generateMedia(
    `${encoding} -t 8`,
    test.info().outputPath(`loop.${extension}`),
  );
  return generateMedia(
    `-stream_loop -1 -i ${loopPath} -c copy -t ${DURATION_SECONDS}`,
    test.info().outputPath(`Long.${extension}`),
  );
};

const countSentBytes = (phone: Page) =>
  phone.evaluateHandle(() => {
    const counter = { byteCount: 0 };
    const { send } = RTCDataChannel.prototype;
    RTCDataChannel.prototype.send = function (data) {
      counter.byteCount += data.byteLength;
      send.call(this, data);
    };
    return counter;
  });

const seekAndPlay = async (tv: Page, targetSeconds: number) => {
  await seekTv(tv, targetSeconds);
  await expect
    .poll(() => getMediaPositionMs(tv))
    .toBeGreaterThan(targetSeconds * 1000 + 300);
};

for (const [tvServiceWorkers, expectedSource] of [
  ["allow", /\/tv\/file\//],
  ["block", /^blob:/],
] as const) {
  test.describe(`service workers: ${tvServiceWorkers}`, () => {
    test.use({ tvServiceWorkers });

    for (const [extension, encoding] of Object.entries(ENCODINGS)) {
      test(`seeks in a long ${extension} file after a partial transfer`, async ({
        page,
        tv,
      }) => {
        const mediaPath = generateLongMedia(extension, encoding);
        await page.goto("/");
        await importFiles(page, [mediaPath]);
        await openItem(page, "Long");
        const counter = await countSentBytes(page);
        await castToTv(page, tv);
        await expect(tv.locator("video")).toHaveAttribute(
          "src",
          expectedSource,
        );

        await seekAndPlay(tv, SEEK_TARGET_SECONDS);
        const { byteCount } = await counter.jsonValue();
        expect(byteCount).toBeLessThan(statSync(mediaPath).size / 2);

        await seekAndPlay(tv, 60);
        await seekAndPlay(tv, DURATION_SECONDS - 1.5);
        await expect(tv.locator("video")).toHaveJSProperty("ended", true);
      });
    }
  });
}

test("a seek while the TV reads a Matroska index leaves later seeks partial", async ({
  page,
  tv,
}) => {
  const mediaPath = generateLongMedia("mkv", ENCODINGS.mkv);
  const sizeBytes = statSync(mediaPath).size;
  await page.goto("/");
  await importFiles(page, [mediaPath]);
  await openItem(page, "Long");
  await expect.poll(() => getMediaPositionMs(page)).toBeGreaterThan(0);
  const counter = await countSentBytes(page);
  // The index is at the end of the file, and the TV reads it to seek to the phone's position.
  await tv.evaluate((indexOffset) => {
    navigator.serviceWorker.addEventListener("message", ({ data }) => {
      if (data.offset > indexOffset)
        document.dispatchEvent(
          new KeyboardEvent("keydown", { key: "MediaFastForward" }),
        );
    });
  }, sizeBytes * 0.99);
  await castToTv(page, tv);
  await expect.poll(() => getMediaPositionMs(tv)).toBeGreaterThan(10_000);

  await seekAndPlay(tv, SEEK_TARGET_SECONDS);

  const { byteCount } = await counter.jsonValue();
  expect(byteCount).toBeLessThan(sizeBytes / 2);
});
