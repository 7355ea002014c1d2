import { expect, test } from "./support/fixtures";

test("a video codec that plays but that WebCodecs cannot decode is not listed", async ({
  page,
}) => {
  await page.goto("/");

  const { codecsByContainer } = await page.evaluate(() => {
    VideoDecoder.isConfigSupported = async ({ codec }) => ({
      supported: !codec.startsWith("vp09"),
    });
    return window.services.media.getPlaybackCapabilities();
  });

  expect(codecsByContainer.mp4).toContain("h264");
  expect(codecsByContainer.mp4).not.toContain("vp9");
});
