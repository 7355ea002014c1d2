import type { AppContext } from "../appContext";

/** Renames a library item or a stream. The file keeps its name. */
export const renameMediaItem = (
  { database }: AppContext,
  mediaId: string,
  title: string,
): Promise<void> =>
  database.runTransaction((transaction) => {
    transaction.updateRecord("mediaItems", mediaId, { title });
    transaction.updateRecord("streamEntries", mediaId, { label: title });
  });
