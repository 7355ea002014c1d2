import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RADII } from "@/src/theme/metrics";
import { usePalette } from "@/src/theme/usePalette";

type Props = {
  label: string;
  /** From 0 to 1. */
  progress: number;
};

const ProgressBar = ({ label, progress }: Props): ReactNode => {
  const palette = usePalette();
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: palette.surfaceMuted }]}
    >
      <View
        style={[
          styles.fill,
          { width: `${percent}%`, backgroundColor: palette.brand },
        ]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: RADII.pill, overflow: "hidden" },
  fill: { height: "100%" },
});

export default ProgressBar;
