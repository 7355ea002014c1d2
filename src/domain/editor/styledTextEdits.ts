import type { TextRange } from "@/src/data/cue";

import type { StyledText } from "../subtitles/styledText";

const REDUNDANT_WHITESPACE = /^\s|\s$|\s\n|\n\s/;
const TRIMMED_LINE = /\S(?:.*\S)?/g;

const createStyledText = ({
  text,
  italics,
  rubies,
}: Required<StyledText>): StyledText => ({
  text,
  italics: italics.length > 0 ? italics : undefined,
  rubies: rubies.length > 0 ? rubies : undefined,
});

const shiftRange = <Range extends TextRange>(
  range: Range,
  distance: number,
): Range => ({
  ...range,
  start: range.start + distance,
  end: range.end + distance,
});

/** Italics are clipped to the slice. A ruby is kept only when its whole base is in the slice. */
export const sliceStyledText = (
  { text, italics = [], rubies = [] }: StyledText,
  start: number,
  end = text.length,
): StyledText =>
  createStyledText({
    text: text.slice(start, end),
    italics: italics
      .map((italic) => ({
        start: Math.max(italic.start, start) - start,
        end: Math.min(italic.end, end) - start,
      }))
      .filter((italic) => italic.start < italic.end),
    rubies: rubies
      .filter((ruby) => ruby.start >= start && ruby.end <= end)
      .map((ruby) => shiftRange(ruby, -start)),
  });

/** Omits empty `parts`, and merges italic ranges that only `separator` divides. */
export const joinStyledTexts = (
  parts: readonly StyledText[],
  separator: string,
): StyledText => {
  const joined: Required<StyledText> = { text: "", italics: [], rubies: [] };
  for (const { text, italics = [], rubies = [] } of parts) {
    if (text === "") continue;
    const previousEnd = joined.text.length;
    if (previousEnd > 0) joined.text += separator;
    const start = joined.text.length;
    joined.text += text;
    joined.rubies.push(...rubies.map((ruby) => shiftRange(ruby, start)));
    for (const italic of italics) {
      const lastItalic = joined.italics.at(-1);
      if (italic.start === 0 && lastItalic?.end === previousEnd)
        lastItalic.end = start + italic.end;
      else joined.italics.push(shiftRange(italic, start));
    }
  }
  return createStyledText(joined);
};

/** Trims each line and removes blank lines, as the subtitle parsers do. */
export const trimStyledText = (styledText: StyledText): StyledText => {
  if (!REDUNDANT_WHITESPACE.test(styledText.text)) return styledText;
  const lines = [...styledText.text.matchAll(TRIMMED_LINE)].map((match) =>
    sliceStyledText(styledText, match.index, match.index + match[0].length),
  );
  return joinStyledTexts(lines, "\n");
};

/** Returns the UTF-16 length of the code points with which both arrays begin. */
const getCommonPrefixLength = (first: string[], second: string[]): number => {
  let count = 0;
  while (count < first.length && first[count] === second[count]) count++;
  return first.slice(0, count).join("").length;
};

/** Returns the shortest range of `oldText` whose replacement yields `newText`. */
const findReplacedRange = (oldText: string, newText: string): TextRange => {
  const start = getCommonPrefixLength([...oldText], [...newText]);
  const suffixLength = getCommonPrefixLength(
    [...oldText.slice(start)].reverse(),
    [...newText.slice(start)].reverse(),
  );
  return { start, end: oldText.length - suffixLength };
};

/**
 * Applies a text field's new value. As in a word processor, typed text takes the style of the text
 * that it replaces, or else of the preceding character. Changing a ruby's base removes its reading.
 */
export const replaceText = (
  styledText: StyledText,
  newText: string,
): StyledText => {
  const { start, end } = findReplacedRange(styledText.text, newText);
  const suffixLength = styledText.text.length - end;
  const typedText = newText.slice(start, newText.length - suffixLength);
  const styleIndex = start < end ? start : Math.max(0, start - 1);
  const isItalic = styledText.italics?.some(
    (italic) => italic.start <= styleIndex && styleIndex < italic.end,
  );
  return joinStyledTexts(
    [
      sliceStyledText(styledText, 0, start),
      {
        text: typedText,
        italics: isItalic ? [{ start: 0, end: typedText.length }] : [],
      },
      sliceStyledText(styledText, end),
    ],
    "",
  );
};
