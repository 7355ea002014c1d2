import { DECODED_SAMPLE_RATE } from "@/src/domain/media/decodedAudio";
import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import which from "which";

import { getSamplePath } from "../samples";

export type Recording = {
  filePath: string;
  language: string;
  transcript: string;
};

/** Lists the FLEURS recordings of the samples directory. */
export const listRecordings = (): Recording[] =>
  readFileSync(getSamplePath("speech/SOURCES.tsv"), "utf8")
    .trim()
    .split("\n")
    .slice(1)
    .map((line) => {
      const [fileName, language, transcript] = line.split("\t");
      return {
        filePath: getSamplePath(`speech/${fileName}`),
        language,
        transcript,
      };
    });

export const decodeRecording = ({ filePath }: Recording): Float32Array => {
  const output = execFileSync(
    which.sync("ffmpeg"),
    [
      "-v",
      "error",
      "-i",
      filePath,
      ...`-ac 1 -ar ${DECODED_SAMPLE_RATE} -f f32le -`.split(" "),
    ],
    { maxBuffer: Infinity },
  );
  return new Float32Array(new Uint8Array(output).buffer);
};
