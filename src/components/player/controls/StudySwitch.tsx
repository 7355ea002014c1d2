import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { type StudyMode, useStudyMode } from "@/src/hooks/player/useStudyMode";
import { RADII, SPACING } from "@/src/theme/metrics";
import { TRANSLUCENT_CONTROL_COLOR } from "@/src/theme/playerColors";
import { usePalette } from "@/src/theme/usePalette";

import AppIcon from "../../ui/AppIcon";
import AppText from "../../ui/AppText";
import Touchable from "../../ui/Touchable";

type Props = {
  mediaId: string;
  mode: StudyMode;
  label: string;
  disabled?: boolean;
};

const StudySwitch = ({ mediaId, mode, label, disabled }: Props): ReactNode => {
  const palette = usePalette();
  const { isEnabled, isLocked, toggleMode } = useStudyMode(mediaId, mode);
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isEnabled}
      accessibilityHint={isLocked ? "Needs Premium" : undefined}
      disabled={disabled}
      onPress={toggleMode}
      style={styles.target}
    >
      <View
        style={[styles.pill, isEnabled && { backgroundColor: palette.brand }]}
      >
        <AppText
          variant="secondary"
          color={isEnabled ? "onBrand" : "textPrimary"}
          maxFontSizeMultiplier={1.2}
          style={styles.label}
        >
          {label}
        </AppText>
        {isLocked && (
          <View testID="premium-lock">
            <AppIcon name="lock" size={13} color="brand" />
          </View>
        )}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: { flexGrow: 1, justifyContent: "center", paddingVertical: 3 },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 7,
    borderRadius: RADII.pill,
    backgroundColor: TRANSLUCENT_CONTROL_COLOR,
  },
  label: { fontWeight: "600" },
});

export default StudySwitch;
