import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { PlaybackSession } from "@/src/actions/playback/createPlaybackSession";
import { usePlaybackState } from "@/src/hooks/playback/usePlaybackState";
import { MEDIA_COLORS } from "@/src/theme/colors";
import { RADII } from "@/src/theme/metrics";

const BAR_HEIGHTS = [
  14, 30, 52, 36, 72, 104, 64, 88, 120, 76, 44, 84, 56, 28, 14,
];

type Props = { session: PlaybackSession };

/** A decorative waveform for media that has no picture, displayed until the first line. */
const AudioArtwork = ({ session }: Props): ReactNode => {
  const hasReachedLine = usePlaybackState(
    session,
    ({ currentCue, cuesA, cuesB }) =>
      currentCue !== null || cuesA.length + cuesB.length > 0,
  );
  if (hasReachedLine) return null;
  return (
    <View style={styles.waveform}>
      {BAR_HEIGHTS.map((height, index) => (
        <View key={index} style={[styles.bar, { height }]} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  waveform: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 9,
    opacity: 0.4,
  },
  bar: {
    width: 8,
    borderRadius: RADII.pill,
    backgroundColor: MEDIA_COLORS.foreground,
  },
});

export default AudioArtwork;
