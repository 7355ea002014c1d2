import type { TrackSlot } from "@/src/data/subtitleTrack";
import { UserFacingError } from "@/src/domain/errors";

import type { AppContext } from "../appContext";
import { updatePlayerPrefs } from "../updatePreferences";

/** Displays `trackId` in `slot`; null empties the slot. Choosing the other slot's track swaps the two. */
export const assignTrackSlot = (
  context: AppContext,
  mediaId: string,
  slot: TrackSlot,
  trackId: string | null,
): Promise<void> =>
  updatePlayerPrefs(context, mediaId, ({ trackAId, trackBId }) => {
    if (trackId !== null && !context.database.getRecord("tracks", trackId))
      throw new UserFacingError("These subtitles have been removed");
    const otherTrackId = slot === "a" ? trackBId : trackAId;
    if (trackId !== null && trackId === otherTrackId) {
      return { trackAId: trackBId, trackBId: trackAId };
    }
    return slot === "a" ? { trackAId: trackId } : { trackBId: trackId };
  });
