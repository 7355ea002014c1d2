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

import ExcerptText from "./ExcerptText";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import IconButton from "../ui/IconButton";
import StoredImage from "../ui/StoredImage";

type Props = { clip: Clip; onDelete: () => void };

const ClipRow = ({ clip, onDelete }: Props): ReactNode => {
  const title = useRecord("mediaItems", clip.mediaId)?.title ?? "Clip";
  const runShareClip = useAction(shareClip);
  const startTime = formatDuration(clip.startMs);
  const clipName = `${title} at ${startTime}`;

  return (
    <Card testID="clip-row" style={styles.card}>
      <View style={styles.thumbnail}>
        {clip.thumbnailUri && (
          <StoredImage
            uri={clip.thumbnailUri}
            contentFit="contain"
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <View style={styles.fill}>
        <View style={styles.excerpt}>
          <ExcerptText text={clip.excerpt || title} numberOfLines={2} />
        </View>
        <View style={styles.footer}>
          <View style={styles.fill}>
            <AppText
              variant="secondary"
              color="textSecondary"
              numberOfLines={1}
            >
              {title}
            </AppText>
            <AppText variant="time" color="textSecondary">
              {startTime} · {formatClipDuration(clip)}
            </AppText>
          </View>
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
    height: 68,
    alignSelf: "center",
    borderRadius: RADII.small,
    overflow: "hidden",
    backgroundColor: MEDIA_COLORS.videoBackdrop,
  },
  fill: { flex: 1 },
  excerpt: { flexGrow: 1, paddingRight: SPACING.sm },
  footer: { flexDirection: "row", alignItems: "center" },
});

export default ClipRow;
