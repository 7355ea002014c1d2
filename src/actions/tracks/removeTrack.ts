import type { SubtitleTrack } from "@/src/data/subtitleTrack";
import { getPlayerPrefs, putPlayerPrefs } from "@/src/storage/preferences";

import type { AppContext } from "../appContext";

/** Deletes `track` and its cues and empties its slot. Its other revisions are kept. */
export const removeTrack = (
  { database }: AppContext,
  { id, mediaId }: SubtitleTrack,
): Promise<void> =>
  database.runTransaction((transaction) => {
    const { trackAId, trackBId } = getPlayerPrefs(transaction, mediaId);
    putPlayerPrefs(transaction, mediaId, {
      trackAId: trackAId === id ? null : trackAId,
      trackBId: trackBId === id ? null : trackBId,
    });
    transaction.deleteRecord("tracks", id);
    transaction.deleteCues(id);
  });
