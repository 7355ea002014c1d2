import type { SavedLine } from "@/src/data/savedLine";

import { appendWord } from "./savedLineContent";

/** Applies a repeated save. The schedule, and any content that `newLine` lacks, come from `storedLine`. */
export const mergeSavedLines = (
  storedLine: SavedLine,
  newLine: SavedLine,
): SavedLine => {
  const { audioUri, startMs, endMs } = newLine.audioUri ? newLine : storedLine;
  return {
    ...newLine,
    audioUri,
    startMs,
    endMs,
    frameUri: newLine.frameUri ?? storedLine.frameUri,
    translation: newLine.translation || storedLine.translation,
    words: newLine.words.reduce(appendWord, storedLine.words),
    createdAt: storedLine.createdAt,
    schedule: storedLine.schedule,
  };
};
