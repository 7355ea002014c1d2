import { assertWithinLimit, MAX_LINE_COUNT } from "./limits";

/** CR CR LF, the result of converting line breaks twice, counts as one line break. */
const CARRIAGE_RETURN_BREAK = /\r(?:\r?\n)?/g;

export const splitLines = (text: string): string[] => {
  const normalizedText = text.includes("\r")
    ? text.replace(CARRIAGE_RETURN_BREAK, "\n")
    : text;
  const lines = normalizedText.split("\n", MAX_LINE_COUNT + 1);
  assertWithinLimit(lines.length, MAX_LINE_COUNT);
  return lines;
};

export const isBlank = (line: string): boolean =>
  line === "" || line.trim() === "";

/** Joins the trimmed, non-blank lines from `startIndex` up to but excluding `endIndex`. */
export const joinLines = (
  lines: readonly string[],
  startIndex: number,
  endIndex: number,
): string => {
  let text = "";
  for (let index = startIndex; index < endIndex; index++) {
    const line = lines[index].trim();
    if (line !== "") text = text === "" ? line : text + "\n" + line;
  }
  return text;
};
