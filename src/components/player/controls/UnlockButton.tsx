import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MEDIA_COLORS } from "@/src/theme/colors";
import { RADII, SPACING } from "@/src/theme/metrics";

import Button from "../../ui/Button";
import IconButton from "../../ui/IconButton";

type Props = {
  /** Null when the controls are drawn over the picture, where only an icon is displayed. */
  dockedPanelHeight: number | null;
  onPress: () => void;
};

const UnlockButton = ({ dockedPanelHeight, onPress }: Props): ReactNode => {
  const safeArea = useSafeAreaInsets();
  if (dockedPanelHeight === null) {
    return (
      <View style={[styles.overPicture, { top: safeArea.top + SPACING.sm }]}>
        <IconButton icon="lock" label="Unlock" size={20} onPress={onPress} />
      </View>
    );
  }
  return (
    <View style={[styles.overPanel, { height: dockedPanelHeight }]}>
      <Button label="Unlock" icon="lock-open" onPress={onPress} />
    </View>
  );
};

const styles = StyleSheet.create({
  overPicture: {
    position: "absolute",
    zIndex: 2,
    right: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: MEDIA_COLORS.scrim,
  },
  overPanel: {
    position: "absolute",
    bottom: 0,
    alignSelf: "center",
    justifyContent: "center",
  },
});

export default UnlockButton;
