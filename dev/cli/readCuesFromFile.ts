import type { CueContent } from "@/src/data/cue";
import {
  assertWithinLimit,
  MAX_SUBTITLE_BYTES,
} from "@/src/domain/subtitles/limits";
import { parseSubtitleFile } from "@/src/domain/subtitles/parseSubtitleFile";
import { readFileSync, statSync } from "node:fs";

export const readCuesFromFile = (filePath: string): CueContent[] => {
  assertWithinLimit(statSync(filePath).size, MAX_SUBTITLE_BYTES);
  return parseSubtitleFile(readFileSync(filePath)).cues;
};
