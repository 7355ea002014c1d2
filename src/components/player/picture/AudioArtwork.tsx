import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MEDIA_COLORS } from "@/src/theme/colors";
import { RADII } from "@/src/theme/metrics";

const BAR_HEIGHTS = [
  14, 30, 52, 36, 72, 104, 64, 88, 120, 76, 44, 84, 56, 28, 14,
];

type Props = { isBehindText: boolean };

/** A decorative waveform for media that has no picture. */
const AudioArtwork = ({ isBehindText }: Props): ReactNode => (
  <View style={[styles.waveform, { opacity: isBehindText ? 0.05 : 0.5 }]}>
    {BAR_HEIGHTS.map((height, index) => (
      <View key={index} style={[styles.bar, { height }]} />
    ))}
  </View>
);

const styles = StyleSheet.create({
  waveform: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 9,
  },
  bar: {
    width: 8,
    borderRadius: RADII.pill,
    backgroundColor: MEDIA_COLORS.foreground,
  },
});

export default AudioArtwork;
