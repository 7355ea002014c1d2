import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/src/theme/metrics";

import Chip from "./Chip";

type Props<Value> = {
  /** The group's accessible name. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

const ChipGroup = <Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactNode => (
  <View role="radiogroup" aria-label={label} style={styles.group}>
    {options.map((option) => (
      <Chip
        key={option.value}
        label={option.label}
        isSelected={option.value === value}
        onPress={() => onChange(option.value)}
        style={styles.chip}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  group: {
    maxWidth: 440,
    flexDirection: "row",
    flexWrap: "wrap",
    gap: SPACING.sm,
  },
  chip: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});

export default ChipGroup;
