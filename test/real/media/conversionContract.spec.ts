import { readFileSync } from "node:fs";

import { generateMedia } from "@/dev/fixtures/generateMedia";
import { expect } from "@/test/browser/support/fixtures";

import {
  buildOnset,
  buildPictureInput,
  buildSoundInput,
  buildTone,
  decodeFile,
  DUBBED_FILM,
  findOnsetMs,
  getCornerPixel,
  H264_OPTIONS,
  hashVideoFrames,
  listStreams,
  measureFrequency,
  measureRms,
} from "./mediaSignals";
import { getTestUri, IMPLEMENTATIONS, test } from "./toolkitFixture";

/** The fields that FFmpeg's AVI muxer appends to the WAVE header of 48 kHz MP3. */
const MP3_WAVE_HEADER = Buffer.from("010002000000800401007105", "hex");

const convertSource = async (toolkit, sourceUri) =>
  toolkit.writeOutput(
    "convertMedia",
    "converted.mp4",
    await toolkit.buildConversionRequest(sourceUri),
  );

for (const implementation of IMPLEMENTATIONS) {
  test.describe(`${implementation} toolkit`, () => {
    test.use({ implementation });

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

    test("transcoding the video keeps every audio track in order", async ({
      toolkit,
    }) => {
      const convertedPath = await convertSource(
        toolkit,
        await toolkit.generateSource("film.mkv", `${DUBBED_FILM} -c:v mpeg4`),
      );
      expect(
        [0, 1].map((index) =>
          measureFrequency(decodeFile(convertedPath, index)),
        ),
      ).toEqual([expect.closeTo(440, -1), expect.closeTo(880, -1)]);
    });

    test("transcoding keeps every frame of a silent film", async ({
      toolkit,
    }) => {
      const sourceUri = await toolkit.generateSource(
        "film.avi",
        `${buildPictureInput(6)} -s 640x480 -c:v mpeg4 -bf 2`,
      );
      expect(
        listStreams(await convertSource(toolkit, sourceUri)),
      ).toMatchObject([{ codec_name: "h264", nb_frames: "150" }]);
    });

    test("transcoding keeps the aspect ratio of non-square pixels", async ({
      toolkit,
    }) => {
      const sourceUri = await toolkit.generateSource(
        "film.avi",
        `${buildPictureInput()} -aspect 4:3 -c:v mpeg4`,
      );
      expect(
        listStreams(await convertSource(toolkit, sourceUri)),
      ).toMatchObject([{ display_aspect_ratio: "4:3" }]);
    });

    for (const [name, options] of [
      ["untagged", "-c:v mpeg4"],
      [
        "BT.709",
        "-vf scale=out_color_matrix=bt709 -colorspace bt709 -c:v mpeg2video",
      ],
      ["full-range", "-c:v mjpeg"],
    ]) {
      test(`transcoding keeps the colours of ${name} video`, async ({
        toolkit,
      }) => {
        const sourceUri = await toolkit.generateSource(
          "film.mkv",
          `-f lavfi -i color=0x28c850:size=160x90:duration=1 ${options}`,
        );
        expect(getCornerPixel(await convertSource(toolkit, sourceUri))).toEqual(
          [0x28, 0xc8, 0x50].map((value) => expect.closeTo(value, -1)),
        );
      });
    }

    for (const [lateTrack, pictureOffset, soundOffset] of [
      ["video", 0.8, 0],
      ["audio", 0, 0.8],
    ]) {
      test(`transcoding keeps a broadcast in sync when its ${lateTrack} starts late`, async ({
        toolkit,
      }) => {
        const sourceUri = await toolkit.generateSource(
          "broadcast.ts",
          `-itsoffset ${pictureOffset} ${buildPictureInput()} -itsoffset ${soundOffset} ${buildSoundInput(buildOnset(1))}
            -fps_mode passthrough -c:v mpeg2video -c:a mp2`,
        );
        const convertedPath = await convertSource(toolkit, sourceUri);
        const [videoStream] = listStreams(convertedPath);
        expect([
          Number(videoStream.start_time),
          findOnsetMs(decodeFile(convertedPath)) / 1000,
        ]).toEqual([
          expect.closeTo(pictureOffset, 1),
          expect.closeTo(1 + soundOffset, 1),
        ]);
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
              temporaryUris: await files.listFiles("temporary"),
            };
          },
          request,
        );
        expect(outcome).toEqual({
          errorName: "CancellationError",
          outputSize: null,
          temporaryUris: [],
        });
      });
    }
  });
}

test("a browser without shared memory transcodes video with x264", async ({
  page,
  toolkit,
}) => {
  await page.evaluate(() =>
    Object.defineProperty(window, "crossOriginIsolated", { value: false }),
  );
  const sourceUri = await toolkit.generateSource(
    "film.avi",
    `${buildPictureInput()} -c:v mpeg4`,
  );
  expect(
    readFileSync(await convertSource(toolkit, sourceUri), "latin1"),
  ).toContain("x264 - core");
});

test("a browser with shared memory transcodes video with its own encoder", async ({
  toolkit,
}) => {
  const sourceUri = await toolkit.generateSource(
    "film.avi",
    `${buildPictureInput()} -c:v mpeg4`,
  );
  expect(
    readFileSync(await convertSource(toolkit, sourceUri), "latin1"),
  ).not.toContain("x264 - core");
});

test("the browser copies MP3 from an AVI without the header that Firefox rejects", async ({
  toolkit,
}) => {
  const sourceUri = await toolkit.generateSource(
    "film.avi",
    `${buildPictureInput()} ${buildSoundInput(buildTone(440))} -c:v mpeg4 -c:a libmp3lame`,
  );
  const convertedPath = await convertSource(toolkit, sourceUri);
  expect(listStreams(convertedPath)).toContainEqual(
    expect.objectContaining({ codec_name: "mp3" }),
  );
  expect(readFileSync(convertedPath).includes(MP3_WAVE_HEADER)).toBe(false);
});

for (const encoder of ["flac", "libopus"]) {
  test(`the browser keeps ${encoder} audio when FFmpeg decodes the video`, async ({
    toolkit,
  }) => {
    const sourceUri = await toolkit.generateSource(
      "film.mkv",
      `${buildPictureInput()} ${buildSoundInput(buildTone(440))} -c:v mpeg4 -c:a ${encoder}`,
    );
    const samples = decodeFile(await convertSource(toolkit, sourceUri));
    expect(measureFrequency(samples)).toBeCloseTo(440, -1);
  });
}
