import { assertWithinLimit, MAX_LINE_COUNT } from "./limits";

/** CR CR LF, the result of converting line breaks twice, counts as one line break. */
const CARRIAGE_RETURN_BREAK = /\r(?:\r?\n)?/g;

/** Trims each line. A line of spaces becomes one space, because in WebVTT it does not end a cue. */
export const splitLines = (text: string): string[] => {
  const hasCarriageReturn = text.includes("\r");
  const lines = text.split("\n", MAX_LINE_COUNT + 1);
  const lineCount = lines.length;
  assertWithinLimit(lineCount, MAX_LINE_COUNT);
  for (let index = 0; index < lineCount; index++) {
    const line = lines[index];
    if (line === "") continue;
    // Trimming removes the CR of CRLF, so only a lone CR requires the slower replacement.
    const trimmedLine = line === "\r" ? "" : line.trim();
    if (trimmedLine === "") lines[index] = line[0] === " " ? " " : "";
    else if (hasCarriageReturn && trimmedLine.includes("\r"))
      return splitLines(text.replace(CARRIAGE_RETURN_BREAK, "\n"));
    else lines[index] = trimmedLine;
  }
  return lines;
};

/** `line` comes from `splitLines`. */
export const isBlank = (line: string): boolean => line === "" || line === " ";

/** Joins the non-blank lines from `startIndex` up to but excluding `endIndex`. */
export const joinLines = (
  lines: readonly string[],
  startIndex: number,
  endIndex: number,
): string => {
  let text = "";
  for (let index = startIndex; index < endIndex; index++) {
    const line = lines[index];
    if (!isBlank(line)) text = text === "" ? line : text + "\n" + line;
  }
  return text;
};
