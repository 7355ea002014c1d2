import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MEDIA_COLORS, PALETTES } from "@/src/theme/colors";
import { RADII, SPACING } from "@/src/theme/metrics";
import { ThemeProvider } from "@/src/theme/usePalette";

import AppIcon from "../ui/AppIcon";
import AppText from "../ui/AppText";
import Touchable from "../ui/Touchable";

type Props = {
  playLabel: string;
  /** The played fraction, or null while stopped. */
  progress: number | null;
  onPlay: () => void;
  onStop: () => void;
};

const PreviewControls = ({
  playLabel,
  progress,
  onPlay,
  onStop,
}: Props): ReactNode => {
  const isPlaying = progress !== null;
  const label = isPlaying ? "Stop" : playLabel;
  return (
    <ThemeProvider value="dark">
      <Touchable
        aria-label={label}
        onPress={isPlaying ? onStop : onPlay}
        style={styles.button}
      >
        <AppIcon name={isPlaying ? "stop" : "play-arrow"} />
        <AppText variant="label">{label}</AppText>
      </Touchable>
      {isPlaying && (
        <View style={[styles.progress, { width: `${100 * progress}%` }]} />
      )}
    </ThemeProvider>
  );
};

const styles = StyleSheet.create({
  button: {
    position: "absolute",
    top: SPACING.md,
    left: SPACING.md,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.lg,
    borderRadius: RADII.pill,
    backgroundColor: MEDIA_COLORS.scrim,
  },
  progress: {
    position: "absolute",
    left: 0,
    bottom: 0,
    height: 3,
    backgroundColor: PALETTES.dark.brand,
  },
});

export default PreviewControls;
