import { useState } from "react";

import { announceSyncOutcome } from "@/src/actions/sync/announceSyncOutcome";
import {
  type SyncOutcome,
  type SyncRequest,
  syncTrack,
} from "@/src/actions/sync/syncTrack";

import { useAction } from "../useAction";
import { useAppNavigation } from "../useAppNavigation";
import { useRecord } from "../useRecords";

type TrackSync = {
  /** Undefined before a sync, and after a failure, a cancellation or an undo. */
  outcome: SyncOutcome | undefined;
  startSync(request: SyncRequest): Promise<void>;
  clearOutcome(): void;
};

/** A sync continues when the screen closes, and then reports through a toast. */
export const useTrackSync = (): TrackSync => {
  const navigation = useAppNavigation();
  const runSync = useAction(syncTrack);
  const announceOutcome = useAction(announceSyncOutcome);
  const [outcome, setOutcome] = useState<SyncOutcome>();
  const revisionId = outcome?.status === "synced" ? outcome.revision.id : null;
  const revision = useRecord("tracks", revisionId);
  const isUndone = revisionId !== null && !revision;

  const startSync = async (request: SyncRequest): Promise<void> => {
    const result = await runSync(request);
    if (navigation.isFocused()) setOutcome(result);
    else if (result) await announceOutcome(result);
  };

  return {
    outcome: isUndone ? undefined : outcome,
    startSync,
    clearOutcome: () => setOutcome(undefined),
  };
};
