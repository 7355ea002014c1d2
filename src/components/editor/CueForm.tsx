import { type ReactNode, useRef } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import type { SubtitleTrack } from "@/src/data/subtitleTrack";
import { MAX_CUE_LENGTH } from "@/src/domain/subtitles/limits";
import { getTextDirection } from "@/src/domain/text/textDirection";
import { describeTrack, formatOffset } from "@/src/domain/tracks/describeTrack";
import { SPACING } from "@/src/theme/metrics";
import { TYPOGRAPHY } from "@/src/theme/typography";
import { usePalette } from "@/src/theme/usePalette";

import CueToolbar from "./CueToolbar";
import type { EditorPartProps } from "./editorPartProps";
import IssueMessage from "./IssueMessage";
import TimeInputField from "./TimeInputField";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import TextField from "../ui/TextField";

const TIME_FIELDS = ["startMs", "endMs"] as const;
/** At a font scale of 1. */
const TEXT_HEIGHT = { minimum: 76, maximum: 148 };

type Props = EditorPartProps & {
  track: SubtitleTrack;
  /** Receives the distance from the top of the form to the focused field. */
  onFieldFocus: (fieldTop: number) => void;
};

/** The row of the selected cue. */
const CueForm = ({
  track,
  draft,
  playhead,
  onCommand,
  onFieldFocus,
}: Props): ReactNode => {
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const cursorIndex = useRef<number | null>(null);
  const fieldTops = useRef({ times: 0, text: 0 });
  const cue = draft.cues[draft.selectedIndex];
  const issue = draft.issues.get(draft.selectedIndex);
  const title = `Line ${draft.selectedIndex + 1} of ${draft.cues.length}`;

  const splitAtCursor = (): void => {
    onCommand({
      type: "split",
      cursorIndex: cursorIndex.current,
      playheadMs: playhead.getTimeMs(),
    });
    cursorIndex.current = null;
  };

  return (
    <Card
      role="group"
      aria-label={title}
      style={[styles.form, { borderColor: palette.brand }]}
    >
      <View style={styles.header}>
        <AppText variant="label">{title}</AppText>
        <AppText
          variant="secondary"
          color="textSecondary"
          numberOfLines={1}
          style={styles.trackName}
        >
          {describeTrack(track).title}
        </AppText>
      </View>
      <View
        style={styles.times}
        onLayout={({ nativeEvent }) => {
          fieldTops.current.times = nativeEvent.layout.y;
        }}
      >
        {TIME_FIELDS.map((field) => (
          <TimeInputField
            key={field}
            cue={cue}
            field={field}
            isInvalid={issue?.severity === "error" && issue.field === field}
            playhead={playhead}
            onCommand={onCommand}
            onFocus={() => onFieldFocus(fieldTops.current.times)}
          />
        ))}
      </View>
      {issue && <IssueMessage issue={issue} />}
      {track.offsetMs !== 0 && (
        <AppText variant="secondary" color="textSecondary">
          The {formatOffset(track.offsetMs)} offset is added to these times.
        </AppText>
      )}
      <View
        onLayout={({ nativeEvent }) => {
          fieldTops.current.text = nativeEvent.layout.y;
        }}
      >
        <TextField
          label="Text"
          value={cue.text}
          multiline
          maxLength={MAX_CUE_LENGTH}
          // The keyboard's dictionary is rarely that of the studied language.
          autoCorrect={false}
          onChangeText={(text) => onCommand({ type: "typeText", text })}
          onSelectionChange={({ nativeEvent }) => {
            cursorIndex.current = nativeEvent.selection.start;
          }}
          onFocus={() => onFieldFocus(fieldTops.current.text)}
          style={[
            styles.text,
            {
              minHeight: TEXT_HEIGHT.minimum * fontScale,
              maxHeight: TEXT_HEIGHT.maximum * fontScale,
            },
            getTextDirection(cue.text) === "rtl" && styles.rightToLeft,
          ]}
        />
      </View>
      <CueToolbar
        draft={draft}
        playhead={playhead}
        onCommand={onCommand}
        onSplit={splitAtCursor}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  form: {
    gap: SPACING.sm,
    padding: SPACING.md,
    paddingBottom: SPACING.xs,
    borderWidth: 2,
  },
  header: { flexDirection: "row", alignItems: "baseline", gap: SPACING.md },
  trackName: { flex: 1, textAlign: "right" },
  times: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  text: {
    fontSize: TYPOGRAPHY.title.fontSize,
    textAlignVertical: "top",
  },
  rightToLeft: { textAlign: "right" },
});

export default CueForm;
