import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { useStudyMode } from "@/src/hooks/player/useStudyMode";

import AppIcon from "../../ui/AppIcon";
import AppText from "../../ui/AppText";
import Touchable from "../../ui/Touchable";

type Props = { mediaId: string; onPress: () => void };

/** Replaces the study switches where their row would cover too much of the picture. */
const StudyModesButton = ({ mediaId, onPress }: Props): ReactNode => {
  const modes = [
    useStudyMode(mediaId, "autoPause"),
    useStudyMode(mediaId, "autoSkip"),
    useStudyMode(mediaId, "autoRepeat"),
  ];
  const enabledCount = modes.filter((mode) => mode.isEnabled).length;
  const color = enabledCount > 0 ? "brand" : "textPrimary";

  return (
    <Touchable
      aria-label="Auto modes"
      accessibilityHint={`${enabledCount} on`}
      onPress={onPress}
      style={styles.button}
    >
      <AppText variant="label" color={color} maxFontSizeMultiplier={1.2}>
        {enabledCount > 0 ? `Auto · ${enabledCount}` : "Auto"}
      </AppText>
      <AppIcon name="expand-more" size={18} color={color} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: { flexDirection: "row", alignItems: "center" },
});

export default StudyModesButton;
