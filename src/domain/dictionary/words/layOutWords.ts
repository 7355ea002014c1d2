import type { CueContent } from "@/src/data/cue";

import type { Word } from "./splitWords";
import { getTextDirection, type TextDirection } from "../../text/textDirection";

/** Punctuation between two words belongs to the second from a line break or an opening mark onwards. */
const PREFIX_START = /\n|[¿¡([「『（《]|\s\S+$/;
const LETTER = /\p{L}/u;

/** A word with the punctuation around it and its ruby reading. */
export type WordTile = {
  wordIndex: number;
  prefix: string;
  text: string;
  suffix: string;
  reading: string;
};

/** Consecutive words of one direction, such as an English name inside an Arabic line. */
type WordRun = { direction: TextDirection; tiles: WordTile[] };
type WordRow = { direction: TextDirection; runs: WordRun[] };
type AnnotatedText = Pick<CueContent, "text" | "rubies">;

/** Returns the index in `text` at which the tile of `words[wordIndex]` starts. */
const findTileStart = (
  text: string,
  words: Word[],
  wordIndex: number,
): number => {
  if (wordIndex === 0) return 0;
  if (wordIndex === words.length) return text.length;
  const gapStart = words[wordIndex - 1].end;
  const { start } = words[wordIndex];
  const prefixIndex = text.slice(gapStart, start).search(PREFIX_START);
  return prefixIndex === -1 ? start : gapStart + prefixIndex;
};

const createTile = (
  { text, rubies = [] }: AnnotatedText,
  words: Word[],
  wordIndex: number,
): WordTile => {
  const { start, end } = words[wordIndex];
  return {
    wordIndex,
    prefix: text
      .slice(findTileStart(text, words, wordIndex), start)
      .trimStart(),
    text: text.slice(start, end),
    suffix: text
      .slice(end, findTileStart(text, words, wordIndex + 1))
      .trimEnd(),
    reading: rubies
      .filter((ruby) => start <= ruby.start && ruby.start < end)
      .map((ruby) => ruby.reading)
      .join(""),
  };
};

const appendTile = (
  { direction: rowDirection, runs }: WordRow,
  tile: WordTile,
): void => {
  const lastRun = runs.at(-1);
  // A number has no direction of its own.
  const direction = LETTER.test(tile.text)
    ? getTextDirection(tile.text)
    : (lastRun?.direction ?? rowDirection);
  if (lastRun?.direction === direction) lastRun.tiles.push(tile);
  else runs.push({ direction, tiles: [tile] });
};

/** Groups `words` into one row for each line of `cue`, and each row into runs of one direction. */
export const layOutWords = (cue: AnnotatedText, words: Word[]): WordRow[] => {
  const rows: WordRow[] = [];
  words.forEach(({ start }, wordIndex) => {
    const startsRow =
      wordIndex === 0 ||
      cue.text.slice(words[wordIndex - 1].end, start).includes("\n");
    if (startsRow) {
      const rowStart = cue.text.lastIndexOf("\n", start) + 1;
      rows.push({
        direction: getTextDirection(cue.text.slice(rowStart)),
        runs: [],
      });
    }
    appendTile(rows[rows.length - 1], createTile(cue, words, wordIndex));
  });
  return rows;
};
