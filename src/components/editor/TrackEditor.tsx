import { type ReactNode, useEffect, useReducer, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { saveDraft } from "@/src/actions/editor/saveDraft";
import {
  discardDraft,
  type EditorSource,
} from "@/src/actions/editor/storedDraft";
import type { MediaItem } from "@/src/data/mediaItem";
import type { SubtitleTrack } from "@/src/data/subtitleTrack";
import { createDraft } from "@/src/domain/editor/draft";
import {
  createEditorState,
  hasChanges,
  reduceEditorState,
} from "@/src/domain/editor/editorState";
import { listErrorIndexes } from "@/src/domain/editor/validateCues";
import { useDraftAutosave } from "@/src/hooks/editor/useDraftAutosave";
import { useLeaveGuard } from "@/src/hooks/editor/useLeaveGuard";
import { usePlayhead } from "@/src/hooks/editor/usePlayhead";
import { useAction } from "@/src/hooks/useAction";
import { useAppNavigation } from "@/src/hooks/useAppNavigation";
import { SPACING } from "@/src/theme/metrics";

import EditorPanes from "./EditorPanes";
import HeaderActions from "./HeaderActions";
import Banner from "../ui/Banner";
import ConfirmSheet from "../ui/ConfirmSheet";
import ScreenLayout from "../ui/ScreenLayout";

type Props = { item: MediaItem; track: SubtitleTrack; source: EditorSource };

const TrackEditor = ({ item, track, source }: Props): ReactNode => {
  const { storedCues, restoredDraft } = source;
  const navigation = useAppNavigation();
  const playhead = usePlayhead(track);
  const runSaveDraft = useAction(saveDraft);
  const runDiscardDraft = useAction(discardDraft);
  const [state, dispatch] = useReducer(reduceEditorState, null, () =>
    createEditorState(
      createDraft(storedCues, item.lastPositionMs - track.offsetMs),
      restoredDraft,
    ),
  );
  const [status, setStatus] = useState<"editing" | "saving" | "saved">(
    "editing",
  );
  const pendingAutosave = useDraftAutosave(source, state.draft);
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
    // A later autosave would store the draft again after saving has deleted it.
    pendingAutosave.flush();
    const revision = await runSaveDraft(track, state.draft);
    setStatus(revision ? "saved" : "editing");
  };

  const handleDiscard = (): void => {
    pendingAutosave.cancel();
    void runDiscardDraft(track.id);
    leaveRequest?.confirmLeave();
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
      {state.draft.cues === restoredDraft?.cues && (
        <View style={styles.notice}>
          <Banner
            severity="warning"
            icon="history"
            message="Your unsaved changes are back."
            action={{
              label: "Discard",
              onPress: () => dispatch({ type: "undo" }),
            }}
          />
        </View>
      )}
      {leaveRequest && (
        <ConfirmSheet
          title="Discard your changes?"
          message="Your edits to these subtitles haven't been saved."
          confirmLabel="Discard changes"
          cancelLabel="Keep editing"
          isDestructive
          onConfirm={handleDiscard}
          onClose={leaveRequest.cancelLeave}
        />
      )}
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  notice: { padding: SPACING.sm },
});

export default TrackEditor;
