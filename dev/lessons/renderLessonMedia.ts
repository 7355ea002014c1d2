import range from "lodash/range";
import uniqBy from "lodash/uniqBy";
import { writeFile } from "node:fs/promises";
import path from "node:path";

import { drawFrame, type Pose } from "./drawFrame";
import { getSpeaker, type LessonScript } from "./lessonScripts";
import { runProgram } from "./runProgram";
import {
  computeRms,
  type Dialogue,
  SAMPLE_RATE,
  SAMPLES_PER_MS,
} from "./synthesizeDialogue";

const FRAME_RATE = 10;
const FRAME_DURATION_MS = 1000 / FRAME_RATE;
const KEYFRAME_INTERVAL_FRAMES = 3 * FRAME_RATE;
const OPEN_MOUTH_RMS = 0.09;

const VIDEO_ARGUMENTS = [
  "-f concat -safe 0 -i frames.txt",
  `-f f32le -ar ${SAMPLE_RATE} -ac 1 -i audio.pcm`,
  `-vf scale=out_color_matrix=bt709,format=yuv420p,fps=${FRAME_RATE}`,
  "-colorspace bt709 -color_primaries bt709 -color_trc iec61966-2-1",
  `-c:v libx264 -preset veryfast -crf 30 -bf 0 -g ${KEYFRAME_INTERVAL_FRAMES} -threads 1`,
  "-c:a aac -b:a 32k -movflags +faststart -fflags +bitexact",
].flatMap((options) => options.split(" "));

const getPose = ({ cues, samples }: Dialogue, timeMs: number): Pose => {
  const cueIndex = cues.findIndex(
    (cue) => cue.startMs < timeMs + FRAME_DURATION_MS && timeMs <= cue.endMs,
  );
  if (cueIndex === -1) return { speaker: null, isMouthOpen: false };
  const frameSamples = samples.subarray(
    timeMs * SAMPLES_PER_MS,
    (timeMs + FRAME_DURATION_MS) * SAMPLES_PER_MS,
  );
  return {
    speaker: getSpeaker(cueIndex),
    isMouthOpen: computeRms(frameSamples) > OPEN_MOUTH_RMS,
  };
};

const getImageName = ({ speaker, isMouthOpen }: Pose): string =>
  `${speaker ?? "idle"}-${isMouthOpen ? "open" : "closed"}.png`;

const rasterizePose = async (
  script: LessonScript,
  pose: Pose,
  workingDirectory: string,
): Promise<void> => {
  await writeFile(
    path.join(workingDirectory, "frame.svg"),
    drawFrame(script, pose),
  );
  await runProgram(
    "rsvg-convert",
    ["--output", getImageName(pose), "frame.svg"],
    workingDirectory,
  );
};

export const renderVideo = async (
  script: LessonScript,
  dialogue: Dialogue,
  workingDirectory: string,
  outputPath: string,
): Promise<void> => {
  const poses = range(0, dialogue.durationMs, FRAME_DURATION_MS).map((timeMs) =>
    getPose(dialogue, timeMs),
  );
  for (const pose of uniqBy(poses, getImageName)) {
    await rasterizePose(script, pose, workingDirectory);
  }
  const concatEntries = poses.map(
    (pose) =>
      `file ${getImageName(pose)}\noption framerate ${FRAME_RATE}\nduration ${1 / FRAME_RATE}\n`,
  );
  await writeFile(
    path.join(workingDirectory, "frames.txt"),
    concatEntries.join(""),
  );
  await writeFile(path.join(workingDirectory, "audio.pcm"), dialogue.samples);
  await runProgram(
    "ffmpeg",
    [...VIDEO_ARGUMENTS, "-y", outputPath],
    workingDirectory,
  );
};

export const renderThumbnail = async (
  script: LessonScript,
  workingDirectory: string,
  outputPath: string,
): Promise<void> => {
  const pose: Pose = { speaker: "left", isMouthOpen: true };
  await rasterizePose(script, pose, workingDirectory);
  await runProgram(
    "ffmpeg",
    [
      "-i",
      getImageName(pose),
      "-vf",
      "scale=640:-1",
      "-quality",
      "85",
      "-y",
      outputPath,
    ],
    workingDirectory,
  );
};
