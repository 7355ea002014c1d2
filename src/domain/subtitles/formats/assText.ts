import { joinLines } from "../lines";
import { type StyledText, StyledTextBuilder } from "../styledText";

/** `\i1` sets italics, `\p1` starts a drawing, and `\r` resets the style. */
const STATE_TAG = /\\(?:([ip])(\d*)(?![a-z])|r)/g;
const POSITION_TAG = /\\(?:pos|move)\s*\(/;
const ESCAPED_CHARACTERS: Partial<Record<string, string>> = {
  n: " ",
  h: "\u00a0",
  "{": "{",
  "}": "}",
};

const appendEscapedText = (
  builder: StyledTextBuilder,
  text: string,
  isItalic: boolean,
): void => {
  let textStart = 0;
  for (
    let index = text.indexOf("\\");
    index !== -1;
    index = text.indexOf("\\", index + 1)
  ) {
    const isLineBreak = text[index + 1] === "N";
    const replacement = isLineBreak ? "" : ESCAPED_CHARACTERS[text[index + 1]];
    if (replacement === undefined) continue;
    builder.appendText(text.slice(textStart, index) + replacement, isItalic);
    if (isLineBreak) builder.appendLineBreak();
    textStart = index + 2;
  }
  builder.appendText(text.slice(textStart), isItalic);
};

const findBlockStart = (markup: string, startIndex: number): number => {
  let index = markup.indexOf("{", startIndex);
  while (index > 0 && markup[index - 1] === "\\")
    index = markup.indexOf("{", index + 1);
  return index;
};

export const hasPositionTag = (markup: string): boolean =>
  markup.includes("(") && POSITION_TAG.test(markup);

/** The fast path for text whose only markup is line breaks. Returns null for any other text. */
const parsePlainText = (markup: string): string | null => {
  if (markup.includes("{")) return null;
  if (!markup.includes("\\")) return markup.trim();
  const lines = markup.split("\\N").map((line) => line.trim());
  const text = joinLines(lines, 0, lines.length);
  return text.includes("\\") ? null : text;
};

/** Removes override blocks, inline comments and drawings from the Text field of an event. */
export const parseAssText = (
  markup: string,
  isStyleItalic: boolean,
): StyledText => {
  const plainText = isStyleItalic ? null : parsePlainText(markup);
  if (plainText !== null) return { text: plainText };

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
    if (text !== "" && !isDrawing) appendEscapedText(builder, text, isItalic);
    if (blockEnd === -1) break;

    const block = markup.slice(blockStart, blockEnd);
    for (
      let match = STATE_TAG.exec(block);
      match;
      match = STATE_TAG.exec(block)
    ) {
      const [, tag, value] = match;
      if (tag === "p") isDrawing = Number(value) > 0;
      else isItalic = value ? value !== "0" : isStyleItalic;
    }
    textStart = blockEnd + 1;
  }
  return builder.buildText();
};
