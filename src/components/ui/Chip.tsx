import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { RADII, SPACING } from "@/src/theme/metrics";
import { usePalette } from "@/src/theme/usePalette";

import AppText from "./AppText";
import Touchable from "./Touchable";

type Props = {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
};

const Chip = ({ label, isSelected, onPress, style }: Props): ReactNode => {
  const palette = usePalette();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.chip,
        { backgroundColor: isSelected ? palette.brand : palette.surfaceMuted },
        style,
      ]}
    >
      <AppText variant="label" color={isSelected ? "onBrand" : "textPrimary"}>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  chip: {
    maxWidth: "100%",
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 16,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
  },
});

export default Chip;
