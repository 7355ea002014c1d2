import throttle from "lodash/throttle";
import { useEffect, useRef, useState } from "react";

import {
  autosaveDraft,
  type EditorSource,
} from "@/src/actions/editor/storedDraft";
import type { Draft } from "@/src/domain/editor/draft";

import { useAppHiddenListener } from "../playback/useAppHiddenListener";
import { useAction } from "../useAction";

const AUTOSAVE_INTERVAL_MS = 1000;

type PendingAutosave = { flush(): void; cancel(): void };

/** Stores `draft` shortly after an edit, and at once when the app is hidden or the editor unmounts. */
export const useDraftAutosave = (
  source: EditorSource,
  draft: Draft,
): PendingAutosave => {
  const runAutosave = useAction(autosaveDraft);
  const [scheduleAutosave] = useState(() =>
    throttle(runAutosave, AUTOSAVE_INTERVAL_MS, { leading: false }),
  );
  const scheduledCuesRef = useRef(draft.cues);

  useEffect(() => {
    if (draft.cues === scheduledCuesRef.current) return;
    scheduledCuesRef.current = draft.cues;
    void scheduleAutosave(source, draft);
  }, [scheduleAutosave, source, draft]);

  useAppHiddenListener(scheduleAutosave.flush);
  useEffect(() => () => void scheduleAutosave.flush(), [scheduleAutosave]);

  return scheduleAutosave;
};
