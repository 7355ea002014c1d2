import { execFileSync } from "node:child_process";

const SAMPLE_SIZE = 180;
const FRAME_BYTES = SAMPLE_SIZE * SAMPLE_SIZE * 3;

export const isWhite = ([red, green, blue]) => Math.min(red, green, blue) > 180;
export const isYellow = ([red, green, blue]) =>
  red > 170 && green > 150 && red - blue > 60;

/** Returns the frames of `filePath` as RGB bytes, resampled to `frameRate` and scaled to a square. */
export const readFrames = (filePath, frameRate = 10) => {
  const filters = `fps=${frameRate}:round=up,scale=${SAMPLE_SIZE}:${SAMPLE_SIZE}:flags=neighbor`;
  const bytes = execFileSync(
    "ffmpeg",
    [
      ...["-v", "error", "-noautorotate", "-i", filePath, "-vf", filters],
      ...["-pix_fmt", "rgb24", "-f", "rawvideo", "pipe:1"],
    ],
    { maxBuffer: Infinity },
  );
  return Array.from({ length: bytes.length / FRAME_BYTES }, (_, index) =>
    bytes.subarray(index * FRAME_BYTES, (index + 1) * FRAME_BYTES),
  );
};

/** `fraction` is 0 for the top left pixel and 0.5 for the centre. */
export const getDiagonalPixel = (frame, fraction) => {
  const offset = Math.floor(fraction * SAMPLE_SIZE) * (SAMPLE_SIZE + 1) * 3;
  return [...frame.subarray(offset, offset + 3)];
};

/** Returns the bounds of the matching pixels as fractions of the frame, or null when none matches. */
export const findBounds = (frame, matchesColor) => {
  const columns = [];
  const rows = [];
  for (let offset = 0; offset < frame.length; offset += 3) {
    if (!matchesColor([frame[offset], frame[offset + 1], frame[offset + 2]]))
      continue;
    columns.push(((offset / 3) % SAMPLE_SIZE) / SAMPLE_SIZE);
    rows.push(Math.floor(offset / 3 / SAMPLE_SIZE) / SAMPLE_SIZE);
  }
  if (rows.length === 0) return null;
  return {
    left: Math.min(...columns),
    right: Math.max(...columns),
    top: rows[0],
    bottom: rows.at(-1),
  };
};

/** Returns one character for each 100 ms: "#" where a pixel matches and "." elsewhere. */
export const traceColor = (filePath, matchesColor) =>
  readFrames(filePath)
    .map((frame) => (findBounds(frame, matchesColor) ? "#" : "."))
    .join("");
