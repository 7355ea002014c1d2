import {
  splitCueParagraphs,
  type StyledText,
  type TextRun,
} from "../subtitle-layout/cueParagraphs";

type EscapeText = (text: string) => string;

const BLANK_LINE = /^[^\S\n]*$/gm;
const ZERO_WIDTH_SPACE = "\u200B";

/** Lines that start with a visible character and have none that SRT or WebVTT treats as syntax. */
const PLAIN_LINES = /^[^\s<>&{:][^\n<>&{:]*(?:\n[^\s<>&{:][^\n<>&{:]*)*$/;

/** Returns true when both formats hold the text of `cue` verbatim, as they do for most cues. */
export const isPlainCue = ({ text, italics, rubies }: StyledText): boolean =>
  !italics && !rubies && PLAIN_LINES.test(text);

/** Escapes `text` for element content in WebVTT and HTML. */
export const escapeMarkup: EscapeText = (text) =>
  text.replace(/&/g, "&amp;").replace(/</g, "&lt;").replace(/>/g, "&gt;");

const writeRun = (
  { text, isItalic, reading }: TextRun,
  escapeText: EscapeText,
): string => {
  const markup = reading
    ? `<ruby>${escapeText(text)}<rt>${escapeText(reading)}</rt></ruby>`
    : escapeText(text);
  return isItalic ? `<i>${markup}</i>` : markup;
};

export const writeRuns = (
  runs: readonly TextRun[],
  escapeText: EscapeText,
): string => runs.map((run) => writeRun(run, escapeText)).join("");

/** A cue that is unstyled or entirely italic needs no division into runs. */
const writeStyledText = (cue: StyledText, escapeText: EscapeText): string => {
  const { text, italics, rubies } = cue;
  if (!italics && !rubies) return escapeText(text);
  if (!rubies && italics?.[0]?.start === 0 && italics[0].end === text.length)
    return writeRun({ text, isItalic: true }, escapeText);
  return splitCueParagraphs(cue)
    .map(({ runs }) => writeRuns(runs, escapeText))
    .join("\n");
};

/**
 * Writes `cue` with `<i>` and `<ruby>` tags. A blank line would terminate the cue in SRT and
 * WebVTT, so it is written as a zero-width space.
 */
export const writeCueMarkup = (
  cue: StyledText,
  escapeText: EscapeText,
): string => {
  const markup = writeStyledText(cue, escapeText);
  return markup.includes("\n")
    ? markup.replace(BLANK_LINE, ZERO_WIDTH_SPACE)
    : markup;
};
