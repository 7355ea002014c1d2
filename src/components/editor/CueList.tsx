import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactNode, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { SubtitleTrack } from "@/src/data/subtitleTrack";
import type { DraftCue } from "@/src/domain/editor/draftCue";
import { useRevealedRow } from "@/src/hooks/editor/useRevealedRow";
import { useLayoutSize } from "@/src/hooks/useLayoutSize";
import { MAX_CONTENT_WIDTH, SPACING } from "@/src/theme/metrics";

import CueForm from "./CueForm";
import CueRow from "./CueRow";
import type { EditorPartProps } from "./editorPartProps";

type Props = EditorPartProps & { track: SubtitleTrack };

const getRowKey = (cue: DraftCue): string => `${cue.key}`;

/** Only the selected row has text fields, so the list never recycles a focused field for another cue. */
const CueList = ({ track, draft, playhead, onCommand }: Props): ReactNode => {
  const listRef = useRef<FlashListRef<DraftCue>>(null);
  const [initialIndex] = useState(Math.max(0, draft.selectedIndex - 1));
  const [isLoaded, setIsLoaded] = useState(false);
  const [fieldTop, setFieldTop] = useState(0);
  const [viewport, handleLayout] = useLayoutSize();
  useRevealedRow(listRef, draft, isLoaded ? viewport.height : 0, fieldTop);

  return (
    <View testID="editor-list" style={styles.list} onLayout={handleLayout}>
      <FlashList
        ref={listRef}
        data={draft.cues}
        keyExtractor={getRowKey}
        getItemType={(_cue, index) =>
          index === draft.selectedIndex ? "form" : "row"
        }
        initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        onLoad={() => setIsLoaded(true)}
        renderItem={({ item: cue, index }) => (
          <View style={styles.item}>
            {index === draft.selectedIndex ? (
              <CueForm
                key={cue.key}
                track={track}
                draft={draft}
                playhead={playhead}
                onCommand={onCommand}
                onFieldFocus={setFieldTop}
              />
            ) : (
              <CueRow
                cue={cue}
                index={index}
                issue={draft.issues.get(index)}
                onCommand={onCommand}
              />
            )}
          </View>
        )}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingVertical: SPACING.sm },
  item: {
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: "center",
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
});

export default CueList;
