import sortBy from "lodash/sortBy";

import type { SavedLine } from "@/src/data/savedLine";

import type { SqlScript, SqlStatement } from "../sqlScript";
import { COLLECTION_SCHEMA_SQL, COLLECTION_VERSION } from "./collectionSchema";
import { createNoteFields, replaceUnstorableCharacters } from "./noteFields";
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

type SqlRow = SqlStatement["parameters"];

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
    replaceUnstorableCharacters(line.text),
  ];
};

/** Builds an Anki collection with one new card for each of `lines`, oldest first. */
export const createCollectionScript = (
  lines: readonly SavedLine[],
  nowMs: number,
): SqlScript => {
  // Anki reads an id as a creation time in milliseconds and rejects ids in the future.
  const firstNoteId = nowMs - lines.length;
  const noteRows = sortBy(lines, "createdAt").map((line, index) =>
    createNoteRow(line, firstNoteId + index),
  );
  return {
    schemaSql: COLLECTION_SCHEMA_SQL,
    statements: [
      {
        sql: "INSERT INTO col (crt, mod, scm, ver, conf, models, decks) VALUES (?, ?, ?, ?, ?, ?, ?)",
        parameters: createCollectionRow(nowMs),
      },
      // On a phone each statement is an asynchronous native call, so one inserts all rows.
      {
        sql: `INSERT INTO notes (id, guid, mid, mod, tags, flds, sfld)
          SELECT value->>0, value->>1, value->>2, value->>3, value->>4, value->>5, value->>6
          FROM json_each(?)`,
        parameters: [JSON.stringify(noteRows)],
      },
      {
        sql: "INSERT INTO cards (id, nid, did, due) SELECT id, id, ?, id - ? + 1 FROM notes",
        parameters: [DECK_ID, firstNoteId],
      },
    ],
  };
};
