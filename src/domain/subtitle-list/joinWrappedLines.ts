import { getTextDirection } from "../text/textDirection";

/** The end of a sentence, a sound description or a lyric, or a CJK character, which takes no space. */
const LINE_END_WITH_BREAK = /[.!?…؟।)\]♪\u2E80-\u9FFF\uFF00-\uFFEF]["”»]?$/;
/** The start of another speaker, a sound description or a lyric, or a CJK character. */
const LINE_START_WITH_BREAK = /^[-–—[♪\u2E80-\u9FFF\uFF00-\uFFEF]/;

const isContinuation = (previousLine: string, line: string): boolean =>
  !LINE_END_WITH_BREAK.test(previousLine) &&
  !LINE_START_WITH_BREAK.test(line) &&
  getTextDirection(previousLine) === getTextDirection(line);

/** Replaces the line breaks inside a sentence with spaces. Text ranges stay valid, as the length is unchanged. */
export const joinWrappedLines = (text: string): string =>
  text
    .split("\n")
    .map((line, index, lines) => {
      if (index === 0) return line;
      return (isContinuation(lines[index - 1], line) ? " " : "\n") + line;
    })
    .join("");
