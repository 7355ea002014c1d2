import type { z } from "zod";

import { clipSchema } from "@/src/data/clip";
import { dictionarySchema } from "@/src/data/dictionary";
import { entitlementSchema } from "@/src/data/entitlement";
import { folderSchema } from "@/src/data/folder";
import { generationJobSchema } from "@/src/data/generationJob";
import { mediaItemSchema } from "@/src/data/mediaItem";
import { playerPrefsSchema } from "@/src/data/playerPrefs";
import { savedLineSchema } from "@/src/data/savedLine";
import { settingsSchema } from "@/src/data/settings";
import { streamEntrySchema } from "@/src/data/streamEntry";
import { subtitleTrackSchema } from "@/src/data/subtitleTrack";

/** The tables that are loaded at start-up. Large values are stored as cue pages or documents. */
export const TABLE_SCHEMAS = {
  clips: clipSchema,
  dictionaries: dictionarySchema,
  entitlement: entitlementSchema,
  folders: folderSchema,
  generationJobs: generationJobSchema,
  mediaItems: mediaItemSchema,
  playerPrefs: playerPrefsSchema,
  savedLines: savedLineSchema,
  settings: settingsSchema,
  streamEntries: streamEntrySchema,
  tracks: subtitleTrackSchema,
};

export type TableName = keyof typeof TABLE_SCHEMAS;
export type TableRecord<Table extends TableName> = z.infer<
  (typeof TABLE_SCHEMAS)[Table]
>;
export type Tables = {
  [Table in TableName]: ReadonlyMap<string, TableRecord<Table>>;
};

/** The id of the only record of the `settings` and `entitlement` tables. */
export const SINGLETON_ID = "current";
