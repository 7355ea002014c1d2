import { TABLE_SCHEMAS, type TableName } from "./tables";

export const FORMAT_VERSION_KEY = "format-version";
/** Holds the id of the instance whose memory is known to match the storage. */
export const LAST_WRITER_KEY = "last-writer";
/** Lists the keys that hold tombstones. It exists only until they are removed. */
export const TOMBSTONE_INDEX_KEY = "tombstones";
export const QUARANTINE_KEY_PREFIX = "quarantine/";
export const DOCUMENT_KEY_PREFIX = "document/";

/** Serialized values by key. Null marks a key that is removed or absent. */
export type Entries = Map<string, string | null>;

export type RecordKey = { table: TableName; id: string };

export const createRecordKey = (table: TableName, id: string): string =>
  `record/${table}/${id}`;

export const parseRecordKey = (key: string): RecordKey | null => {
  const match = /^record\/(\w+)\/(.+)$/.exec(key);
  return match && match[1] in TABLE_SCHEMAS
    ? { table: match[1] as TableName, id: match[2] }
    : null;
};

export const createCuePageKey = (ownerId: string, pageIndex: number): string =>
  `cues/${ownerId}/${pageIndex}`;

export const parseCueOwnerId = (key: string): string | null =>
  /^cues\/(.+)\/\d+$/.exec(key)?.[1] ?? null;

/** The page index completes the name of a draft document. */
export const createDraftNamePrefix = (trackId: string): string =>
  `draft/${trackId}/`;
