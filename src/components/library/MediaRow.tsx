import formatDuration from "format-duration";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { inheritSeriesPrefs } from "@/src/actions/player/inheritSeriesPrefs";
import type { MediaItem } from "@/src/data/mediaItem";
import { describeLastPosition } from "@/src/domain/library/describeMediaItem";
import { useAction } from "@/src/hooks/useAction";
import { useAppNavigation } from "@/src/hooks/useAppNavigation";
import { useRecord } from "@/src/hooks/useRecords";
import { useIsStackedLayout } from "@/src/hooks/useScaledWindowSize";
import { SPACING } from "@/src/theme/metrics";

import MediaBadge from "./MediaBadge";
import MediaThumbnail from "./MediaThumbnail";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import IconButton from "../ui/IconButton";
import Touchable from "../ui/Touchable";

const THUMBNAIL_WIDTH = { windowFraction: 0.225, maximum: 104 };

type Props = {
  item: MediaItem;
  /** Undefined when the item has no subtitles. */
  subtitleLabel: string | undefined;
  onOpenMenu: (mediaId: string) => void;
};

const MediaRow = ({ item, subtitleLabel, onOpenMenu }: Props): ReactNode => {
  const navigation = useAppNavigation();
  const inheritPrefs = useAction(inheritSeriesPrefs);
  const folder = useRecord("folders", item.folderId);
  const isStacked = useIsStackedLayout();
  const { width } = useWindowDimensions();
  const thumbnailWidth = Math.min(
    width * THUMBNAIL_WIDTH.windowFraction,
    THUMBNAIL_WIDTH.maximum,
  );
  const positionLabel = describeLastPosition(item);
  const spokenDetails = [
    formatDuration(item.durationMs),
    positionLabel,
    subtitleLabel ? `Subtitles ${subtitleLabel}` : "No subtitles",
    folder && `In ${folder.name}`,
  ];

  const openPlayer = async (): Promise<void> => {
    await inheritPrefs(item);
    navigation.navigate("Player", { mediaId: item.id });
  };

  return (
    <Card testID="library-row" style={styles.card}>
      <Touchable
        aria-label={item.title}
        accessibilityHint={spokenDetails.filter(Boolean).join(". ")}
        onPress={openPlayer}
        onLongPress={() => onOpenMenu(item.id)}
        style={[styles.content, !isStacked && styles.row]}
      >
        <MediaThumbnail
          item={item}
          width={isStacked ? THUMBNAIL_WIDTH.maximum : thumbnailWidth}
        />
        <View style={[styles.text, !isStacked && styles.fill]}>
          {/* Truncation would hide the episode number at the end of a title. */}
          <AppText variant="label" style={styles.title}>
            {item.title}
          </AppText>
          <AppText variant="time" color="textSecondary">
            {positionLabel}
          </AppText>
          {(subtitleLabel || folder) && (
            <View style={styles.badges}>
              {subtitleLabel && (
                <MediaBadge icon="subtitles" label={subtitleLabel} />
              )}
              {folder && <MediaBadge icon="folder" label={folder.name} />}
            </View>
          )}
        </View>
      </Touchable>
      <IconButton
        icon="more-vert"
        label={`Options for ${item.title}`}
        color="textSecondary"
        onPress={() => onOpenMenu(item.id)}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: "row", marginBottom: SPACING.md },
  content: {
    flex: 1,
    gap: SPACING.md,
    padding: SPACING.md,
    paddingRight: 0,
  },
  row: { flexDirection: "row", alignItems: "center" },
  fill: { flex: 1 },
  text: { alignItems: "flex-start" },
  title: { maxWidth: "100%" },
  badges: {
    alignSelf: "stretch",
    flexDirection: "row",
    flexWrap: "wrap",
    gap: SPACING.xs,
    marginTop: SPACING.xs,
  },
});

export default MediaRow;
