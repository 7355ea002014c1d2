const LINE_BREAK_IN_CJK =
  /([\u2E80-\u9FFF\uFF00-\uFFEF])\n(?=[\u2E80-\u9FFF\uFF00-\uFFEF])/g;
const LINE_BREAK_WITHOUT_DIALOGUE_DASH = /\n(?![-–—])/g;

/** Removes the line breaks that fitted a subtitle to the picture, and keeps those between speakers. */
export const unwrapText = (text: string): string =>
  text
    .replace(LINE_BREAK_IN_CJK, "$1")
    .replace(LINE_BREAK_WITHOUT_DIALOGUE_DASH, " ");
