import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";
import compact from "lodash/compact";
import truncate from "lodash/truncate";

import type { ChosenWord } from "@/src/data/chosenWord";
import type { MediaItem } from "@/src/data/mediaItem";
import { MAX_SAVED_TEXT_LENGTH, type SavedLine } from "@/src/data/savedLine";

import type { MediaRange } from "../playback/cueRange";
import type { SelectedLine } from "../playback/selectedLine";

const ID_BYTE_COUNT = 12;
const MAX_MEANING_COUNT = 8;

export type SavedLineFiles = Pick<SavedLine, "audioUri" | "frameUri">;

/** What saving a line again would change. */
export type SavedLineChange = "word" | "translation" | "timing" | "audio";

/**
 * Identifies a line by its recording and its text. Record ids and times are left out, because they
 * change when a file is imported again and when its subtitles are edited or synchronized.
 */
export const createSavedLineId = (item: MediaItem, text: string): string => {
  const { originalFile, uri } = item;
  const source = originalFile
    ? [originalFile.name, originalFile.sizeBytes]
    : [uri];
  const digest = sha256(utf8ToBytes(JSON.stringify([...source, text])));
  return bytesToHex(digest.subarray(0, ID_BYTE_COUNT));
};

export const listSavedFileUris = (files: SavedLineFiles): string[] =>
  compact([files.audioUri, files.frameUri]);

export const limitTextLength = (text: string): string =>
  truncate(text, { length: MAX_SAVED_TEXT_LENGTH, omission: "…" });

const includesWord = (
  words: readonly ChosenWord[],
  word: ChosenWord,
): boolean =>
  words.some(
    ({ headword, reading }) =>
      headword === word.headword && reading === word.reading,
  );

/** Limits the meanings, because every saved line is loaded at start-up. */
export const appendWord = (
  words: ChosenWord[],
  word: ChosenWord | null,
): ChosenWord[] => {
  if (!word || includesWord(words, word)) return words;
  const meanings = word.meanings
    .slice(0, MAX_MEANING_COUNT)
    .map(limitTextLength);
  return [...words, { ...word, meanings }];
};

export const hasAudioOfRange = (
  savedLine: SavedLine,
  range: MediaRange,
): boolean =>
  savedLine.audioUri !== null &&
  savedLine.startMs === range.startMs &&
  savedLine.endMs === range.endMs;

export const findSavedLineChange = (
  savedLine: SavedLine,
  line: SelectedLine,
  word: ChosenWord | null,
): SavedLineChange | null => {
  if (word && !includesWord(savedLine.words, word)) return "word";
  if (
    line.pairedText &&
    limitTextLength(line.pairedText) !== savedLine.translation
  )
    return "translation";
  if (savedLine.audioUri === null) return "audio";
  return hasAudioOfRange(savedLine, line) ? null : "timing";
};
