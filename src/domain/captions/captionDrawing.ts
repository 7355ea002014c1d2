import type { SubtitleStyle } from "@/src/data/subtitleStyle";

export type CaptionFont = {
  family: SubtitleStyle["font"];
  size: number;
  /** A CSS font weight. */
  weight: number;
  isItalic: boolean;
  /** A BCP 47 tag. It selects the Japanese or the Chinese forms of Han characters. */
  language: string;
};

/** Returns the advance width of one line of text. */
export type MeasureText = (text: string, font: CaptionFont) => number;

/** A black rounded rectangle. */
export type CaptionBox = {
  x: number;
  y: number;
  width: number;
  height: number;
  cornerRadius: number;
  opacity: number;
};

/** One line of text in one font, with a black shadow. Bidi controls in `text` set its direction. */
export type CaptionSpan = {
  text: string;
  font: CaptionFont;
  /** A six-digit hex colour. */
  color: string;
  centerX: number;
  baselineY: number;
  shadowRadius: number;
  shadowOffsetY: number;
};

/** What a platform's text engine draws: all `boxes`, then all `spans`. Lengths are in pixels. */
export type CaptionDrawing = { boxes: CaptionBox[]; spans: CaptionSpan[] };
