import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import {
  type DraftCue,
  getTimeInput,
  type TimeField,
} from "@/src/domain/editor/draftCue";
import { MAX_TIME_INPUT_LENGTH } from "@/src/domain/editor/timeInput";
import { SPACING } from "@/src/theme/metrics";
import { usePalette } from "@/src/theme/usePalette";

import type { EditorPartProps } from "./editorPartProps";
import IconButton from "../ui/IconButton";
import TextField from "../ui/TextField";

/** Fits the time and the button. The fields stack when two do not fit side by side. */
const MIN_WIDTHS = { withoutHours: 128, withHours: 148 };
const HOUR_MS = 3_600_000;

const LABELS = {
  startMs: { field: "Start", button: "Set start from playhead" },
  endMs: { field: "End", button: "Set end from playhead" },
};

type Props = Omit<EditorPartProps, "draft"> & {
  cue: DraftCue;
  field: TimeField;
  isInvalid: boolean;
  onFocus: () => void;
};

const TimeInputField = ({
  cue,
  field,
  isInvalid,
  playhead,
  onCommand,
  onFocus,
}: Props): ReactNode => {
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const minWidth =
    cue.endMs < HOUR_MS ? MIN_WIDTHS.withoutHours : MIN_WIDTHS.withHours;

  const setFromPlayhead = (): void => {
    const timeMs = playhead.getTimeMs();
    if (timeMs !== null) onCommand({ type: "setTime", field, timeMs });
  };

  return (
    <View style={[styles.field, { flexBasis: minWidth * fontScale }]}>
      <TextField
        label={LABELS[field].field}
        value={getTimeInput(cue, field)}
        aria-invalid={isInvalid}
        maxLength={MAX_TIME_INPUT_LENGTH}
        // Numeric keypads have no colon. Android shows its default keyboard for this type.
        keyboardType="numbers-and-punctuation"
        returnKeyType="done"
        autoCorrect={false}
        onChangeText={(input) => onCommand({ type: "typeTime", field, input })}
        onFocus={onFocus}
        style={[styles.input, isInvalid && { borderColor: palette.danger }]}
      />
      <View style={styles.button}>
        <IconButton
          icon="my-location"
          label={LABELS[field].button}
          size={20}
          color="brand"
          disabled={!playhead.isReady}
          onPress={setFromPlayhead}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexShrink: 1 },
  input: { paddingRight: SPACING.xxl, fontVariant: ["tabular-nums"] },
  button: { position: "absolute", right: 0, bottom: 2 },
});

export default TimeInputField;
