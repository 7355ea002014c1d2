import formatDuration from "format-duration";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { MediaItem } from "@/src/data/mediaItem";
import { MEDIA_COLORS, PALETTES } from "@/src/theme/colors";
import { RADII, SPACING } from "@/src/theme/metrics";
import { usePalette } from "@/src/theme/usePalette";

import AppIcon from "../ui/AppIcon";
import AppText from "../ui/AppText";
import StoredImage from "../ui/StoredImage";

type Props = { item: MediaItem; width: number };

/** An item's picture with its duration and the played fraction. */
const MediaThumbnail = ({ item, width }: Props): ReactNode => {
  const palette = usePalette();
  const { thumbnailUri, hasVideo, durationMs, lastPositionMs } = item;
  return (
    <View
      style={[styles.frame, { width, backgroundColor: palette.brandMuted }]}
    >
      <AppIcon
        name={hasVideo ? "movie" : "headphones"}
        size={28}
        color="brand"
      />
      {thumbnailUri && (
        <StoredImage uri={thumbnailUri} style={StyleSheet.absoluteFill} />
      )}
      {durationMs > 0 && (
        <View style={styles.durationBadge}>
          <AppText
            variant="caption"
            maxFontSizeMultiplier={1.4}
            style={styles.duration}
          >
            {formatDuration(durationMs)}
          </AppText>
        </View>
      )}
      {durationMs > 0 && lastPositionMs > 0 && (
        <View style={styles.track}>
          <View
            style={[
              styles.playedTrack,
              { width: `${(100 * lastPositionMs) / durationMs}%` },
            ]}
          />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 3 / 2,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.small,
    overflow: "hidden",
  },
  durationBadge: {
    position: "absolute",
    right: SPACING.xs,
    bottom: 6,
    paddingHorizontal: SPACING.xs,
    borderRadius: 4,
    backgroundColor: MEDIA_COLORS.scrim,
  },
  duration: {
    color: MEDIA_COLORS.foreground,
    fontWeight: "600",
    fontVariant: ["tabular-nums"],
  },
  track: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: MEDIA_COLORS.scrim,
  },
  playedTrack: { height: 3, backgroundColor: PALETTES.dark.brand },
});

export default MediaThumbnail;
