import {
  getAndroidCapabilities,
  IOS_CAPABILITIES,
} from "@/adapters/phone/media/playbackCapabilities";
import { createNodeMediaToolkit } from "@/dev/node/createNodeMediaToolkit";
import { prepareMedia } from "@/src/actions/media/prepareMedia";
import { runTask } from "@/src/actions/runTask";
import { planConversion } from "@/src/domain/media/conversionPlan";
import { createTestContext } from "@/test/support/createTestContext";
import { createTemporaryDirectory } from "@/test/support/temporaryDirectory";

import { describeHandling, FORMAT_CASES, TONE_FREQUENCY } from "./formatCases";
import { decodeFile, measureFrequency } from "./mediaSignals";

const MANDATORY_ANDROID_MIME_TYPES = [
  ...["avc", "hevc", "x-vnd.on2.vp8", "x-vnd.on2.vp9"].map(
    (subtype) => `video/${subtype}`,
  ),
  ...["mp4a-latm", "mpeg", "opus", "vorbis", "flac", "raw"].map(
    (subtype) => `audio/${subtype}`,
  ),
];

const CAPABILITIES = {
  ios: IOS_CAPABILITIES,
  android: getAndroidCapabilities(
    MANDATORY_ANDROID_MIME_TYPES.map((mimeType) => ({
      mimeType,
      profiles: [],
    })),
  ),
};

describe.each(FORMAT_CASES)(
  "$fileName",
  ({ generateFile, hasVideo, expectedHandling }) => {
    let sourceUri;
    beforeAll(() => {
      sourceUri = generateFile(createTemporaryDirectory());
    });

    test.each(Object.entries(CAPABILITIES))(
      "is prepared in a format that %s plays",
      async (platform, capabilities) => {
        const context = await createTestContext({});
        const { files } = context.services;
        const media = createNodeMediaToolkit(files, capabilities);
        context.services.media = media;
        const convertMedia = jest.spyOn(media, "convertMedia");

        const prepared = await runTask(
          context,
          { key: "import", label: "Importing" },
          (controls) =>
            prepareMedia(context, { mediaId: "media-1", sourceUri }, controls),
        );

        const playablePath = await files.resolveUri(
          prepared.convertedUri ?? sourceUri,
        );
        expect(describeHandling(convertMedia.mock.lastCall?.[0].plan)).toBe(
          expectedHandling[platform],
        );
        expect(
          planConversion(await media.probeMedia(playablePath), capabilities),
        ).toBeNull();
        expect(prepared.hasVideo).toBe(hasVideo);
        expect(Math.abs(prepared.durationMs - 2000)).toBeLessThan(200);
        expect(measureFrequency(decodeFile(playablePath))).toBeCloseTo(
          TONE_FREQUENCY,
          -1,
        );
      },
    );
  },
);
