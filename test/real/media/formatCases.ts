import path from "node:path";

import { generateMedia } from "@/dev/fixtures/generateMedia";

import {
  buildPictureInput,
  buildSoundInput,
  buildTone,
  H264_OPTIONS,
} from "./mediaSignals";

export const TONE_FREQUENCY = 440;

const SOUND = buildSoundInput(buildTone(TONE_FREQUENCY));
const FILM = `${buildPictureInput()} ${SOUND}`;
const H264_FILM = `${FILM} ${H264_OPTIONS}`;
const HEVC_FILM = `${FILM} -c:v libx265 -preset ultrafast -pix_fmt yuv420p -x265-params log-level=none`;
const SURROUND = "-ac 6 -strict experimental";

/**
 * The table in docs/media-formats.md. The third column is the handling in Chromium, on Android (with the
 * mandatory decoders only) and on iOS: "direct", "remux", or the transcoded tracks ("audio", "video", "both").
 */
const FORMAT_TABLE = [
  ["h264-aac.mp4", `${H264_FILM} -c:a aac`, "direct direct direct"],
  ["h264-aac.mov", `${H264_FILM} -c:a aac`, "direct direct direct"],
  ["hevc-aac.mp4", `${HEVC_FILM} -c:a aac`, "video direct remux"],
  ["h264-aac.mkv", `${H264_FILM} -c:a aac`, "direct direct remux"],
  ["h264-ac3.mkv", `${H264_FILM} -c:a ac3 ${SURROUND}`, "audio audio remux"],
  ["h264-eac3.mkv", `${H264_FILM} -c:a eac3 ${SURROUND}`, "audio audio remux"],
  ["h264-dts.mkv", `${H264_FILM} -c:a dca ${SURROUND}`, "audio audio audio"],
  [
    "h264-truehd.mkv",
    `${H264_FILM} -c:a truehd ${SURROUND}`,
    "audio audio audio",
  ],
  [
    "h264-10bit-aac.mkv",
    `${H264_FILM} -pix_fmt yuv420p10le -c:a aac`,
    "video video video",
  ],
  [
    "hevc-10bit-aac.mkv",
    `${HEVC_FILM} -pix_fmt yuv420p10le -c:a aac`,
    "video video remux",
  ],
  [
    "hevc-10bit-flac.mkv",
    `${HEVC_FILM} -pix_fmt yuv420p10le -c:a flac`,
    "video video audio",
  ],
  [
    "no-duration.webm",
    `${FILM} -c:v libvpx -c:a libopus -live 1`,
    "remux remux both",
  ],
  [
    "vp9-opus.webm",
    `${FILM} -c:v libvpx-vp9 -deadline realtime -pix_fmt yuv420p -c:a libopus`,
    "direct direct both",
  ],
  [
    "vp8-vorbis.webm",
    `${FILM} -c:v libvpx -deadline realtime -pix_fmt yuv420p -c:a libvorbis`,
    "direct direct both",
  ],
  [
    "xvid-mp3.avi",
    `${FILM} -c:v mpeg4 -vtag xvid -bf 2 -c:a libmp3lame`,
    "video video both",
  ],
  ["h264-ac3.avi", `${H264_FILM} -c:a ac3`, "both both video"],
  ["h264-aac.ts", `${H264_FILM} -c:a aac`, "remux remux remux"],
  [
    "mpeg2-mp2.ts",
    `${FILM} -c:v mpeg2video -flags +ildct+ilme -c:a mp2`,
    "both both both",
  ],
  ["mpeg2-ac3.vob", `${FILM} -c:v mpeg2video -c:a ac3`, "both both video"],
  [
    "mpeg1-mp3.mpg",
    `${FILM} -c:v mpeg1video -c:a libmp3lame`,
    "video video both",
  ],
  ["h264-aac.flv", `${H264_FILM} -c:a aac`, "remux remux remux"],
  ["wmv2-wma.wmv", `${FILM} -c:v wmv2 -c:a wmav2`, "both both both"],
  [
    "theora-vorbis.ogv",
    `${FILM} -c:v libtheora -c:a libvorbis`,
    "both both both",
  ],
  ["constant-bitrate.mp3", SOUND, "direct direct direct"],
  ["variable-bitrate.mp3", `${SOUND} -q:a 4`, "remux remux audio"],
  ["layer2.mp2", SOUND, "audio audio audio"],
  ["aac.m4a", SOUND, "direct direct direct"],
  ["aac.m4b", SOUND, "direct direct direct"],
  ["alac.m4a", `${SOUND} -c:a alac`, "audio audio direct"],
  ["adts.aac", SOUND, "remux remux remux"],
  ["lossless.flac", SOUND, "direct direct direct"],
  ["opus.ogg", `${SOUND} -c:a libopus`, "direct direct audio"],
  ["vorbis.ogg", `${SOUND} -c:a libvorbis`, "direct direct audio"],
  ["flac.oga", `${SOUND} -c:a flac`, "remux direct audio"],
  ["pcm.wav", SOUND, "direct direct direct"],
  ["wmav2.wma", SOUND, "audio audio audio"],
];

export const FORMAT_CASES = FORMAT_TABLE.map(
  ([fileName, options, handling]) => {
    const [browser, android, ios] = handling.split(" ");
    return {
      fileName,
      hasVideo: options.startsWith(FILM),
      expectedHandling: { browser, android, ios },
      generateFile: (directory) =>
        generateMedia(options, path.join(directory, fileName)),
    };
  },
);

export const describeHandling = (plan) => {
  if (!plan) return "direct";
  const transcodesAudio = plan.audioActions.includes("transcode");
  if (plan.videoAction === "transcode")
    return transcodesAudio ? "both" : "video";
  return transcodesAudio ? "audio" : "remux";
};
