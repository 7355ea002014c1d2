import { readFileSync } from "node:fs";

import { generateMedia } from "@/dev/fixtures/generateMedia";
import { DEFAULT_TRACK_STYLES } from "@/src/data/subtitleStyle";
import { expect } from "@/test/browser/support/fixtures";
import { startStreamServer } from "@/test/browser/support/streamServer";
import { buildClipPlan } from "@/test/support/clipPlans";
import { buildLoadedTrack } from "@/test/support/records";

import {
  findBounds,
  getDiagonalPixel,
  isWhite,
  isYellow,
  readFrames,
  traceColor,
} from "./clipFrames";
import {
  buildOnset,
  buildSoundInput,
  buildTone,
  decodeFile,
  findOnsetMs,
  H264_OPTIONS,
  listStreams,
  measureFrequency,
} from "./mediaSignals";
import { getTestUri, IMPLEMENTATIONS, test } from "./toolkitFixture";

const buildRedPicture = (frameRate = 25) =>
  `-f lavfi -i color=red:size=160x90:rate=${frameRate}:duration=5`;
const TONE = buildSoundInput(buildTone(440), 5);
const FILM = `${buildRedPicture()} ${TONE} ${H264_OPTIONS}`;
/** The browser draws on the planes of video that needs no scaling, and on a canvas otherwise. */
const UNSCALED_FILM = `${FILM} -s 640x360 -colorspace smpte170m -color_primaries smpte170m -color_trc smpte170m`;
const RANGE = { startMs: 2200, endMs: 4200 };
const TRACK = buildLoadedTrack([[2650, 3650, "Hello"]]);
const TRACE = ".....##########.....";

const isBlue = ([red, , blue]) => blue > 200 && red < 60;

const buildRequest = async (toolkit, sourceUri, content = {}) => ({
  sourceUri,
  outputUri: getTestUri("clip.mp4"),
  plan: buildClipPlan({
    probe: await toolkit.callToolkit("probeMedia", sourceUri),
    range: RANGE,
    tracks: { a: TRACK, b: null },
    ...content,
  }),
});

const renderUri = async (toolkit, sourceUri, content?) =>
  toolkit.writeOutput(
    "renderClip",
    "clip.mp4",
    await buildRequest(toolkit, sourceUri, content),
  );

const renderSource = async (toolkit, fileName, ffmpegOptions, content?) =>
  renderUri(
    toolkit,
    await toolkit.generateSource(fileName, ffmpegOptions),
    content,
  );

/** Returns the first frame of a clip in which track A shows `text` at twice the default size. */
const renderText = async (toolkit, text, style = {}) => {
  const clipPath = await renderSource(toolkit, "film.mp4", FILM, {
    range: { startMs: 0, endMs: 200 },
    tracks: { a: buildLoadedTrack([[0, 200, text]]), b: null },
    trackStyles: { a: { ...DEFAULT_TRACK_STYLES.a, sizePct: 200, ...style } },
  });
  return readFrames(clipPath)[0];
};

const assertColor = (pixel, expected) =>
  expect(pixel).toEqual(
    expected.map((component) => expect.closeTo(component, -1)),
  );

const assertClipFormat = (clipPath, codecs = ["h264", "aac"]) => {
  const streams = listStreams(clipPath);
  expect(streams.map((stream) => stream.codec_name).sort()).toEqual(
    [...codecs].sort(),
  );
  for (const { duration } of streams)
    expect(Math.abs(duration * 1000 - 2000)).toBeLessThan(100);
};

/** Returns the error's name and the files that remain. Progress of `abortFraction` or more cancels. */
const observeFailure = (toolkit, request, abortFraction = 2) =>
  toolkit.evaluate(
    async ({ files, media }, [request, abortFraction]) => {
      const controller = new AbortController();
      const errorName = await media
        .renderClip(request, {
          signal: controller.signal,
          onProgress: (fraction) =>
            fraction >= abortFraction && controller.abort(),
        })
        .catch((error) => error.name);
      return {
        errorName,
        outputSize: await files.getFileSize(request.outputUri),
        temporaryUris: await files.listFiles("temporary"),
      };
    },
    [request, abortFraction],
  );

