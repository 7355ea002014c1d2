const MAX_DEPTH = 64;
const BLOCK_TAGS = ["br", "div", "li", "ol", "ul", "tr", "details", "summary"];
const CELL_TAGS = ["td", "th"];
const OMITTED_TAGS = ["img", "rt", "rp"];

/** Values of `data` with which Wiktionary, JMdict and CC-CEDICT mark content that is not a meaning. */
const OMITTED_MARKER =
  /^(preamble|backlink|attribution|extra-info|forms|headword|(examples?|synonyms)(-.*)?|details-entry-.*)$/;

type JsonObject = Record<string, unknown>;

/** `labels`, such as "archaic", precede the next completed line. */
type TextBuffer = { lines: string[]; labels: string[]; currentLine: string };

const isJsonObject = (value: unknown): value is JsonObject =>
  typeof value === "object" && value !== null;

const listMarkers = ({ data }: JsonObject): string[] =>
  isJsonObject(data)
    ? Object.values(data).filter((value) => typeof value === "string")
    : [];

const endLine = (buffer: TextBuffer): void => {
  const text = buffer.currentLine.trim();
  buffer.currentLine = "";
  if (text === "") return;
  const { labels } = buffer;
  buffer.lines.push(
    labels.length > 0 ? `(${labels.join(", ")}) ${text}` : text,
  );
  buffer.labels = [];
};

const appendElement = (
  buffer: TextBuffer,
  element: JsonObject,
  depth: number,
): void => {
  const tag = typeof element.tag === "string" ? element.tag : "";
  const markers = listMarkers(element);
  if (
    OMITTED_TAGS.includes(tag) ||
    markers.some((marker) => OMITTED_MARKER.test(marker))
  )
    return;
  if (markers.includes("tag") || markers.includes("part-of-speech-info")) {
    buffer.labels.push(renderLines(element.content, depth).join(" "));
    return;
  }

  const isBlock = BLOCK_TAGS.includes(tag);
  if (isBlock) endLine(buffer);
  // The items of a glossary are synonyms within one meaning.
  if (markers.includes("glossary"))
    buffer.currentLine += renderLines(element.content, depth).join("; ");
  else appendContent(buffer, element.content, depth);
  if (CELL_TAGS.includes(tag)) buffer.currentLine += " ";
  if (isBlock) endLine(buffer);
};

const appendContent = (
  buffer: TextBuffer,
  content: unknown,
  depth: number,
): void => {
  if (depth > MAX_DEPTH) return;
  if (typeof content === "string") {
    buffer.currentLine += content;
  } else if (Array.isArray(content)) {
    for (const child of content) appendContent(buffer, child, depth + 1);
  } else if (isJsonObject(content)) {
    appendElement(buffer, content, depth + 1);
  }
};

const renderLines = (content: unknown, depth: number): string[] => {
  const buffer: TextBuffer = { lines: [], labels: [], currentLine: "" };
  appendContent(buffer, content, depth);
  endLine(buffer);
  return buffer.lines;
};

/** Converts a Yomitan definition to plain-text meanings. Link targets, styles and images are dropped. */
export const flattenDefinition = (definition: unknown): string[] => {
  if (!isJsonObject(definition)) return renderLines(definition, 0);
  return renderLines(
    definition.type === "text" ? definition.text : definition.content,
    0,
  );
};
