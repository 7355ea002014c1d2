import type { Cue } from "@/src/data/cue";
import type { Draft } from "@/src/domain/editor/draft";
import {
  applyDraftPatch,
  createDraftPatch,
} from "@/src/domain/editor/draftPatch";
import { loadDraftPatch, putDraftPatch } from "@/src/storage/draftPatches";

import type { AppContext } from "../appContext";

/** A track's cues at the time the editor opened. */
export type EditorSource = {
  trackId: string;
  storedCues: readonly Cue[];
  /** The unsaved draft of an earlier editor that was not closed. */
  restoredDraft: Draft | null;
};

export const loadEditorSource = async (
  { database }: AppContext,
  trackId: string,
): Promise<EditorSource> => {
  const storedCues = await database.loadCues(trackId);
  const patch = await loadDraftPatch(database, trackId);
  const restoredDraft = patch && applyDraftPatch(storedCues, patch);
  return { trackId, storedCues, restoredDraft };
};

/** Stores `draft` for `loadEditorSource` to restore. Does nothing when the track has been deleted. */
export const autosaveDraft = (
  { database }: AppContext,
  { trackId, storedCues }: EditorSource,
  draft: Draft,
): Promise<void> =>
  database.runTransaction((transaction) => {
    if (transaction.getRecord("tracks", trackId))
      putDraftPatch(transaction, trackId, createDraftPatch(storedCues, draft));
  });

export const discardDraft = (
  { database }: AppContext,
  trackId: string,
): Promise<void> =>
  database.runTransaction((transaction) => transaction.deleteDraft(trackId));
