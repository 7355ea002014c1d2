import { Parser } from "htmlparser2";
import mapKeys from "lodash/mapKeys";

import type { CueContent } from "@/src/data/cue";

import { appendCue, createCue, DEFAULT_CUE_DURATION_MS } from "../cueList";
import { assertWithinLimit } from "../limits";
import { StyledTextBuilder } from "../styledText";
import {
  parseTtmlTime,
  readTimeBase,
  type TtmlAttributes,
  type TtmlTimeBase,
} from "./ttmlTime";

/** The XML parser's cost for each tag grows with the nesting depth. */
const MAX_ELEMENT_DEPTH = 100;
const NON_CONTENT_ELEMENTS = ["head", "metadata", "desc", "title", "image"];

type Style = { fontStyle?: string; ruby?: string };

/** The computed properties of an open element. */
type Scope = {
  startMs: number;
  endMs: number;
  isTimed: boolean;
  isItalic: boolean;
  isHidden: boolean;
  isRubyReading: boolean;
  preservesSpace: boolean;
};

/** Its interval is the union of the intervals of its text, which spans can time separately. */
type Paragraph = {
  builder: StyledTextBuilder;
  reading: string;
  startMs: number;
  endMs: number;
};

const ROOT_SCOPE: Scope = {
  startMs: 0,
  endMs: Infinity,
  isTimed: false,
  isItalic: false,
  isHidden: false,
  isRubyReading: false,
  preservesSpace: false,
};

const removeNamespace = (name: string): string =>
  name.slice(name.indexOf(":") + 1);

const resolveStyle = (
  attributes: TtmlAttributes,
  stylesById: Map<string, Style>,
): Style => {
  let { fontStyle, ruby } = attributes;
  for (const styleId of attributes.style?.split(" ").reverse() ?? []) {
    fontStyle ??= stylesById.get(styleId)?.fontStyle;
    ruby ??= stylesById.get(styleId)?.ruby;
  }
  return { fontStyle, ruby };
};

const createScope = (
  parent: Scope,
  name: string,
  attributes: TtmlAttributes,
  timeBase: TtmlTimeBase,
): Scope => {
  const { begin, end, dur, fontStyle, ruby, space } = attributes;
  const startMs = parent.startMs + (parseTtmlTime(begin, timeBase) ?? 0);
  const endMs = Math.min(
    parent.endMs,
    parent.startMs + (parseTtmlTime(end, timeBase) ?? Infinity),
    startMs + (parseTtmlTime(dur, timeBase) ?? Infinity),
  );
  return {
    startMs,
    endMs,
    isTimed: parent.isTimed || begin !== undefined || endMs < Infinity,
    isItalic: fontStyle ? fontStyle !== "normal" : parent.isItalic,
    isHidden:
      parent.isHidden ||
      ruby === "delimiter" ||
      NON_CONTENT_ELEMENTS.includes(name),
    isRubyReading: parent.isRubyReading || ruby === "text",
    preservesSpace: space ? space === "preserve" : parent.preservesSpace,
  };
};

const appendParagraphText = (
  paragraph: Paragraph,
  scope: Scope,
  text: string,
): void => {
  if (scope.isHidden) return;
  if (scope.isRubyReading) {
    paragraph.reading += text;
    return;
  }
  if (scope.preservesSpace) paragraph.builder.appendText(text, scope.isItalic);
  else paragraph.builder.appendCollapsedText(text, scope.isItalic);
  if (scope.isTimed && text.trim() !== "") {
    paragraph.startMs = Math.min(paragraph.startMs, scope.startMs);
    paragraph.endMs = Math.max(paragraph.endMs, scope.endMs);
  }
};

const createParagraphCue = ({
  builder,
  startMs,
  endMs,
}: Paragraph): CueContent =>
  createCue(
    startMs,
    endMs === Infinity ? startMs + DEFAULT_CUE_DURATION_MS : endMs,
    builder.buildText(),
  );

export const parseTtml = (lines: readonly string[]): CueContent[] => {
  const cues: CueContent[] = [];
  const stylesById = new Map<string, Style>();
  const parentScopes: Scope[] = [];
  let scope = ROOT_SCOPE;
  let timeBase = readTimeBase({});
  let paragraph: Paragraph | null = null;

  const openElement = (name: string, attributes: TtmlAttributes): void => {
    const style = resolveStyle(attributes, stylesById);
    if (name === "tt") timeBase = readTimeBase(attributes);
    if (name === "style" && attributes.id) stylesById.set(attributes.id, style);
    if (name === "p")
      paragraph = {
        builder: new StyledTextBuilder(),
        reading: "",
        startMs: Infinity,
        endMs: 0,
      };
    if (name === "br") paragraph?.builder.appendLineBreak();
    if (style.ruby === "container") paragraph?.builder.startRubyBase();
    assertWithinLimit(parentScopes.push(scope), MAX_ELEMENT_DEPTH);
    scope = createScope(scope, name, { ...attributes, ...style }, timeBase);
  };

  const closeElement = (name: string): void => {
    scope = parentScopes.pop() ?? ROOT_SCOPE;
    if (!paragraph) return;
    if (paragraph.reading !== "" && !scope.isRubyReading) {
      paragraph.builder.addRubyReading(paragraph.reading);
      paragraph.reading = "";
    }
    if (name !== "p") return;
    if (paragraph.startMs < Infinity)
      appendCue(cues, createParagraphCue(paragraph));
    paragraph = null;
  };

  new Parser(
    {
      onopentag: (name, attributes) =>
        openElement(
          removeNamespace(name),
          mapKeys(attributes, (_value, key) => removeNamespace(key)),
        ),
      onclosetag: (name) => closeElement(removeNamespace(name)),
      ontext: (text) =>
        paragraph && appendParagraphText(paragraph, scope, text),
    },
    { xmlMode: true },
  ).end(lines.join("\n"));
  return cues;
};