for (const implementation of IMPLEMENTATIONS) {
  test.describe(`${implementation} renderClip`, () => {
    test.use({ implementation });

    for (const [description, fileName, ffmpegOptions, codecs] of [
      ["an MP4", "film.mp4", FILM],
      ["unscaled video", "film.mp4", UNSCALED_FILM],
      ["an MKV with 5.1 AC-3", "film.mkv", `${FILM} -c:a ac3 -ac 6`],
      ["a WebM", "film.webm", `${buildRedPicture()} ${TONE} -c:v libvpx`],
      [
        "1 fps video",
        "film.mp4",
        `${buildRedPicture(1)} ${TONE} ${H264_OPTIONS}`,
      ],
      ["silent video", "film.mp4", `${FILM} -an`, ["h264"]],
      ["an MP3", "podcast.mp3", TONE],
    ]) {
      test(`a clip of ${description} has its length, and text only during the cue`, async ({
        toolkit,
      }) => {
        const clipPath = await renderSource(toolkit, fileName, ffmpegOptions);
        assertClipFormat(clipPath, codecs);
        expect(traceColor(clipPath, isWhite)).toBe(TRACE);
      });
    }

    for (const streamPath of ["cors/film.mp4", "hls/index.m3u8"]) {
      test(`the stream ${streamPath} is clipped like a file`, async ({
        toolkit,
      }) => {
        const server = await startStreamServer();
        const clipPath = await renderUri(
          toolkit,
          `${server.url}/${streamPath}`,
        ).finally(server.stop);
        assertClipFormat(clipPath);
      });
    }

    test("each track follows its own offset", async ({ toolkit }) => {
      const clipPath = await renderSource(toolkit, "film.mp4", FILM, {
        tracks: {
          a: buildLoadedTrack([[450, 1050, "Hello"]], { offsetMs: 2000 }),
          b: buildLoadedTrack([[4250, 4850, "Hallo"]], { offsetMs: -1000 }),
        },
      });
      expect(traceColor(clipPath, isWhite).slice(0, 10)).toBe("...######.");
      expect(traceColor(clipPath, isYellow)).toBe("...........######...");
    });

    test("the picture starts at the range, between keyframes", async ({
      toolkit,
    }) => {
      const clipPath = await renderSource(
        toolkit,
        "film.mp4",
        `${FILM} -vf drawbox=color=blue:t=fill:enable='gte(t,3)' -sc_threshold 0`,
      );
      expect(traceColor(clipPath, isBlue)).toBe("........############");
    });

    test("the sound starts at the range", async ({ toolkit }) => {
      const clipPath = await renderSource(
        toolkit,
        "film.mp4",
        `${buildRedPicture()} ${buildSoundInput(buildOnset(3), 5)} ${H264_OPTIONS}`,
      );
      expect(findOnsetMs(decodeFile(clipPath))).toBeCloseTo(800, -1);
    });

    test("the chosen audio track is used", async ({ toolkit }) => {
      const clipPath = await renderSource(
        toolkit,
        "film.mp4",
        `${buildSoundInput(buildTone(880), 5)} ${FILM} -map 1 -map 2 -map 0`,
        { audioTrackIndex: 1 },
      );
      expect(measureFrequency(decodeFile(clipPath))).toBeCloseTo(880, -1);
    });

    test("a rotated recording is upright, with its text at the bottom", async ({
      toolkit,
    }, testInfo) => {
      // The blue right half becomes the top half.
      const landscapePath = generateMedia(
        `${FILM} -vf drawbox=x=80:color=blue:t=fill`,
        testInfo.outputPath("landscape.mp4"),
      );
      const clipPath = await renderSource(
        toolkit,
        "portrait.mp4",
        `-i ${landscapePath} -c copy -metadata:s:v rotate=90`,
      );
      const [videoStream] = listStreams(clipPath);
      const frame = readFrames(clipPath)[10];
      expect(videoStream).toMatchObject({ width: 360, height: 640 });
      expect(videoStream.side_data_list).toBeUndefined();
      expect(findBounds(frame, isBlue).bottom).toBeCloseTo(0.5, 1);
      expect(findBounds(frame, isWhite).top).toBeGreaterThan(0.8);
    });

    test("non-square pixels become square", async ({ toolkit }) => {
      const clipPath = await renderSource(
        toolkit,
        "film.mp4",
        `${FILM} -aspect 2:1`,
      );
      expect(listStreams(clipPath)[0]).toMatchObject({
        width: 720,
        height: 360,
      });
    });

    test("audio with cover art gets the coloured card", async ({ toolkit }) => {
      const clipPath = await renderSource(
        toolkit,
        "song.m4a",
        `${TONE} -f lavfi -i color=blue:size=64x64:rate=1:duration=1 -map 0 -map 1 -c:v png -disposition:v attached_pic`,
      );
      const [frame] = readFrames(clipPath);
      assertColor(getDiagonalPixel(frame, 0), [0x7a, 0x30, 0x14]);
    });

    test("unscaled video keeps its colours beside those of the text", async ({
      toolkit,
    }) => {
      const clipPath = await renderSource(toolkit, "film.mp4", UNSCALED_FILM, {
        range: { startMs: 0, endMs: 200 },
        tracks: { a: buildLoadedTrack([[0, 200, "■"]]), b: null },
        trackStyles: {
          a: {
            ...DEFAULT_TRACK_STYLES.a,
            color: "#40C080",
            sizePct: 300,
            verticalPos: 0.5,
          },
        },
      });
      const [frame] = readFrames(clipPath);
      assertColor(getDiagonalPixel(frame, 0), [0xff, 0, 0]);
      assertColor(getDiagonalPixel(frame, 0.5), [0x40, 0xc0, 0x80]);
    });

    test("text has the learner's colour and position", async ({ toolkit }) => {
      const frame = await renderText(toolkit, "Hello", {
        color: "#00FF00",
        verticalPos: 0,
      });
      const isGreen = ([red, green]) => green > 180 && red < 100;
      expect(findBounds(frame, isGreen).bottom).toBeLessThan(0.2);
    });

    for (const [language, text] of Object.entries({
      English: "A line that is much too long for one row. ".repeat(2),
      Japanese: "これは一行に収まらないほど長い字幕です。".repeat(2),
      Arabic: "هذا سطر طويل جدا لا يتسع له صف واحد. ".repeat(2),
    })) {
      test(`long ${language} text wraps inside the frame`, async ({
        toolkit,
      }) => {
        const bounds = findBounds(await renderText(toolkit, text), isWhite);
        expect(bounds.left).toBeGreaterThan(0.03);
        expect(bounds.right).toBeLessThan(0.97);
        expect(bounds.bottom - bounds.top).toBeGreaterThan(0.2);
      });
    }

    test("the end of an Arabic line is on its left", async ({ toolkit }) => {
      // Underscores are directionally neutral, and the only glyphs here below the baseline.
      const frame = await renderText(toolkit, "لا ________");
      const { bottom } = findBounds(frame, isWhite);
      const topHalf = frame.subarray(0, frame.length * (bottom - 0.04));
      expect(findBounds(topHalf, isWhite).left).toBeGreaterThan(0.5);
    });

    test("the source's tags are omitted", async ({ toolkit }) => {
      const clipPath = await renderSource(
        toolkit,
        "film.mp4",
        `${FILM} -metadata title=private-title`,
      );
      expect(readFileSync(clipPath).includes("private-title")).toBe(false);
    });

    for (const abortFraction of [0, 0.3]) {
      test(`a cancellation at progress ${abortFraction} leaves no file`, async ({
        toolkit,
      }) => {
        const request = await buildRequest(
          toolkit,
          await toolkit.storeFile("test/fixtures/film.mp4"),
          { range: { startMs: 0, endMs: 20_000 } },
        );
        expect(await observeFailure(toolkit, request, abortFraction)).toEqual({
          errorName: "CancellationError",
          outputSize: null,
          temporaryUris: [],
        });
      });
    }

    test("a failure leaves no file", async ({ toolkit }) => {
      const request = await buildRequest(
        toolkit,
        await toolkit.generateSource("film.mp4", FILM),
      );
      const sourceUri = await toolkit.storeFile("package.json");
      expect(await observeFailure(toolkit, { ...request, sourceUri })).toEqual({
        errorName: expect.stringMatching(/Error$/),
        outputSize: null,
        temporaryUris: [],
      });
    });
  });
}
