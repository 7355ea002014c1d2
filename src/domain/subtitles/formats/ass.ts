import type { CueContent } from "@/src/data/cue";

import { parseTimestamp } from "../timestamp";
import { type AssEvent, convertAssEvents } from "./assEvents";
import { readAssStyles, splitDefinition } from "./assStyles";

const DEFAULT_FORMAT =
  "Format: Layer, Start, End, Style, Name, MarginL, MarginR, MarginV, Effect, Text";
const EVENT_FORMAT_LINE = /^format:.*\bstart\b/i;
const USED_FIELDS = [
  "start",
  "end",
  "style",
  "name",
  "actor",
  "effect",
  "text",
];

/** `pattern` matches an event line. Each number is the index of that field's capture group. */
type EventFormat = { pattern: RegExp } & Record<
  "start" | "end" | "style" | "actor" | "effect" | "text",
  number
>;

const compileEventFormat = (formatLine: string): EventFormat => {
  const fieldNames = splitDefinition(formatLine);
  if (!fieldNames.includes("text")) fieldNames[fieldNames.length - 1] = "text";
  const fieldPatterns = fieldNames.map((name, index) => {
    // The last field takes the rest of the line, including its commas.
    const valuePattern = index === fieldNames.length - 1 ? "[^]*" : "[^,]*";
    return USED_FIELDS.includes(name) ? `(${valuePattern})` : valuePattern;
  });
  const groupNames = [
    "line",
    "comment",
    ...fieldNames.filter((name) => USED_FIELDS.includes(name)),
  ];
  return {
    pattern: new RegExp(
      `^(?:[Dd]ialogue|([Cc]omment)):${fieldPatterns.join(",")}`,
    ),
    start: groupNames.indexOf("start"),
    end: groupNames.indexOf("end"),
    style: groupNames.indexOf("style"),
    actor: Math.max(groupNames.indexOf("name"), groupNames.indexOf("actor")),
    effect: groupNames.indexOf("effect"),
    text: groupNames.indexOf("text"),
  };
};

const parseEvent = (
  groups: Partial<string[]>,
  format: EventFormat,
): AssEvent | null => {
  const startMs = parseTimestamp(groups[format.start] ?? "", 0);
  const endMs = parseTimestamp(groups[format.end] ?? "", 0);
  if (startMs === null || endMs === null) return null;
  return {
    startMs,
    endMs,
    isComment: groups[1] !== undefined,
    style: groups[format.style] ?? "",
    actor: groups[format.actor] ?? "",
    effect: groups[format.effect] ?? "",
    markup: groups[format.text] ?? "",
  };
};

export const parseAss = (lines: readonly string[]): CueContent[] => {
  const events: AssEvent[] = [];
  const headerLines: string[] = [];
  const format = compileEventFormat(
    lines.find((line) => EVENT_FORMAT_LINE.test(line)) ?? DEFAULT_FORMAT,
  );
  for (const line of lines) {
    const match = format.pattern.exec(line);
    if (match) {
      const event = parseEvent(match, format);
      if (event) events.push(event);
    } else {
      headerLines.push(line);
    }
  }
  return convertAssEvents(events, readAssStyles(headerLines));
};
