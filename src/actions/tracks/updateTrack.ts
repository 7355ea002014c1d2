import type { SubtitleTrack } from "@/src/data/subtitleTrack";

import type { AppContext } from "../appContext";

export const updateTrack = (
  { database }: AppContext,
  trackId: string,
  changes: Partial<Pick<SubtitleTrack, "language" | "offsetMs">>,
): Promise<void> =>
  database.runTransaction((transaction) =>
    transaction.updateRecord("tracks", trackId, changes),
  );
