import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Readout } from "@/src/hooks/player/useReadout";
import { RADII, SPACING } from "@/src/theme/metrics";
import { READOUT_BACKGROUND_COLOR } from "@/src/theme/playerColors";

import AppText from "../../ui/AppText";
import ProgressBar from "../../ui/ProgressBar";

type Props = { readout: Readout; top: number };

const ReadoutBadge = ({ readout, top }: Props): ReactNode => (
  <View style={[styles.badge, { top: top + SPACING.md }]}>
    <AppText
      testID="readout"
      aria-live="polite"
      variant="time"
      style={styles.text}
    >
      {readout.label} <AppText variant="title">{readout.value}</AppText>
    </AppText>
    <ProgressBar label={readout.label} progress={readout.fraction} />
  </View>
);

const styles = StyleSheet.create({
  badge: {
    position: "absolute",
    alignSelf: "center",
    minWidth: 180,
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: READOUT_BACKGROUND_COLOR,
    pointerEvents: "none",
  },
  text: { textAlign: "center" },
});

export default ReadoutBadge;
