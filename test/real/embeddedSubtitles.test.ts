import { execFileSync } from "node:child_process";
import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import which from "which";

import { generateSubtitles } from "@/dev/bench/subtitles/generateSubtitles";
import { generateMedia } from "@/dev/fixtures/generateMedia";
import { extractEmbeddedSubtitles } from "@/src/domain/embedded-subtitles/extractEmbeddedSubtitles";
import { parseSubtitles } from "@/src/domain/subtitles/parseSubtitles";

import { createMemoryReader } from "../support/containerBuilders";
import { createTemporaryDirectory } from "../support/temporaryDirectory";

const directory = createTemporaryDirectory();
const getPath = (fileName) => path.join(directory, fileName);
const SOURCES = {
  srt: generateSubtitles("srt", 60, 3000),
  vtt: generateSubtitles("vtt", 60, 3000),
  // Each event gets a simultaneous second one, which FFmpeg does not index.
  ass: generateSubtitles("ass", 60, 3000).replace(
    /^Dialogue.*/gm,
    "$&\r\n$& again",
  ),
};

const extractSubtitles = (filePath) =>
  extractEmbeddedSubtitles(createMemoryReader(readFileSync(filePath)));
const getExpectedTrack = (format) => ({
  language: "de",
  cues: parseSubtitles(SOURCES[format]).cues,
});

const muxWithFfmpeg = (format, options, extension) =>
  generateMedia(
    `-i ${getPath("video.webm")} -i ${getPath(`source.${format}`)} ${options} -metadata:s:s:0 language=ger`,
    getPath(`output.${extension}`),
  );

const muxWithMkvmerge = (format, options = []) => {
  execFileSync(which.sync("mkvmerge"), [
    "-q",
    "-o",
    getPath("output.mkv"),
    getPath("video.webm"),
    "--language",
    "0:ger",
    "--sub-charset",
    "0:UTF-8",
    ...options,
    getPath(`source.${format}`),
  ]);
  return getPath("output.mkv");
};

beforeAll(() => {
  for (const [format, text] of Object.entries(SOURCES))
    writeFileSync(getPath(`source.${format}`), text);
  const loopPath = generateMedia(
    "-f lavfi -i testsrc2=size=160x90:rate=4,noise=alls=100:allf=t -t 1 -c:v libvpx-vp9 -lossless 1 -deadline realtime",
    getPath("loop.webm"),
  );
  generateMedia(
    `-stream_loop 180 -i ${loopPath} -c copy`,
    getPath("video.webm"),
  );
});

test.each([
  ["srt", "mkv", "-c copy"],
  ["ass", "mkv", "-c copy"],
  ["vtt", "webm", "-c copy"],
  ["srt", "mkv", "-c copy -live 1"],
  ["ass", "mkv", "-c copy -reserve_index_space 50000"],
  ["ass", "mkv", "-c copy -cluster_size_limit 1"],
  ["ass", "mkv", "-c copy -cluster_size_limit 1000000 -write_crc32 0"],
  ["srt", "mp4", "-c:v copy -c:s mov_text"],
  ["srt", "mp4", "-c:v copy -c:s mov_text -movflags faststart"],
  ["srt", "mov", "-c:v mpeg4 -s 16x16 -c:s mov_text"],
])(
  "reads %s that ffmpeg wrote to %s with %s",
  async (format, extension, options) => {
    expect(
      (await extractSubtitles(muxWithFfmpeg(format, options, extension)))
        .tracks,
    ).toMatchObject([getExpectedTrack(format)]);
  },
);

test.each(["frag_keyframe+empty_moov", "frag_keyframe+default_base_moof"])(
  "reads the start times and text of an MP4 fragmented with %s",
  async (flags) => {
    const filePath = muxWithFfmpeg(
      "srt",
      `-c:v copy -c:s mov_text -movflags ${flags}`,
      "mp4",
    );
    // FFmpeg does not preserve the duration of the last sample in a fragment.
    const expectedCues = getExpectedTrack("srt").cues;
    expect((await extractSubtitles(filePath)).tracks[0].cues).toMatchObject(
      expectedCues.map(({ startMs, text }) => ({ startMs, text })),
    );
  },
);

test("reads TTML in MP4", async () => {
  const { tracks } = await extractSubtitles(
    muxWithFfmpeg("srt", "-c:v copy -c:s ttml", "mp4"),
  );
  expect(tracks[0].cues).toEqual(
    getExpectedTrack("srt").cues.map(({ startMs, endMs, text }) => ({
      startMs,
      endMs,
      text,
    })),
  );
});

test.each([
  ["srt", []],
  ["ass", []],
  ["vtt", []],
  ["ass", ["--compression", "0:zlib"]],
  ["srt", ["--cues", "0:none"]],
  ["srt", ["--no-cues"]],
  ["srt", ["--engage", "no_cue_relative_position"]],
  ["srt", ["--clusters-in-meta-seek", "--disable-track-statistics-tags"]],
])("reads %s that mkvmerge wrote with %j", async (format, options) => {
  expect(
    (await extractSubtitles(muxWithMkvmerge(format, options))).tracks,
  ).toMatchObject([getExpectedTrack(format)]);
});

test.each([
  ["ffmpeg", () => muxWithFfmpeg("ass", "-c copy", "mkv")],
  ["mkvmerge", () => muxWithMkvmerge("ass")],
])("the index of %s avoids reading the video", async (_name, muxFilm) => {
  const reader = createMemoryReader(readFileSync(muxFilm()));
  await extractEmbeddedSubtitles(reader);
  expect(reader.totalReadBytes).toBeLessThan(reader.sizeBytes / 10);
});

test("an MP4 chapter track is not a subtitle track", async () => {
  writeFileSync(
    getPath("chapters.txt"),
    ";FFMETADATA1\n[CHAPTER]\nTIMEBASE=1/1000\nSTART=0\nEND=5000\ntitle=Opening\n",
  );
  const filePath = muxWithFfmpeg(
    "srt",
    `-i ${getPath("chapters.txt")} -map_chapters 2 -c:v copy -c:s mov_text`,
    "mp4",
  );
  expect((await extractSubtitles(filePath)).tracks).toMatchObject([
    getExpectedTrack("srt"),
  ]);
});
