import sortBy from "lodash/sortBy";

import type { SavedLine } from "@/src/data/savedLine";

import type { SqlRow, SqlScript } from "../sqlScript";
import { COLLECTION_SCHEMA_SQL, COLLECTION_VERSION } from "./collectionSchema";
import { createNoteFields } from "./noteFields";
import {
  createNoteType,
  DECK_ID,
  NOTE_FIELD_NAMES,
  NOTE_TYPE_ID,
} from "./noteType";

const FIELD_SEPARATOR = "\u001f";
const DEFAULT_DECK_ID = 1;
const DEFAULT_PRESET_ID = 1;
const NOTE_TAGS = " cuewren ";

const createDeck = (id: number, name: string): object => ({
  id,
  name,
  desc: "",
  mod: 0,
  usn: 0,
  dyn: 0,
  conf: DEFAULT_PRESET_ID,
  collapsed: false,
  newToday: [0, 0],
  lrnToday: [0, 0],
  revToday: [0, 0],
  timeToday: [0, 0],
});

const createCollectionRow = (nowMs: number): SqlRow => [
  Math.floor(nowMs / 1000),
  nowMs,
  nowMs,
  COLLECTION_VERSION,
  JSON.stringify({ schedVer: 2 }),
  JSON.stringify({ [NOTE_TYPE_ID]: createNoteType() }),
  JSON.stringify({
    [DEFAULT_DECK_ID]: createDeck(DEFAULT_DECK_ID, "Default"),
    [DECK_ID]: createDeck(DECK_ID, "Cuewren"),
  }),
];

/**
 * Anki replaces a known note only with a newer one. Dating a note by its line instead of by the
 * export preserves edits made in Anki, and the extra second lets audio supersede its absence.
 */
const getModificationTimeSeconds = (line: SavedLine): number =>
  Math.floor(Date.parse(line.updatedAt) / 1000) + (line.audioUri ? 1 : 0);

/** The line's id is the note's guid, by which Anki recognizes a note that it has imported before. */
const createNoteRow = (line: SavedLine, noteId: number): SqlRow => {
  const fields = createNoteFields(line);
  return [
    noteId,
    line.id,
    NOTE_TYPE_ID,
    getModificationTimeSeconds(line),
    NOTE_TAGS,
    NOTE_FIELD_NAMES.map((name) => fields[name]).join(FIELD_SEPARATOR),
    line.text,
  ];
};

/** Builds an Anki collection with one new card for each of `lines`, oldest first. */
export const createCollectionScript = (
  lines: readonly SavedLine[],
  nowMs: number,
): SqlScript => {
  const sortedLines = sortBy(lines, "createdAt");
  // Anki reads an id as a creation time in milliseconds and rejects ids in the future.
  const getRowId = (index: number): number => nowMs - lines.length + index;
  return {
    schemaSql: COLLECTION_SCHEMA_SQL,
    inserts: [
      {
        sql: "INSERT INTO col (crt, mod, scm, ver, conf, models, decks) VALUES (?, ?, ?, ?, ?, ?, ?)",
        rows: [createCollectionRow(nowMs)],
      },
      {
        sql: "INSERT INTO notes (id, guid, mid, mod, tags, flds, sfld) VALUES (?, ?, ?, ?, ?, ?, ?)",
        rows: sortedLines.map((line, index) =>
          createNoteRow(line, getRowId(index)),
        ),
      },
      {
        sql: "INSERT INTO cards (id, nid, did, due) VALUES (?, ?, ?, ?)",
        rows: sortedLines.map((_line, index) => [
          getRowId(index),
          getRowId(index),
          DECK_ID,
          index + 1,
        ]),
      },
    ],
  };
};
