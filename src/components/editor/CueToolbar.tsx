import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { canApplyEdit } from "@/src/domain/editor/draft";
import { hasValidTimes } from "@/src/domain/editor/validateCues";

import type { EditorPartProps } from "./editorPartProps";
import ToolButton from "./ToolButton";

type Props = EditorPartProps & { onSplit: () => void };

const CueToolbar = ({
  draft,
  playhead,
  onCommand,
  onSplit,
}: Props): ReactNode => {
  const cue = draft.cues[draft.selectedIndex];
  return (
    <View style={styles.toolbar}>
      <ToolButton
        icon="volume-up"
        label="Hear"
        color="brand"
        disabled={!playhead.isReady || !hasValidTimes(cue)}
        onPress={() => playhead.playRange(cue)}
      />
      <ToolButton
        icon="content-cut"
        label="Split"
        hint="Splits this line at the cursor"
        disabled={!canApplyEdit(draft, "split")}
        onPress={onSplit}
      />
      <ToolButton
        icon="merge-type"
        label="Merge"
        hint="Joins this line and the next"
        disabled={!canApplyEdit(draft, "mergeWithNext")}
        onPress={() => onCommand({ type: "mergeWithNext" })}
      />
      <ToolButton
        icon="add"
        label="Add"
        disabled={!canApplyEdit(draft, "add")}
        onPress={() =>
          onCommand({ type: "add", playheadMs: playhead.getTimeMs() })
        }
      />
      <ToolButton
        icon="delete-outline"
        label="Delete"
        onPress={() => onCommand({ type: "delete" })}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  toolbar: { flexDirection: "row", flexWrap: "wrap" },
});

export default CueToolbar;
