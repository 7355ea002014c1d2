import type { SubtitleTrack } from "@/src/data/subtitleTrack";
import type { Draft } from "@/src/domain/editor/draft";
import { getRevisionCues } from "@/src/domain/editor/draftCue";
import { listErrorIndexes } from "@/src/domain/editor/validateCues";
import { UserFacingError } from "@/src/domain/errors";
import { hasText } from "@/src/domain/subtitles/cueList";
import { formatCount } from "@/src/domain/text/formatCount";

import type { AppContext } from "../appContext";
import { showToast } from "../toasts";
import { insertTrackRevision } from "../tracks/saveTrackRevision";

/** Stores `draft` as a new revision of `track`. An invalid draft is rejected and nothing is stored. */
export const saveDraft = async (
  context: AppContext,
  track: SubtitleTrack,
  draft: Draft,
): Promise<SubtitleTrack> => {
  const errorCount = listErrorIndexes(draft.issues).length;
  if (errorCount > 0) {
    throw new UserFacingError(
      `Not saved. Fix the times of ${formatCount(errorCount, "line")} first.`,
    );
  }
  const cues = getRevisionCues(draft.cues);
  if (!cues.some(hasText))
    throw new UserFacingError("Not saved. Add a line with some text first.");

  const revision = await context.database.runTransaction((transaction) => {
    transaction.deleteDraft(track.id);
    return insertTrackRevision(context, transaction, track, { cues });
  });
  showToast(context, `Saved as revision ${revision.revision}`);
  return revision;
};
