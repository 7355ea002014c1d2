import { execFileSync } from "node:child_process";

import { DECODED_SAMPLE_RATE } from "@/src/domain/media/decodedAudio";

export const buildPictureInput = (seconds = 2) =>
  `-f lavfi -i testsrc=size=160x90:rate=25:duration=${seconds}`;

/** `expression` gives the sample at time `t`; "|" separates channels. */
export const buildSoundInput = (expression, seconds = 2, sampleRate = 48_000) =>
  `-f lavfi -i aevalsrc='${expression}':s=${sampleRate}:d=${seconds}`;

export const buildTone = (frequency) => `0.5*sin(2*PI*${frequency}*t)`;

/** Silence followed by a 1 kHz tone that starts at its peak. */
export const buildOnset = (onsetSeconds) =>
  `gte(t,${onsetSeconds})*0.5*cos(2*PI*1000*t)`;

export const H264_OPTIONS = "-c:v libx264 -preset veryfast -pix_fmt yuv420p";

export const DUBBED_FILM = `${buildPictureInput()} ${buildSoundInput(buildTone(440))} ${buildSoundInput(buildTone(880))}
  -map 0 -map 1 -map 2 ${H264_OPTIONS} -c:a:0 aac -c:a:1 dca -strict experimental
  -metadata:s:a:0 language=spa -metadata:s:a:1 language=ger -metadata:s:a:1 title=Commentary`;

export const findOnsetMs = (samples) =>
  (samples.findIndex((sample) => Math.abs(sample) > 0.2) * 1000) /
  DECODED_SAMPLE_RATE;

export const measureRms = (samples) =>
  Math.sqrt(
    samples.reduce((total, sample) => total + sample ** 2, 0) / samples.length,
  );

/** Counts the rising zero crossings between 0.5 s and 1.5 s. */
export const measureFrequency = (samples) =>
  samples
    .slice(0.5 * DECODED_SAMPLE_RATE, 1.5 * DECODED_SAMPLE_RATE)
    .filter((sample, index, window) => sample > 0 && window[index - 1] <= 0)
    .length;

const readFfmpegOutput = (filePath, options) =>
  execFileSync("ffmpeg", [
    ...["-v", "error", "-i", filePath],
    ...options.split(" "),
    "pipe:1",
  ]);

export const decodeFile = (filePath, audioTrackIndex = 0) => {
  const bytes = readFfmpegOutput(
    filePath,
    `-map 0:a:${audioTrackIndex} -af aresample=${DECODED_SAMPLE_RATE}:async=1:first_pts=0 -ac 1 -f f32le`,
  );
  return new Float32Array(Uint8Array.from(bytes).buffer);
};

export const hashVideoFrames = (filePath) =>
  `${readFfmpegOutput(filePath, "-an -fps_mode passthrough -f md5")}`;

/** Returns the red, green and blue values of the first frame's top left pixel. */
export const getCornerPixel = (filePath) => [
  ...readFfmpegOutput(
    filePath,
    "-frames:v 1 -pix_fmt rgb24 -f rawvideo",
  ).subarray(0, 3),
];

/** Names the strongest primary colour of an image's top left pixel. */
export const getCornerColor = (filePath) => {
  const components = getCornerPixel(filePath);
  return ["red", "green", "blue"][components.indexOf(Math.max(...components))];
};

export const listStreams = (filePath) =>
  JSON.parse(
    `${execFileSync("ffprobe", ["-v", "error", "-of", "json", "-show_streams", filePath])}`,
  ).streams;
