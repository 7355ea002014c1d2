import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { OFFSET_RANGE_MS } from "@/src/data/subtitleTrack";
import { formatOffset } from "@/src/domain/tracks/describeTrack";
import { offsetInputSchema } from "@/src/domain/tracks/offsetInput";
import { SPACING } from "@/src/theme/metrics";

import AppText from "../ui/AppText";
import Button from "../ui/Button";
import SliderField from "../ui/SliderField";
import TextField from "../ui/TextField";

type Props = {
  offsetMs: number;
  /** The new offset stays displayed until a returned promise settles. */
  onChange: (offsetMs: number) => unknown;
};

/** Sets one track's offset by dragging, stepping or typing. */
const OffsetControls = ({ offsetMs, onChange }: Props): ReactNode => {
  const [typedSeconds, setTypedSeconds] = useState<string | null>(null);
  const inputError =
    typedSeconds === null
      ? undefined
      : offsetInputSchema.safeParse(typedSeconds).error?.issues[0].message;

  const handleTextChange = (text: string): void => {
    setTypedSeconds(text);
    const result = offsetInputSchema.safeParse(text);
    if (result.success) onChange(result.data);
  };

  const replaceOffset = (newOffsetMs: number): unknown => {
    setTypedSeconds(null);
    return onChange(newOffsetMs);
  };

  return (
    <View style={styles.controls}>
      <AppText variant="secondary" color="textSecondary">
        Add time if lines appear before they are spoken. Take time away if they
        appear late.
      </AppText>
      <SliderField
        label="Offset"
        value={offsetMs}
        range={OFFSET_RANGE_MS}
        formatValue={formatOffset}
        onChange={replaceOffset}
      />
      <View style={styles.inputRow}>
        <View
          style={[
            styles.field,
            inputError !== undefined && styles.invalidField,
          ]}
        >
          <TextField
            label="Offset in seconds"
            keyboardType="numbers-and-punctuation"
            maxLength={7}
            selectTextOnFocus
            value={typedSeconds ?? String(offsetMs / 1000)}
            error={inputError}
            onChangeText={handleTextChange}
          />
        </View>
        <Button
          label="Reset offset"
          variant="secondary"
          disabled={offsetMs === 0 && inputError === undefined}
          onPress={() => replaceOffset(0)}
          style={styles.resetButton}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm },
  inputRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-end",
    gap: SPACING.sm,
  },
  field: { flexGrow: 1, flexBasis: 130 },
  invalidField: { flexBasis: "100%" },
  resetButton: { flexGrow: 1 },
});

export default OffsetControls;
