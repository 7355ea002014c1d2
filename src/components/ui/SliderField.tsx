import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/src/theme/metrics";

import AccessibleSlider, {
  type SliderRange,
  snapToRange,
} from "./AccessibleSlider";
import AppText from "./AppText";
import IconButton from "./IconButton";

type Props = {
  label: string;
  value: number;
  range: SliderRange;
  formatValue: (value: number) => string;
  /** Called continuously during a drag, for a live preview. */
  onDrag?: (value: number) => void;
  /** The new value stays displayed until a returned promise settles. */
  onChange: (value: number) => unknown;
  disabled?: boolean;
};

/** A labelled slider with its value and a button for each single step. */
const SliderField = ({
  label,
  value,
  range,
  formatValue,
  onDrag,
  onChange,
  disabled,
}: Props): ReactNode => {
  const [pendingValue, setPendingValue] = useState<number | null>(null);
  const displayedValue = pendingValue ?? value;

  const previewValue = (newValue: number): void => {
    setPendingValue(newValue);
    onDrag?.(newValue);
  };

  const commitValue = async (newValue: number): Promise<void> => {
    setPendingValue(newValue);
    await onChange(newValue);
    setPendingValue((current) => (current === newValue ? null : current));
  };

  return (
    <View>
      <View aria-hidden style={styles.row}>
        <AppText variant="label" style={styles.fill}>
          {label}
        </AppText>
        <AppText variant="time" color="textSecondary">
          {formatValue(displayedValue)}
        </AppText>
      </View>
      <View style={styles.row}>
        <IconButton
          icon="remove"
          label={`Decrease ${label.toLowerCase()}`}
          disabled={disabled || displayedValue <= range.minimum}
          onPress={() =>
            commitValue(snapToRange(displayedValue - range.step, range))
          }
        />
        <View style={styles.fill}>
          <AccessibleSlider
            label={label}
            value={displayedValue}
            valueText={formatValue(displayedValue)}
            range={range}
            disabled={disabled}
            onDrag={previewValue}
            onChange={commitValue}
          />
        </View>
        <IconButton
          icon="add"
          label={`Increase ${label.toLowerCase()}`}
          disabled={disabled || displayedValue >= range.maximum}
          onPress={() =>
            commitValue(snapToRange(displayedValue + range.step, range))
          }
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  fill: { flex: 1 },
});

export default SliderField;
