import type { CueContent } from "@/src/data/cue";

import { parseTimestamp } from "../timestamp";
import { type AssEvent, convertAssEvents } from "./assEvents";
import { readAssStyles, splitDefinition } from "./assStyles";

const DEFAULT_FORMAT =
  "Format: Layer, Start, End, Style, Name, MarginL, MarginR, MarginV, Effect, Text";
const DIALOGUE_LINE = /^\s*dialogue:/i;
const COMMENT_LINE = /^\s*comment:/i;
const EVENT_FORMAT_LINE = /^\s*format:.*\bstart\b/i;

/** The index of each field in an event line, or -1 when the format omits the field. */
type EventFormat = Record<
  "start" | "end" | "style" | "actor" | "effect" | "text" | "fieldCount",
  number
>;

const parseEventFormat = (line: string): EventFormat => {
  const names = splitDefinition(line);
  return {
    start: names.indexOf("start"),
    end: names.indexOf("end"),
    style: names.indexOf("style"),
    actor: Math.max(names.indexOf("name"), names.indexOf("actor")),
    effect: names.indexOf("effect"),
    text: names.indexOf("text"),
    fieldCount: names.length,
  };
};

/** The last field takes the rest of the line, including its commas. */
const splitEventFields = (line: string, fieldCount: number): string[] => {
  const fields: string[] = [];
  let fieldStart = line.indexOf(":") + 1;
  while (fields.length < fieldCount - 1) {
    const commaIndex = line.indexOf(",", fieldStart);
    if (commaIndex === -1) break;
    fields.push(line.slice(fieldStart, commaIndex));
    fieldStart = commaIndex + 1;
  }
  fields.push(line.slice(fieldStart));
  return fields;
};

const parseEvent = (
  line: string,
  format: EventFormat,
  isComment: boolean,
): AssEvent | null => {
  const fields: Partial<string[]> = splitEventFields(line, format.fieldCount);
  const startMs = parseTimestamp(fields[format.start] ?? "", 0);
  const endMs = parseTimestamp(fields[format.end] ?? "", 0);
  if (startMs === null || endMs === null) return null;
  return {
    startMs,
    endMs,
    isComment,
    style: fields[format.style]?.trim() ?? "",
    actor: fields[format.actor] ?? "",
    effect: fields[format.effect]?.trim() ?? "",
    markup: fields[format.text] ?? "",
  };
};

export const parseAss = (lines: readonly string[]): CueContent[] => {
  const events: AssEvent[] = [];
  const headerLines: string[] = [];
  let format = parseEventFormat(DEFAULT_FORMAT);
  for (const line of lines) {
    const isDialogue = DIALOGUE_LINE.test(line);
    if (isDialogue || COMMENT_LINE.test(line)) {
      const event = parseEvent(line, format, !isDialogue);
      if (event) events.push(event);
    } else if (EVENT_FORMAT_LINE.test(line)) {
      format = parseEventFormat(line);
    } else {
      headerLines.push(line);
    }
  }
  return convertAssEvents(events, readAssStyles(headerLines));
};
