import { test } from "@playwright/test";
import { readFileSync } from "node:fs";

import { generateMedia } from "@/dev/fixtures/generateMedia";
import { getSamplePath } from "@/dev/samples";

import { buildFile } from "../../browser/support/library";
import { buildNumberedRows, buildSrt } from "../../browser/support/player";

const EPISODE_COUNT = 12;
const AUDIOBOOK_SECONDS = 10 * 60 * 60;

const generateFile = (name: string, ffmpegOptions: string) =>
  buildFile(
    name,
    readFileSync(generateMedia(ffmpegOptions, test.info().outputPath(name))),
  );

export const readSampleAs = (name: string, samplePath: string) =>
  buildFile(name, readFileSync(getSamplePath(samplePath)));

export const generateDubbedFilm = (name: string) =>
  generateFile(
    name,
    `-stream_loop -1 -i ${getSamplePath("films/friday/friday.mp4")}
     -stream_loop -1 -i ${getSamplePath("speech/fleurs-es-000.ogg")}
     -map 0:v -map 1:a -map 0:a -c copy -t 60
     -metadata:s:a:0 language=spa -metadata:s:a:1 language=eng`,
  );

const buildEpisodeScript = (episodeNumber: number) => String.raw`[Script Info]
ScriptType: v4.00+

[Events]
Format: Layer, Start, End, Style, Name, MarginL, MarginR, MarginV, Effect, Text
Dialogue: 0,0:00:00.00,0:00:01.00,Sign,,0,0,0,,{\an8\pos(320,40)}第${episodeNumber}話
Dialogue: 0,0:00:00.00,0:00:01.00,Sign,,0,0,0,,{\p1}m 0 0 l 100 0 100 100
Dialogue: 0,0:00:00.00,0:00:02.00,Default,,0,0,0,,今日は何曜日？
Dialogue: 0,0:00:03.00,0:00:05.00,Default,,0,0,0,,金曜日だよ。
`;

/** Returns a video and an ASS file for each episode, last episode first. */
export const buildSeries = () =>
  Array.from(
    { length: EPISODE_COUNT },
    (_, index) => EPISODE_COUNT - index,
  ).flatMap((episodeNumber) => [
    buildFile(`[Wren] Kinyoubi no Monogatari - ${episodeNumber} [1080p].mp4`),
    buildFile(
      `[Wren] Kinyoubi no Monogatari - ${episodeNumber} [1080p].ja.ass`,
      buildEpisodeScript(episodeNumber),
    ),
  ]);

/** Returns ten hours of speech and a subtitle file with a cue every 5 s. */
export const generateAudiobook = (title: string) => {
  const loopPath = generateMedia(
    `-i ${getSamplePath("speech/fleurs-de-000.ogg")} -c:a libopus -b:a 6k -frame_duration 120`,
    test.info().outputPath("loop.webm"),
  );
  const rows = buildNumberedRows("Satz", AUDIOBOOK_SECONDS / 5);
  return [
    generateFile(
      `${title}.m4b`,
      `-stream_loop -1 -i ${loopPath} -c copy -t ${AUDIOBOOK_SECONDS} -f mp4`,
    ),
    buildFile(`${title}.de.srt`, buildSrt(rows)),
  ];
};
