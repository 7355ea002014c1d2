import { type StyledText, StyledTextBuilder } from "../styledText";

const SPECIAL_CHARACTER = /[{\\]/;
/** `\i1` sets italics, `\p1` starts a drawing, and `\r` resets the style. */
const STATE_TAG = /\\(?:([ip])(\d*)(?![a-z])|r)/g;
const POSITION_TAG = /\\(?:pos|move)\s*\(/;
const ESCAPE_SEQUENCE = /\\([Nnh{}])/g;
const ESCAPED_CHARACTERS: Record<string, string> = {
  N: "\n",
  n: " ",
  h: "\u00a0",
  "{": "{",
  "}": "}",
};

const decodeEscapes = (text: string): string =>
  text.includes("\\")
    ? text.replace(
        ESCAPE_SEQUENCE,
        (_sequence, character: string) => ESCAPED_CHARACTERS[character],
      )
    : text;

const findBlockStart = (markup: string, startIndex: number): number => {
  let index = markup.indexOf("{", startIndex);
  while (index > 0 && markup[index - 1] === "\\")
    index = markup.indexOf("{", index + 1);
  return index;
};

export const hasPositionTag = (markup: string): boolean =>
  POSITION_TAG.test(markup);

/** Removes override blocks, inline comments and drawings from the Text field of an event. */
export const parseAssText = (
  markup: string,
  isStyleItalic: boolean,
): StyledText => {
  if (!isStyleItalic && !SPECIAL_CHARACTER.test(markup))
    return { text: markup.trim() };

  const builder = new StyledTextBuilder();
  let isItalic = isStyleItalic;
  let isDrawing = false;
  let textStart = 0;
  while (textStart < markup.length) {
    const blockStart = findBlockStart(markup, textStart);
    const blockEnd = blockStart === -1 ? -1 : markup.indexOf("}", blockStart);
    const text = markup.slice(
      textStart,
      blockEnd === -1 ? markup.length : blockStart,
    );
    if (text !== "" && !isDrawing)
      builder.appendText(decodeEscapes(text), isItalic);
    if (blockEnd === -1) break;

    for (const [, tag, value] of markup
      .slice(blockStart, blockEnd)
      .matchAll(STATE_TAG)) {
      if (tag === "p") isDrawing = Number(value) > 0;
      else isItalic = value ? value !== "0" : isStyleItalic;
    }
    textStart = blockEnd + 1;
  }
  return builder.buildText();
};
