import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { useLevelColors } from "@/src/hooks/practice/useLevelColors";
import { RADII, SPACING } from "@/src/theme/metrics";

import AppText from "../ui/AppText";
import Touchable from "../ui/Touchable";

type Props = {
  /** Empty for the chip that selects all levels. */
  level: string;
  isSelected: boolean;
  onPress: () => void;
};

const LevelChip = ({ level, isSelected, onPress }: Props): ReactNode => {
  const colors = useLevelColors(level);
  return (
    <Touchable
      role="radio"
      aria-label={level || "All levels"}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.chip,
        { backgroundColor: isSelected ? colors.accent : colors.background },
      ]}
    >
      <AppText
        variant="label"
        style={{ color: isSelected ? colors.onAccent : colors.text }}
      >
        {level || "All"}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  chip: {
    alignItems: "center",
    justifyContent: "center",
    padding: SPACING.sm,
    borderRadius: RADII.pill,
  },
});

export default LevelChip;
