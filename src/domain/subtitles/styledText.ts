import type { CueContent, TextRange } from "@/src/data/cue";

import { assertWithinLimit, MAX_CUE_LENGTH } from "./limits";

export type StyledText = Pick<CueContent, "text" | "italics" | "rubies">;

/** Builds plain text with its italic and ruby ranges. It trims each line and omits blank lines. */
export class StyledTextBuilder {
  private text = "";
  /** Whitespace that is written only if more text follows it. */
  private pendingWhitespace = "";
  private italics: TextRange[] = [];
  private rubies: NonNullable<StyledText["rubies"]> = [];
  private rubyBaseStart: number | null = null;
  private readingLength = 0;

  appendText(text: string, isItalic: boolean): void {
    let lineStart = 0;
    let lineEnd = text.indexOf("\n");
    while (lineEnd !== -1) {
      this.appendInlineText(text.slice(lineStart, lineEnd), isItalic);
      this.appendLineBreak();
      lineStart = lineEnd + 1;
      lineEnd = text.indexOf("\n", lineStart);
    }
    this.appendInlineText(text.slice(lineStart), isItalic);
  }

  /** Reduces each run of whitespace to one space, also when the run spans several calls. */
  appendCollapsedText(text: string, isItalic: boolean): void {
    const collapsedText = text.replace(/[ \t\n]+/g, " ");
    this.appendInlineText(
      this.pendingWhitespace === "" ? collapsedText : collapsedText.trimStart(),
      isItalic,
    );
  }

  appendLineBreak(): void {
    this.pendingWhitespace = "\n";
  }

  startRubyBase(): void {
    this.rubyBaseStart = null;
  }

  /** Annotates the text appended since `startRubyBase` or since the previous reading. */
  addRubyReading(untrimmedReading: string): void {
    const reading = untrimmedReading.trim();
    if (this.rubyBaseStart !== null && reading !== "") {
      this.rubies.push({
        start: this.rubyBaseStart,
        end: this.text.length,
        reading,
      });
      this.readingLength += reading.length;
    }
    this.startRubyBase();
  }

  buildText(): StyledText {
    assertWithinLimit(this.text.length + this.readingLength, MAX_CUE_LENGTH);
    return {
      text: this.text,
      italics: this.italics.length > 0 ? this.italics : undefined,
      rubies: this.rubies.length > 0 ? this.rubies : undefined,
    };
  }

  private appendInlineText(text: string, isItalic: boolean): void {
    const content = text.trim();
    const contentIndex = text.length - text.trimStart().length;
    if (this.pendingWhitespace !== "\n")
      this.pendingWhitespace += text.slice(0, contentIndex);
    if (content === "") return;

    const previousEnd = this.text.length;
    if (previousEnd > 0) this.text += this.pendingWhitespace;
    const start = this.text.length;
    this.text += content;
    assertWithinLimit(this.text.length, MAX_CUE_LENGTH);
    this.pendingWhitespace = text.slice(contentIndex + content.length);
    this.rubyBaseStart ??= start;

    if (!isItalic) return;
    const lastRange =
      this.italics.length > 0 ? this.italics[this.italics.length - 1] : null;
    if (lastRange?.end === previousEnd) lastRange.end = this.text.length;
    else this.italics.push({ start, end: this.text.length });
  }
}

const shiftRanges = <Range extends TextRange>(
  ranges: Range[] | undefined,
  removedLength: number,
): Range[] | undefined => {
  const shiftedRanges = ranges
    ?.filter(({ end }) => end > removedLength)
    .map((range) => ({
      ...range,
      start: Math.max(0, range.start - removedLength),
      end: range.end - removedLength,
    }));
  return shiftedRanges?.length ? shiftedRanges : undefined;
};

export const removeTextPrefix = (
  { text, italics, rubies }: StyledText,
  prefixLength: number,
): StyledText => ({
  text: text.slice(prefixLength),
  italics: shiftRanges(italics, prefixLength),
  rubies: shiftRanges(rubies, prefixLength),
});
