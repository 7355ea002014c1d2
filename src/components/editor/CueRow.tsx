import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { type DraftCue, getTimeInput } from "@/src/domain/editor/draftCue";
import type { CueIssue } from "@/src/domain/editor/validateCues";
import { SPACING } from "@/src/theme/metrics";
import { TYPOGRAPHY } from "@/src/theme/typography";
import { usePalette } from "@/src/theme/usePalette";

import type { EditorPartProps } from "./editorPartProps";
import IssueMessage from "./IssueMessage";
import CueText from "../subtitles/CueText";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Touchable from "../ui/Touchable";

type Props = Pick<EditorPartProps, "onCommand"> & {
  cue: DraftCue;
  index: number;
  issue: CueIssue | undefined;
};

const CueRow = ({ cue, index, issue, onCommand }: Props): ReactNode => {
  const palette = usePalette();
  return (
    <Card>
      <Touchable
        testID="editor-row"
        accessibilityHint="Edits this line"
        onPress={() => onCommand({ type: "select", index })}
        style={styles.row}
      >
        <View style={styles.header}>
          <AppText variant="time" color="textSecondary" style={styles.times}>
            {getTimeInput(cue, "startMs")} – {getTimeInput(cue, "endMs")}
          </AppText>
          <AppText variant="time" color="textSecondary">
            {index + 1}
          </AppText>
        </View>
        {cue.text.trim() === "" ? (
          <AppText color="textSecondary">No text</AppText>
        ) : (
          <CueText
            cue={cue}
            textStyle={{ ...TYPOGRAPHY.body, color: palette.textPrimary }}
          />
        )}
        {issue && <IssueMessage issue={issue} />}
      </Touchable>
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { gap: 2, padding: SPACING.md },
  header: { flexDirection: "row", gap: SPACING.sm },
  times: { flex: 1 },
});

export default CueRow;
