import memoize from "lodash/memoize";
import { createHash } from "node:crypto";

import { findAppUris, isAppUri } from "@/src/domain/files/appUri";
import { parseCueOwnerId, parseRecordKey } from "@/src/storage/keys";

const TABLES_BY_REFERENCE_FIELD = {
  mediaId: "mediaItems",
  folderId: "folders",
  trackAId: "tracks",
  trackBId: "tracks",
};
const NONDETERMINISTIC_FIELD = /^(id|elapsedMs|clockHighWaterMark|\w+At)$/;

// Copies of a disk share their unchanged buffers.
const hashBytes = memoize((bytes) =>
  createHash("sha256").update(bytes).digest("hex"),
);

export const listStoredRecords = ({ entries }) =>
  [...entries]
    .filter(([key, json]) => parseRecordKey(key) && json !== "")
    .map(([key, json]) => ({
      ...parseRecordKey(key),
      record: JSON.parse(json),
    }));

export const readStoredCues = ({ entries }, ownerId) => {
  const cues = [];
  for (let index = 0; entries.get(`cues/${ownerId}/${index}`); index++)
    cues.push(...JSON.parse(entries.get(`cues/${ownerId}/${index}`)));
  return cues;
};

const findFileProblems = (disk, records) => {
  const referencedUris = findAppUris(JSON.stringify(records));
  return [
    ...[...disk.files.keys()]
      .filter((uri) => isAppUri(uri) && !referencedUris.includes(uri))
      .map((uri) => `Orphan file ${uri}`),
    ...referencedUris
      .filter((uri) => !disk.files.has(uri))
      .map((uri) => `Missing file ${uri}`),
  ];
};

/** Returns the id of the track to which a draft document belongs. */
const parseDraftOwnerId = (key) =>
  /^document\/draft\/(.+)\/\d+$/.exec(key)?.[1];

const readDraftPages = ({ entries }, trackId) =>
  [...entries]
    .filter(([key]) => parseDraftOwnerId(key) === trackId)
    .map(([, json]) => json)
    .filter((json) => json !== "");

const findKeyProblems = (disk, records) => {
  const cueOwnerIds = records
    .filter(
      ({ table, record }) => table === "tracks" || record.state === "failed",
    )
    .map(({ id }) => id);
  return [...disk.entries].flatMap(([key, json]) => {
    if (json === "") return [`Tombstone ${key}`];
    if (key.startsWith("quarantine/")) return [`Invalid value ${key}`];
    const ownerId = parseCueOwnerId(key) ?? parseDraftOwnerId(key);
    return ownerId && !cueOwnerIds.includes(ownerId)
      ? [`Orphan page ${key}`]
      : [];
  });
};

const findRecordProblems = (disk, { table, id, record }) => {
  const problems = Object.entries(TABLES_BY_REFERENCE_FIELD)
    .filter(
      ([field, targetTable]) =>
        record[field] &&
        !disk.entries.get(`record/${targetTable}/${record[field]}`),
    )
    .map(([field]) => `Dangling reference ${table}.${field}`);
  if (table === "tracks" && readStoredCues(disk, id).length !== record.cueCount)
    problems.push(`Wrong cue count in track ${id}`);
  return problems;
};

/** Reads the raw keys and files, so the result does not depend on the database's cache. */
export const findIntegrityProblems = (disk) => {
  const records = listStoredRecords(disk);
  return [
    ...findFileProblems(disk, records),
    ...findKeyProblems(disk, records),
    ...records.flatMap((record) => findRecordProblems(disk, record)),
  ];
};

/**
 * Serializes each record with its cues and draft so that separate runs are comparable: a file URI becomes a hash
 * of the file, a reference becomes a description of its target, and ids and timestamps are omitted.
 */
export const serializeState = (disk) => {
  const records = listStoredRecords(disk);
  const describeTarget = (targetId) =>
    records
      .filter(
        ({ table, id }) =>
          id === targetId &&
          Object.values(TABLES_BY_REFERENCE_FIELD).includes(table),
      )
      .map(
        ({ record }) =>
          record.title ??
          record.name ??
          `${record.origin} ${record.language} ${record.revision}`,
      );
  const normalizeValue = (field, value) => {
    if (NONDETERMINISTIC_FIELD.test(field)) return undefined;
    if (field.endsWith("Id")) return describeTarget(value);
    if (disk.files.has(value)) return hashBytes(disk.files.get(value));
    return value;
  };
  return records
    .map(({ table, id, record }) =>
      JSON.stringify(
        {
          table,
          record,
          cues: readStoredCues(disk, id),
          draft: readDraftPages(disk, id),
        },
        normalizeValue,
      ),
    )
    .sort();
};
