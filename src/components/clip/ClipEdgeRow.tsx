import formatDuration from "format-duration";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { ClipEdge } from "@/src/domain/clips/clipSelection";
import { createExcerpt } from "@/src/domain/clips/describeClip";
import type { ClipDraft, ClipSource } from "@/src/hooks/clips/useClipDraft";
import { SPACING } from "@/src/theme/metrics";
import { usePalette } from "@/src/theme/usePalette";

import CuePickerSheet from "./CuePickerSheet";
import ExcerptText from "./ExcerptText";
import AppIcon from "../ui/AppIcon";
import AppText from "../ui/AppText";
import IconButton from "../ui/IconButton";
import Touchable from "../ui/Touchable";

const EDGE_LABELS = { start: "Start", end: "End" };

type Props = {
  edge: ClipEdge;
  source: ClipSource;
  draft: ClipDraft;
  disabled: boolean;
};

/** The clip's first or last line. The row opens the list of lines, and its arrows step through them. */
const ClipEdgeRow = ({ edge, source, draft, disabled }: Props): ReactNode => {
  const palette = usePalette();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = EDGE_LABELS[edge];
  const index = draft.selection[edge];
  const text = createExcerpt([draft.cues[index]]);
  const time = formatDuration(draft.plan.range[`${edge}Ms`]);

  return (
    <View
      style={[
        styles.row,
        edge === "end" && [styles.divided, { borderColor: palette.divider }],
      ]}
    >
      <Touchable
        aria-label={`${label} line`}
        accessibilityHint={`${time}. ${text}`}
        disabled={disabled}
        onPress={() => setIsPickerOpen(true)}
        style={styles.line}
      >
        <View style={styles.heading}>
          <AppText variant="time" color="textSecondary">
            {label} · {time}
          </AppText>
          <AppIcon name="arrow-drop-down" size={20} color="textSecondary" />
        </View>
        <ExcerptText text={text} numberOfLines={1} />
      </Touchable>
      <IconButton
        icon="chevron-left"
        label={`${label} one line earlier`}
        disabled={disabled || index === 0}
        onPress={() => draft.moveEdge(edge, index - 1)}
      />
      <IconButton
        icon="chevron-right"
        label={`${label} one line later`}
        disabled={disabled || index === draft.cues.length - 1}
        onPress={() => draft.moveEdge(edge, index + 1)}
      />
      {isPickerOpen && (
        <CuePickerSheet
          title={`${label} line`}
          edge={edge}
          source={source}
          draft={draft}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingRight: SPACING.xs },
  divided: { borderTopWidth: StyleSheet.hairlineWidth },
  line: {
    flex: 1,
    gap: 2,
    paddingLeft: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  heading: { flexDirection: "row", alignItems: "center" },
});

export default ClipEdgeRow;
