import formatDuration from "format-duration";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { shareClip } from "@/src/actions/clips/shareClip";
import type { Clip } from "@/src/data/clip";
import { formatClipDuration } from "@/src/domain/clips/describeClip";
import { useAction } from "@/src/hooks/useAction";
import { useRecord } from "@/src/hooks/useRecords";
import { MEDIA_COLORS } from "@/src/theme/colors";
import { RADII, SPACING } from "@/src/theme/metrics";
import { ThemeProvider } from "@/src/theme/usePalette";

import ExcerptText from "./ExcerptText";
import AppIcon from "../ui/AppIcon";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import IconButton from "../ui/IconButton";
import StoredImage from "../ui/StoredImage";
import Touchable from "../ui/Touchable";

type Props = { clip: Clip; onPlay: () => void; onDelete: () => void };

const ClipRow = ({ clip, onPlay, onDelete }: Props): ReactNode => {
  const title = useRecord("mediaItems", clip.mediaId)?.title ?? "Clip";
  const runShareClip = useAction(shareClip);
  const startTime = formatDuration(clip.startMs);
  const clipName = `${title} at ${startTime}`;

  return (
    <Card testID="clip-row" style={styles.card}>
      <Touchable
        aria-label={`Play ${clipName}`}
        onPress={onPlay}
        style={styles.thumbnail}
      >
        {clip.thumbnailUri && (
          <StoredImage
            uri={clip.thumbnailUri}
            contentFit="contain"
            style={StyleSheet.absoluteFill}
          />
        )}
        <ThemeProvider value="dark">
          <View style={styles.playBadge}>
            <AppIcon name="play-arrow" />
          </View>
        </ThemeProvider>
      </Touchable>
      <View style={styles.fill}>
        <View style={styles.excerpt}>
          <ExcerptText text={clip.excerpt || title} numberOfLines={2} />
        </View>
        <View style={styles.footer}>
          <View style={styles.details}>
            <AppText
              variant="secondary"
              color="textSecondary"
              numberOfLines={1}
            >
              {title}
            </AppText>
            <AppText
              variant="time"
              color="textSecondary"
              maxFontSizeMultiplier={1.3}
            >
              {startTime} · {formatClipDuration(clip)}
            </AppText>
          </View>
          <View style={styles.actions}>
            <IconButton
              icon="delete-outline"
              label={`Delete ${clipName}`}
              color="textSecondary"
              onPress={onDelete}
            />
            <IconButton
              icon="share"
              label={`Share ${clipName}`}
              color="brand"
              onPress={() => runShareClip(clip)}
            />
          </View>
        </View>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    gap: SPACING.md,
    padding: SPACING.md,
    paddingRight: SPACING.xs,
    marginBottom: SPACING.md,
  },
  thumbnail: {
    width: 120,
    maxWidth: "35%",
    height: 68,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.small,
    overflow: "hidden",
    backgroundColor: MEDIA_COLORS.videoBackdrop,
  },
  playBadge: {
    padding: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: MEDIA_COLORS.scrim,
  },
  fill: { flex: 1 },
  excerpt: { flexGrow: 1, paddingRight: SPACING.sm },
  footer: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
  },
  actions: { flexDirection: "row" },
  details: { flexGrow: 1, flexBasis: 100 },
});

export default ClipRow;
