import type { SubtitleTrack } from "@/src/data/subtitleTrack";
import { deleteRecordWithDependents } from "@/src/storage/deleteRecordWithDependents";

import type { AppContext } from "../appContext";

/** Deletes `track` and its cues and empties its slot. Its other revisions are kept. */
export const removeTrack = (
  { database }: AppContext,
  { id }: SubtitleTrack,
): Promise<void> =>
  database.runTransaction((transaction) => {
    deleteRecordWithDependents(database, transaction, { table: "tracks", id });
  });
