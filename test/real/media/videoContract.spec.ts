import { writeFileSync } from "node:fs";

import { generateMedia } from "@/dev/fixtures/generateMedia";
import { expect } from "@/test/browser/support/fixtures";

import {
  buildPictureInput,
  buildSoundInput,
  buildTone,
  DUBBED_FILM,
  getCornerColor,
  H264_OPTIONS,
  listStreams,
} from "./mediaSignals";
import { IMPLEMENTATIONS, test } from "./toolkitFixture";

const TONE = buildSoundInput(buildTone(440));
const SONG_WITH_COVER = `${TONE} -f lavfi -i color=blue:size=64x64:rate=1:duration=1
  -map 0 -map 1 -c:v png -disposition:v attached_pic`;
const RED_THEN_BLUE = `-f lavfi -i color=red:size=160x90:rate=10:duration=2
  -vf drawbox=color=blue:t=fill:enable='gte(t,1.5)' ${H264_OPTIONS}`;

const captureFrame = (toolkit, request) =>
  toolkit.writeOutput("captureFrame", "frame.jpg", {
    positionMs: 0,
    maximumWidth: 480,
    ...request,
  });

for (const implementation of IMPLEMENTATIONS) {
  test.describe(`${implementation} toolkit`, () => {
    test.use({ implementation });

    test("probeMedia describes every track", async ({ toolkit }) => {
      const sourceUri = await toolkit.generateSource("film.mkv", DUBBED_FILM);
      expect(await toolkit.callToolkit("probeMedia", sourceUri)).toMatchObject({
        container: "matroska",
        durationMs: expect.closeTo(2000, -2),
        videoTrack: {
          codec: "h264",
          pixelFormat: "8-bit",
          width: 160,
          height: 90,
        },
        audioTracks: [
          { codec: "aac", language: "es", label: null },
          { codec: "dts", language: "de", label: "Commentary" },
        ],
      });
    });

    for (const fileName of ["song.mp3", "song.m4a", "song.flac"]) {
      test(`probeMedia does not take the cover art of ${fileName} for video`, async ({
        toolkit,
      }) => {
        const sourceUri = await toolkit.generateSource(
          fileName,
          SONG_WITH_COVER,
        );
        expect(
          await toolkit.callToolkit("probeMedia", sourceUri),
        ).toMatchObject({ hasVideo: false, hasCoverArt: true });
      });
    }

    for (const [format, playlist] of Object.entries({
      concat: "ffconcat version 1.0\nfile other.ts\n",
      HLS: "#EXTM3U\n#EXT-X-TARGETDURATION:2\n#EXTINF:2,\nother.ts\n#EXT-X-ENDLIST\n",
    })) {
      test(`probeMedia refuses a local ${format} playlist that names another file`, async ({
        toolkit,
      }, testInfo) => {
        await toolkit.generateSource("other.ts", `${TONE} -c:a aac`);
        writeFileSync(testInfo.outputPath("playlist.m3u8"), playlist);
        const sourceUri = await toolkit.storeFile(
          testInfo.outputPath("playlist.m3u8"),
        );
        await expect(
          toolkit.callToolkit("probeMedia", sourceUri),
        ).rejects.toThrow("This isn't a video or audio file");
      });
    }

    for (const [positionMs, expectedColor] of [
      [1300, "red"],
      [1500, "blue"],
    ]) {
      test(`captureFrame shows the frame at ${positionMs} ms, between keyframes`, async ({
        toolkit,
      }) => {
        const sourceUri = await toolkit.generateSource(
          "film.mp4",
          RED_THEN_BLUE,
        );
        expect(
          getCornerColor(
            await captureFrame(toolkit, { sourceUri, positionMs }),
          ),
        ).toBe(expectedColor);
      });
    }

    test("captureFrame shows a late frame at the very end", async ({
      toolkit,
    }) => {
      const sourceUri = await toolkit.generateSource(
        "film.mp4",
        `${RED_THEN_BLUE} -g 5`,
      );
      expect(
        getCornerColor(
          await captureFrame(toolkit, { sourceUri, positionMs: 2000 }),
        ),
      ).toBe("blue");
    });

    test("captureFrame scales non-square pixels to maximumWidth", async ({
      toolkit,
    }) => {
      const sourceUri = await toolkit.generateSource(
        "film.mp4",
        `${buildPictureInput()} -aspect 2:1 ${H264_OPTIONS}`,
      );
      expect(
        listStreams(
          await captureFrame(toolkit, { sourceUri, maximumWidth: 80 }),
        ),
      ).toMatchObject([{ codec_name: "mjpeg", width: 80, height: 40 }]);
    });

    test("captureFrame turns a rotated recording upright", async ({
      toolkit,
    }, testInfo) => {
      // The blue right half becomes the top half.
      const landscapePath = generateMedia(
        `-f lavfi -i color=red:size=160x90:duration=1 -vf drawbox=x=80:color=blue:t=fill ${H264_OPTIONS}`,
        testInfo.outputPath("landscape.mp4"),
      );
      const sourceUri = await toolkit.generateSource(
        "portrait.mp4",
        `-i ${landscapePath} -c copy -metadata:s:v rotate=90`,
      );
      const framePath = await captureFrame(toolkit, { sourceUri });
      expect(listStreams(framePath)).toMatchObject([
        { width: 90, height: 160 },
      ]);
      expect(getCornerColor(framePath)).toBe("blue");
    });

    test("captureFrame writes the cover art of an audio file", async ({
      toolkit,
    }) => {
      const sourceUri = await toolkit.generateSource(
        "song.mp3",
        SONG_WITH_COVER,
      );
      expect(getCornerColor(await captureFrame(toolkit, { sourceUri }))).toBe(
        "blue",
      );
    });
  });
}
