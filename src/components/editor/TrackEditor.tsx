import { type ReactNode, useEffect, useReducer, useState } from "react";
import { Keyboard } from "react-native";

import { saveDraft } from "@/src/actions/editor/saveDraft";
import type { Cue } from "@/src/data/cue";
import type { MediaItem } from "@/src/data/mediaItem";
import type { SubtitleTrack } from "@/src/data/subtitleTrack";
import { createDraft } from "@/src/domain/editor/draft";
import {
  createEditorState,
  hasChanges,
  reduceEditorState,
} from "@/src/domain/editor/editorState";
import { listErrorIndexes } from "@/src/domain/editor/validateCues";
import { useLeaveGuard } from "@/src/hooks/editor/useLeaveGuard";
import { usePlayhead } from "@/src/hooks/editor/usePlayhead";
import { useAction } from "@/src/hooks/useAction";
import { useAppNavigation } from "@/src/hooks/useAppNavigation";

import EditorPanes from "./EditorPanes";
import HeaderActions from "./HeaderActions";
import ConfirmSheet from "../ui/ConfirmSheet";
import ScreenLayout from "../ui/ScreenLayout";

type Props = { item: MediaItem; track: SubtitleTrack; cues: readonly Cue[] };

const TrackEditor = ({ item, track, cues }: Props): ReactNode => {
  const navigation = useAppNavigation();
  const playhead = usePlayhead(track);
  const runSaveDraft = useAction(saveDraft);
  const [state, dispatch] = useReducer(reduceEditorState, null, () =>
    createEditorState(createDraft(cues, item.lastPositionMs - track.offsetMs)),
  );
  const [status, setStatus] = useState<"editing" | "saving" | "saved">(
    "editing",
  );
  const leaveRequest = useLeaveGuard(hasChanges(state) && status !== "saved");

  // Navigation waits for the render that lifts the guard.
  useEffect(() => {
    if (status === "saved") navigation.goBack();
  }, [status, navigation]);

  const handleSave = async (): Promise<void> => {
    Keyboard.dismiss();
    const [errorIndex] = listErrorIndexes(state.draft.issues);
    if (errorIndex !== undefined)
      dispatch({ type: "select", index: errorIndex });
    setStatus("saving");
    const revision = await runSaveDraft(track, state.draft);
    setStatus(revision ? "saved" : "editing");
  };

  return (
    <ScreenLayout
      title="Editor"
      headerActions={
        <HeaderActions
          canUndo={state.undoSteps.length > 0}
          canRedo={state.redoSteps.length > 0}
          canSave={hasChanges(state)}
          isSaving={status !== "editing"}
          onCommand={dispatch}
          onSave={handleSave}
        />
      }
    >
      <EditorPanes
        track={track}
        hasVideo={item.hasVideo}
        draft={state.draft}
        playhead={playhead}
        onCommand={dispatch}
      />
      {leaveRequest && (
        <ConfirmSheet
          title="Discard your changes?"
          message="Your edits to these subtitles haven't been saved."
          confirmLabel="Discard changes"
          cancelLabel="Keep editing"
          isDestructive
          onConfirm={leaveRequest.confirmLeave}
          onClose={leaveRequest.cancelLeave}
        />
      )}
    </ScreenLayout>
  );
};

export default TrackEditor;
