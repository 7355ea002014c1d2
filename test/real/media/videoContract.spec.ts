import { writeFileSync } from "node:fs";

import { generateMedia } from "@/dev/fixtures/generateMedia";
import { expect } from "@/test/browser/support/fixtures";

import {
  buildOnset,
  buildPictureInput,
  buildSoundInput,
  buildTone,
  decodeFile,
  findOnsetMs,
  getCornerColor,
  H264_OPTIONS,
  hashVideoFrames,
  listStreams,
  measureFrequency,
  measureRms,
} from "./mediaSignals";
import { getTestUri, IMPLEMENTATIONS, test } from "./toolkitFixture";

const TONE = buildSoundInput(buildTone(440));
const DUBBED_FILM = `${buildPictureInput()} ${TONE} ${buildSoundInput(buildTone(880))}
  -map 0 -map 1 -map 2 ${H264_OPTIONS} -c:a:0 aac -c:a:1 dca -strict experimental
  -metadata:s:a:0 language=spa -metadata:s:a:1 language=ger -metadata:s:a:1 title=Commentary`;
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

const convertSource = async (toolkit, sourceUri) =>
  toolkit.writeOutput(
    "convertMedia",
    "converted.mp4",
    await toolkit.buildConversionRequest(sourceUri),
  );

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

    test("convertMedia leaves playable video untouched", async ({
      toolkit,
    }, testInfo) => {
      const sourcePath = generateMedia(
        DUBBED_FILM,
        testInfo.outputPath("film.mkv"),
      );
      const convertedPath = await convertSource(
        toolkit,
        await toolkit.storeFile(sourcePath),
      );
      expect(hashVideoFrames(convertedPath)).toBe(hashVideoFrames(sourcePath));
    });

    test("convertMedia keeps every audio track in order", async ({
      toolkit,
    }) => {
      const convertedPath = await convertSource(
        toolkit,
        await toolkit.generateSource("film.mkv", DUBBED_FILM),
      );
      expect(
        [0, 1].map((index) =>
          measureFrequency(decodeFile(convertedPath, index)),
        ),
      ).toEqual([expect.closeTo(440, -1), expect.closeTo(880, -1)]);
    });

    for (const [fileName, channels, options] of [
      [
        "5.1.mka",
        `0|0|${buildTone(440)}|0|0|0`,
        "-c:a dca -strict experimental",
      ],
      ["7.1.mov", `0|0|${buildTone(440)}|0|0|0|0|0`, "-c:a pcm_s16le"],
    ]) {
      test(`convertMedia keeps the dialogue channel of ${fileName}`, async ({
        toolkit,
      }) => {
        const sourceUri = await toolkit.generateSource(
          fileName,
          `${buildSoundInput(channels)} ${options}`,
        );
        expect(
          measureRms(decodeFile(await convertSource(toolkit, sourceUri))),
        ).toBeGreaterThan(0.08);
      });
    }

    for (const [fileName, options] of [
      ["film.mov", `${H264_OPTIONS} -c:a pcm_s16le`],
      ["film.avi", "-c:v mpeg4 -c:a pcm_s16le"],
    ]) {
      test(`convertMedia keeps the timeline of ${fileName}`, async ({
        toolkit,
      }) => {
        const sourceUri = await toolkit.generateSource(
          fileName,
          `${buildPictureInput()} ${buildSoundInput(buildOnset(1))} ${options}`,
        );
        expect(
          findOnsetMs(decodeFile(await convertSource(toolkit, sourceUri))),
        ).toBeCloseTo(1000, 0);
      });

      test(`convertMedia leaves no file when ${fileName} is cancelled midway`, async ({
        toolkit,
      }) => {
        const sourceUri = await toolkit.generateSource(
          fileName,
          `-stream_loop 2 -i test/fixtures/film.mp4 -ar 4000 -s 64x36 ${options}`,
        );
        const request = {
          ...(await toolkit.buildConversionRequest(sourceUri)),
          outputUri: getTestUri("converted.mp4"),
        };
        const outcome = await toolkit.evaluate(
          async ({ files, media }, request) => {
            const controller = new AbortController();
            const errorName = await media
              .convertMedia(request, {
                signal: controller.signal,
                onProgress: () => controller.abort(),
              })
              .catch((error) => error.name);
            return {
              errorName,
              outputSize: await files.getFileSize(request.outputUri),
            };
          },
          request,
        );
        expect(outcome).toEqual({
          errorName: "CancellationError",
          outputSize: null,
        });
      });
    }
  });
}
