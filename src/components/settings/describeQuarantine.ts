import groupBy from "lodash/groupBy";

import { formatCount } from "@/src/domain/text/formatCount";
import {
  type QuarantinedValue,
  readStringField,
} from "@/src/storage/quarantine";
import type { TableName } from "@/src/storage/tables";

const MAX_NAME_COUNT = 5;

/** `nameField` is the field by which the learner recognises a record. */
type ValueKind = { singular: string; plural?: string; nameField?: string };

const SETTINGS_KIND = {
  singular: "set of settings",
  plural: "sets of settings",
};
const DOCUMENT_KIND = { singular: "other entry", plural: "other entries" };
const RECORD_KINDS: Record<TableName, ValueKind> = {
  clips: { singular: "clip", nameField: "excerpt" },
  dictionaries: {
    singular: "dictionary",
    plural: "dictionaries",
    nameField: "title",
  },
  entitlement: { singular: "subscription check" },
  folders: { singular: "folder", nameField: "name" },
  generationJobs: { singular: "subtitle generation" },
  mediaItems: { singular: "library item", nameField: "title" },
  playerPrefs: SETTINGS_KIND,
  savedLines: { singular: "saved line", nameField: "text" },
  settings: SETTINGS_KIND,
  streamEntries: { singular: "stream", nameField: "label" },
  tracks: { singular: "subtitle track", nameField: "label" },
};

const getKind = ({ recordKey }: QuarantinedValue): ValueKind =>
  recordKey ? RECORD_KINDS[recordKey.table] : DOCUMENT_KIND;

/** Returns a count for each kind of value, with the first few names that are still readable. */
export const describeQuarantine = (
  values: readonly QuarantinedValue[],
): { title: string; names: string[] }[] =>
  Object.values(groupBy(values, (value) => getKind(value).singular)).map(
    (group) => {
      const { singular, plural, nameField } = getKind(group[0]);
      const names = nameField
        ? group
            .slice(0, MAX_NAME_COUNT)
            .flatMap((value) => readStringField(value, nameField) ?? [])
        : [];
      return { title: formatCount(group.length, singular, plural), names };
    },
  );
