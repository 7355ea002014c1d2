import { z } from "zod";

import { parseEntry } from "./entries";
import {
  type Entries,
  parseRecordKey,
  QUARANTINE_KEY_PREFIX,
  type RecordKey,
} from "./keys";

/** A stored value that failed its schema. */
export type QuarantinedValue = {
  key: string;
  quarantinedAtMs: number;
  /** Null for a document. */
  recordKey: RecordKey | null;
  json: string;
};

export const createQuarantineKey = (originalKey: string): string =>
  `${QUARANTINE_KEY_PREFIX}${Date.now()}/${originalKey}`;

/** Takes the entries under QUARANTINE_KEY_PREFIX and returns them newest first. */
export const parseQuarantineEntries = (entries: Entries): QuarantinedValue[] =>
  [...entries]
    .flatMap(([key, json]) => {
      if (json === null) return [];
      const [, time, ...originalKeyParts] = key.split("/");
      const recordKey = parseRecordKey(originalKeyParts.join("/"));
      return { key, quarantinedAtMs: Number(time), recordKey, json };
    })
    .sort((first, second) => second.quarantinedAtMs - first.quarantinedAtMs);

/** Returns undefined unless the value is a JSON object in which `field` is a non-empty string. */
export const readStringField = (
  { json }: QuarantinedValue,
  field: string,
): string | undefined =>
  parseEntry(json, z.object({ [field]: z.string().min(1) }))?.[field];
