import { decodeHTML, decodeHTMLStrict } from "entities/decode";

import { type StyledText, StyledTextBuilder } from "./styledText";

const MARKUP_CHARACTER = /[<&{]/;

// In each pattern, group 1 or 2 captures the tag name, with the slash of a closing tag.
// No pattern scans past its own opening delimiter, which keeps matching linear.
const KNOWN_TAG =
  /<(\/?(?:i|b|u|s|c|em|strong|br|ruby|rb|rt|rp))(?:\.[\w.-]+)? ?\/?>/;
const KNOWN_TAG_WITH_ATTRIBUTES = /<\/?(?:font|span|v|lang)(?:[\s.][^<>]*)?>/;
const ANY_TAG = /<(\/?[a-z][a-z\d]*)(?:[\s./][^<>]*)?>/;
const TIMESTAMP_TAG = /<\d+:[\d:]+\.\d+>/;
const BRACE_TAG = /\{(\/?[ibu])\}/;
const ASS_OVERRIDE_BLOCK = /\{\\[^{}]*\}/;

const combinePatterns = (...patterns: RegExp[]): RegExp =>
  new RegExp(patterns.map(({ source }) => source).join("|"), "gi");

const SRT_TAGS = combinePatterns(
  KNOWN_TAG,
  KNOWN_TAG_WITH_ATTRIBUTES,
  TIMESTAMP_TAG,
  BRACE_TAG,
  ASS_OVERRIDE_BLOCK,
);
const HTML_TAGS = combinePatterns(ANY_TAG, TIMESTAMP_TAG, ASS_OVERRIDE_BLOCK);

const getTagName = (match: RegExpExecArray): string => {
  const name = match[1] ?? match[2];
  if (name) return name.toLowerCase();
  if (match[0].includes("\\i1")) return "i";
  return match[0].includes("\\i0") ? "/i" : "";
};

const parseMarkup = (
  markup: string,
  tagPattern: RegExp,
  decodeEntities: (text: string) => string,
): StyledText => {
  const builder = new StyledTextBuilder();
  let isItalic = false;
  // <rp> holds parentheses for renderers that cannot display ruby.
  let isRubyFallback = false;
  let reading: string | null = null;
  let textStart = 0;

  while (textStart < markup.length) {
    tagPattern.lastIndex = textStart;
    const match = tagPattern.exec(markup);
    const encodedText = markup.slice(textStart, match?.index);
    if (encodedText !== "" && !isRubyFallback) {
      const text = encodedText.includes("&")
        ? decodeEntities(encodedText)
        : encodedText;
      if (reading === null) builder.appendText(text, isItalic);
      else reading += text;
    }
    if (!match) break;
    textStart = tagPattern.lastIndex;

    switch (getTagName(match)) {
      case "i":
      case "em":
        isItalic = true;
        break;
      case "/i":
      case "/em":
        isItalic = false;
        break;
      case "br":
        builder.appendLineBreak();
        break;
      case "ruby":
        builder.startRubyBase();
        break;
      case "rp":
        isRubyFallback = true;
        break;
      case "/rp":
        isRubyFallback = false;
        break;
      case "rt":
        reading = "";
        isRubyFallback = false;
        break;
      case "/rt":
      case "/ruby":
        if (reading !== null) builder.addRubyReading(reading);
        reading = null;
        isRubyFallback = false;
    }
  }
  if (reading !== null) builder.addRubyReading(reading);
  return builder.buildText();
};

/** The fast path for text without markup or entirely in italics. Returns null for any other text. */
const parseUniformText = (trimmedLines: string): StyledText | null => {
  if (!MARKUP_CHARACTER.test(trimmedLines)) return { text: trimmedLines };
  if (!trimmedLines.startsWith("<i>") || !trimmedLines.endsWith("</i>"))
    return null;
  const text = trimmedLines.slice("<i>".length, -"</i>".length).trim();
  return text === "" || MARKUP_CHARACTER.test(text)
    ? null
    : { text, italics: [{ start: 0, end: text.length }] };
};

/** Removes known tags only: SRT has no escaping rule, so other angle brackets are text. */
export const parseSrtMarkup = (trimmedLines: string): StyledText =>
  parseUniformText(trimmedLines) ??
  parseMarkup(trimmedLines, SRT_TAGS, decodeHTMLStrict);

export const parseVttMarkup = (trimmedLines: string): StyledText =>
  parseUniformText(trimmedLines) ??
  parseMarkup(trimmedLines, HTML_TAGS, decodeHTMLStrict);

/** As in HTML, whitespace collapses and an entity may lack its semicolon. */
export const parseHtmlMarkup = (markup: string): StyledText =>
  parseMarkup(markup.replace(/[ \t\n]+/g, " "), HTML_TAGS, decodeHTML);
