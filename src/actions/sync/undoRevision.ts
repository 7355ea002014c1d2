import type { SubtitleTrack } from "@/src/data/subtitleTrack";
import { UserFacingError } from "@/src/domain/errors";
import { deleteRecordWithDependents } from "@/src/storage/deleteRecordWithDependents";
import { getPlayerPrefs, putPlayerPrefs } from "@/src/storage/preferences";

import type { AppContext } from "../appContext";
import { showError, showToast } from "../toasts";

/** Deletes `revision` and returns its parent, with the parent's own offset, to the slot. */
export const undoRevision = async (
  context: AppContext,
  { id, mediaId, parentTrackId }: SubtitleTrack,
): Promise<void> => {
  await context.database.runTransaction((transaction) => {
    if (!parentTrackId || !transaction.getRecord("tracks", parentTrackId))
      throw new UserFacingError(
        "This can't be undone, because the earlier subtitles were removed.",
      );
    const { trackAId, trackBId } = getPlayerPrefs(transaction, mediaId);
    deleteRecordWithDependents(context.database, transaction, {
      table: "tracks",
      id,
    });
    // One track never occupies both slots.
    if (trackAId === id && trackBId !== parentTrackId)
      putPlayerPrefs(transaction, mediaId, { trackAId: parentTrackId });
    if (trackBId === id && trackAId !== parentTrackId)
      putPlayerPrefs(transaction, mediaId, { trackBId: parentTrackId });
  });
  showToast(context, "The earlier timing is back");
};

export const showUndoToast = (
  context: AppContext,
  message: string,
  revision: SubtitleTrack,
): void => {
  const onPress = (): void => {
    undoRevision(context, revision).catch((error: unknown) =>
      showError(context, error),
    );
  };
  context.toasts.setState({
    toast: { message, severity: "info", action: { label: "Undo", onPress } },
  });
};
