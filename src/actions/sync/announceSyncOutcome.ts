import type { AppContext } from "../appContext";
import { showToast } from "../toasts";
import type { SyncOutcome } from "./syncTrack";
import { showUndoToast } from "./undoRevision";

const MESSAGES: Record<SyncOutcome["status"], string> = {
  synced: "Subtitles synced",
  alreadyInSync: "The subtitles were already in sync",
  noMatch: "Sync found no confident match. Nothing was changed.",
};

/** Reports a sync that ended after its screen was closed. */
export const announceSyncOutcome = (
  context: AppContext,
  outcome: SyncOutcome,
): void => {
  const message = MESSAGES[outcome.status];
  if (outcome.status === "synced")
    showUndoToast(context, message, outcome.revision);
  else showToast(context, message);
};
