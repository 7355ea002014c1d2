import { execFileSync, spawnSync } from "node:child_process";
import { readFileSync } from "node:fs";
import path from "node:path";
import which from "which";

import { readCuesFromFile } from "@/dev/cli/readCuesFromFile";
import manifest from "@/server/lessons/content/manifest.json";
import {
  BUNDLED_MANIFEST_PATH,
  type ManifestLesson,
} from "@/server/lessons/lessonManifest";

const CONTENT_DIRECTORY = path.dirname(BUNDLED_MANIFEST_PATH);
const MAX_CUE_MARGIN_MS = 100;

/** Returns the silent intervals and the EBU R 128 integrated loudness of the decoded audio. */
const analyzeAudio = (mediaPath: string) => {
  const filters =
    "silencedetect=noise=-50dB:duration=0.3,ebur128=framelog=verbose";
  const { stderr } = spawnSync(
    which.sync("ffmpeg"),
    ["-i", mediaPath, "-vn", "-af", filters, "-f", "null", "-"],
    { encoding: "utf8" },
  );
  const matches = stderr.matchAll(
    /silence_start: (\S+).*?silence_end: (\S+)/gs,
  );
  return {
    silences: [...matches].map(([, start, end]) => ({
      startMs: 1000 * Number(start),
      endMs: 1000 * Number(end),
    })),
    loudnessLufs: Number(/I:\s+(\S+) LUFS/.exec(stderr)?.[1]),
  };
};

const probeMedia = (mediaPath: string) =>
  JSON.parse(
    execFileSync(
      which.sync("ffprobe"),
      ["-v", "error", "-show_streams", "-of", "json", mediaPath],
      { encoding: "utf8" },
    ),
  );

describe.each(manifest.lessons as ManifestLesson[])("$id", (lesson) => {
  const mediaPath = path.join(CONTENT_DIRECTORY, lesson.media);
  let audio: ReturnType<typeof analyzeAudio>;
  let streams: { duration: string }[];

  beforeAll(() => {
    audio = analyzeAudio(mediaPath);
    ({ streams } = probeMedia(mediaPath));
  });

  test(`each cue encloses its speech within ${MAX_CUE_MARGIN_MS} ms`, () => {
    const cues = readCuesFromFile(
      path.join(CONTENT_DIRECTORY, lesson.subtitles[lesson.language]),
    );
    const findSilence = (timeMs: number) =>
      audio.silences.find(
        ({ startMs, endMs }) => startMs <= timeMs && timeMs <= endMs,
      );

    expect(cues).not.toHaveLength(0);
    for (const { startMs, endMs } of cues) {
      expect(findSilence(startMs)?.endMs).toBeLessThan(
        startMs + MAX_CUE_MARGIN_MS,
      );
      expect(findSilence(endMs)?.startMs).toBeGreaterThan(
        endMs - MAX_CUE_MARGIN_MS,
      );
    }
  });

  test("the loudness is within 1.5 LU of -20 LUFS", () => {
    expect(Math.abs(audio.loudnessLufs + 20)).toBeLessThan(1.5);
  });

  test("the streams are 8-bit H.264 and AAC", () => {
    expect(streams).toMatchObject([
      { codec_name: "h264", pix_fmt: "yuv420p" },
      { codec_name: "aac" },
    ]);
  });

  test("each stream has the manifest's duration, within one frame", () => {
    for (const { duration } of streams) {
      expect(
        Math.abs(1000 * Number(duration) - lesson.durationMs),
      ).toBeLessThanOrEqual(100);
    }
  });

  test("the moov box precedes the media data", () => {
    const bytes = readFileSync(mediaPath);
    expect(bytes.subarray(0, bytes.indexOf("mdat")).includes("moov")).toBe(
      true,
    );
  });
});
