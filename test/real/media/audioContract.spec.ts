import { expect } from "@/test/browser/support/fixtures";
import { startStreamServer } from "@/test/browser/support/streamServer";

import {
  buildOnset,
  buildPictureInput,
  buildSoundInput,
  buildTone,
  decodeFile,
  findOnsetMs,
  H264_OPTIONS,
  listStreams,
  measureFrequency,
  measureRms,
} from "./mediaSignals";
import { IMPLEMENTATIONS, test } from "./toolkitFixture";

const TWO_SAMPLES_MS = 0.125;
/** Matroska rounds timestamps to 1 ms. */
const MATROSKA_TOLERANCE_MS = 1;
const TWO_TRACKS = `${buildSoundInput(buildTone(440))} ${buildSoundInput(buildTone(880))} -map 0 -map 1`;

const SEEK_CASES = [
  ["pcm.wav", TWO_SAMPLES_MS],
  ["lossless.flac", TWO_SAMPLES_MS],
  ["aac.m4a", TWO_SAMPLES_MS],
  ["layer3.mp3", TWO_SAMPLES_MS],
  ["speech.opus", TWO_SAMPLES_MS],
  ["vorbis.ogg", TWO_SAMPLES_MS],
  ["lossless.mka", MATROSKA_TOLERANCE_MS, "-c:a flac"],
] as const;

for (const implementation of IMPLEMENTATIONS) {
  test.describe(`${implementation} toolkit`, () => {
    test.use({ implementation });

    for (const [fileName, toleranceMs, options = ""] of SEEK_CASES) {
      test(`decodeAudio starts exactly at startMs in ${fileName}`, async ({
        toolkit,
      }) => {
        const sourceUri = await toolkit.generateSource(
          fileName,
          `${buildSoundInput(buildOnset(3), 4, 44_100)} ${options}`,
        );
        const samples = await toolkit.decodeSamples({
          sourceUri,
          startMs: 2345,
        });
        expect(Math.abs(findOnsetMs(samples) - 655)).toBeLessThanOrEqual(
          toleranceMs,
        );
      });
    }

    test("decodeAudio yields 16,000 samples a second", async ({ toolkit }) => {
      const sourceUri = await toolkit.generateSource(
        "tone.wav",
        buildSoundInput(buildTone(440), 5, 44_100),
      );
      expect((await toolkit.decodeSamples({ sourceUri })).length).toBe(80_000);
    });

    test("decodeAudio removes frequencies above 8 kHz instead of aliasing them", async ({
      toolkit,
    }) => {
      const sourceUri = await toolkit.generateSource(
        "tone.wav",
        buildSoundInput(buildTone(10_000)),
      );
      const samples = await toolkit.decodeSamples({ sourceUri });
      expect(measureRms(samples.slice(1000, -1000))).toBeLessThan(0.001);
    });

    test("decodeAudio keeps the level of a stereo source", async ({
      toolkit,
    }) => {
      const sourceUri = await toolkit.generateSource(
        "stereo.wav",
        buildSoundInput(`${buildTone(440)}|${buildTone(440)}`),
      );
      expect(
        measureRms(await toolkit.decodeSamples({ sourceUri })),
      ).toBeCloseTo(0.5 * Math.SQRT1_2, 2);
    });

    test("decodeAudio reads the chosen track", async ({ toolkit }) => {
      const sourceUri = await toolkit.generateSource("dual.m4a", TWO_TRACKS);
      const samples = await toolkit.decodeSamples({
        sourceUri,
        audioTrackIndex: 1,
      });
      expect(measureFrequency(samples)).toBeCloseTo(880, -1);
    });

    test("decodeAudio pads a track that starts after the video", async ({
      toolkit,
    }) => {
      const sourceUri = await toolkit.generateSource(
        "late.mkv",
        `${buildPictureInput()} -itsoffset 0.7 ${buildSoundInput(buildOnset(0), 1)} ${H264_OPTIONS} -c:a flac`,
      );
      expect(
        findOnsetMs(await toolkit.decodeSamples({ sourceUri })),
      ).toBeCloseTo(700, 0);
    });

    test("decodeAudio rejects with CancellationError after an abort", async ({
      toolkit,
    }) => {
      const sourceUri = await toolkit.storeFile("test/fixtures/podcast.mp3");
      const errorName = await toolkit.evaluate(async ({ media }, sourceUri) => {
        const controller = new AbortController();
        const chunks = media.decodeAudio(
          { sourceUri, audioTrackIndex: 0, startMs: 0 },
          controller.signal,
        );
        await chunks.next();
        controller.abort();
        return chunks.next().catch((error) => error.name);
      }, sourceUri);
      expect(errorName).toBe("CancellationError");
    });

    test("extractAudio writes the range as AAC without video", async ({
      toolkit,
    }) => {
      const sourceUri = await toolkit.storeFile("test/fixtures/film.mp4");
      const streams = listStreams(
        await toolkit.writeOutput("extractAudio", "extract.m4a", {
          sourceUri,
          audioTrackIndex: 0,
          startMs: 10_250,
          endMs: 12_750,
        }),
      );
      expect(streams.map((stream) => stream.codec_name)).toEqual(["aac"]);
      expect(Number(streams[0].duration)).toBeCloseTo(2.5, 1);
    });

    test("extractAudio starts exactly at startMs", async ({ toolkit }) => {
      const sourceUri = await toolkit.generateSource(
        "onset.mp3",
        buildSoundInput(buildOnset(3), 4),
      );
      const extractPath = await toolkit.writeOutput(
        "extractAudio",
        "extract.m4a",
        { sourceUri, audioTrackIndex: 0, startMs: 2345, endMs: 3500 },
      );
      expect(findOnsetMs(decodeFile(extractPath))).toBeCloseTo(655, 0);
    });

    test("extractAudio reads the chosen track", async ({ toolkit }) => {
      const sourceUri = await toolkit.generateSource("dual.m4a", TWO_TRACKS);
      const extractPath = await toolkit.writeOutput(
        "extractAudio",
        "extract.m4a",
        { sourceUri, audioTrackIndex: 1, startMs: 0, endMs: 1800 },
      );
      expect(measureFrequency(decodeFile(extractPath))).toBeCloseTo(880, -1);
    });

    test.describe("over HTTP", () => {
      let server;
      test.beforeEach(async () => {
        server = await startStreamServer();
      });
      test.afterEach(() => server.stop());

      test("decodeAudio seeks in a remote file", async ({ toolkit }) => {
        const samples = await toolkit.decodeSamples({
          sourceUri: `${server.url}/cors/film.mp4`,
          startMs: 87_000,
        });
        expect(samples.length / 16_000).toBeCloseTo(3, 0);
        expect(measureFrequency(samples)).toBeCloseTo(440, -1);
      });

      test("decodeAudio seeks in HLS with MP4 segments", async ({
        toolkit,
      }) => {
        const samples = await toolkit.decodeSamples({
          sourceUri: `${server.url}/hls/index.m3u8`,
          startMs: 5000,
        });
        expect(samples.length / 16_000).toBeCloseTo(7, 0);
        expect(measureRms(samples.slice(0, 1600))).toBeGreaterThan(0.02);
      });

      test("decodeAudio reports a missing stream", async ({ toolkit }) => {
        await expect(
          toolkit.decodeSamples({
            sourceUri: `${server.url}/cors/missing.mp4`,
          }),
        ).rejects.toThrow("Can't read this stream");
      });
    });
  });
}
